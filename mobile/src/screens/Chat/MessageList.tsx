import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RowErrorBoundary } from '@/components/ErrorBoundary';
import { QueryView } from '@/components/QueryView';
import { useMessageHistory, useOlderMessages } from '@/queries/chat/messages';
import { useMarkThreadRead } from '@/queries/chat/readState';
import { useOutboxStore, type OutboxEntry } from '@/store/outboxStore';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { Message, Thread } from '@crewfolk/contract/chat';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  FlatList,
  Platform,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';
import { useMessageAnnouncements } from './useMessageAnnouncements';

type Row = Message | OutboxEntry;

const EMPTY_THREAD_HINTS: Record<Thread['type'], string> = {
  direct: "Say hello, and tell them what you're working on.",
  group: 'Say hello, and tell the group what comes first.',
  support: 'Tell us what happened, and we will reply here.',
};

// A new message scrolls into view only when the list is already near its newest end.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag' } as const);

const getRowKey = (row: Row): string => ('id' in row ? row.id : row.clientId);

export function MessageList({ thread }: { thread: Thread }): ReactNode {
  const colors = useColors();
  const listRef = useRef<FlatList<Row>>(null);
  const history = useMessageHistory(thread.id);
  const olderPage = useOlderMessages(thread.id);
  const messages = history.data?.items ?? [];
  const outbox = useOutboxStore((state) => state.entries);
  const unsentEntries = outbox.filter(({ threadId }) => threadId === thread.id).reverse();
  const newestPendingId = unsentEntries.find(({ status }) => status === 'pending')?.clientId;

  useMarkThreadRead(thread, messages[0]?.id);
  useMessageAnnouncements(thread);
  useEffect(() => {
    if (newestPendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestPendingId]);

  function loadOlderPage(): void {
    if (history.data?.next && !olderPage.isPending) olderPage.mutate(history.data.next);
  }

  function renderRow({ item, index }: ListRenderItemInfo<Row>): ReactElement {
    if (!('id' in item)) return <OutboxRow entry={item} />;
    return (
      <MessageRow thread={thread} message={item} previous={messages[index - unsentEntries.length + 1]} />
    );
  }

  if (messages.length === 0 && unsentEntries.length === 0) {
    return (
      <QueryView query={history}>
        {() => (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title="No messages yet"
            message={EMPTY_THREAD_HINTS[thread.type]}
          />
        )}
      </QueryView>
    );
  }

  const olderPageStatus = (
    <View style={styles.status}>
      {olderPage.isPending && <ActivityIndicator aria-label="Loading more" color={colors.accent} />}
      {olderPage.isError && (
        <Button variant="text" label="Couldn't load more. Retry" onPress={loadOlderPage} />
      )}
    </View>
  );
  return (
    <>
      {history.isError && (
        <Button
          variant="text"
          label="Couldn't check for new messages. Retry"
          onPress={() => void history.refetch()}
        />
      )}
      <FlatList
        ref={listRef}
        inverted
        data={[...unsentEntries, ...messages]}
        keyExtractor={getRowKey}
        renderItem={(info) => <RowErrorBoundary item={info.item} renderRow={() => renderRow(info)} />}
        onEndReached={loadOlderPage}
        ListFooterComponent={olderPageStatus}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  status: { paddingTop: SPACING.sm },
});
