import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RowErrorBoundary } from '@/components/ErrorBoundary';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { hasOlderMessages } from '@/lib/messageHistory';
import { useMessageHistory, useOlderMessages } from '@/queries/chat/messages';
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
import { NewMessagesLine } from './NewMessagesLine';
import { OutboxRow } from './OutboxRow';
import { useMessageAnnouncements } from './useMessageAnnouncements';
import { NEWEST_END_THRESHOLD, useReadPosition } from './useReadPosition';

type Row = Message | OutboxEntry;

const EMPTY_THREAD_HINTS: Record<Thread['type'], string> = {
  direct: "Say hello, and tell them what you're working on.",
  group: 'Say hello, and tell the group what comes first.',
  support: 'Tell us what happened, and we will reply here.',
};

const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: NEWEST_END_THRESHOLD };
const SCROLL_EVENT_INTERVAL_MS = 50;

const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag' } as const);

const getRowKey = (row: Row): string => ('id' in row ? row.id : row.clientId);

export function MessageList({ thread }: { thread: Thread }): ReactNode {
  const colors = useColors();
  const listRef = useRef<FlatList<Row>>(null);
  const history = useMessageHistory(thread.id);
  const olderPage = useOlderMessages(thread.id, history);
  const messages = history.data?.items ?? [];
  const outbox = useOutboxStore((state) => state.entries);
  const unsentEntries = outbox.filter(({ threadId }) => threadId === thread.id).reverse();
  const { isScrolledBack, unseenCount, firstNewId, handleScroll } = useReadPosition(thread, messages);

  useMessageAnnouncements(thread);

  // Only an added entry scrolls into view. An automatic retry leaves the reader where they are.
  const previousUnsentCount = useRef(0);
  useEffect(() => {
    if (unsentEntries.length > previousUnsentCount.current) listRef.current?.scrollToOffset({ offset: 0 });
    previousUnsentCount.current = unsentEntries.length;
  }, [unsentEntries.length]);

  function loadOlderPage(): void {
    // Each change of the footer fires `onEndReached` again, so after a failure only Retry loads.
    if (olderPage.isPending || olderPage.isError) return;
    if (history.data && hasOlderMessages(history.data)) olderPage.mutate();
  }

  function renderRow({ item, index }: ListRenderItemInfo<Row>): ReactElement {
    if (!('id' in item)) return <OutboxRow entry={item} />;
    return (
      <View>
        {item.id === firstNewId && <NewMessagesLine />}
        <MessageRow thread={thread} message={item} previous={messages[index - unsentEntries.length + 1]} />
      </View>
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
        <Button variant="text" label="Couldn't load more. Retry" onPress={() => olderPage.mutate()} />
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
        onScroll={handleScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onEndReached={loadOlderPage}
        ListFooterComponent={olderPageStatus}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            label="Jump to newest"
            badgeCount={unseenCount}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  jumpButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.sm },
  status: { paddingTop: SPACING.sm },
});
