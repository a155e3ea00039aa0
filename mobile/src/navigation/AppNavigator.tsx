import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { ThreadScreen } from '@/screens/Chat/ThreadScreen';
import { ConnectionsScreen } from '@/screens/Connections/ConnectionsScreen';
import { NotificationsScreen } from '@/screens/Notifications/NotificationsScreen';
import { AddInstagramPostsScreen } from '@/screens/Portfolio/AddInstagramPostsScreen';
import { EditSampleScreen } from '@/screens/Portfolio/EditSampleScreen';
import { PortfolioScreen } from '@/screens/Portfolio/PortfolioScreen';
import { SampleViewerScreen } from '@/screens/Portfolio/SampleViewerScreen';
import { EditProfileScreen } from '@/screens/Profile/EditProfileScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';
import { BlockedUsersScreen } from '@/screens/Settings/BlockedUsersScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { useColors } from '@/theme/colors';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { navigationRef } from './actions';
import { LINKING } from './linking';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

/** The screens of a signed-in user. */
export function AppNavigator(): ReactNode {
  const colors = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };
  useLiveUpdates();

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Portfolio" component={PortfolioScreen} />
          <Stack.Screen name="AddInstagramPosts" component={AddInstagramPostsScreen} />
          <Stack.Screen name="EditSample" component={EditSampleScreen} />
          <Stack.Screen name="SampleViewer" component={SampleViewerScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Connections" component={ConnectionsScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Thread" component={ThreadScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
