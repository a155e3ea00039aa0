import { APP_SCHEME } from '@crewfolk/contract/web';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { navigationRef } from './navigation/actions';
import type { ScreenDefinition, ScreenDefinitions, StackParams } from './navigation/types';
import { useLiveUpdates } from './queries/liveUpdates';
import { CHAT_SCREENS } from './screens/Chat/routes';
import { CONNECTION_SCREENS } from './screens/Connections/routes';
import { EVENT_SCREENS } from './screens/Events/routes';
import { GROUP_SCREENS } from './screens/Groups/routes';
import { INSTAGRAM_SCREENS } from './screens/Instagram/routes';
import { MARKETPLACE_SCREENS } from './screens/Marketplace/routes';
import { NOTIFICATION_SCREENS } from './screens/Notifications/routes';
import { PORTFOLIO_SCREENS } from './screens/Portfolio/routes';
import { PROFILE_SCREENS } from './screens/Profile/routes';
import { SEARCH_SCREENS } from './screens/Search/routes';
import { SETTINGS_SCREENS } from './screens/Settings/routes';
import { SHORTLIST_SCREENS } from './screens/Shortlists/routes';
import { VIEWER_SCREENS } from './screens/Viewer/routes';
import { TabNavigator } from './TabNavigator';
import { useColors } from './theme/colors';

const SCREENS: Required<ScreenDefinitions> = {
  ...CHAT_SCREENS,
  ...CONNECTION_SCREENS,
  ...EVENT_SCREENS,
  ...GROUP_SCREENS,
  ...INSTAGRAM_SCREENS,
  ...MARKETPLACE_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...PORTFOLIO_SCREENS,
  ...PROFILE_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
  ...SHORTLIST_SCREENS,
  ...VIEWER_SCREENS,
};

const SCREEN_ENTRIES = Object.entries(SCREENS) as [keyof StackParams, ScreenDefinition<object>][];

const LINKING: LinkingOptions<StackParams> = {
  prefixes: [`${APP_SCHEME}://`],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Search: '', Chats: 'chats', Groups: 'groups', Market: 'market', Events: 'events' } },
      ...Object.fromEntries(SCREEN_ENTRIES.map(([name, { path }]) => [name, path])),
    },
  },
};

const Stack = createNativeStackNavigator<StackParams>();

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
          {SCREEN_ENTRIES.map(([name, { component, options }]) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
