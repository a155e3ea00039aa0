import { reportUnexpectedError } from '@/services/errorReports';
import type { NewMessage } from '@crewfolk/contract/chat';
import type { UploadedMedia } from '@crewfolk/contract/media';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { registerSessionCleanup, USER_STORAGE_PREFIX } from './sessionStore';

export interface OutboxEntry extends NewMessage {
  attachment?: UploadedMedia;
  /** `failed` has used up its attempts; `rejected` got a permanent error, whose text is `rejectionReason`. */
  status: 'pending' | 'failed' | 'rejected';
  failedAttemptCount: number;
  rejectionReason?: string;
}

type EntryFilter = (entry: OutboxEntry) => boolean;

const OUTBOX_KEY = `${USER_STORAGE_PREFIX}outbox`;

/** The messages that the server has not acknowledged, oldest first. */
export const useOutboxStore = create<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

registerSessionCleanup(() => useOutboxStore.setState({ entries: [] }));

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

export async function restoreOutbox(): Promise<void> {
  const storedEntries = await AsyncStorage.getItem(OUTBOX_KEY);
  if (storedEntries) useOutboxStore.setState({ entries: JSON.parse(storedEntries) as OutboxEntry[] });
}

export function addOutboxEntry(entry: OutboxEntry): void {
  saveEntries([...useOutboxStore.getState().entries, entry]);
}

export function updateOutboxEntries(isMatch: EntryFilter, changes: Partial<OutboxEntry>): void {
  const { entries } = useOutboxStore.getState();
  saveEntries(entries.map((entry) => (isMatch(entry) ? { ...entry, ...changes } : entry)));
}

export function removeOutboxEntries(isMatch: EntryFilter): void {
  const { entries } = useOutboxStore.getState();
  if (entries.some(isMatch)) saveEntries(entries.filter((entry) => !isMatch(entry)));
}
