import type { Job } from '../core/jobs';
import type { Module } from '../core/module';
import { fetchPreviewJob } from './fetchPreviewJob';
import { clearExpiredPreviews, previewChangedTopic } from './previewCache';

const expirePreviewsJob: Job<unknown> = {
  name: 'expire_instagram_previews',
  schedule: '17 * * * *',
  run: ({ db }) => clearExpiredPreviews(db),
};

export const instagramModule: Module = {
  routes: [],
  jobs: [fetchPreviewJob, expirePreviewsJob],
  topics: [previewChangedTopic],
};
