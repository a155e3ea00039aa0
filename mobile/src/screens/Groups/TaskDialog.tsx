import { AlertCard } from '@/components/Alert';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DateField } from '@/components/forms/DateField';
import { FormTextField } from '@/components/forms/TextField';
import { FormDialog } from '@/components/overlays/FormDialog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';
import { createTask, deleteTask, updateTask } from '@/queries/groups/tasks';
import { closeDialog } from '@/store/dialogStore';
import type { GroupDetails } from '@crewfolk/contract/groups';
import {
  MAX_TASK_TITLE_LENGTH,
  TASK_STATUS_LABELS,
  TASK_STATUSES,
  taskRoutes,
  type Task,
  type TaskFields,
} from '@crewfolk/contract/tasks';
import { useState, type ReactNode } from 'react';
import { AssigneeField } from './AssigneeField';
import { ChoiceField } from './ChoiceField';

interface Props {
  group: GroupDetails;
  /** The task to edit. Without it, the dialog creates one. */
  task?: Task;
}

const EMPTY_FIELDS: TaskFields = { title: '', assigneeId: null, dueDate: null, status: 'todo' };
const DELETION_WARNING = 'Delete this task for everyone in the group?';
const STATUS_OPTIONS = TASK_STATUSES.map((status) => ({ value: status, label: TASK_STATUS_LABELS[status] }));

/** It confirms in place, because a second dialog would replace the form and its edits. */
function DeleteTaskButton({ task }: { task: Task }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { startWrite, isPending } = useWrite(deleteTask, { onSuccess: closeDialog });
  if (!isConfirming)
    return (
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete task"
        onPress={() => setIsConfirming(true)}
      />
    );

  return (
    <AlertCard message={DELETION_WARNING}>
      <AppText>{DELETION_WARNING}</AppText>
      <ButtonRow
        buttons={[
          {
            variant: 'outline',
            label: 'Keep it',
            isDisabled: isPending,
            onPress: () => setIsConfirming(false),
          },
          {
            variant: 'danger',
            label: 'Delete',
            isLoading: isPending,
            onPress: () => startWrite({ id: task.groupId, taskId: task.id }),
          },
        ]}
      />
    </AlertCard>
  );
}

export function TaskDialog({ group, task }: Props): ReactNode {
  const { title, assigneeId, dueDate, status } = task ?? EMPTY_FIELDS;
  const { form, submitForm } = useSchemaForm({
    schema: taskRoutes.create.schema,
    defaultValues: { id: group.id, title, assigneeId, dueDate, status },
    subject: 'Your task',
    // An edit sends only its changes, so that another member's change to the rest is kept.
    onSubmit: (input, clientId, changes) =>
      task ? updateTask({ ...changes, id: group.id, taskId: task.id }) : createTask(input, clientId),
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
      {task && <DeleteTaskButton task={task} />}
    </FormDialog>
  );
}
