import { callApi } from '@/api/client';
import { useApiMutation } from '@/api/queries';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ImageEditor } from '@/components/ImageEditor';
import { ListRow } from '@/components/ListRow';
import { ToggleRow } from '@/components/ToggleRow';
import { storeGroup } from '@/hooks/groups';
import { openDialog } from '@/store/dialogStore';
import { groupRoutes, type Group, type GroupChanges } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';
import { GroupCover } from './GroupCover';
import { GroupNameDialog } from './GroupNameDialog';

interface PermissionToggleProps {
  group: Group;
  permission: 'membersCanInvite' | 'membersCanUpload';
  title: string;
}

function PermissionToggle({ group, permission, title }: PermissionToggleProps): ReactNode {
  const { mutate, isPending, variables } = useApiMutation(groupRoutes.update, { onSuccess: storeGroup });
  const pendingValue = isPending ? variables[permission] : undefined;
  return (
    <ToggleRow
      title={title}
      value={pendingValue ?? group[permission]}
      onValueChange={(value) => mutate({ id: group.id, [permission]: value })}
    />
  );
}

/** The cover, name and permissions. Each change is saved at once. */
export function OwnerSettings({ group }: { group: Group }): ReactNode {
  async function saveChanges(changes: Omit<GroupChanges, 'id'>): Promise<void> {
    storeGroup(await callApi(groupRoutes.update, { id: group.id, ...changes }));
  }

  function showRenameDialog(): void {
    openDialog(
      <GroupNameDialog
        title="Rename group"
        submitLabel="Save"
        initialName={group.name}
        onSave={(name) => saveChanges({ name })}
      />,
    );
  }

  return (
    <>
      <ImageEditor
        noun="cover"
        uploadScope={`group-cover:${group.id}`}
        hasImage={group.coverUrl !== null}
        onSave={(coverUrl) => saveChanges({ coverUrl })}
      >
        <GroupCover group={group} size={88} />
      </ImageEditor>
      <Card>
        <ListRow
          title={group.name}
          subtitle="Group name"
          trailing={<Button variant="tonal" label="Rename" onPress={showRenameDialog} />}
        />
      </Card>
      <Card>
        <PermissionToggle group={group} permission="membersCanInvite" title="Members can invite" />
        <PermissionToggle group={group} permission="membersCanUpload" title="Members can upload files" />
      </Card>
    </>
  );
}
