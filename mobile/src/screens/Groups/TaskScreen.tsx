import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { openGroup } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/types';
import { useGroup } from '@/queries/groups/groups';
import { useTask } from '@/queries/groups/tasks';
import { TASK_STATUS_LABELS, type Task } from '@crewfolk/contract/tasks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GroupCover } from './GroupCover';
import { TaskCard } from './TaskCard';

function TaskDetails({ task }: { task: Task }): ReactNode {
  return (
    <QueryView query={useGroup({ id: task.groupId })}>
      {(group) => (
        <ScrollContent>
          <View>
            <SectionHeader title={TASK_STATUS_LABELS[task.status]} />
            <TaskCard group={group} task={task} />
          </View>
          <Card>
            <ListRow
              title={group.name}
              subtitle="Open the group"
              numberOfLines={2}
              leading={<GroupCover group={group} />}
              onPress={() => openGroup(group)}
            />
          </Card>
        </ScrollContent>
      )}
    </QueryView>
  );
}

/** The target of an assignment notification. */
export function TaskScreen({ route }: ScreenProps<'Task'>): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Task" />}>
      <QueryView query={useTask({ id: route.params.taskId })}>
        {(task) => <TaskDetails task={task} />}
      </QueryView>
    </Screen>
  );
}
