import { createValidationError } from '@crewfolk/contract/errors';
import type { NewTask, Task, TaskChanges, TaskFields, TaskInput } from '@crewfolk/contract/tasks';
import type { UserContext } from '../core/context';
import { executeSql, queryRow, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { insertRecordOnce } from '../core/idempotency';
import { publishEvent } from '../core/topics';
import { changeGroup } from './access';
import { hideTaskNotification, notifyAssignee } from './notifications';
import { isActiveMember, isVisibleMember } from './queries';
import { findTask, loadTask, TASK_COLUMNS, taskChangedTopic } from './taskQueries';

async function assertAssignable(
  tx: Transaction,
  viewerId: string,
  groupId: string,
  assigneeId: string | null,
): Promise<void> {
  if (assigneeId && !(await isVisibleMember(tx, viewerId, groupId, assigneeId))) {
    throw createValidationError({
      assigneeId: "You can't assign tasks to this person. Choose another member.",
    });
  }
}

export function createTask(
  context: UserContext,
  { id: groupId, clientId, ...fields }: NewTask,
): Promise<Task> {
  const { viewerId } = context;
  const key = { userId: viewerId, scope: `task:${groupId}`, clientId };
  return changeGroup(context, groupId, async (tx) => {
    const taskId = await insertRecordOnce(tx, key, async (id) => {
      const { title, assigneeId, dueDate, status } = fields;
      await assertAssignable(tx, viewerId, groupId, assigneeId);
      await executeSql(
        tx,
        `INSERT INTO tasks (id, group_id, title_author_id, title, assignee_id, due_date, status, reopen_status)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
        [id, groupId, viewerId, title, assigneeId, dueDate, status, status === 'done' ? 'todo' : status],
      );
      await notifyAssignee(tx, viewerId, { id, title, assigneeId });
      await publishEvent(tx, taskChangedTopic, { groupId, taskId: id });
    });
    return loadTask(tx, viewerId, taskId);
  });
}

/** Returns the task's fields after `changes`. Throws if the viewer may not make them. */
async function resolveTaskFields(
  tx: Transaction,
  viewerId: string,
  task: Task,
  changes: Partial<TaskFields>,
): Promise<TaskFields> {
  const fields = { ...task, ...changes };
  if (fields.assigneeId === null || fields.assigneeId !== task.assigneeId) {
    await assertAssignable(tx, viewerId, task.groupId, fields.assigneeId);
    return fields;
  }
  if (fields.title !== task.title && task.assignee === null) {
    throw createValidationError({ title: "You can't rename this person's task. Change its assignee first." });
  }
  const isReopened = task.status === 'done' && fields.status !== 'done';
  if (isReopened && !(await isActiveMember(tx, task.groupId, fields.assigneeId)))
    return { ...fields, assigneeId: null };
  return fields;
}

export function updateTask(
  context: UserContext,
  { id: groupId, taskId, ...changes }: TaskChanges,
): Promise<Task> {
  const { viewerId } = context;
  return changeGroup(context, groupId, async (tx) => {
    const task = await findTask(tx, viewerId, taskId);
    if (task?.groupId !== groupId) throw createNotFoundError('task');
    const { title, assigneeId, dueDate, status } = await resolveTaskFields(tx, viewerId, task, changes);

    if (assigneeId !== task.assigneeId) {
      await hideTaskNotification(tx, task);
      await notifyAssignee(tx, viewerId, { id: taskId, title, assigneeId });
    }
    await publishEvent(tx, taskChangedTopic, { groupId, taskId });
    return queryRow<Task>(
      tx,
      `UPDATE tasks SET title_author_id = CASE WHEN title = $3 THEN title_author_id ELSE $1 END, title = $3,
         assignee_id = $4, due_date = $5, status = $6, reopen_status = $7, updated_at = clock_timestamp()
       WHERE id = $2 RETURNING ${TASK_COLUMNS}`,
      [viewerId, taskId, title, assigneeId, dueDate, status, status === 'done' ? task.reopenStatus : status],
    );
  });
}

export function deleteTask(context: UserContext, { id: groupId, taskId }: TaskInput): Promise<void> {
  return changeGroup(context, groupId, async (tx) => {
    const task = await findTask(tx, context.viewerId, taskId);
    if (task?.groupId !== groupId) return;
    await executeSql(tx, 'DELETE FROM tasks WHERE id = $1', [taskId]);
    await hideTaskNotification(tx, task);
    await publishEvent(tx, taskChangedTopic, { groupId, taskId });
  });
}

export async function unassignUnfinishedTasks(
  tx: Transaction,
  groupId: string,
  assigneeId: string,
): Promise<void> {
  await executeSql(
    tx,
    `UPDATE tasks SET assignee_id = NULL, updated_at = clock_timestamp()
     WHERE group_id = $1 AND assignee_id = $2 AND status <> 'done'
     RETURNING publish_event($3, jsonb_build_object('groupId', group_id, 'taskId', id))`,
    [groupId, assigneeId, taskChangedTopic.name],
  );
}
