import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { LinkedPosts } from '@/components/instagram/PostPreview';
import { LinkedText } from '@/components/LinkedText';
import { ListRow } from '@/components/ListRow';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { showMenu } from '@/components/overlays/MenuDialog';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { deleteIdea, setIdeaPinned } from '@/queries/groups/ideas';
import { useCurrentUser } from '@/queries/session/currentUser';
import { openDialog } from '@/store/dialogStore';
import { runAction } from '@/store/toastStore';
import type { Idea, IdeaInput } from '@crewfolk/contract/ideas';
import { DELETED_USER_NAME } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { IdeaDialog } from './IdeaDialog';

interface Props {
  idea: Idea;
  groupOwnerId: string;
}

const getIdeaInput = ({ groupId, id }: Idea): IdeaInput => ({ id: groupId, ideaId: id });

function confirmIdeaDeletion(idea: Idea): void {
  showConfirmation({
    title: 'Delete this idea?',
    message: 'It is deleted for everyone in the group.',
    confirmLabel: 'Delete',
    isDestructive: true,
    saveChange: () => deleteIdea(getIdeaInput(idea)),
  });
}

function showIdeaMenu(idea: Idea, { canEdit, canPin }: { canEdit: boolean; canPin: boolean }): void {
  showMenu('Idea', [
    canEdit && {
      label: 'Edit idea',
      icon: 'create-outline',
      onPress: () => openDialog(<IdeaDialog groupId={idea.groupId} idea={idea} />),
    },
    canPin && {
      label: idea.pinned ? 'Unpin' : 'Pin to top',
      icon: 'pin-outline',
      onPress: () => runAction(() => setIdeaPinned({ ...getIdeaInput(idea), pinned: !idea.pinned })),
    },
    {
      label: 'Delete idea',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => confirmIdeaDeletion(idea),
    },
  ]);
}

export function IdeaCard({ idea, groupOwnerId }: Props): ReactNode {
  const user = useCurrentUser();
  const isOwner = user.id === groupOwnerId;
  const isAuthor = user.id === idea.authorId;
  const menuButton = (isOwner || isAuthor) && (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      label="More options for this idea"
      onPress={() => showIdeaMenu(idea, { canEdit: isAuthor, canPin: isOwner })}
    />
  );

  return (
    <Card role="article">
      {idea.pinned && <IconText icon="pin">Pinned</IconText>}
      <ListRow
        title={idea.author?.displayName ?? DELETED_USER_NAME}
        subtitle={useElapsedTime(idea.createdAt)}
        numberOfLines={1}
        leading={<Avatar person={idea.author} size={36} />}
        trailing={menuButton}
      />
      <LinkedText text={idea.text} isSelectable />
      <LinkedPosts text={idea.text} />
    </Card>
  );
}
