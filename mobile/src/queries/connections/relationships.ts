// Each person's relationship is one react-query entry, which every card and screen reads.
// `null` means that the person is no longer visible.
import { assertOnline, callApi } from '@/api/client';
import { getQueryKey, isClientError, queryClient } from '@/api/queryClient';
import { reportUnexpectedError } from '@/lib/errors';
import { registerSessionCleanup } from '@/store/sessionStore';
import { connectionRoutes } from '@crewfolk/contract/connections';
import type { RelatedPerson, Relationship } from '@crewfolk/contract/people';
import { skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { refetchRelationshipViews } from './views';

/** The optimistic changes for one person that the server has not answered yet. */
interface ChangeQueue {
  confirmed: Relationship;
  patches: Partial<Relationship>[];
  tail: Promise<unknown>;
  needsRefetch: boolean;
}

/** Sends a change when its turn comes. `intended` includes the changes queued after it. */
type SendChange = (state: { confirmed: Relationship; intended: Relationship }) => Promise<Relationship>;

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

export function useRelationship(person: RelatedPerson): Relationship | null {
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

/** Stores a relationship from a socket event. During a change its order is unknown, so it is refetched afterwards. */
export function storePushedRelationship(userId: string, relationship: Relationship | null): void {
  const queue = changeQueues.get(userId);
  if (queue) queue.needsRefetch = true;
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

async function sendNextChange(userId: string, queue: ChangeQueue, sendChange: SendChange): Promise<void> {
  try {
    queue.confirmed = await sendChange({ confirmed: queue.confirmed, intended: applyPatches(queue) });
  } catch (error) {
    // A refusal means that the confirmed state was out of date.
    queue.needsRefetch = true;
    throw error;
  } finally {
    queue.patches.shift();
    // The queue is gone if its user signed out meanwhile.
    if (changeQueues.get(userId) === queue) publishQueue(userId, queue);
  }
}

function publishQueue(userId: string, queue: ChangeQueue): void {
  queryClient.setQueryData(getKey(userId), applyPatches(queue));
  if (queue.patches.length > 0) return;
  changeQueues.delete(userId);
  refetchRelationshipViews(userId);
  if (queue.needsRefetch) refetchRelationship(userId).catch(reportUnexpectedError);
}

/** Shows `patch` at once and sends one change at a time per person. A failed change is rolled back and rejects. */
export async function changeRelationship(
  person: RelatedPerson,
  patch: Partial<Relationship>,
  sendChange: SendChange,
): Promise<void> {
  assertOnline();
  const queue = changeQueues.get(person.id) ?? {
    confirmed: getRelationship(person),
    patches: [],
    tail: Promise.resolve(),
    needsRefetch: false,
  };
  changeQueues.set(person.id, queue);
  queue.patches.push(patch);
  publishQueue(person.id, queue);

  const result = queue.tail.then(() => sendNextChange(person.id, queue, sendChange));
  queue.tail = Promise.allSettled([result]);
  return result;
}

// An entry must outlive every cached list that holds an older copy of it.
queryClient.setQueryDefaults([connectionRoutes.getRelationship.path], { gcTime: Infinity });
