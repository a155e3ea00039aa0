import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { openSearch } from '@/navigation/actions';
import { markNotificationsRead, useNotifications } from '@/queries/notifications';
import { reportUnexpectedError } from '@/services/errorReports';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactNode {
  const query = useNotifications({});
  const isFocused = useIsFocused();
  const unreadIds = query.data?.items.filter(({ read }) => !read).map(({ id }) => id) ?? [];
  const [newestId] = unreadIds;

  // Seeing a notification marks it as read, but it stays highlighted until the user leaves.
  const [highlightedIds, setHighlightedIds] = useState(new Set<string>());
  if (unreadIds.some((id) => !highlightedIds.has(id)))
    setHighlightedIds(new Set([...highlightedIds, ...unreadIds]));

  useEffect(() => {
    if (isFocused && newestId) markNotificationsRead({ newestId }).catch(reportUnexpectedError);
  }, [isFocused, newestId]);

  return (
    <Screen header={<ScreenHeader title="Notifications" />}>
      <PagedList
        query={query}
        emptyState={{
          icon: 'notifications-outline',
          title: 'Nothing new',
          message: 'Follows, requests and invitations will show up here.',
          action: { label: 'Find creators', onPress: openSearch },
        }}
        renderItem={({ item }) => <NotificationRow notification={item} isNew={highlightedIds.has(item.id)} />}
      />
    </Screen>
  );
}
