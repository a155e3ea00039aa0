import { blockRoutes } from '@crewfolk/contract/connections';
import { TASK_STATUSES, taskRoutes } from '@crewfolk/contract/tasks';
import fc from 'fast-check';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createGroup, inviteUsers, removeMember } from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let member;
let group;

beforeEach(async () => {
  [owner, member] = await server.createUsers(2);
  group = await createGroup(owner, [member]);
});

const addTask = (actor, fields) =>
  actor.call(taskRoutes.create, { id: group.id, title: 'Storyboard', ...fields });
const updateTask = (actor, task, changes) =>
  actor.call(taskRoutes.update, { id: group.id, taskId: task.id, ...changes });
const listTasks = (cursor) => owner.listAll(taskRoutes.list, { id: group.id, cursor });

test('a task needs only a title', async () => {
  expect(await addTask(member)).toMatchObject({ status: 'todo', assigneeId: null, dueDate: null });
});

test.each([
  [{ title: ' ' }, 'Title is required.'],
  [{ title: 'a'.repeat(121) }, 'Title can be up to 120 characters.'],
  [{ status: 'later' }, 'Status must be one of: todo, doing, done.'],
  [{ dueDate: '2027-02-30' }, 'Enter a real date, with a day, a month and a four-digit year.'],
])('invalid fields are rejected with the cause (%#)', async (fields, expectedMessage) => {
  await expect(addTask(member, fields)).rejects.toMatchObject({ status: 422, message: expectedMessage });
});

test("any member can move another's task, and the rest see it live", async () => {
  const task = await addTask(owner, { assigneeId: owner.id });
  const socket = await owner.connectSocket();
  await updateTask(member, task, { status: 'done' });
  await expect
    .poll(() => socket.getEvents('task:updated').at(-1))
    .toMatchObject({ id: task.id, status: 'done' });
});

test('a deletion reaches members live', async () => {
  const task = await addTask(owner);
  const socket = await owner.connectSocket();
  await member.call(taskRoutes.delete, { id: group.id, taskId: task.id });
  await expect
    .poll(() => socket.getEvents('task:deleted'))
    .toContainEqual({ id: task.id, groupId: group.id });
});

test('simultaneous changes to different fields both apply', async () => {
  const task = await addTask(owner);
  await Promise.all([
    updateTask(owner, task, { title: 'Shot list' }),
    updateTask(member, task, { status: 'doing' }),
  ]);
  expect(await listTasks()).toMatchObject([{ title: 'Shot list', status: 'doing' }]);
});

test('the assignee and the due date can be cleared', async () => {
  const task = await addTask(owner, { assigneeId: member.id, dueDate: '2027-03-01' });
  const changes = { assigneeId: null, dueDate: null };
  expect(await updateTask(owner, task, changes)).toMatchObject(changes);
});

test.each(['Asia/Kolkata', 'America/Los_Angeles'])(
  'a server in %s does not shift a due date',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    await addTask(owner, { dueDate: '2027-03-01' });
    expect(await listTasks()).toMatchObject([{ dueDate: '2027-03-01' }]);
  },
);

test('pages list tasks by status, then newest first', async () => {
  const tasks = [];
  for (let index = 0; index < 24; index += 1)
    tasks.unshift(await addTask(owner, { status: TASK_STATUSES[index % 3] }));
  const expectedTasks = TASK_STATUSES.flatMap((status) => tasks.filter((task) => task.status === status));
  expect(await listTasks()).toEqual(expectedTasks);
});

test('pages list unfinished tasks by due date, with undated ones last', async () => {
  const dueDates = Array.from({ length: 22 }, (_, index) => `2027-03-${10 + index}`);
  for (const dueDate of [...dueDates.slice(11), null, ...dueDates.slice(0, 11)])
    await addTask(owner, { dueDate });
  expect((await listTasks()).map(({ dueDate }) => dueDate)).toEqual([...dueDates, null]);
});

describe('a finished task', () => {
  let task;

  beforeEach(async () => {
    const unfinishedTask = await addTask(owner, { assigneeId: member.id, status: 'doing' });
    task = await updateTask(member, unfinishedTask, { status: 'done' });
  });

  test('keeps its previous status for reopening', () => {
    expect(task.reopenStatus).toBe('doing');
  });

  test('still names an assignee who has left', async () => {
    await removeMember(member, group, member);
    expect(await listTasks()).toMatchObject([{ assignee: { id: member.id } }]);
  });

  test('loses an assignee who has left when it is reopened', async () => {
    await removeMember(member, group, member);
    expect(await updateTask(owner, task, { status: 'doing' })).toMatchObject({ assigneeId: null });
  });
});

test('any malformed cursor gives a 422', async () => {
  const cursors = fc
    .tuple(
      fc.constantFrom('x', '1|', '99999999999|', '1|2027-02-30 10:00:00+00|'),
      fc.oneof(fc.string({ unit: 'binary' }), fc.uuid()),
    )
    .map((parts) => Buffer.from(parts.join('')).toString('base64url'));
  await fc.assert(
    fc.asyncProperty(cursors, async (cursor) => {
      await expect(listTasks(cursor)).rejects.toMatchObject({ status: 422 });
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('an invitee cannot be assigned', async () => {
  const invitee = await server.createUser();
  await inviteUsers(owner, group, [invitee]);
  await expect(addTask(owner, { assigneeId: invitee.id })).rejects.toMatchObject({ status: 422 });
});

test('a task cannot be changed through another group', async () => {
  const otherGroup = await createGroup(member);
  await expect(
    updateTask(member, await addTask(owner), { id: otherGroup.id, status: 'done' }),
  ).rejects.toMatchObject({ status: 404 });
});

describe('after a block between two members', () => {
  beforeEach(() => member.call(blockRoutes.block, { id: owner.id }));

  test('the blocked member cannot assign the blocker', async () => {
    await expect(addTask(owner, { assigneeId: member.id })).rejects.toMatchObject({ status: 422 });
  });

  test('the blocker cannot reassign a task to the blocked member', async () => {
    await expect(updateTask(member, await addTask(member), { assigneeId: owner.id })).rejects.toMatchObject({
      status: 422,
    });
  });

  test("the other's task can still be moved", async () => {
    const task = await addTask(member, { assigneeId: member.id });
    const changes = { title: task.title, status: 'doing', assigneeId: member.id };
    expect(await updateTask(owner, task, changes)).toMatchObject(changes);
  });

  test("the other's task cannot be renamed", async () => {
    const task = await addTask(member, { assigneeId: member.id });
    await expect(updateTask(owner, task, { title: 'Unblock me' })).rejects.toMatchObject({ status: 422 });
  });

  test('a task disappears for the blocker once the other unassigns and renames it', async () => {
    const task = await addTask(member, { assigneeId: member.id });
    await updateTask(owner, task, { title: 'Unblock me', assigneeId: null });
    expect(await member.listAll(taskRoutes.list, { id: group.id })).toEqual([]);
  });

  test("no event carries the other's title", async () => {
    const socket = await member.connectSocket();
    await addTask(owner, { title: 'Unblock me' });
    await expect.poll(() => socket.getEvents('task:deleted')).toHaveLength(1);
    expect(socket.getEvents('task:updated')).toEqual([]);
  });
});

test("an assignee keeps their task after blocking its title's author", async () => {
  const { id } = await addTask(owner, { assigneeId: member.id });
  await member.call(blockRoutes.block, { id: owner.id });
  expect(await member.listAll(taskRoutes.list, { id: group.id })).toMatchObject([{ id }]);
});
