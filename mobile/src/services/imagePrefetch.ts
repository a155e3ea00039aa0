import type { PersonCard } from '@crewfolk/contract/people';
import { Image } from 'expo-image';
import { reportUnexpectedError } from './errorReports';
import { resolveServerUrl } from './serverUrls';

const CARDS_PER_SCREEN = 3;

/** Downloads media paths into the cache that `RemoteImage` reads. */
export function prefetchImages(paths: string[]): void {
  if (paths.length > 0) Image.prefetch(paths.map(resolveServerUrl)).catch(reportUnexpectedError);
}

/** Starts the downloads for the first screen of cards, so that they run while it renders. */
export function prefetchCardImages(people: PersonCard[]): void {
  const urls = people
    .slice(0, CARDS_PER_SCREEN)
    .flatMap(({ avatarUrl, samples }) => [avatarUrl, ...samples.map(({ imageUrl }) => imageUrl)]);
  prefetchImages(urls.filter((url) => url !== null));
}
