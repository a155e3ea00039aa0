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
import { formatPlainDate } from '@crewfolk/contract/dates';
import type { GroupDetails } from '@crewfolk/contract/groups';
import type { Task, TaskStatus } from '@crewfolk/contract/tasks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAssigneeName } from './labels';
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
  const isOverdue = !isDone && task.dueDate !== null && task.dueDate < formatPlainDate(new Date());
  const details = joinDetails([
    getAssigneeName(task, group.members),
    task.dueDate && `Due ${formatShortDate(task.dueDate)}`,
    isOverdue && 'Overdue',
  ]);

  return (
    <Card role="article" aria-label={task.title} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={`Done: ${task.title}`}
        aria-checked={isDone}
        onPress={() =>
          runAction(() =>
            updateTask({ id: group.id, taskId: task.id, status: isDone ? task.reopenStatus : 'done' }),
          )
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
          subtitleColor={isOverdue ? 'error' : 'secondary'}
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
