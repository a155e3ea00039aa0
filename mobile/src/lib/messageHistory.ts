// The API's message timestamps are ISO 8601 in UTC, so they compare as strings.
import type { Message } from '@crewfolk/contract/chat';
import type { Timestamp } from '@crewfolk/contract/dates';
import type { Page } from '@crewfolk/contract/route';

/** The loaded messages of a thread, newest first. `next` continues with older ones. */
export interface MessageHistory extends Page<Message> {
  /**
   * The catch-up cursor; `null` makes the next fetch start again from the newest page. A socket event
   * never advances it, because an earlier event may have been missed.
   */
  since: Timestamp | null;
  /** Makes a fetch that starts again go back this far, so that the reader keeps their place. */
  reloadUntil?: Timestamp;
}

const RETAINED_MESSAGE_COUNT = 50;

export function getLatestChangeTime(messages: Message[]): Timestamp | null {
  return (
    messages
      .map(({ changedAt }) => changedAt)
      .sort()
      .at(-1) ?? null
  );
}

/** Adds `messages`, keeping the later version of any that is already there. */
export function mergeMessages(history: MessageHistory, messages: Message[]): MessageHistory {
  const messagesById = new Map(history.items.map((message) => [message.id, message]));
  for (const message of messages) {
    const existing = messagesById.get(message.id);
    if (!existing || existing.changedAt <= message.changedAt) messagesById.set(message.id, message);
  }
  const items = [...messagesById.values()].sort((first, second) =>
    first.createdAt < second.createdAt ? 1 : -1,
  );
  return { ...history, items };
}

/** Merges new and deleted messages, except those on older pages that are not loaded. */
export function applyChanges(history: MessageHistory, changes: Message[]): MessageHistory {
  const oldest = history.items.at(-1);
  if (!oldest || !history.next) return mergeMessages(history, changes);
  return mergeMessages(
    history,
    changes.filter(({ createdAt }) => createdAt >= oldest.createdAt),
  );
}

/** Keeps what a closed thread shows offline, or until its newest page has loaded again. */
export function truncateHistory({ items }: MessageHistory): MessageHistory {
  return { items: items.slice(0, RETAINED_MESSAGE_COUNT), next: null, since: null };
}

/** A truncated history has lost its `next`, so a full one is assumed to continue. */
export function hasOlderMessages({ items, next, since }: MessageHistory): boolean {
  return next !== null || (since === null && items.length >= RETAINED_MESSAGE_COUNT);
}
