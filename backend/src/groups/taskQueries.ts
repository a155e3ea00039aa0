import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { Task } from '@crewfolk/contract/tasks';
import type { UserContext } from '../core/context';
import { queryOptionalRow, queryRows, type Queryable } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { getUserRoom } from '../core/rooms';
import type { Topic } from '../core/topics';
import { buildPersonJsonSql, PERSON_SUMMARY_COLUMNS } from '../people/columns';
import { buildNotBlockedSql } from '../people/visibility';
import { loadGroup } from './access';
import { queryRankedPage } from './rankedPages';
import { getGroupOrderingKey } from './topics';

const SHARED_TASK_COLUMNS = `id, tasks.group_id AS "groupId", title, assignee_id AS "assigneeId", due_date AS "dueDate",
  tasks.status, reopen_status AS "reopenStatus", tasks.updated_at AS "updatedAt"`;

export const TASK_COLUMNS = `${SHARED_TASK_COLUMNS}, ${buildPersonJsonSql(PERSON_SUMMARY_COLUMNS, 'assignee_id')} AS assignee`;

/** SQL condition: a block with the author of its title hides a task, except from its assignee and the group's owner. */
function buildTaskIsVisibleSql(memberId: string): string {
  return `(${buildNotBlockedSql(memberId, 'title_author_id')}
    OR ${memberId} IN (assignee_id, (SELECT owner_id FROM groups WHERE id = tasks.group_id)))`;
}

/** Returns `null` unless the viewer is a member of the task's group and can see the task. */
export function findTask(db: Queryable, viewerId: string, taskId: string): Promise<Task | null> {
  return queryOptionalRow(
    db,
    `SELECT ${TASK_COLUMNS} FROM tasks JOIN group_members m USING (group_id)
     WHERE m.user_id = $1 AND m.status = 'active' AND id = $2 AND ${buildTaskIsVisibleSql('$1')}`,
    [viewerId, taskId],
  );
}

export async function loadTask(db: Queryable, viewerId: string, taskId: string): Promise<Task> {
  const task = await findTask(db, viewerId, taskId);
  if (!task) throw createNotFoundError('task');
  return task;
}

export async function listTasks(
  { db, viewerId }: UserContext,
  { id, cursor }: IdInput & PageInput,
): Promise<Page<Task>> {
  await loadGroup(db, viewerId, id);
  return queryRankedPage(
    db,
    {
      table: 'tasks',
      rankColumns: ['section', 'urgency'],
      columns: TASK_COLUMNS,
      condition: `group_id = $2 AND ${buildTaskIsVisibleSql('$1')}`,
      values: [viewerId, id],
    },
    cursor,
  );
}

/** To a member who cannot see the task, it reads as deleted. */
export const taskChangedTopic: Topic<{ groupId: string; taskId: string }> = {
  name: 'task_changed',
  getOrderingKey: getGroupOrderingKey,
  async deliver({ db, io }, { groupId, taskId }) {
    const rows = await queryRows<{ memberId: string } & (Omit<Task, 'assignee'> | { id: null })>(
      db,
      `SELECT m.user_id AS "memberId", ${SHARED_TASK_COLUMNS}
       FROM group_members m LEFT JOIN tasks ON id = $2 AND ${buildTaskIsVisibleSql('m.user_id')}
       WHERE m.group_id = $1 AND m.status = 'active'`,
      [groupId, taskId],
    );
    for (const { memberId, ...task } of rows) {
      const room = io.to(getUserRoom(memberId));
      if (task.id === null) room.emit('task:deleted', { id: taskId, groupId });
      else room.emit('task:updated', task);
    }
  },
};
