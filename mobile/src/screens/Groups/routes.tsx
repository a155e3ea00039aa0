import { Stack } from '@/navigation/stack';
import { GroupsScreen } from './GroupsScreen';

export type GroupParams = {
  Group: { groupId: string };
};

export const GROUP_PATHS: Record<keyof GroupParams, string> = {
  Group: 'groups/:groupId',
};

export const groupScreens = (
  <>
    <Stack.Screen name="Group" component={GroupsScreen} />
  </>
);
