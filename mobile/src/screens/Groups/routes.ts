import type { ScreenDefinitions } from '@/navigation/types';
import { GroupScreen } from './GroupScreen';
import { GroupSettingsScreen } from './GroupSettingsScreen';
import { InvitationScreen } from './InvitationScreen';
import { TaskScreen } from './TaskScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Group: { groupId: string };
    GroupSettings: { groupId: string };
    GroupInvitation: { groupId: string };
    Task: { taskId: string };
  }
}

export const GROUP_SCREENS = {
  Group: { path: 'groups/:groupId', component: GroupScreen },
  GroupSettings: { path: 'groups/:groupId/settings', component: GroupSettingsScreen },
  GroupInvitation: { path: 'groups/:groupId/invitation', component: InvitationScreen },
  Task: { path: 'tasks/:taskId', component: TaskScreen },
} satisfies ScreenDefinitions;
