import { assertOnline, callApi } from '@/api/client';
import { getQueryKey, invalidateRoute, queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { uploadFile, uploadPoster } from '@/api/upload';
import { showError } from '@/lib/errors';
import { useSessionStore } from '@/store/sessionStore';
import type { UploadTarget } from '@/store/uploadStore';
import { profileRoutes, type Profile } from '@crewfolk/contract/profiles';
import {
  sampleRoutes,
  type PasteResult,
  type SampleChanges,
  type WorkSample,
} from '@crewfolk/contract/samples';
import { useMutation } from '@tanstack/react-query';

const REORDER_MUTATION_KEY = [sampleRoutes.reorder.path];

const getOwnProfileInput = (): object => ({ id: useSessionStore.getState().user?.id });

function refetchOwnSamples(): void {
  invalidateRoute(profileRoutes.getProfile, getOwnProfileInput());
}

function updateCachedSamples(update: (samples: WorkSample[]) => WorkSample[]): void {
  queryClient.setQueryData<Profile>(
    getQueryKey(profileRoutes.getProfile, getOwnProfileInput()),
    (profile) => profile && { ...profile, samples: update(profile.samples) },
  );
}

/** Shows saved samples at once, then refetches, because a preview may have arrived before the response. */
function storeSavedSamples(savedSamples: WorkSample[]): void {
  updateCachedSamples((samples) => [
    ...new Map([...samples, ...savedSamples].map((sample) => [sample.id, sample])).values(),
  ]);
  refetchOwnSamples();
}

export function useSampleUpdates(): void {
  useSocketEvent('profile:changed', () => {
    // A refetch would undo a move that is still being saved; the last move refetches instead.
    if (queryClient.isMutating({ mutationKey: REORDER_MUTATION_KEY }) === 0) refetchOwnSamples();
  });
}

export async function addInstagramPosts(text: string): Promise<PasteResult[]> {
  const { results } = await callApi(sampleRoutes.addInstagramPosts, { text });
  storeSavedSamples(results.flatMap((result) => ('sample' in result ? result.sample : [])));
  return results;
}

export async function updateSample(id: string, changes: SampleChanges): Promise<void> {
  storeSavedSamples([await callApi(sampleRoutes.update, { id, ...changes })]);
}

export async function retryPreview(id: string): Promise<WorkSample> {
  const sample = await callApi(sampleRoutes.retryPreview, { id });
  storeSavedSamples([sample]);
  return sample;
}

export async function removeSample(id: string): Promise<void> {
  await callApi(sampleRoutes.remove, { id });
  updateCachedSamples((samples) => samples.filter((sample) => sample.id !== id));
  refetchOwnSamples();
}

/** Returns a function that shows the new order at once and saves it. */
export function useReorderSamples(): (samples: WorkSample[]) => void {
  return useMutation({
    mutationKey: REORDER_MUTATION_KEY,
    // Mutations in one scope run in order, so the last move wins.
    scope: { id: sampleRoutes.reorder.path },
    mutationFn: (samples: WorkSample[]) =>
      callApi(sampleRoutes.reorder, { ids: samples.map(({ id }) => id) }),
    onMutate(samples) {
      assertOnline();
      updateCachedSamples(() => samples);
    },
    onError: showError,
    onSettled() {
      if (queryClient.isMutating({ mutationKey: REORDER_MUTATION_KEY }) === 1) refetchOwnSamples();
    },
  }).mutate;
}

export const SAMPLE_UPLOAD_TARGET: UploadTarget = {
  scope: 'samples',
  async transfer(file, task) {
    const coverUrl = await uploadPoster(file, task);
    const { url } = await uploadFile(file, task);
    // The server adds one sample per URL, so a retry after a lost response cannot duplicate it.
    return async () => storeSavedSamples([await callApi(sampleRoutes.addUpload, { url, coverUrl })]);
  },
};
