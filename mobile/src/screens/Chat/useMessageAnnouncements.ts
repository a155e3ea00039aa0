import { useSocketEvent } from '@/api/socket';
import { useCurrentUser } from '@/auth/currentUser';
import { isThreadVisible } from '@/hooks/chatReadState';
import { announceMessage } from '@/hooks/useAnnouncement';
import type { Thread } from '@crewfolk/contract/chat';
import { getThreadPreview } from './labels';

/** Announces messages that arrive while `thread` is on screen, where they raise no toast. */
export function useMessageAnnouncements(thread: Thread): void {
  const viewerId = useCurrentUser().id;
  useSocketEvent('message:new', (message) => {
    const isIncoming = message.threadId === thread.id && message.senderId !== viewerId;
    if (isIncoming && isThreadVisible(thread.id)) {
      announceMessage(getThreadPreview({ ...thread, lastMessage: message }, viewerId));
    }
  });
}
