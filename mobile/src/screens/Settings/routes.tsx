import { Stack } from '@/navigation/stack';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  BlockedUsers: undefined;
};

export const SETTINGS_PATHS: Record<keyof SettingsParams, string> = {
  Settings: 'settings',
  BlockedUsers: 'settings/blocked',
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </>
);
