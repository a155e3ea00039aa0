import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes, followRoutes } from '@crewfolk/contract/connections';
import { groupRoutes, invitationRoutes, MAX_INVITEE_COUNT } from '@crewfolk/contract/groups';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import {
  acceptInvitation,
  createGroup,
  getGroup,
  inviteUsers,
  listInviteNotifications,
  removeMember,
  updateGroup,
} from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let member;
let invitee;
let group;

beforeEach(async () => {
  [owner, member, invitee] = await server.createUsers(3);
  group = await createGroup(owner, [member]);
});

const sendInvitations = (users) =>
  owner.call(invitationRoutes.send, { id: group.id, userIds: users.map(({ id }) => id) });
const allowMemberInvites = () => updateGroup(owner, group, { membersCanInvite: true });

describe('inviting', () => {
  test('a connection is notified live', async () => {
    await connectUsers(owner, invitee);
    const socket = await invitee.connectSocket();
    await sendInvitations([invitee]);
    await expect
      .poll(() => socket.getEvents('notification:new').at(-1))
      .toMatchObject({
        type: 'group_invite',
        refId: group.id,
        subject: 'Music video',
        actor: { id: owner.id },
      });
  });

  test('a mere follower cannot be invited', async () => {
    await invitee.call(followRoutes.follow, { id: owner.id });
    await expect(sendInvitations([invitee])).rejects.toMatchObject({ status: 403, code: 'not_invitable' });
  });

  test('one stranger in the list means that nobody is invited', async () => {
    await connectUsers(owner, invitee);
    await expect(sendInvitations([invitee, await server.createUser()])).rejects.toMatchObject({
      status: 403,
    });
    expect((await getGroup(owner, group)).invitees).toEqual([]);
  });

  test('members and repeated ids are skipped', async () => {
    const { invitees } = await inviteUsers(owner, group, [member, invitee, invitee]);
    expect(invitees).toMatchObject([{ id: invitee.id }]);
  });

  test('an empty selection is rejected', async () => {
    await expect(sendInvitations([])).rejects.toMatchObject({
      message: 'Choose at least one person to invite.',
    });
  });

  test('by default a member cannot invite', async () => {
    await expect(inviteUsers(member, group, [invitee])).rejects.toMatchObject({
      status: 403,
      code: 'owner_only',
    });
  });

  test('with membersCanInvite a member can invite', async () => {
    await allowMemberInvites();
    await inviteUsers(member, group, [invitee]);
    expect(await acceptInvitation(invitee, group)).toMatchObject({ memberCount: 3 });
  });

  test('the number of invitees is limited', async () => {
    await server.queryRows(
      `WITH account AS (INSERT INTO accounts (address) SELECT n || '@example.test' FROM generate_series(1, $3) n RETURNING id),
       invitee AS (
         INSERT INTO users (auth_id, handle, display_name, dob, disciplines)
         SELECT id, left(md5(id::text), 30), 'Invitee', '2000-01-01', '{artist}' FROM account RETURNING id)
       INSERT INTO group_invitations (group_id, inviter_id, invitee_id) SELECT $1, $2, id FROM invitee`,
      [group.id, owner.id, MAX_INVITEE_COUNT],
    );
    await expect(inviteUsers(owner, group, [invitee])).rejects.toMatchObject({
      status: 409,
      code: 'invitation_limit',
    });
  });
});

