import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Sheet, SheetFooter, SheetHeader } from '@/components/overlays/Sheet';
import { PagedList } from '@/components/PagedList';
import { useWrite } from '@/hooks/useWrite';
import { getFirstName } from '@/lib/format';
import { setFollowing } from '@/queries/connections/actions';
import { useRelationship } from '@/queries/connections/relationships';
import { createGroup } from '@/queries/groups/groups';
import { sendInvitations, useGroupsForInvitee } from '@/queries/groups/invitations';
import { openDialog } from '@/store/dialogStore';
import { runAction } from '@/store/toastStore';
import type { Group, NewGroup } from '@crewfolk/contract/groups';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { formatCount } from '@crewfolk/contract/text';
import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GroupCover } from './GroupCover';
import { GroupNameDialog } from './GroupNameDialog';
import { INVITE_STATE_LABELS } from './inviteStates';

interface Props {
  person: RelatedPerson;
  onClose: () => void;
}

function GroupPicker({ inviteeId }: { inviteeId: string }): ReactNode {
  const query = useGroupsForInvitee({ id: inviteeId });
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const { startWrite, pendingInput } = useWrite(sendInvitations);

  async function createGroupWithInvitee(input: NewGroup, clientId: string): Promise<Group> {
    const { id } = await createGroup(input, clientId);
    return sendInvitations({ id, userIds: [inviteeId] });
  }

  const newGroupDialog = (
    <GroupNameDialog title="New group" submitLabel="Create and invite" onSave={createGroupWithInvitee} />
  );
  return (
    <>
      <PagedList
        query={query}
        renderScrollComponent={renderScrollComponent}
        emptyState={{
          icon: 'albums-outline',
          title: 'No group to invite to',
          message: 'Start a group of your own, then invite people to it.',
        }}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={INVITE_STATE_LABELS[item.inviteState] ?? formatCount(item.memberCount, 'member')}
            numberOfLines={2}
            leading={<GroupCover group={item} />}
            trailing={
              item.inviteState === 'invitable' && (
                <Button
                  variant="tonal"
                  label="Invite"
                  accessibilityLabel={`Invite to ${item.name}`}
                  isLoading={pendingInput?.id === item.id}
                  onPress={() => startWrite({ id: item.id, userIds: [inviteeId] })}
                />
              )
            }
          />
        )}
      />
      <SheetFooter>
        <Button icon="add" label="New group" onPress={() => openDialog(newGroupDialog)} />
      </SheetFooter>
    </>
  );
}

/** Invites one person, from their profile, to any of the viewer's groups. */
export function InviteToGroupSheet({ person, onClose }: Props): ReactNode {
  const relationship = useRelationship(person);
  const firstName = getFirstName(person);
  const title = `Invite ${firstName} to a group`;

  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      {relationship?.following || relationship?.connection === 'connected' ? (
        <GroupPicker inviteeId={person.id} />
      ) : (
        <EmptyState
          icon="people-outline"
          message="You can invite your connections and people you follow."
          action={{
            label: `Follow ${firstName}`,
            onPress: () => runAction(() => setFollowing(person, true)),
          }}
        />
      )}
    </Sheet>
  );
}
