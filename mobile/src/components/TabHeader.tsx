import { openProfile } from '@/navigation/actions';
import { useReceivedRequestCount } from '@/queries/connections/lists';
import { useUnreadNotificationCount } from '@/queries/notifications';
import { useCurrentUser } from '@/queries/session/currentUser';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface Props {
  title: string;
}

export function TabHeader({ title }: Props): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const requestCount = useReceivedRequestCount({}).data?.count;
  const unreadCount = useUnreadNotificationCount({}).data?.count;

  return (
    <HeaderBar>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="people-outline"
        label="Connections"
        badgeCount={requestCount}
        onPress={() => navigation.navigate('Connections')}
      />
      <IconButton
        icon="notifications-outline"
        label="Notifications"
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Touchable aria-label="Your profile" onPress={() => openProfile(user.id)}>
        <Avatar person={user} size={MIN_TOUCH_SIZE} />
      </Touchable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
