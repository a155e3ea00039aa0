import { useSocketEvent } from '@/api/socket';
import { isAccessError } from '@/lib/errors';
import type { UploadTarget } from '@/store/uploadStore';
import type { Message } from '@crewfolk/contract/chat';
import type { UploadInput } from '@crewfolk/contract/media';
import { useEffect } from 'react';
import { useMessageHistory } from './messages';
import { enqueueFile } from './outbox';

export const getAttachmentScope = (threadId: string): string => `thread:${threadId}`;

/** The target whose files are sent to the thread as messages. */
export function createAttachmentTarget(threadId: string, as: UploadInput['as']): UploadTarget {
  return { scope: getAttachmentScope(threadId), enqueueFile: (file) => enqueueFile(threadId, file, as) };
}

/** Calls `onRemoved` when the message is deleted, its sender is blocked or access to its thread ends. */
export function useMessageRemoval({ id, threadId, senderId }: Message, onRemoved: () => void): void {
  useSocketEvent('message:deleted', (message) => message.id === id && onRemoved());
  useSocketEvent('thread:removed', (event) => event.threadId === threadId && onRemoved());
  useSocketEvent(
    'relationship:changed',
    ({ userId, relationship }) => userId === senderId && !relationship && onRemoved(),
  );

  // The history's catch-up covers events that were missed.
  const { data, error } = useMessageHistory(threadId);
  const isRemoved =
    isAccessError(error) || data?.items.some((message) => message.id === id && message.deletedAt);
  useEffect(() => {
    if (isRemoved) onRemoved();
  }, [isRemoved, onRemoved]);
}
