import { reportUnexpectedError } from '@/services/errorReports';
import { getServices, type LocalFile } from '@/services/services';
import type { NewMessage } from '@crewfolk/contract/chat';
import type { UploadedMedia, UploadInput } from '@crewfolk/contract/media';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { registerSessionCleanup, USER_STORAGE_PREFIX } from './sessionStore';

/** A prepared file that the `FileStore` holds under `key`. */
export interface StoredFile extends Omit<LocalFile, 'uri'>, Pick<UploadInput, 'as'> {
  key: string;
}

export interface OutboxEntry extends NewMessage {
  /** A file has `fileName` once it is picked, `storedFile` once it is prepared and `attachment` once it is uploaded. */
  fileName?: string;
  storedFile?: StoredFile;
  attachment?: UploadedMedia;
  /**
   * `failed` has used up its attempts. `rejected` got a permanent error, whose text is `rejectionReason`.
   * `undeliverable` belongs to a thread that the user can no longer open.
   */
  status: 'pending' | 'failed' | 'rejected' | 'undeliverable';
  failedAttemptCount: number;
  rejectionReason?: string;
}

type EntryFilter = (entry: OutboxEntry) => boolean;

const OUTBOX_KEY = `${USER_STORAGE_PREFIX}outbox`;

/** The messages that the server has not acknowledged, oldest first. */
export const useOutboxStore = create<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

registerSessionCleanup(() => {
  useOutboxStore.setState({ entries: [] });
  getServices().fileStore.deleteAllFiles();
});

let latestWrite = Promise.resolve();

function saveEntries(entries: OutboxEntry[]): void {
  const write =
    entries.length > 0
      ? AsyncStorage.setItem(OUTBOX_KEY, JSON.stringify(entries))
      : AsyncStorage.removeItem(OUTBOX_KEY);
  // If the device is full, the entries are still sent from memory.
  latestWrite = write.catch(reportUnexpectedError);
  useOutboxStore.setState({ entries });
}

/** Resolves once the current entries are written to the device. */
export function waitForOutboxWrite(): Promise<void> {
  return latestWrite;
}

/** `false` for a file whose preparation is running, failed or was interrupted. */
export function isEntryComplete({ fileName, storedFile }: OutboxEntry): boolean {
  return fileName === undefined || storedFile !== undefined;
}

export async function restoreOutbox(): Promise<void> {
  const storedEntries = await AsyncStorage.getItem(OUTBOX_KEY);
  if (storedEntries) useOutboxStore.setState({ entries: JSON.parse(storedEntries) as OutboxEntry[] });
  updateOutboxEntries((entry) => !isEntryComplete(entry) && ['pending', 'failed'].includes(entry.status), {
    status: 'rejected',
    rejectionReason: 'The app closed before this file was ready. Attach it again.',
  });
}

export function findOutboxEntry(clientId: string): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find((entry) => entry.clientId === clientId);
}

export function addOutboxEntry(entry: OutboxEntry): void {
  saveEntries([...useOutboxStore.getState().entries, entry]);
}

export function updateOutboxEntries(isMatch: EntryFilter, changes: Partial<OutboxEntry>): void {
  const { entries } = useOutboxStore.getState();
  if (!entries.some(isMatch)) return;
  saveEntries(entries.map((entry) => (isMatch(entry) ? { ...entry, ...changes } : entry)));
}

export function updateOutboxEntry(clientId: string, changes: Partial<OutboxEntry>): void {
  updateOutboxEntries((entry) => entry.clientId === clientId, changes);
}

/** Also deletes the entry's stored file. */
export function removeOutboxEntry(clientId: string): void {
  const removedEntry = findOutboxEntry(clientId);
  if (!removedEntry) return;
  saveEntries(useOutboxStore.getState().entries.filter((entry) => entry !== removedEntry));
  if (removedEntry.storedFile) getServices().fileStore.deleteFile(removedEntry.storedFile.key);
}
