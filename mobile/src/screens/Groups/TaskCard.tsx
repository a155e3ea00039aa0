import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { formatShortDate, joinDetails } from '@/lib/format';
import type { IconName } from '@/lib/iconName';
import { updateTask } from '@/queries/groups/tasks';
import { openDialog } from '@/store/dialogStore';
import { runAction } from '@/store/toastStore';
import { SPACING } from '@/theme/layout';
import type { GroupDetails } from '@crewfolk/contract/groups';
import type { Task, TaskStatus } from '@crewfolk/contract/tasks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMemberName } from './MemberRow';
import { TaskDialog } from './TaskDialog';

interface Props {
  group: GroupDetails;
  task: Task;
}

const STATUS_ICONS: Record<TaskStatus, IconName> = {
  todo: 'ellipse-outline',
  doing: 'contrast-outline',
  done: 'checkmark-circle',
};

export function TaskCard({ group, task }: Props): ReactNode {
  const isDone = task.status === 'done';
  const assignee = group.members.find(({ userId }) => userId === task.assigneeId);
  const details = joinDetails([
    assignee ? getMemberName(assignee) : 'Unassigned',
    task.dueDate && `Due ${formatShortDate(task.dueDate)}`,
  ]);

  return (
    <Card role="article" aria-label={task.title} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={`Done: ${task.title}`}
        aria-checked={isDone}
        onPress={() =>
          runAction(() => updateTask({ id: group.id, taskId: task.id, status: isDone ? 'todo' : 'done' }))
        }
        style={styles.checkbox}
      >
        <Icon name={STATUS_ICONS[task.status]} size={26} color={isDone ? 'success' : 'accent'} />
      </Touchable>
      <View style={styles.details}>
        <ListRow
          title={task.title}
          titleColor={isDone ? 'secondary' : 'text'}
          subtitle={details}
          onPress={() => openDialog(<TaskDialog group={group} task={task} />)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.xs, paddingLeft: SPACING.sm, paddingVertical: SPACING.sm },
  checkbox: { alignItems: 'center' },
  details: { flex: 1 },
});
