import { Button } from '@/components/Button';
import { DateField } from '@/components/forms/DateField';
import { FormTextField } from '@/components/forms/TextField';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { FormDialog } from '@/components/overlays/FormDialog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createTask, deleteTask, updateTask } from '@/queries/groups/tasks';
import { closeDialog } from '@/store/dialogStore';
import { runAction } from '@/store/toastStore';
import type { GroupDetails } from '@crewfolk/contract/groups';
import {
  MAX_TASK_TITLE_LENGTH,
  TASK_STATUS_LABELS,
  TASK_STATUSES,
  taskRoutes,
  type Task,
  type TaskFields,
} from '@crewfolk/contract/tasks';
import type { ReactNode } from 'react';
import { AssigneeField } from './AssigneeField';
import { ChoiceField } from './ChoiceField';

interface Props {
  group: GroupDetails;
  /** The task to edit. Without it, the dialog creates one. */
  task?: Task;
}

const EMPTY_FIELDS: TaskFields = { title: '', assigneeId: null, dueDate: null, status: 'todo' };
const STATUS_OPTIONS = TASK_STATUSES.map((status) => ({ value: status, label: TASK_STATUS_LABELS[status] }));

/** Sends only the edited fields, so that another member's change to the rest is kept. */
function saveTaskChanges(task: Task, fields: TaskFields): Promise<Task> {
  const changes = Object.entries(fields).filter(([name, value]) => value !== task[name as keyof TaskFields]);
  return updateTask({ ...Object.fromEntries(changes), id: task.groupId, taskId: task.id });
}

function confirmTaskDeletion(task: Task): void {
  showConfirmation({
    title: 'Delete this task?',
    message: `"${task.title}" is deleted for everyone in the group.`,
    confirmLabel: 'Delete',
    isDestructive: true,
    onConfirm: () => runAction(() => deleteTask({ id: task.groupId, taskId: task.id })),
  });
}

export function TaskDialog({ group, task }: Props): ReactNode {
  const { title, assigneeId, dueDate, status } = task ?? EMPTY_FIELDS;
  const { form, submitForm } = useSchemaForm({
    schema: taskRoutes.create.schema,
    defaultValues: { id: group.id, title, assigneeId, dueDate, status },
    subject: 'Your task',
    onSubmit: ({ id, ...fields }, clientId) =>
      task ? saveTaskChanges(task, fields) : createTask({ id, ...fields }, clientId),
    onSuccess: closeDialog,
  });

  return (
    <FormDialog title={task ? 'Edit task' : 'New task'} form={form} submitLabel="Save" onSubmit={submitForm}>
      <FormTextField
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!task}
        characterLimit={MAX_TASK_TITLE_LENGTH}
      />
      <ChoiceField name="status" label="Status" options={STATUS_OPTIONS} />
      <DateField name="dueDate" label="Due date" isOptional isInline />
      <AssigneeField members={group.members} savedAssignee={task?.assignee ?? null} />
      {task && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete task"
          onPress={() => confirmTaskDeletion(task)}
        />
      )}
    </FormDialog>
  );
}
