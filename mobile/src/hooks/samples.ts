import { assertOnline, callApi } from '@/api/client';
import { getQueryKey, invalidateRoute, queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { uploadFile } from '@/api/upload';
import { reportUnexpectedError, showError } from '@/lib/errors';
import { createVideoPoster } from '@/lib/images';
import type { LocalFile } from '@/services/services';
import { useSessionStore } from '@/store/sessionStore';
import { startUpload } from '@/store/uploadStore';
import { profileRoutes, type Profile } from '@crewfolk/contract/profiles';
import {
  sampleRoutes,
  type PasteResult,
  type SampleChanges,
  type WorkSample,
} from '@crewfolk/contract/samples';
import { useMutation } from '@tanstack/react-query';

export const SAMPLE_UPLOAD_SCOPE = 'samples';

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

/** A video without a poster gets a plain play tile, so a failure here does not fail the upload. */
async function uploadPoster(video: LocalFile): Promise<string | null> {
  try {
    const poster = await createVideoPoster(video);
    return poster && (await uploadFile(poster)).url;
  } catch (error) {
    reportUnexpectedError(error);
    return null;
  }
}

export function startSampleUpload(file: LocalFile): void {
  // Kept across retries: the server adds one sample per URL, so a lost response cannot duplicate it.
  let url: string | undefined;
  let coverUrl: string | null = null;
  startUpload({
    scope: SAMPLE_UPLOAD_SCOPE,
    name: file.name,
    async run(reportProgress) {
      url ??= (await uploadFile(file, reportProgress)).url;
      if (file.mime.startsWith('video/')) coverUrl ??= await uploadPoster(file);
      storeSavedSamples([await callApi(sampleRoutes.addUpload, { url, coverUrl })]);
    },
  });
}
