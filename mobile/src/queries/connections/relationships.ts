// Each person's relationship is one react-query entry, which every card and screen reads.
// `null` means that the person is no longer visible.
import { assertOnline, callApi } from '@/api/client';
import { getQueryKey, invalidateAllQueries, queryClient } from '@/api/queryClient';
import { subscribeToSocketEvent } from '@/api/socket';
import { isClientError } from '@/lib/errors';
import { createKeyedQueue } from '@/lib/keyedQueue';
import { reportUnexpectedError } from '@/services/errorReports';
import { registerSessionCleanup } from '@/store/sessionStore';
import { connectionRoutes } from '@crewfolk/contract/connections';
import type { RelatedPerson, Relationship } from '@crewfolk/contract/people';
import type { Page } from '@crewfolk/contract/route';
import { skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { connections } from './resource';

interface LocalRelationship extends Relationship {
  /** The server has not yet confirmed the request that `connection` shows. */
  isSendingRequest?: boolean;
}

/** The optimistic changes for one person that the server has not answered yet. */
interface ChangeQueue {
  confirmed: Relationship;
  patches: Partial<LocalRelationship>[];
  needsRefetch: boolean;
  /** From the latest socket event since the first change was sent. */
  pushed?: Relationship | null;
}

/** Sends a change when its turn comes. `intended` includes the changes queued after it. */
type SendChange = (state: { confirmed: Relationship; intended: Relationship }) => Promise<Relationship>;

const runInOrder = createKeyedQueue();
const changeQueues = new Map<string, ChangeQueue>();

registerSessionCleanup(() => changeQueues.clear());

function getKey(userId: string): QueryKey {
  return getQueryKey(connectionRoutes.getRelationship, { id: userId });
}

function applyPatches({ confirmed, patches }: ChangeQueue): Relationship {
  return patches.reduce<Relationship>((relationship, patch) => ({ ...relationship, ...patch }), confirmed);
}

export function getRelationship(person: RelatedPerson): Relationship {
  return queryClient.getQueryData<Relationship>(getKey(person.id)) ?? person.relationship;
}

export function useRelationship(person: RelatedPerson): LocalRelationship | null {
  const { data } = useQuery<Relationship | null>({ queryKey: getKey(person.id), queryFn: skipToken });
  return data === undefined ? person.relationship : data;
}

/** Stores what a request returned, unless the entry changed after that request started. */
function storeFetchedRelationship(
  userId: string,
  relationship: Relationship | null,
  requestedAt: number,
): void {
  const updatedAt = queryClient.getQueryState(getKey(userId))?.dataUpdatedAt ?? 0;
  if (changeQueues.has(userId) || updatedAt >= requestedAt) return;
  queryClient.setQueryData(getKey(userId), relationship, { updatedAt: requestedAt });
}

export function storeRelationships(people: RelatedPerson[], requestedAt: number): void {
  for (const { id, relationship } of people) storeFetchedRelationship(id, relationship, requestedAt);
}

export function storePageRelationships({ items }: Page<RelatedPerson>, requestedAt: number): void {
  storeRelationships(items, requestedAt);
}

/** Stores a relationship from a socket event. During a change its order is unknown, so it is refetched afterwards. */
export function storePushedRelationship(userId: string, relationship: Relationship | null): void {
  const queue = changeQueues.get(userId);
  if (queue) Object.assign(queue, { needsRefetch: true, pushed: relationship });
  else queryClient.setQueryData(getKey(userId), relationship);
}

async function refetchRelationship(userId: string): Promise<void> {
  const requestedAt = Date.now();
  const relationship = await callApi(connectionRoutes.getRelationship, { id: userId }).catch(
    (error: unknown) => {
      if (isClientError(error) && error.status === 404) return null;
      throw error;
    },
  );
  storeFetchedRelationship(userId, relationship, requestedAt);
}

/** Whether `pushed` shows that the server made the queue's first change. */
function confirmsChange(pushed: Relationship, { patches: [patch] }: ChangeQueue): boolean {
  // The request may already have been accepted.
  if (patch?.connection === 'sent' && pushed.connection === 'connected') return true;
  return (['connection', 'following', 'followsYou'] as const).some(
    (field) => pushed[field] === patch?.[field],
  );
}

async function sendNextChange(userId: string, queue: ChangeQueue, sendChange: SendChange): Promise<void> {
  // The queue is gone if its user signed out meanwhile.
  const isQueueCurrent = (): boolean => changeQueues.get(userId) === queue;
  if (!isQueueCurrent()) return;
  queue.pushed = null;
  try {
    queue.confirmed = await sendChange({ confirmed: queue.confirmed, intended: applyPatches(queue) });
  } catch (error) {
    // A refusal means that the confirmed state was out of date.
    queue.needsRefetch = true;
    const { pushed } = queue;
    if (isClientError(error) || !pushed || !confirmsChange(pushed, queue)) throw error;
    // Only the response was lost.
    queue.confirmed = pushed;
  } finally {
    queue.patches.shift();
    if (isQueueCurrent()) publishQueue(userId, queue);
  }
}

function publishQueue(userId: string, queue: ChangeQueue): void {
  queryClient.setQueryData(getKey(userId), applyPatches(queue));
  if (queue.patches.length > 0) return;
  changeQueues.delete(userId);
  connections.invalidateQueries();
  if (queue.needsRefetch) refetchRelationship(userId).catch(reportUnexpectedError);
}

/** Shows `patch` at once and sends one change at a time per person. A failed change is rolled back and rejects. */
export async function changeRelationship(
  person: RelatedPerson,
  patch: Partial<LocalRelationship>,
  sendChange: SendChange,
): Promise<void> {
  assertOnline();
  const queue = changeQueues.get(person.id) ?? {
    confirmed: getRelationship(person),
    patches: [],
    needsRefetch: false,
  };
  changeQueues.set(person.id, queue);
  queue.patches.push(patch);
  publishQueue(person.id, queue);

  return runInOrder(person.id, () => sendNextChange(person.id, queue, sendChange));
}

// An entry must outlive every cached list that holds an older copy of it.
queryClient.setQueryDefaults([connectionRoutes.getRelationship.path], { gcTime: Infinity });

subscribeToSocketEvent('relationship:changed', ({ userId, relationship }) => {
  storePushedRelationship(userId, relationship);
  // Someone who is no longer visible can be in any list.
  if (!relationship) invalidateAllQueries();
});
