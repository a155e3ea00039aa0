import { mediaRoutes } from '@crewfolk/contract/media';
import type { Job } from '../core/jobs';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { sendMedia } from './download';
import { deleteFiles, getMediaPath } from './storage';
import { deleteOrphanedFilesJob, upgradeMediaJob } from './upgradeJobs';
import { uploadMedia } from './upload';

/** Enqueued by a trigger whenever a `media` row is deleted. */
const deleteMediaFilesJob: Job<{ mediaId: string }> = {
  name: 'delete_media_files',
  run: ({ config }, { mediaId }) => deleteFiles(getMediaPath(config, mediaId)),
};

export const mediaModule: Module = {
  routes: [
    implementRoute(mediaRoutes.upload, uploadMedia),
    implementRoute(mediaRoutes.download, sendMedia),
    implementRoute(mediaRoutes.downloadImage, (context, input) => sendMedia(context, input, input.size)),
  ],
  jobs: [deleteMediaFilesJob, upgradeMediaJob, deleteOrphanedFilesJob],
};
