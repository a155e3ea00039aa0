import { Stack } from '@/navigation/stack';
import { COMMUNITY_RULES, PRIVACY_TERMS } from '@/screens/Policies/policies';
import { PolicyScreen } from '@/screens/Policies/PolicyScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  CommunityRules: undefined;
  PrivacyTerms: undefined;
};

export const SETTINGS_PATHS: Record<keyof SettingsParams, string> = {
  Settings: 'settings',
  BlockedUsers: 'settings/blocked',
  DeleteAccount: 'settings/delete-account',
  CommunityRules: 'settings/rules',
  PrivacyTerms: 'settings/privacy',
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="CommunityRules">{() => <PolicyScreen policy={COMMUNITY_RULES} />}</Stack.Screen>
    <Stack.Screen name="PrivacyTerms">{() => <PolicyScreen policy={PRIVACY_TERMS} />}</Stack.Screen>
  </>
);
