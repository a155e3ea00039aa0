import type { ScreenDefinitions } from '@/navigation/types';
import { COMMUNITY_RULES, PRIVACY_TERMS } from '../Policies/policies';
import { PolicyScreen } from '../Policies/PolicyScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Settings: undefined;
    BlockedUsers: undefined;
    DeleteAccount: undefined;
    CommunityRules: undefined;
    PrivacyTerms: undefined;
  }
}

export const SETTINGS_SCREENS = {
  Settings: { path: 'settings', component: SettingsScreen },
  BlockedUsers: { path: 'settings/blocked', component: BlockedUsersScreen },
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen },
  CommunityRules: { path: 'settings/rules', component: () => <PolicyScreen policy={COMMUNITY_RULES} /> },
  PrivacyTerms: { path: 'settings/privacy', component: () => <PolicyScreen policy={PRIVACY_TERMS} /> },
} satisfies ScreenDefinitions;
