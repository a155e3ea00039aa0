import { randomUUID } from 'node:crypto';
import { startServer } from '@crewfolk/backend/server';
import { chatRoutes } from '@crewfolk/contract/chat';
import { groupRoutes, invitationRoutes } from '@crewfolk/contract/groups';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient, connectUsers } from '../support/apiClient';
import { createImage } from '../support/fixtures';
import { createGroup, getGroup, removeMember, updateGroup } from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let member;
let group;

beforeEach(async () => {
  [owner, member] = await server.createUsers(2);
  group = await createGroup(owner, [member]);
});

async function sendMessage(sender, fields) {
  const socket = await sender.connectSocket();
  return socket.emitWithAck('message:send', { threadId: group.threadId, clientId: randomUUID(), ...fields });
}

async function uploadImage(user, threadId) {
  return user.uploadFile(await createImage(), 'still.jpg', { threadId });
}

describe.each([
  ['is removed', () => removeMember(owner, group, member), 'You were removed from this group.'],
  ['leaves', () => removeMember(member, group, member), 'You left this group.'],
])('a member who %s', (_name, endMembership, expectedMessage) => {
  test('is told why the group is closed', async () => {
    await endMembership();
    await expect(getGroup(member, group)).rejects.toMatchObject({ status: 403, message: expectedMessage });
  });

  test('no longer has the group in their lists', async () => {
    await endMembership();
    expect([await member.listAll(groupRoutes.list), await member.listAll(chatRoutes.listThreads)]).toEqual([
      [],
      [],
    ]);
  });

  test('is rejected by every route for ideas, tasks and inviting', async () => {
    const fields = { id: group.id, text: 'One take', title: 'Storyboard', pinned: true, userIds: [owner.id] };
    const idea = await member.call(ideaRoutes.create, fields);
    const task = await member.call(taskRoutes.create, fields);
    const routes = [
      ...Object.values(ideaRoutes),
      ...Object.values(taskRoutes).filter((route) => route !== taskRoutes.get),
      invitationRoutes.listCandidates,
      invitationRoutes.send,
    ];

    await endMembership();

    for (const route of routes) {
      await expect(member.call(route, { ...fields, ideaId: idea.id, taskId: task.id })).rejects.toMatchObject(
        { code: 'not_member' },
      );
    }
  });

  test('cannot open a task by its id', async () => {
    const { id } = await member.call(taskRoutes.create, {
      id: group.id,
      title: 'Storyboard',
      assigneeId: member.id,
      status: 'done',
    });
    await endMembership();
    await expect(member.call(taskRoutes.get, { id })).rejects.toMatchObject({ status: 404 });
  });

  test('cannot read the thread', async () => {
    await endMembership();
    for (const route of [chatRoutes.getThread, chatRoutes.listMessages, chatRoutes.listFiles]) {
      await expect(member.call(route, { id: group.threadId })).rejects.toMatchObject({ status: 404 });
    }
  });

  test('cannot send a message', async () => {
    await endMembership();
    expect(await sendMessage(member, { body: 'Hello?' })).toMatchObject({ error: { code: 'not_found' } });
  });

  test('cannot use the file links that they hold', async () => {
    await sendMessage(owner, { attachment: await uploadImage(owner, group.threadId) });
    const [{ attachment }] = await member.listAll(chatRoutes.listFiles, { id: group.threadId });
    const fetchStatuses = () =>
      Promise.all(
        [attachment.url, attachment.thumbnailUrl].map(async (url) => (await member.downloadFile(url)).status),
      );
    expect(await fetchStatuses()).toEqual([200, 200]);

    await endMembership();

    expect(await fetchStatuses()).toEqual([404, 404]);
  });

  test('is unassigned from their tasks, live', async () => {
    const task = await owner.call(taskRoutes.create, { id: group.id, title: 'Edit', assigneeId: member.id });
    const socket = await owner.connectSocket();
    await endMembership();
    await expect
      .poll(() => socket.getEvents('task:updated').at(-1))
      .toMatchObject({ id: task.id, assigneeId: null });
  });
});

test('on either of two servers, a removed member receives the removal and nothing else', async () => {
  const { config, logger, mailSender, smsSender, instagramAgent } = server.context;
  const secondServer = await startServer(config, { logger, mailSender, smsSender, instagramAgent });
  onTestFinished(() => secondServer.stop());
  const urls = [server.url, `http://127.0.0.1:${secondServer.port}`];
  const connectSockets = (user) =>
    Promise.all(urls.map((url) => new ApiClient(url, user.token).connectSocket()));
  const listEventNames = (socket) => socket.events.map(({ name }) => name).sort();
  const memberSockets = await connectSockets(member);
  const ownerSockets = await connectSockets(owner);

  await removeMember(owner, group, member);
  await sendMessage(owner, { body: 'New plan' });
  await owner.call(ideaRoutes.create, { id: group.id, text: 'New idea' });
  await owner.call(taskRoutes.create, { id: group.id, title: 'New task' });

  for (const socket of ownerSockets) {
    await expect
      .poll(() => listEventNames(socket))
      .toEqual(expect.arrayContaining(['ideas:changed', 'message:new', 'task:updated']));
  }
  for (const socket of memberSockets) {
    await expect.poll(() => socket.getEvents('notification:new')).toMatchObject([{ type: 'group_removal' }]);
    // The acknowledgement arrives after everything that the server has already written to this socket.
    await socket.emitWithAck('message:send', {});
    expect(listEventNames(socket)).toEqual(['group:removed', 'notification:new', 'thread:removed']);
  }
});

describe('with membersCanUpload off', () => {
  const disableUploads = () => updateGroup(owner, group, { membersCanUpload: false });

  test("a member's upload is rejected", async () => {
    await disableUploads();
    await expect(uploadImage(member, group.threadId)).rejects.toMatchObject({ status: 403 });
  });

  test.each([
    ['for the group earlier', () => group.threadId],
    ['for their profile', () => undefined],
    ['for a direct chat', () => connectUsers(member, owner)],
    ['for their own group', async () => (await createGroup(member)).threadId],
  ])('a member cannot send a file uploaded %s', async (_name, getThreadId) => {
    const attachment = await uploadImage(member, await getThreadId());
    await disableUploads();
    expect(await sendMessage(member, { attachment })).toMatchObject({ error: { code: 'uploads_disabled' } });
  });

  test('the owner can still send a file', async () => {
    await disableUploads();
    const attachment = await uploadImage(owner, group.threadId);
    expect(await sendMessage(owner, { attachment })).toMatchObject({ attachment: { name: 'still.jpg' } });
  });
});
