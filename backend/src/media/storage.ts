import { mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Config } from '../core/config';

export interface MediaPaths {
  filePath: string;
  thumbnailPath: string;
}

/** Files are spread over 256 directories, so no directory grows large. */
export function getMediaPaths({ mediaDirectory }: Config, mediaId: string): MediaPaths {
  const filePath = join(mediaDirectory, mediaId.slice(0, 2), mediaId);
  return { filePath, thumbnailPath: `${filePath}.thumbnail` };
}

export async function prepareMediaPaths(config: Config, mediaId: string): Promise<MediaPaths> {
  const paths = getMediaPaths(config, mediaId);
  await mkdir(dirname(paths.filePath), { recursive: true });
  return paths;
}

/** Holds uploads in progress. */
export function getIncomingDirectory({ mediaDirectory }: Config): string {
  return join(mediaDirectory, 'incoming');
}

export async function deleteMediaFiles(config: Config, mediaId: string): Promise<void> {
  const { filePath, thumbnailPath } = getMediaPaths(config, mediaId);
  await Promise.all([rm(filePath, { force: true }), rm(thumbnailPath, { force: true })]);
}
