import Joi from 'joi';
import { clientIdFields, type ClientIdInput } from './clientId';
import { plainDateSchema, type PlainDate, type Timestamp } from './dates';
import type { PersonSummary } from './people';
import { defineRoute, type IdInput, type NoContent, type Page, type PageInput } from './route';
import { buildTextSchema, idFields, idSchema, pageFields } from './schemas';

export const MAX_TASK_TITLE_LENGTH = 120;
export const TASK_STATUSES = ['todo', 'doing', 'done'] as const;

export type TaskStatus = (typeof TASK_STATUSES)[number];

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = { todo: 'To do', doing: 'Doing', done: 'Done' };

export interface TaskFields {
  title: string;
  assigneeId: string | null;
  dueDate: PlainDate | null;
  status: TaskStatus;
}

export interface Task extends TaskFields {
  id: string;
  groupId: string;
  /** Its latest status other than `done`. */
  reopenStatus: Exclude<TaskStatus, 'done'>;
  /** Also names a former member who finished it. `null` if it has no assignee whom the viewer can see. */
  assignee: PersonSummary | null;
  updatedAt: Timestamp;
}

export type NewTask = IdInput & ClientIdInput & TaskFields;

export interface TaskInput extends IdInput {
  taskId: string;
}

export type TaskChanges = TaskInput & Partial<TaskFields>;

const titleSchema = buildTextSchema('Title', { maxLength: MAX_TASK_TITLE_LENGTH });
const assigneeIdSchema = idSchema.label('Assignee').allow(null);
const dueDateSchema = plainDateSchema.label('Due date').allow(null);
const statusSchema = Joi.string()
  .label('Status')
  .valid(...TASK_STATUSES);
const taskIdFields = { ...idFields, taskId: idSchema.required() };

/** In each input but that of `get`, `id` is the group's id. */
export const taskRoutes = {
  /** In the order of `TASK_STATUSES`, then unfinished tasks by due date, then newest first. */
  list: defineRoute<IdInput & PageInput, Page<Task>>('get', '/groups/:id/tasks', {
    ...idFields,
    ...pageFields,
  }),
  get: defineRoute<IdInput, Task>('get', '/tasks/:id', idFields),
  create: defineRoute<NewTask, Task>('post', '/groups/:id/tasks', {
    ...idFields,
    ...clientIdFields,
    title: titleSchema.required(),
    assigneeId: assigneeIdSchema.default(null),
    dueDate: dueDateSchema.default(null),
    status: statusSchema.default('todo'),
  }),
  update: defineRoute<TaskChanges, Task>('patch', '/groups/:id/tasks/:taskId', {
    ...taskIdFields,
    title: titleSchema,
    assigneeId: assigneeIdSchema,
    dueDate: dueDateSchema,
    status: statusSchema,
  }),
  delete: defineRoute<TaskInput, NoContent>('delete', '/groups/:id/tasks/:taskId', taskIdFields),
};

export interface TaskEvents {
  /** A task was created or changed. */
  'task:updated': (task: Omit<Task, 'assignee'>) => void;
  'task:deleted': (task: Pick<Task, 'id' | 'groupId'>) => void;
}
