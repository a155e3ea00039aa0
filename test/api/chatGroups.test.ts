import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes } from '@crewfolk/contract/connections';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPdf, getThread, listMessages, sendAttachment, sendChatMessage } from '../support/chat';
import { acceptInvitation, createGroup, inviteUsers, removeMember, updateGroup } from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let member;
let otherMember;
let group;
let threadId;

beforeEach(async () => {
  [owner, member, otherMember] = await server.createUsers(3);
  group = await createGroup(owner, [member, otherMember]);
  threadId = group.threadId;
});

async function listMessageNotifications(user) {
  return (await user.listAll(notificationRoutes.list)).filter(({ type }) => type === 'message');
}

test('messages from several senders raise one notification that names the group', async () => {
  await sendChatMessage(owner, threadId);
  await sendChatMessage(otherMember, threadId);
  expect(await listMessageNotifications(member)).toMatchObject([
    { subject: group.name, actor: { id: otherMember.id } },
  ]);
});

test('a newcomer sees the history as read', async () => {
  await sendChatMessage(owner, threadId);
  const newcomer = await server.createUser();
  await inviteUsers(owner, group, [newcomer]);
  await acceptInvitation(newcomer, group);
  expect(await getThread(newcomer, threadId)).toMatchObject({
    unreadCount: 0,
    lastMessage: { membershipChange: 'joined' },
  });
});

test("the owner can delete a member's message", async () => {
  const { id } = await sendChatMessage(member, threadId);
  expect(await owner.call(chatRoutes.deleteMessage, { id })).toMatchObject({
    body: '',
    deletedAt: expect.any(String),
  });
});

describe('with uploads off', () => {
  const disableUploads = () => updateGroup(owner, group, { membersCanUpload: false });

  test("a member's upload gets 403", async () => {
    await disableUploads();
    await expect(sendAttachment(member, threadId)).rejects.toMatchObject({ status: 403 });
  });

  test('a member cannot send a file that they uploaded earlier', async () => {
    const attachment = await member.uploadFile(createPdf(), 'plan.pdf', { threadId });
    await disableUploads();
    expect(await sendChatMessage(member, threadId, { attachment })).toMatchObject({
      error: { code: 'uploads_disabled' },
    });
  });

  test('the owner can still send a file', async () => {
    await disableUploads();
    expect(await sendAttachment(owner, threadId)).toMatchObject({ attachment: { mime: 'application/pdf' } });
  });
});

describe('a removed member', () => {
  test('loses the file links that they already have', async () => {
    await sendAttachment(owner, threadId);
    const [{ attachment }] = await listMessages(member, threadId);
    await removeMember(owner, group, member);
    expect((await member.downloadFile(attachment.url)).status).toBe(404);
  });

  test("loses the thread's notification", async () => {
    await sendChatMessage(owner, threadId);
    await removeMember(owner, group, member);
    expect(await listMessageNotifications(member)).toEqual([]);
  });

  test('is told to drop the thread', async () => {
    const socket = await member.connectSocket();
    await removeMember(owner, group, member);
    await expect.poll(() => socket.getEvents('thread:removed')).toEqual([{ threadId }]);
  });
});

describe('after one member blocks another', () => {
  const blockOtherMember = () => member.call(blockRoutes.block, { id: otherMember.id });
  const listSenderIds = async (viewer) =>
    (await listMessages(viewer, threadId)).map(({ senderId }) => senderId);

  test("neither sees the other's messages", async () => {
    await sendChatMessage(member, threadId);
    await sendChatMessage(otherMember, threadId);
    await blockOtherMember();
    expect([await listSenderIds(member), await listSenderIds(otherMember)]).toEqual([
      [member.id],
      [otherMember.id],
    ]);
  });

  test('hidden messages leave no badge or preview', async () => {
    await sendChatMessage(otherMember, threadId);
    await blockOtherMember();
    await sendChatMessage(otherMember, threadId);
    expect(await getThread(member, threadId)).toMatchObject({
      unreadCount: 0,
      lastMessage: { membershipChange: 'joined' },
    });
  });

  test('hidden messages are not delivered', async () => {
    await blockOtherMember();
    const socket = await member.connectSocket();
    await sendChatMessage(otherMember, threadId);
    const laterMessage = await sendChatMessage(owner, threadId);
    await expect.poll(() => socket.getEvents('message:new')).toEqual([laterMessage]);
  });

  test('hidden files cannot be downloaded', async () => {
    await sendAttachment(otherMember, threadId);
    const [{ attachment }] = await listMessages(member, threadId);
    await blockOtherMember();
    expect((await member.downloadFile(attachment.url)).status).toBe(404);
  });
});
