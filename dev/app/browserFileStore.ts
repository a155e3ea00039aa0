import type { FileStore } from '@/services/fileStore';

const CACHE_NAME = 'dev:files';

const getPath = (key: string): string => `/${key}`;

/** Keeps the files in the browser's Cache Storage. */
export const browserFileStore: FileStore = {
  async saveFile(key, sourceUri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getPath(key), await fetch(sourceUri));
  },
  async getFileUri(key) {
    const response = await caches.match(getPath(key));
    if (!response) throw new Error(`No file is stored under key "${key}".`);
    return URL.createObjectURL(await response.blob());
  },
  deleteFile: (key) => void caches.open(CACHE_NAME).then((cache) => cache.delete(getPath(key))),
  deleteAllFiles: () => void caches.delete(CACHE_NAME),
};
