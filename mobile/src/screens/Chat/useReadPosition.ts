import { useMarkThreadRead } from '@/queries/chat/readState';
import { useCurrentUser } from '@/queries/session/currentUser';
import type { Message, Thread } from '@crewfolk/contract/chat';
import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this many points of the list's newest end, a new message scrolls into view and counts as read. */
export const NEWEST_END_THRESHOLD = 120;

interface ReadPosition {
  isScrolledBack: boolean;
  /** How many messages have come from others since the user scrolled back. */
  unseenCount: number;
  /** The first of them. It stays set after the user returns to the newest end. */
  firstNewId: string | undefined;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Marks `messages` read, except those that arrive while their inverted list is scrolled back. */
export function useReadPosition(thread: Thread, messages: Message[]): ReadPosition {
  const viewerId = useCurrentUser().id;
  // The message that was newest when the user scrolled back.
  const [lastSeen, setLastSeen] = useState<Message>();
  const [firstNewId, setFirstNewId] = useState<string>();

  const unseenMessages = messages.filter(
    ({ createdAt, senderId, membershipChange, deletedAt }) =>
      lastSeen && createdAt > lastSeen.createdAt && senderId !== viewerId && !membershipChange && !deletedAt,
  );
  const firstUnseenId = unseenMessages.at(-1)?.id;
  if (firstUnseenId && firstUnseenId !== firstNewId) setFirstNewId(firstUnseenId);

  useMarkThreadRead(thread, lastSeen ?? messages[0]);

  return {
    isScrolledBack: lastSeen !== undefined,
    unseenCount: unseenMessages.length,
    firstNewId,
    handleScroll({ nativeEvent }) {
      setLastSeen(nativeEvent.contentOffset.y > NEWEST_END_THRESHOLD ? (lastSeen ?? messages[0]) : undefined);
    },
  };
}
