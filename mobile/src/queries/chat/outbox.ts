// Adds entries to the outbox and changes their status. outboxSender.ts sends them.

import { getErrorMessage } from '@/lib/errors';
import { createKeyedQueue } from '@/lib/keyedQueue';
import { reportUnexpectedError } from '@/services/errorReports';
import { setDraft, useDraftStore } from '@/store/draftStore';
import {
  addOutboxEntry,
  findOutboxEntry,
  updateOutboxEntries,
  updateOutboxEntry,
  useOutboxStore,
  type OutboxEntry,
} from '@/store/outboxStore';
import { showToast } from '@/store/toastStore';
import type { PickedFile } from '@/store/uploadStore';
import { newMessageSchema } from '@crewfolk/contract/chat';
import type { UploadInput } from '@crewfolk/contract/media';
import { parseInput } from '@crewfolk/contract/validation';
import { randomUUID } from 'expo-crypto';
import { storeFile } from './outboxFiles';
import { isThreadVisible } from './readState';

const PENDING_STATE = { status: 'pending', failedAttemptCount: 0 } as const;

// Decoding ten photos at once could exhaust a phone's memory.
const prepareInOrder = createKeyedQueue();

/** Retries the failed entries of one thread, or of all. */
export function retryFailedEntries(threadId?: string): void {
  updateOutboxEntries(
    (entry) => entry.status === 'failed' && (!threadId || entry.threadId === threadId),
    PENDING_STATE,
  );
}

/** Also retries the thread's other failed messages, so they arrive in the order in which they were written. */
export function retryEntry({ threadId, clientId }: OutboxEntry): void {
  updateOutboxEntries(
    (entry) => entry.clientId === clientId || (entry.threadId === threadId && entry.status === 'failed'),
    PENDING_STATE,
  );
}

/** Tells the user that the entry was not sent, unless its thread is on screen and shows it. */
export function announceFailure({ threadId, fileName }: OutboxEntry): void {
  if (!isThreadVisible(threadId)) showToast(`${fileName ?? 'A message'} wasn't sent. Find it in Chats.`);
}

export function rejectEntry(entry: OutboxEntry, rejectionReason: string): void {
  updateOutboxEntry(entry.clientId, { status: 'rejected', rejectionReason });
  announceFailure(entry);
}

/** Keeps the queued messages and the draft of a thread that the user has lost, for Chats to show. */
export function markThreadUndeliverable(threadId: string): void {
  const status = 'undeliverable';
  const isQueued = (entry: OutboxEntry): boolean => entry.threadId === threadId && entry.status !== status;
  const draft = useDraftStore.getState()[threadId]?.trim();
  setDraft(threadId, '');
  if (!draft && !useOutboxStore.getState().entries.some(isQueued)) return;

  updateOutboxEntries(isQueued, { status });
  if (draft) addOutboxEntry({ threadId, body: draft, clientId: randomUUID(), status, failedAttemptCount: 0 });
  showToast("A message wasn't sent, because you're no longer in its chat. Find it in Chats.");
}

function appendEntry(content: Omit<OutboxEntry, keyof typeof PENDING_STATE>): void {
  // Otherwise the new entry would overtake them.
  retryFailedEntries(content.threadId);
  addOutboxEntry({ ...content, ...PENDING_STATE });
}

/** Adds a message to the outbox. Throws a 422 `ApiError` if it is invalid. */
export function enqueueMessage(content: Pick<OutboxEntry, 'threadId' | 'body'>): void {
  const { threadId, body, clientId } = parseInput(newMessageSchema, { ...content, clientId: randomUUID() });
  appendEntry({ threadId, body, clientId });
}

/** Adds a file to the outbox. It holds its place there while it is prepared. */
export function enqueueFile(threadId: string, file: PickedFile, as: UploadInput['as']): void {
  const clientId = randomUUID();
  appendEntry({ threadId, body: '', clientId, fileName: file.name });
  void prepareInOrder(threadId, async () => {
    if (!findOutboxEntry(clientId)) return;
    try {
      updateOutboxEntry(clientId, { storedFile: await storeFile(clientId, file, as) });
    } catch (error) {
      const entry = findOutboxEntry(clientId);
      if (!entry || entry.status === 'undeliverable') return;
      reportUnexpectedError(error);
      rejectEntry(entry, getErrorMessage(error));
    }
  });
}
