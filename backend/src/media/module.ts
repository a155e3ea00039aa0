import { mediaRoutes } from '@crewfolk/contract/media';
import type { Job } from '../core/jobs';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { sendMedia } from './download';
import { deleteMediaFiles } from './storage';
import { uploadMedia } from './upload';

/** Enqueued by a trigger whenever a `media` row is deleted. */
const deleteMediaFilesJob: Job<{ mediaId: string }> = {
  name: 'delete_media_files',
  run: ({ config }, { mediaId }) => deleteMediaFiles(config, mediaId),
};

export const mediaModule: Module = {
  routes: [
    implementRoute(mediaRoutes.upload, uploadMedia),
    implementRoute(mediaRoutes.download, (context, input) => sendMedia(context, input, 'original')),
    implementRoute(mediaRoutes.downloadImage, (context, input) => sendMedia(context, input, 'thumbnail')),
  ],
  jobs: [deleteMediaFilesJob],
};
