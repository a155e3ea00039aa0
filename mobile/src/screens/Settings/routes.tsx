import { Stack } from '@/navigation/stack';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
};

export const SETTINGS_PATHS: Record<keyof SettingsParams, string> = {
  Settings: 'settings',
  BlockedUsers: 'settings/blocked',
  DeleteAccount: 'settings/delete-account',
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