describe('an invitation', () => {
  const cancelInvitation = () => owner.call(invitationRoutes.cancel, { id: group.id, userId: invitee.id });
  const listReceivedInvitations = () => invitee.listAll(invitationRoutes.listReceived);

  beforeEach(() => inviteUsers(owner, group, [invitee]));

  test('shows who is in the group', async () => {
    const { members } = await invitee.call(invitationRoutes.get, { id: group.id });
    expect(members.map(({ person }) => person.id)).toEqual([owner.id, member.id]);
  });

  test('is listed once when two members sent it', async () => {
    await allowMemberInvites();
    await inviteUsers(member, group, [invitee]);
    expect(await listReceivedInvitations()).toMatchObject([{ id: group.id, name: 'Music video' }]);
  });

  test("is counted in the group's row", async () => {
    expect(await member.listAll(groupRoutes.list)).toMatchObject([{ memberCount: 2, inviteeCount: 1 }]);
  });

  test('counts as sent only for its sender', async () => {
    expect([await getGroup(owner, group), await getGroup(member, group)]).toMatchObject([
      { sentInvitationCount: 1 },
      { sentInvitationCount: 0 },
    ]);
  });

  test('receives changes to the group live', async () => {
    const socket = await invitee.connectSocket();
    await removeMember(member, group, member);
    await expect.poll(() => socket.getEvents('group:changed')).toContainEqual({ groupId: group.id });
  });

  test('can be cancelled by the owner only', async () => {
    await expect(
      member.call(invitationRoutes.cancel, { id: group.id, userId: invitee.id }),
    ).rejects.toMatchObject({ code: 'owner_only' });
  });

  test('cannot be cancelled once it is accepted', async () => {
    await acceptInvitation(invitee, group);
    await expect(cancelInvitation()).rejects.toMatchObject({ status: 409, code: 'already_member' });
    expect(await getGroup(invitee, group)).toMatchObject({ memberCount: 3 });
  });

  test('gives no access before it is accepted', async () => {
    await expect(getGroup(invitee, group)).rejects.toMatchObject({ status: 404 });
  });

  test('opens the history once it is accepted', async () => {
    const socket = await owner.connectSocket();
    await socket.emitWithAck('message:send', { threadId: group.threadId, body: 'Call at 5', clientId: '1' });
    await acceptInvitation(invitee, group);
    expect(await invitee.listAll(chatRoutes.listMessages, { id: group.threadId })).toMatchObject([
      { membershipChange: 'joined' },
      { body: 'Call at 5' },
      { membershipChange: 'joined' },
    ]);
  });

  test('can be accepted twice with the same result', async () => {
    const results = await Promise.all([acceptInvitation(invitee, group), acceptInvitation(invitee, group)]);
    expect(results).toMatchObject([{ memberCount: 3 }, { memberCount: 3 }]);
  });

  test('leaves Notifications once it is accepted', async () => {
    await acceptInvitation(invitee, group);
    expect(await listInviteNotifications(invitee)).toEqual([]);
  });

  test.each([
    ['the invitee declines', () => invitee.call(invitationRoutes.decline, { id: group.id })],
    ['the owner cancels it', cancelInvitation],
    ['the owner removes the invitee', () => removeMember(owner, group, invitee)],
    ['the invitee blocks the inviter', () => invitee.call(blockRoutes.block, { id: owner.id })],
    ['the inviter blocks the invitee', () => owner.call(blockRoutes.block, { id: invitee.id })],
  ])('ends when %s', async (_name, endInvitation) => {
    await endInvitation();
    expect(await listReceivedInvitations()).toEqual([]);
    expect(await listInviteNotifications(invitee)).toEqual([]);
    await expect(acceptInvitation(invitee, group)).rejects.toMatchObject({ status: 404 });
  });

  test('stays declined when it is sent again', async () => {
    await invitee.call(invitationRoutes.decline, { id: group.id });
    await sendInvitations([invitee]);
    expect(await listInviteNotifications(invitee)).toEqual([]);
  });

  test('can be sent again after it is cancelled', async () => {
    await removeMember(owner, group, invitee);
    await sendInvitations([invitee]);
    expect(await listInviteNotifications(invitee)).toHaveLength(1);
  });
});

test('an invitation ends when its sender is removed', async () => {
  await allowMemberInvites();
  await inviteUsers(member, group, [invitee]);
  await removeMember(owner, group, member);
  await expect(acceptInvitation(invitee, group)).rejects.toMatchObject({ status: 404 });
});

