import { AppText } from '@/components/AppText';
import { Badge, formatBadgeCount } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { openThread } from '@/navigation/actions';
import { useCurrentUser } from '@/queries/session/currentUser';
import { useOutboxStore } from '@/store/outboxStore';
import { SPACING } from '@/theme/layout';
import type { Thread } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEntryText, getThreadPreview, getThreadTitle } from './labels';
import { ThreadAvatar } from './ThreadAvatar';

export function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const { id, unreadCount } = thread;
  const viewerId = useCurrentUser().id;
  const hasUnsentMessage = useOutboxStore(({ entries }) =>
    entries.some(({ threadId, status }) => threadId === id && status !== 'pending'),
  );
  const newestEntry = useOutboxStore(({ entries }) =>
    entries.filter(({ threadId }) => threadId === id).at(-1),
  );
  const title = getThreadTitle(thread);
  const newestText = newestEntry
    ? `Pending: ${getEntryText(newestEntry)}`
    : getThreadPreview(thread, viewerId);
  const preview = hasUnsentMessage ? 'Message not sent' : newestText;
  const previewColor = unreadCount > 0 ? 'text' : 'secondary';
  const elapsedTime = useElapsedTime(thread.lastMessageAt);
  const unreadLabel = unreadCount > 0 && `${formatBadgeCount(unreadCount)} unread`;

  return (
    <Touchable
      aria-label={[title, unreadLabel, preview, elapsedTime].filter(Boolean).join(', ')}
      onPress={() => openThread(id)}
    >
      <Card>
        <ListRow
          title={title}
          subtitle={preview}
          subtitleColor={hasUnsentMessage ? 'error' : previewColor}
          numberOfLines={1}
          leading={<ThreadAvatar thread={thread} />}
          trailing={
            <View style={styles.status}>
              <AppText variant="detail" color="secondary">
                {elapsedTime}
              </AppText>
              <Badge count={unreadCount} />
            </View>
          }
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: SPACING.xs },
});
