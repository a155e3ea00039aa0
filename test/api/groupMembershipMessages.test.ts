import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes } from '@crewfolk/contract/connections';
import { invitationRoutes } from '@crewfolk/contract/groups';
import { beforeEach, expect, test } from 'vitest';
import { getThread, sendChatMessage } from '../support/chat';
import { acceptInvitation, createGroup, inviteUsers, removeMember } from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let member;
let invitee;
let group;

beforeEach(async () => {
  [owner, member, invitee] = await server.createUsers(3);
  group = await createGroup(owner, [member]);
  await inviteUsers(owner, group, [invitee]);
});

async function listInviteeMessages() {
  const messages = await member.listAll(chatRoutes.listMessages, { id: group.threadId });
  return messages.filter(({ senderId }) => senderId === invitee.id);
}

test('a join is delivered to the members', async () => {
  const socket = await member.connectSocket();
  await acceptInvitation(invitee, group);
  await expect
    .poll(() => socket.getEvents('message:new').at(-1))
    .toMatchObject({ membershipChange: 'joined', body: 'joined the group', sender: { id: invitee.id } });
});

test('catch-up carries a join', async () => {
  const { changedAt } = await sendChatMessage(owner, group.threadId);
  await acceptInvitation(invitee, group);
  expect(
    await member.listAll(chatRoutes.listMessages, { id: group.threadId, since: changedAt }),
  ).toMatchObject([{ membershipChange: 'joined', senderId: invitee.id }]);
});

test('a join moves the thread to the top of the list', async () => {
  await createGroup(member);
  await acceptInvitation(invitee, group);
  expect((await member.listAll(chatRoutes.listThreads))[0]).toMatchObject({
    id: group.threadId,
    lastMessage: { membershipChange: 'joined', senderId: invitee.id },
  });
});

test('concurrent accepts record one join', async () => {
  await Promise.all([acceptInvitation(invitee, group), acceptInvitation(invitee, group)]);
  expect(await listInviteeMessages()).toHaveLength(1);
});

test.each([
  ['left', () => invitee],
  ['removed', () => owner],
])('the end of a membership is recorded as %s', async (membershipChange, getActor) => {
  await acceptInvitation(invitee, group);
  await removeMember(getActor(), group, invitee);
  expect(await listInviteeMessages()).toMatchObject([{ membershipChange }, { membershipChange: 'joined' }]);
});

test.each([
  ['declined', () => invitee.call(invitationRoutes.decline, { id: group.id })],
  ['cancelled', () => removeMember(owner, group, invitee)],
])('a %s invitation records nothing', async (_name, endInvitation) => {
  await endInvitation();
  expect(await listInviteeMessages()).toEqual([]);
});

test('a join does not count as unread', async () => {
  const { id } = await sendChatMessage(owner, group.threadId);
  await acceptInvitation(invitee, group);
  await member.call(chatRoutes.markRead, { id: group.threadId, newestId: id });
  expect(await getThread(member, group.threadId)).toMatchObject({ unreadCount: 0 });
});

test.each([
  ['the owner', () => owner],
  ['the new member', () => invitee],
])('%s cannot delete the record of a join', async (_name, getActor) => {
  await acceptInvitation(invitee, group);
  const [{ id }] = await listInviteeMessages();
  await expect(getActor().call(chatRoutes.deleteMessage, { id })).rejects.toMatchObject({ status: 403 });
});

test('a client cannot send a membership message', async () => {
  expect(await sendChatMessage(member, group.threadId, { membershipChange: 'left' })).toMatchObject({
    membershipChange: null,
  });
});

test('a join names someone whom the viewer blocked', async () => {
  await member.call(blockRoutes.block, { id: invitee.id });
  await acceptInvitation(invitee, group);
  expect(await listInviteeMessages()).toMatchObject([{ sender: { id: invitee.id } }]);
});

test('a join by someone who blocked the viewer is shown without a name', async () => {
  await invitee.call(blockRoutes.block, { id: member.id });
  await acceptInvitation(invitee, group);
  expect(await listInviteeMessages()).toMatchObject([{ membershipChange: 'joined', sender: null }]);
});
