import { createUnreachableError } from '@/api/client';
import { subscribeToMissedEvents, waitForConnectedSocket } from '@/api/socket';
import { getErrorMessage } from '@/lib/errors';
import { reportUnexpectedError } from '@/services/errorReports';
import {
  findOutboxEntry,
  isEntryComplete,
  updateOutboxEntries,
  updateOutboxEntry,
  useOutboxStore,
  waitForOutboxWrite,
  type OutboxEntry,
} from '@/store/outboxStore';
import type { SendResult } from '@crewfolk/contract/chat';
import { ApiError, type ErrorBody } from '@crewfolk/contract/errors';
import { onlineManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { storeMessage } from './messages';
import { announceFailure, markThreadUndeliverable, rejectEntry, retryFailedEntries } from './outbox';
import { uploadStoredFile } from './outboxFiles';

const MAX_ATTEMPT_COUNT = 3;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 1000;
const MIN_BACKOFF_MS = 30_000;
const MAX_BACKOFF_MS = 15 * millisecondsInMinute;
const TRANSIENT_ERROR_CODES = ['offline', 'unreachable', 'internal_error', 'busy'];

// Each thread sends one message at a time, which keeps its order.
const sendingThreadIds = new Set<string>();
const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();

function isTransientError({ code, retryAfterSeconds = Infinity }: ErrorBody): boolean {
  return TRANSIENT_ERROR_CODES.includes(code) || retryAfterSeconds * 1000 <= RETRY_DELAY_MS;
}

/** Uploads the entry's file, unless an earlier attempt did, and emits the message. */
async function sendEntry({
  threadId,
  body,
  clientId,
  storedFile,
  attachment,
}: OutboxEntry): Promise<SendResult> {
  if (storedFile && !attachment) {
    attachment = await uploadStoredFile(clientId, threadId, storedFile);
    updateOutboxEntry(clientId, { attachment });
  }
  const socket = await waitForConnectedSocket();
  if (!findOutboxEntry(clientId)) throw new Error(`Outbox entry ${clientId} was removed before it was sent.`);
  return (await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message:send', { threadId, body, attachment, clientId })
    .catch(() => Promise.reject(createUnreachableError()))) as SendResult;
}

/** Changes the whole thread's queue, so that no entry overtakes another. */
function changeQueueStatus(threadId: string, from: OutboxEntry['status'], to: OutboxEntry['status']): void {
  updateOutboxEntries((entry) => entry.threadId === threadId && entry.status === from, { status: to });
}

/** Covers a server that recovers while the socket stays connected, which no event reports. */
function scheduleRetry(threadId: string, failedAttemptCount: number): void {
  const delayMs = Math.min(MIN_BACKOFF_MS * 2 ** (failedAttemptCount - MAX_ATTEMPT_COUNT), MAX_BACKOFF_MS);
  clearTimeout(backoffTimers.get(threadId));
  backoffTimers.set(
    threadId,
    setTimeout(() => changeQueueStatus(threadId, 'failed', 'pending'), delayMs),
  );
}

async function recordFailedAttempt(entry: OutboxEntry): Promise<void> {
  const failedAttemptCount = entry.failedAttemptCount + 1;
  updateOutboxEntry(entry.clientId, { failedAttemptCount });
  if (failedAttemptCount < MAX_ATTEMPT_COUNT) {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return;
  }
  changeQueueStatus(entry.threadId, 'pending', 'failed');
  scheduleRetry(entry.threadId, failedAttemptCount);
  if (failedAttemptCount === MAX_ATTEMPT_COUNT) announceFailure(entry);
}

function convertToResult(error: unknown): SendResult {
  if (error instanceof ApiError) return { error: error.toJSON() };
  reportUnexpectedError(error);
  return { error: { code: 'device_error', message: getErrorMessage(error) } };
}

async function attemptSend(queuedEntry: OutboxEntry): Promise<void> {
  await waitForOutboxWrite();
  const [outcome] = await Promise.allSettled([sendEntry(queuedEntry)]);
  const entry = findOutboxEntry(queuedEntry.clientId);
  // The entry is gone if its `message:new` event came first, it was cancelled, or its user signed out.
  if (!entry) return;

  const result = outcome.status === 'fulfilled' ? outcome.value : convertToResult(outcome.reason);
  if (!('error' in result)) return storeMessage(result);
  if (entry.status !== 'pending') return;

  if (result.error.code === 'not_found') markThreadUndeliverable(entry.threadId);
  else if (!isTransientError(result.error)) rejectEntry(entry, result.error.message);
  else if (onlineManager.isOnline()) await recordFailedAttempt(entry);
}

/** Returns the oldest pending entry of each thread. */
function getNextEntries(): OutboxEntry[] {
  const entriesByThreadId = new Map<string, OutboxEntry>();
  for (const entry of useOutboxStore.getState().entries) {
    if (entry.status === 'pending' && !entriesByThreadId.has(entry.threadId))
      entriesByThreadId.set(entry.threadId, entry);
  }
  return [...entriesByThreadId.values()];
}

function sendPendingEntries(): void {
  if (!onlineManager.isOnline()) return;
  for (const entry of getNextEntries()) {
    if (sendingThreadIds.has(entry.threadId) || !isEntryComplete(entry)) continue;
    sendingThreadIds.add(entry.threadId);
    attemptSend(entry)
      .finally(() => sendingThreadIds.delete(entry.threadId))
      .then(sendPendingEntries, reportUnexpectedError);
  }
}

/** Sends pending messages, whenever the device is online, for as long as the calling component is mounted. */
export function useOutboxSender(): void {
  useEffect(() => retryFailedEntries(), []);
  useEffect(() => useOutboxStore.subscribe(sendPendingEntries), []);
  useEffect(() => onlineManager.subscribe(sendPendingEntries), []);
  useEffect(() => sendPendingEntries(), []);
}

subscribeToMissedEvents(() => retryFailedEntries());
