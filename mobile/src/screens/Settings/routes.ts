import type { ScreenDefinitions } from '@/navigation/types';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { CommunityRulesScreen, PrivacyTermsScreen } from './PolicyScreens';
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
  CommunityRules: { path: 'settings/rules', component: CommunityRulesScreen },
  PrivacyTerms: { path: 'settings/privacy', component: PrivacyTermsScreen },
} satisfies ScreenDefinitions;
