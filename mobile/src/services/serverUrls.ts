import { getServices } from './services';

/** The server gives media and pages as paths, so they work at whatever address the app reaches it. */
export function resolveServerUrl(path: string): string {
  return getServices().apiUrl.replace(/\/$/, '') + path;
}
