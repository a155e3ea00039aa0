import { waitForConnectedSocket } from '@/api/socket';
import { reportUnexpectedError } from '@/services/errorReports';
import {
  addOutboxEntry,
  updateOutboxEntries,
  useOutboxStore,
  waitForOutboxWrite,
  type OutboxEntry,
} from '@/store/outboxStore';
import { newMessageSchema, type SendResult } from '@crewfolk/contract/chat';
import type { ErrorBody } from '@crewfolk/contract/errors';
import { parseInput } from '@crewfolk/contract/validation';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { storeMessage } from './messages';

const MAX_ATTEMPT_COUNT = 3;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 1000;

// Each thread sends one message at a time, which keeps its order.
const sendingThreadIds = new Set<string>();

function getPendingEntries(): OutboxEntry[] {
  return useOutboxStore.getState().entries.filter(({ status }) => status === 'pending');
}

function isTransientError({ code, retryAfterSeconds = Infinity }: ErrorBody): boolean {
  return code === 'internal_error' || code === 'busy' || retryAfterSeconds * 1000 <= RETRY_DELAY_MS;
}

/** Resolves with `null` when another attempt could succeed: no connection, no acknowledgement or a transient error. */
async function emitMessage({
  threadId,
  body,
  attachment,
  clientId,
}: OutboxEntry): Promise<SendResult | null> {
  try {
    const socket = await waitForConnectedSocket();
    const result = (await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('message:send', { threadId, body, attachment, clientId })) as SendResult;
    return 'error' in result && isTransientError(result.error) ? null : result;
  } catch {
    return null;
  }
}

async function recordFailedAttempt({ threadId, clientId, failedAttemptCount }: OutboxEntry): Promise<void> {
  if (failedAttemptCount + 1 < MAX_ATTEMPT_COUNT) {
    updateOutboxEntries((entry) => entry.clientId === clientId, {
      failedAttemptCount: failedAttemptCount + 1,
    });
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  } else {
    // The messages queued behind it fail too, so that none overtakes it.
    updateOutboxEntries((entry) => entry.threadId === threadId && entry.status === 'pending', {
      status: 'failed',
    });
  }
}

async function attemptSend(entry: OutboxEntry): Promise<void> {
  const isSameEntry = ({ clientId }: OutboxEntry): boolean => clientId === entry.clientId;
  await waitForOutboxWrite();
  const result = await emitMessage(entry);
  // The entry is gone if its `message:new` event came first, or its user signed out.
  if (!getPendingEntries().some(isSameEntry)) return;

  if (!result) {
    if (onlineManager.isOnline()) await recordFailedAttempt(entry);
  } else if ('error' in result) {
    updateOutboxEntries(isSameEntry, { status: 'rejected', rejectionReason: result.error.message });
  } else {
    storeMessage(result);
  }
}

function sendPendingEntries(): void {
  if (!onlineManager.isOnline()) return;
  for (const entry of getPendingEntries()) {
    if (sendingThreadIds.has(entry.threadId)) continue;
    sendingThreadIds.add(entry.threadId);
    attemptSend(entry)
      .finally(() => sendingThreadIds.delete(entry.threadId))
      .then(sendPendingEntries, reportUnexpectedError);
  }
}

/** Adds a message to the outbox. Throws a 422 `ApiError` if it is invalid. */
export function enqueueMessage(content: Pick<OutboxEntry, 'threadId' | 'body' | 'attachment'>): void {
  const { body, clientId } = parseInput(newMessageSchema, { ...content, clientId: randomUUID() });
  addOutboxEntry({ ...content, body, clientId, status: 'pending', failedAttemptCount: 0 });
}

/** Also retries the thread's other failed messages, so they arrive in the order in which they were written. */
export function retryEntry({ threadId, clientId }: OutboxEntry): void {
  updateOutboxEntries(
    (entry) => entry.clientId === clientId || (entry.threadId === threadId && entry.status === 'failed'),
    { status: 'pending', failedAttemptCount: 0 },
  );
}

/** Sends pending messages, whenever the device is online, for as long as the calling component is mounted. */
export function useOutboxSender(): void {
  useEffect(() => useOutboxStore.subscribe(sendPendingEntries), []);
  useEffect(() => onlineManager.subscribe(sendPendingEntries), []);
  useEffect(() => sendPendingEntries(), []);
}
