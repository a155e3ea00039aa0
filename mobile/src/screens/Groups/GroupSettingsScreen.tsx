import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import type { ScreenProps } from '@/navigation/types';
import { useGroup } from '@/queries/groups/groups';
import { useCurrentUser } from '@/queries/session/currentUser';
import { canLeave } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';
import { confirmGroupDeletion, confirmLeavingGroup } from './confirmations';
import { InviteeList, MemberList } from './MemberList';
import { OwnerSettings } from './OwnerSettings';

/** A member who is not the owner sees only the people and Leave group. */
export function GroupSettingsScreen({ route }: ScreenProps<'GroupSettings'>): ReactNode {
  const user = useCurrentUser();
  const query = useGroup({ id: route.params.groupId });
  const isOwner = user.id === query.data?.ownerId;

  return (
    <Screen header={<ScreenHeader title={isOwner ? 'Group settings' : 'Members'} />}>
      <QueryView query={query}>
        {(group) => (
          <ScrollContent>
            {isOwner && <OwnerSettings group={group} />}
            <MemberList group={group} isOwner={isOwner} />
            <InviteeList group={group} isOwner={isOwner} />
            {!canLeave(group, user.id) && group.memberCount > 1 && (
              <AppText variant="detail" color="secondary" isCentered>
                To leave this group, make another member the owner first.
              </AppText>
            )}
            {canLeave(group, user.id) && (
              <Button
                variant="danger"
                label="Leave group"
                onPress={() => confirmLeavingGroup(group, user.id)}
              />
            )}
            {isOwner && (
              <Button variant="danger" label="Delete group" onPress={() => confirmGroupDeletion(group)} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
