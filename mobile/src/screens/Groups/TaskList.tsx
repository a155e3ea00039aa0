import { ListFooterButtons } from '@/components/ListFooterButtons';
import { PagedList } from '@/components/PagedList';
import { SectionHeader } from '@/components/SectionHeader';
import { useTasks } from '@/queries/groups/tasks';
import { openDialog } from '@/store/dialogStore';
import type { GroupDetails } from '@crewfolk/contract/groups';
import { TASK_STATUS_LABELS } from '@crewfolk/contract/tasks';
import type { ReactNode } from 'react';
import { TaskCard } from './TaskCard';
import { TaskDialog } from './TaskDialog';

export function TaskList({ group }: { group: GroupDetails }): ReactNode {
  const query = useTasks({ id: group.id });
  const tasks = query.data?.items ?? [];

  return (
    <>
      <PagedList
        query={query}
        emptyState={{
          icon: 'checkmark-done-outline',
          title: 'No tasks yet',
          message: 'Add what needs doing, who does it and by when.',
        }}
        renderItem={({ item, index }) => (
          <>
            {item.status !== tasks[index - 1]?.status && (
              <SectionHeader title={TASK_STATUS_LABELS[item.status]} />
            )}
            <TaskCard group={group} task={item} />
          </>
        )}
      />
      <ListFooterButtons
        buttons={[
          { label: 'Add a task', icon: 'add', onPress: () => openDialog(<TaskDialog group={group} />) },
        ]}
      />
    </>
  );
}
