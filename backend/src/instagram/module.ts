import { instagramRoutes } from '@crewfolk/contract/instagram';
import type { Job } from '../core/jobs';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { deleteOldChallenges, findChallenge, startConfirmation, submitProof } from './confirmation';
import { fetchPreviewJob } from './fetchPreviewJob';
import { lookUpPost, parsePostLink } from './linkedPosts';
import { clearExpiredPreviews, previewChangedTopic } from './previewCache';
import { checkProofJob } from './proofJob';

const expirePreviewsJob: Job<unknown> = {
  name: 'expire_instagram_previews',
  schedule: '17 * * * *',
  run: ({ db }) => Promise.all([clearExpiredPreviews(db), deleteOldChallenges(db)]),
};

export const instagramModule: Module = {
  routes: [
    implementRoute(instagramRoutes.getPost, (context, { url }) =>
      lookUpPost(context, parsePostLink(url, 'url')),
    ),
    implementRoute(instagramRoutes.startConfirmation, (context, { instagramHandle }) =>
      startConfirmation(context, instagramHandle),
    ),
    implementRoute(instagramRoutes.getConfirmation, async ({ db, viewerId }) => ({
      challenge: await findChallenge(db, viewerId),
    })),
    implementRoute(instagramRoutes.submitProof, (context, { text }) => submitProof(context, text)),
  ],
  jobs: [fetchPreviewJob, checkProofJob, expirePreviewsJob],
  topics: [previewChangedTopic],
};
