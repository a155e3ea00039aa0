import { announceMessage } from '@/hooks/useAnnouncement';
import { useIncomingMessages } from '@/queries/chat/readState';
import { useCurrentUser } from '@/queries/session/currentUser';
import type { Thread } from '@crewfolk/contract/chat';
import { getThreadPreview } from './labels';

/** Announces messages that arrive while `thread` is on screen, where they raise no toast. */
export function useMessageAnnouncements(thread: Thread): void {
  const viewerId = useCurrentUser().id;
  useIncomingMessages(thread.id, (lastMessage) =>
    announceMessage(getThreadPreview({ ...thread, lastMessage }, viewerId)),
  );
}
