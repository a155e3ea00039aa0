import { uploadFile } from '@/api/upload';
import type { UploadTarget } from '@/store/uploadStore';

/** The target for a single image, such as an avatar or a cover. `saveUrl` receives its URL. */
export function createImageTarget(scope: string, saveUrl: (url: string) => Promise<unknown>): UploadTarget {
  return {
    scope,
    isSingle: true,
    async transfer(file, task) {
      const { url } = await uploadFile(file, task);
      return () => saveUrl(url);
    },
  };
}
