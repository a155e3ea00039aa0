import { sampleRoutes } from '@crewfolk/contract/samples';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { addInstagramPosts, retryPreview } from './instagramPosts';
import { addUploadedSample, removeSample, reorderSamples, updateSample } from './portfolio';

export const samplesModule: Module = {
  routes: [
    implementRoute(sampleRoutes.addInstagramPosts, async (context, { text }) => ({
      results: await addInstagramPosts(context, text),
    })),
    implementRoute(sampleRoutes.addUpload, addUploadedSample),
    implementRoute(sampleRoutes.reorder, (context, { ids }) => reorderSamples(context, ids)),
    implementRoute(sampleRoutes.update, (context, { id, ...changes }) => updateSample(context, id, changes)),
    implementRoute(sampleRoutes.retryPreview, (context, { id }) => retryPreview(context, id)),
    implementRoute(sampleRoutes.remove, (context, { id }) => removeSample(context, id)),
  ],
};
