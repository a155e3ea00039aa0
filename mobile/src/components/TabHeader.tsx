import { useApiQuery } from '@/api/queries';
import { useCurrentUser } from '@/auth/currentUser';
import { openProfile } from '@/navigation/actions';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { connectionRoutes } from '@crewfolk/contract/connections';
import { notificationRoutes } from '@crewfolk/contract/notifications';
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
  const requestCount = useApiQuery(connectionRoutes.countReceived, {}).data?.count;
  const unreadCount = useApiQuery(notificationRoutes.countUnread, {}).data?.count;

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
