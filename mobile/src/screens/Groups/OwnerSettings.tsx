import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ImageEditor } from '@/components/ImageEditor';
import { ListRow } from '@/components/ListRow';
import { ToggleRow } from '@/components/ToggleRow';
import { useWrite } from '@/hooks/useWrite';
import { updateGroup } from '@/queries/groups/groups';
import { openDialog } from '@/store/dialogStore';
import type { Group } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';
import { GroupCover } from './GroupCover';
import { GroupNameDialog } from './GroupNameDialog';

interface PermissionToggleProps {
  group: Group;
  permission: 'membersCanInvite' | 'membersCanUpload';
  title: string;
}

function PermissionToggle({ group, permission, title }: PermissionToggleProps): ReactNode {
  const { startWrite, pendingInput } = useWrite(updateGroup);
  return (
    <ToggleRow
      title={title}
      value={pendingInput?.[permission] ?? group[permission]}
      onValueChange={(value) => startWrite({ id: group.id, [permission]: value })}
    />
  );
}

/** The cover, name and permissions. Each change is saved at once. */
export function OwnerSettings({ group }: { group: Group }): ReactNode {
  function showRenameDialog(): void {
    openDialog(
      <GroupNameDialog
        title="Rename group"
        submitLabel="Save"
        initialName={group.name}
        onSave={({ name }) => updateGroup({ id: group.id, name })}
      />,
    );
  }

  return (
    <>
      <ImageEditor
        noun="cover"
        uploadScope={`group-cover:${group.id}`}
        hasImage={group.coverUrl !== null}
        onSave={(coverUrl) => updateGroup({ id: group.id, coverUrl })}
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
