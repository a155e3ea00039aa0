import { useProfile } from '@/queries/profiles';
import { prefetchImages } from '@/services/imagePrefetch';
import { useEffect } from 'react';

// An Instagram preview fits. A larger picture is not worth its data before it is asked for.
const MAX_PREFETCHED_PIXEL_COUNT = 2_000_000;

/** Loads a user's profile and first picture before the viewer steps to them. */
export function usePrefetchedWork(userId: string): void {
  const { imageUrl, image } = useProfile({ id: userId }).data?.samples[0] ?? {};
  const url = image && image.width * image.height <= MAX_PREFETCHED_PIXEL_COUNT ? imageUrl : null;
  useEffect(() => {
    if (url) prefetchImages([url]);
  }, [url]);
}
