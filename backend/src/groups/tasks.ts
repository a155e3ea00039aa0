import { createValidationError } from '@crewfolk/contract/errors';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { NewTask, Task, TaskChanges, TaskInput } from '@crewfolk/contract/tasks';
import type { UserContext } from '../core/context';
import { executeSql, queryOptionalRow, queryRow, type Queryable, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { publishEvent, type Topic } from '../core/events';
import { insertRecordOnce } from '../core/idempotency';
import { changeGroup, loadGroup } from './access';
import { isVisibleMember } from './queries';
import { querySectionedPage } from './sectionedPages';
import { emitToMembers, getGroupOrderingKey } from './topics';

const TASK_COLUMNS = `id, group_id AS "groupId", title, assignee_id AS "assigneeId", due_date AS "dueDate", status,
  updated_at AS "updatedAt"`;

function findTask(db: Queryable, groupId: string, taskId: string): Promise<Task | null> {
  const sql = `SELECT ${TASK_COLUMNS} FROM tasks WHERE group_id = $1 AND id = $2`;
  return queryOptionalRow(db, sql, [groupId, taskId]);
}

async function loadTask(tx: Transaction, groupId: string, taskId: string): Promise<Task> {
  const task = await findTask(tx, groupId, taskId);
  if (!task) throw createNotFoundError('task');
  return task;
}

export const taskChangedTopic: Topic<{ groupId: string; taskId: string }> = {
  name: 'task_changed',
  getOrderingKey: getGroupOrderingKey,
  async deliver(context, { groupId, taskId }) {
    const task = await findTask(context.db, groupId, taskId);
    if (task) await emitToMembers(context, { groupId }, 'task:updated', task);
    else await emitToMembers(context, { groupId }, 'task:deleted', { id: taskId, groupId });
  },
};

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

export async function listTasks(
  { db, viewerId }: UserContext,
  { id, cursor }: IdInput & PageInput,
): Promise<Page<Task>> {
  await loadGroup(db, viewerId, id);
  return querySectionedPage(
    db,
    { table: 'tasks', columns: TASK_COLUMNS, condition: 'group_id = $1', values: [id] },
    cursor,
  );
}

export function createTask(
  context: UserContext,
  { id: groupId, clientId, ...fields }: NewTask,
): Promise<Task> {
  const key = { userId: context.viewerId, scope: `task:${groupId}`, clientId };
  return changeGroup(context, groupId, async (tx) => {
    const taskId = await insertRecordOnce(tx, key, async (id) => {
      await assertAssignable(tx, context.viewerId, groupId, fields.assigneeId);
      await executeSql(
        tx,
        'INSERT INTO tasks (id, group_id, title, assignee_id, due_date, status) VALUES ($1, $2, $3, $4, $5, $6)',
        [id, groupId, fields.title, fields.assigneeId, fields.dueDate, fields.status],
      );
      await publishEvent(tx, taskChangedTopic, { groupId, taskId: id });
    });
    return loadTask(tx, groupId, taskId);
  });
}

export function updateTask(
  context: UserContext,
  { id: groupId, taskId, ...changes }: TaskChanges,
): Promise<Task> {
  return changeGroup(context, groupId, async (tx) => {
    const task = await loadTask(tx, groupId, taskId);
    const { title, assigneeId, dueDate, status } = { ...task, ...changes };
    if (assigneeId !== task.assigneeId) await assertAssignable(tx, context.viewerId, groupId, assigneeId);

    await publishEvent(tx, taskChangedTopic, { groupId, taskId });
    return queryRow<Task>(
      tx,
      `UPDATE tasks SET title = $2, assignee_id = $3, due_date = $4, status = $5, updated_at = clock_timestamp()
       WHERE id = $1 RETURNING ${TASK_COLUMNS}`,
      [taskId, title, assigneeId, dueDate, status],
    );
  });
}

export function deleteTask(context: UserContext, { id: groupId, taskId }: TaskInput): Promise<void> {
  return changeGroup(context, groupId, async (tx) => {
    const deletedCount = await executeSql(tx, 'DELETE FROM tasks WHERE group_id = $1 AND id = $2', [
      groupId,
      taskId,
    ]);
    if (deletedCount > 0) await publishEvent(tx, taskChangedTopic, { groupId, taskId });
  });
}

export async function unassignTasks(tx: Transaction, groupId: string, assigneeId: string): Promise<void> {
  await executeSql(
    tx,
    `UPDATE tasks SET assignee_id = NULL, updated_at = clock_timestamp() WHERE group_id = $1 AND assignee_id = $2
     RETURNING publish_event($3, jsonb_build_object('groupId', group_id, 'taskId', id))`,
    [groupId, assigneeId, taskChangedTopic.name],
  );
}
