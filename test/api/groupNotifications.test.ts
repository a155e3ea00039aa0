import { accountRoutes } from '@crewfolk/contract/account';
import { groupRoutes } from '@crewfolk/contract/groups';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendChatMessage } from '../support/chat';
import {
  acceptInvitation,
  createGroup,
  inviteUsers,
  listNotificationsOfType,
  removeMember,
} from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let member;
let group;

beforeEach(async () => {
  [owner, member] = await server.createUsers(2);
  group = await createGroup(owner, [member]);
});

const deleteGroup = () => owner.call(groupRoutes.delete, { id: group.id });

test.each([
  [
    'a transfer',
    'group_ownership',
    () => owner.call(groupRoutes.transferOwnership, { id: group.id, userId: member.id }),
  ],
  ["the owner's deletion request", 'group_ownership', () => owner.call(accountRoutes.requestDeletion)],
  ['a removal', 'group_removal', () => removeMember(owner, group, member)],
  ["the group's deletion", 'group_deleted', deleteGroup],
])('%s sends the member %s', async (_name, type, changeGroup) => {
  await changeGroup();
  expect(await listNotificationsOfType(member, type)).toMatchObject([
    { refId: group.id, subject: 'Music video', read: false },
  ]);
});

test('leaving sends no removal notification', async () => {
  await removeMember(member, group, member);
  expect(await listNotificationsOfType(member, 'group_removal')).toEqual([]);
});

test('the owner is not notified of deleting the group', async () => {
  await deleteGroup();
  expect(await listNotificationsOfType(owner, 'group_deleted')).toEqual([]);
});

test('rejoining hides the removal notification', async () => {
  await removeMember(owner, group, member);
  await inviteUsers(owner, group, [member]);
  await acceptInvitation(member, group);
  expect(await listNotificationsOfType(member, 'group_removal')).toEqual([]);
});

test("a group's row counts the viewer's unread messages", async () => {
  await sendChatMessage(owner, group.threadId);
  expect(await member.listAll(groupRoutes.list)).toMatchObject([{ unreadCount: 1 }]);
});

describe('an assignment notification', () => {
  let task;
  const listAssignments = (user) => listNotificationsOfType(user, 'task_assigned');
  const assignTask = (actor, assigneeId) =>
    actor.call(taskRoutes.update, { id: group.id, taskId: task.id, assigneeId });

  beforeEach(async () => {
    task = await owner.call(taskRoutes.create, { id: group.id, title: 'Storyboard', assigneeId: member.id });
  });

  test('refers to a task that the assignee can open', async () => {
    const [{ refId }] = await listAssignments(member);
    expect(await member.call(taskRoutes.get, { id: refId })).toEqual(task);
  });

  test('goes to a new assignee', async () => {
    await assignTask(member, owner.id);
    expect(await listAssignments(owner)).toMatchObject([{ subject: 'Storyboard', actor: { id: member.id } }]);
  });

  test('is not sent for a self-assignment', async () => {
    await assignTask(owner, owner.id);
    expect(await listAssignments(owner)).toEqual([]);
  });

  test.each([
    ['the task is unassigned', () => assignTask(owner, null)],
    ['the task is deleted', () => owner.call(taskRoutes.delete, { id: group.id, taskId: task.id })],
    ['the assignee is removed', () => removeMember(owner, group, member)],
    ['the group is deleted', deleteGroup],
  ])('is hidden when %s', async (_name, endAssignment) => {
    await endAssignment();
    expect(await listAssignments(member)).toEqual([]);
  });
});
