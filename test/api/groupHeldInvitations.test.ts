import { connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { invitationRoutes } from '@crewfolk/contract/groups';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers, getDobForAge } from '../support/apiClient';
import {
  acceptInvitation,
  createGroup,
  getGroup,
  inviteUsers,
  listInviteNotifications,
  updateGroup,
} from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

describe("a stranger's invitation to a teenager", () => {
  let stranger;
  let member;
  let teenager;
  let teenagerSocket;
  let group;

  beforeEach(async () => {
    [stranger, member] = await server.createUsers(2);
    teenager = await server.createUser({ dob: getDobForAge(15) });
    teenagerSocket = await teenager.connectSocket();
    group = await createGroup(stranger, [member]);
    await inviteUsers(stranger, group, [teenager]);
  });

  test('is not among their received invitations', async () => {
    expect(await teenager.listAll(invitationRoutes.listReceived)).toEqual([]);
  });

  test('is not listed in Notifications', async () => {
    expect(await listInviteNotifications(teenager)).toEqual([]);
  });

  test('does not count as unread', async () => {
    await stranger.call(followRoutes.unfollow, { id: teenager.id });
    expect(await teenager.call(notificationRoutes.countUnread)).toEqual({ count: 0 });
  });

  test('sends no socket event', async () => {
    // Events arrive in order, so any event about the invitation precedes this follow.
    await member.call(followRoutes.follow, { id: teenager.id });
    await expect.poll(() => teenagerSocket.getEvents('notification:new').at(-1)?.actor.id).toBe(member.id);
    expect(JSON.stringify(teenagerSocket.events)).not.toContain(group.id);
  });

  test.each(['get', 'accept'])('answers %s with a 404', async (routeName) => {
    await expect(teenager.call(invitationRoutes[routeName], { id: group.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('stays held while a connection request is pending', async () => {
    await stranger.call(connectionRoutes.request, { id: teenager.id });
    expect(await listInviteNotifications(teenager)).toEqual([]);
  });

  test.each([
    ['the teenager', () => connectUsers(stranger, teenager)],
    ['the inviter', () => connectUsers(teenager, stranger)],
  ])('is revealed when %s accepts a connection', async (_name, connect) => {
    await connect();
    expect(await listInviteNotifications(teenager)).toMatchObject([{ refId: group.id, read: false }]);
    expect(await acceptInvitation(teenager, group)).toMatchObject({ memberCount: 3 });
  });

  test('is held again when the connection ends', async () => {
    await connectUsers(stranger, teenager);
    await teenager.call(connectionRoutes.end, { id: stranger.id });
    expect(await listInviteNotifications(teenager)).toEqual([]);
    await expect(acceptInvitation(teenager, group)).rejects.toMatchObject({ status: 404 });
  });

  test("stays held beside a connection's invitation to the same group", async () => {
    await updateGroup(stranger, group, { membersCanInvite: true });
    await connectUsers(member, teenager);
    await inviteUsers(member, group, [teenager]);
    await inviteUsers(stranger, group, [teenager]);
    expect(await listInviteNotifications(teenager)).toMatchObject([{ actor: { id: member.id } }]);
    expect(await teenager.call(invitationRoutes.get, { id: group.id })).toMatchObject({
      invitedBy: member.id,
    });
  });
});

describe("an adult's invitation", () => {
  let inviter;
  let adult;

  beforeEach(async () => {
    [inviter, adult] = await server.createUsers(2);
    await inviteUsers(inviter, await createGroup(inviter), [adult]);
  });

  test('is not repeated when the two connect', async () => {
    const [notification] = await listInviteNotifications(adult);
    await adult.call(notificationRoutes.markRead, { newestId: notification.id });
    await connectUsers(inviter, adult);
    expect(await listInviteNotifications(adult)).toMatchObject([{ read: true }]);
  });

  test('outlasts the connection', async () => {
    await connectUsers(inviter, adult);
    await adult.call(connectionRoutes.end, { id: inviter.id });
    expect(await listInviteNotifications(adult)).toHaveLength(1);
  });
});

describe("the owner's view", () => {
  const IDS_HANDLES_AND_TIMES = /[\da-f-]{36}|user[\da-f]{10}|[\d-]{10}T[\d:.]+Z/g;

  /** Takes an invitee through every state, and returns the owner's answers and events without identifiers. */
  async function recordOwnerView({ age, isDeclined = false }) {
    const [owner, member] = await server.createUsers(2);
    const invitee = await server.createUser({ dob: getDobForAge(age) });
    const socket = await owner.connectSocket();
    const group = await updateGroup(owner, await createGroup(owner, [member]), { membersCanInvite: true });
    const steps = [
      () => inviteUsers(owner, group, [invitee]),
      () => isDeclined && invitee.call(invitationRoutes.decline, { id: group.id }),
      () => connectUsers(member, invitee),
      () => inviteUsers(member, group, [invitee]),
      () => invitee.call(connectionRoutes.end, { id: member.id }),
    ];

    const answers = [];
    for (const runStep of steps) {
      await runStep();
      answers.push(
        await getGroup(owner, group),
        await owner.call(invitationRoutes.listCandidates, { id: group.id }),
        await owner.call(invitationRoutes.listGroupsForUser, { id: invitee.id }),
        await inviteUsers(owner, group, [invitee]),
      );
    }

    // A group's events arrive in order, so this task's event is the last.
    await owner.call(taskRoutes.create, { id: group.id, title: 'Last event' });
    await expect.poll(() => socket.getEvents('task:updated')).toHaveLength(1);
    return JSON.stringify([answers, socket.getEvents('group:changed')], null, 1).replace(
      IDS_HANDLES_AND_TIMES,
      '*',
    );
  }

  test.each([
    ['held', { age: 15 }],
    ['declined', { age: 25, isDeclined: true }],
  ])('of a %s invitation is the same as of a pending one', async (_name, options) => {
    expect(await recordOwnerView(options)).toBe(await recordOwnerView({ age: 25 }));
  });
});