test('seventy simultaneous accepts leave exactly 50 members', async () => {
  const invitees = await server.createUsers(70);
  await inviteUsers(owner, group, invitees);

  const results = await Promise.allSettled(invitees.map((user) => acceptInvitation(user, group)));

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(22).fill('group_full'));
  expect((await getGroup(owner, group)).members).toHaveLength(50);
  expect((await owner.call(chatRoutes.getThread, { id: group.threadId })).participantIds).toHaveLength(50);
});

test('a full group cannot invite', async () => {
  const newcomers = await server.createUsers(48);
  await inviteUsers(owner, group, newcomers);
  await Promise.all(newcomers.map((user) => acceptInvitation(user, group)));
  await expect(inviteUsers(owner, group, [invitee])).rejects.toMatchObject({
    status: 409,
    code: 'group_full',
  });
});

describe('a former member', () => {
  beforeEach(async () => {
    await allowMemberInvites();
    await inviteUsers(owner, group, [invitee]);
    await acceptInvitation(invitee, group);
  });

  test('cannot accept the old invitation again', async () => {
    await removeMember(owner, group, invitee);
    await expect(acceptInvitation(invitee, group)).rejects.toMatchObject({ status: 404 });
  });

  test('who was removed cannot be invited by a member', async () => {
    await removeMember(owner, group, invitee);
    await expect(inviteUsers(member, group, [invitee])).rejects.toMatchObject({
      status: 403,
      message: "Only the group's owner can invite Test Person back.",
    });
  });

  test('who was removed can be invited by the owner', async () => {
    await removeMember(owner, group, invitee);
    await sendInvitations([invitee]);
    expect(await acceptInvitation(invitee, group)).toMatchObject({ memberCount: 3 });
  });

  test('who left can be invited by a member', async () => {
    await removeMember(invitee, group, invitee);
    await inviteUsers(member, group, [invitee]);
    expect(await acceptInvitation(invitee, group)).toMatchObject({ memberCount: 3 });
  });
});

describe('candidates', () => {
  const listCandidates = (q) => owner.listAll(invitationRoutes.listCandidates, { id: group.id, q });

  test('are each connection and followee once, across pages', async () => {
    const users = await server.createUsers(24);
    for (const user of users.slice(0, 16)) await owner.call(followRoutes.follow, { id: user.id });
    for (const user of users.slice(8)) await connectUsers(owner, user);
    const expectedIds = [member, ...users].map(({ id }) => id).reverse();
    expect((await listCandidates()).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('are filtered by the start of a name', async () => {
    const zoe = await server.createUser({ displayName: 'Zoë Irani' });
    await connectUsers(owner, zoe);
    expect(await listCandidates(' ZOE ir')).toMatchObject([{ id: zoe.id, inviteState: 'invitable' }]);
  });

  test('show who is invited or a member', async () => {
    await inviteUsers(owner, group, [invitee]);
    expect(await listCandidates()).toMatchObject([{ inviteState: 'invited' }, { inviteState: 'member' }]);
  });

  test('who can be invited precede newer members and invitees, across pages', async () => {
    const invitableUsers = await server.createUsers(22);
    const invitedUsers = await server.createUsers(22);
    for (const user of invitableUsers) await owner.call(followRoutes.follow, { id: user.id });
    await inviteUsers(owner, group, invitedUsers);
    await connectUsers(owner, member);
    const expectedIds = [...invitedUsers, member, ...invitableUsers].map(({ id }) => id).reverse();
    expect((await listCandidates()).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('list a former member once', async () => {
    await removeMember(owner, group, member);
    expect(await listCandidates()).toMatchObject([{ id: member.id, inviteState: 'invitable' }]);
  });

  test('exclude a member who is neither a connection nor a followee', async () => {
    await owner.call(followRoutes.unfollow, { id: member.id });
    expect(await listCandidates()).toEqual([]);
  });
});

test('a profile offers only the groups in which the viewer may invite', async () => {
  const ownGroup = await createGroup(member);
  expect(await member.listAll(invitationRoutes.listGroupsForUser, { id: invitee.id })).toMatchObject([
    { id: ownGroup.id, inviteState: 'invitable' },
  ]);
});
