import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { IMAGE_SIZES, type ImageSize } from '@crewfolk/contract/images';
import type { Config } from '../core/config';
import { ignoreMissingFile } from './missingFiles';

/** Files are spread over 256 directories, so no directory grows large. */
export function getMediaPath({ mediaDirectory }: Config, mediaId: string): string {
  return join(mediaDirectory, mediaId.slice(0, 2), mediaId);
}

export function getImageSizePath(filePath: string, size: ImageSize): string {
  return `${filePath}.${size}`;
}

/** Holds uploads and conversions in progress. A job deletes what a killed server leaves there. */
export function getIncomingDirectory({ mediaDirectory }: Config): string {
  return join(mediaDirectory, 'incoming');
}

/** Deletes the file at `filePath` and its reduced sizes. */
export async function deleteFiles(filePath: string): Promise<void> {
  const paths = [filePath, ...IMAGE_SIZES.map((size) => getImageSizePath(filePath, size))];
  await Promise.all(paths.map((path) => rm(path, { force: true })));
}

/** Moves whichever exist of the file at `sourcePath` and its reduced sizes. */
export async function moveFiles(sourcePath: string, targetPath: string): Promise<void> {
  await mkdir(dirname(targetPath), { recursive: true });
  await rename(sourcePath, targetPath).catch(ignoreMissingFile);
  for (const size of IMAGE_SIZES) {
    await rename(getImageSizePath(sourcePath, size), getImageSizePath(targetPath, size)).catch(
      ignoreMissingFile,
    );
  }
}

/** Calls `run` with a new path in the incoming directory, and deletes the files that it leaves there. */
export async function runWithTemporaryPath<Result>(
  config: Config,
  run: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const directory = getIncomingDirectory(config);
  await mkdir(directory, { recursive: true });
  const temporaryPath = join(directory, randomUUID());
  try {
    return await run(temporaryPath);
  } finally {
    await deleteFiles(temporaryPath);
  }
}
