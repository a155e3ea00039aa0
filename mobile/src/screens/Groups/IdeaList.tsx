import { ListFooterButtons } from '@/components/ListFooterButtons';
import { PagedList } from '@/components/PagedList';
import { useIdeas } from '@/queries/groups/ideas';
import { openDialog } from '@/store/dialogStore';
import type { Group } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';
import { IdeaCard } from './IdeaCard';
import { IdeaDialog } from './IdeaDialog';

export function IdeaList({ group }: { group: Group }): ReactNode {
  return (
    <>
      <PagedList
        query={useIdeas({ id: group.id })}
        emptyState={{
          icon: 'bulb-outline',
          title: 'No ideas yet',
          message: "Add the notes that shouldn't get lost in the chat. The owner can pin them.",
        }}
        renderItem={({ item }) => <IdeaCard idea={item} groupOwnerId={group.ownerId} />}
      />
      <ListFooterButtons
        buttons={[
          { label: 'Add an idea', icon: 'add', onPress: () => openDialog(<IdeaDialog groupId={group.id} />) },
        ]}
      />
    </>
  );
}
