import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Dialog } from '@/components/overlays/Dialog';
import { QueryView } from '@/components/QueryView';
import { openThread } from '@/navigation/actions';
import { enqueueMessage } from '@/queries/chat/outbox';
import { useThreads } from '@/queries/chat/threads';
import { closeDialog } from '@/store/dialogStore';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { Thread } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { getThreadTitle } from '../Chat/labels';
import { ThreadAvatar } from '../Chat/ThreadAvatar';

/** Sends `body` to the chat that the user picks, and opens it. */
export function ChatChooser({ body }: { body: string }): ReactNode {
  const query = useThreads({});

  function sendToThread({ id }: Thread): void {
    enqueueMessage({ threadId: id, body });
    closeDialog();
    openThread(id);
  }

  function renderThreads({ items }: { items: Thread[] }): ReactNode {
    const threads = items.filter(({ canSend }) => canSend);
    if (threads.length === 0)
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title="No chats yet"
          message="Connect with someone in Search, and you can send them posts."
        />
      );
    return threads.map((thread) => (
      <ListRow
        key={thread.id}
        title={getThreadTitle(thread)}
        numberOfLines={1}
        leading={<ThreadAvatar thread={thread} size={MIN_TOUCH_SIZE} />}
        onPress={() => sendToThread(thread)}
      />
    ));
  }

  return (
    <Dialog title="Send to">
      <QueryView query={query}>{renderThreads}</QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label="More chats"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <Button variant="outline" label="Cancel" onPress={closeDialog} />
    </Dialog>
  );
}
