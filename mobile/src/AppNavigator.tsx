import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { chatScreens } from '@/screens/Chat/routes';
import { ConnectionsScreen } from '@/screens/Connections/ConnectionsScreen';
import { eventScreens } from '@/screens/Events/routes';
import { groupScreens } from '@/screens/Groups/routes';
import { marketplaceScreens } from '@/screens/Marketplace/routes';
import { NotificationsScreen } from '@/screens/Notifications/NotificationsScreen';
import { AddInstagramPostsScreen } from '@/screens/Portfolio/AddInstagramPostsScreen';
import { EditSampleScreen } from '@/screens/Portfolio/EditSampleScreen';
import { PortfolioScreen } from '@/screens/Portfolio/PortfolioScreen';
import { SampleViewerScreen } from '@/screens/Portfolio/SampleViewerScreen';
import { EditProfileScreen } from '@/screens/Profile/EditProfileScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';
import { settingsScreens } from '@/screens/Settings/routes';
import { useColors } from '@/theme/colors';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { navigationRef } from './actions';
import { LINKING } from './linking';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a signed-in user. */
export function AppNavigator(): ReactNode {
  const colors = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };
  useLiveUpdates();

  return (
    <NavigationContainer ref={navigationRef} linking={LINKING} theme={theme}>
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
          {chatScreens}
          {eventScreens}
          {groupScreens}
          {marketplaceScreens}
          {settingsScreens}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
