import { getQueryKey, updateCachedData, type Rollback } from '@/api/queryClient';
import { uploadFile, uploadPoster } from '@/api/upload';
import type { LocalFile } from '@/services/services';
import { useSessionStore } from '@/store/sessionStore';
import type { UploadTarget } from '@/store/uploadStore';
import { profileRoutes, type Profile } from '@crewfolk/contract/profiles';
import { sampleRoutes, type WorkSample } from '@crewfolk/contract/samples';
import { profiles } from './profiles';

function updateOwnSamples(update: (samples: WorkSample[]) => WorkSample[]): Rollback {
  return updateCachedData<Profile>(
    getQueryKey(profileRoutes.getProfile, { id: useSessionStore.getState().user?.id }),
    (profile) => ({ ...profile, samples: update(profile.samples) }),
  );
}

function cacheSample(savedSample: WorkSample): void {
  updateOwnSamples((samples) => [
    ...new Map([...samples, savedSample].map((sample) => [sample.id, sample])).values(),
  ]);
}

export const addInstagramPosts = profiles.defineMutation(sampleRoutes.addInstagramPosts, {
  onSuccess({ results }) {
    for (const result of results) if ('sample' in result) cacheSample(result.sample);
  },
});
export const updateSample = profiles.defineMutation(sampleRoutes.update, { onSuccess: cacheSample });
export const retryPreview = profiles.defineMutation(sampleRoutes.retryPreview, { onSuccess: cacheSample });
export const removeSample = profiles.defineMutation(sampleRoutes.remove, {
  onSuccess: (_output, { id }) => updateOwnSamples((samples) => samples.filter((sample) => sample.id !== id)),
});
export const reorderSamples = profiles.defineMutation(sampleRoutes.reorder, {
  applyOptimistically: ({ ids }) =>
    updateOwnSamples((samples) =>
      [...samples].sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id)),
    ),
});

const addUploadedSample = profiles.defineMutation(sampleRoutes.addUpload, { onSuccess: cacheSample });

export const SAMPLE_UPLOAD_TARGET: UploadTarget = {
  scope: 'samples',
  async transfer(file, task) {
    const coverUrl = await uploadPoster(file, task);
    const { url } = await uploadFile(file, task);
    // The server adds one sample per URL, so a retry after a lost response cannot duplicate it.
    return () => addUploadedSample({ url, coverUrl });
  },
};

export const COVERS_UPLOAD_SCOPE = 'covers';

/** The target whose files become the covers of `sampleIds`, in order. */
export function createCoversTarget(sampleIds: string[]): UploadTarget {
  const files: LocalFile[] = [];
  return {
    scope: COVERS_UPLOAD_SCOPE,
    async transfer(file, task) {
      // A retry passes the same file, which keeps its sample.
      if (!files.includes(file)) files.push(file);
      const id = sampleIds[files.indexOf(file)];
      const { url } = await uploadFile(file, task);
      return async () => id && updateSample({ id, coverUrl: url });
    },
  };
}
