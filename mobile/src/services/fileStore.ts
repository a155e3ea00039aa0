import { Directory, File, Paths } from 'expo-file-system';

/** Keeps copies of files across restarts. A picker's own copy is in a cache that the system may clear. */
export interface FileStore {
  saveFile(key: string, sourceUri: string): Promise<void>;
  /** Do not store the result: on iOS, the app's directory moves with each update. */
  getFileUri(key: string): Promise<string>;
  deleteFile(key: string): void;
  deleteAllFiles(): void;
}

const getDirectory = (): Directory => new Directory(Paths.document, 'outbox');
const getFile = (key: string): File => new File(getDirectory(), key);

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  async saveFile(key, sourceUri) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(key));
  },
  getFileUri: (key) => Promise.resolve(getFile(key).uri),
  deleteFile: (key) => deleteIfExists(getFile(key)),
  deleteAllFiles: () => deleteIfExists(getDirectory()),
};
