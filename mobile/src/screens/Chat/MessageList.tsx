import { usePagedQuery } from '@/api/queries';
import { useCurrentUser } from '@/auth/currentUser';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { formatDay } from '@/lib/format';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import { chatRoutes, type Message } from '@crewfolk/contract/chat';
import { format, isSameDay } from 'date-fns';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

function MessageRow({ message, previous }: { message: Message; previous: Message | undefined }): ReactNode {
  const colors = useColors();
  const isOwn = message.senderId === useCurrentUser().id;
  const startsDay = !previous || !isSameDay(previous.createdAt, message.createdAt);
  const bubbleColors = { backgroundColor: isOwn ? colors.primary : colors.card, borderColor: colors.border };

  return (
    <View>
      {startsDay && (
        <AppText variant="label" color="secondary" isCentered style={styles.day}>
          {formatDay(message.createdAt)}
        </AppText>
      )}
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble, bubbleColors]}>
        <AppText color={isOwn ? 'onPrimary' : 'text'}>{message.body}</AppText>
        <AppText variant="caption" color={isOwn ? 'onPrimary' : 'secondary'} style={styles.time}>
          {format(message.createdAt, 'p')}
        </AppText>
      </View>
    </View>
  );
}

export function MessageList({ threadId }: { threadId: string }): ReactNode {
  const query = usePagedQuery(chatRoutes.listMessages, { id: threadId });
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title="No messages yet"
            message="Say hello, and tell them what you're working on."
          />
        ) : (
          <FlatList
            inverted
            data={items}
            renderItem={({ item, index }) => <MessageRow message={item} previous={items[index + 1]} />}
            onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  day: { paddingVertical: SPACING.md },
  bubble: {
    maxWidth: '82%',
    marginVertical: 3,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: 18,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  otherBubble: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACING.xs },
  time: { alignSelf: 'flex-end' },
});
