import { Stack } from '@/navigation/stack';
import { GroupScreen } from './GroupScreen';
import { GroupSettingsScreen } from './GroupSettingsScreen';
import { InvitationScreen } from './InvitationScreen';

export type GroupParams = {
  Group: { groupId: string };
  GroupSettings: { groupId: string };
  GroupInvitation: { groupId: string };
};

export const GROUP_PATHS: Record<keyof GroupParams, string> = {
  Group: 'groups/:groupId',
  GroupSettings: 'groups/:groupId/settings',
  GroupInvitation: 'groups/:groupId/invitation',
};

export const groupScreens = (
  <>
    <Stack.Screen name="Group" component={GroupScreen} />
    <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
    <Stack.Screen name="GroupInvitation" component={InvitationScreen} />
  </>
);
