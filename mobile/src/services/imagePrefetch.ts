import { Image } from 'expo-image';
import { reportUnexpectedError } from './errorReports';
import { resolveServerUrl } from './serverUrls';

/** Downloads media paths into the cache that `RemoteImage` reads. */
export function prefetchImages(paths: string[]): void {
  if (paths.length > 0) Image.prefetch(paths.map(resolveServerUrl)).catch(reportUnexpectedError);
}
