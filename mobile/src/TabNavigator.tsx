import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatBadgeCount } from './components/Badge';
import { Icon } from './components/Icon';
import type { IconName } from './lib/iconName';
import type { TabParams } from './navigation/types';
import { useUnreadMessageCount } from './queries/chat/threads';
import { usePushNotifications } from './queries/push';
import { ChatsScreen } from './screens/Chat/ChatsScreen';
import { EventsScreen } from './screens/Events/EventsScreen';
import { GroupsScreen } from './screens/Groups/GroupsScreen';
import { useIncomingContent } from './screens/Instagram/useIncomingContent';
import { MarketplaceScreen } from './screens/Marketplace/MarketplaceScreen';
import { showNotification } from './screens/Notifications/showNotification';
import { SearchScreen } from './screens/Search/SearchScreen';
import { useColors } from './theme/colors';
import { TEXT_STYLES } from './theme/typography';

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS: Record<keyof TabParams, { focused: IconName; idle: IconName }> = {
  Search: { focused: 'search', idle: 'search-outline' },
  Chats: { focused: 'chatbubbles', idle: 'chatbubbles-outline' },
  Groups: { focused: 'albums', idle: 'albums-outline' },
  Market: { focused: 'briefcase', idle: 'briefcase-outline' },
  Events: { focused: 'calendar', idle: 'calendar-outline' },
};

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadMessageCount({}).data?.count;
  const unreadBadge = unreadCount ? formatBadgeCount(unreadCount) : undefined;
  usePushNotifications(showNotification);
  useIncomingContent();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.caption,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'idle']}
            size={23}
            color={focused ? 'accent' : 'secondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{
          tabBarBadge: unreadBadge,
          tabBarBadgeStyle: {
            fontFamily: TEXT_STYLES.caption.fontFamily,
            fontSize: TEXT_STYLES.caption.fontSize,
            color: colors.onPrimary,
            backgroundColor: colors.primary,
          },
          tabBarAccessibilityLabel: unreadBadge && `Chats, ${unreadBadge} unread`,
        }}
      />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Market" component={MarketplaceScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
    </Tab.Navigator>
  );
}
