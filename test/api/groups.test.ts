import { existsSync } from 'node:fs';
import { purgeDeletedGroupsJob } from '@crewfolk/backend/groups/deletion';
import { getMediaPath } from '@crewfolk/backend/media/storage';
import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes } from '@crewfolk/contract/connections';
import { groupRoutes } from '@crewfolk/contract/groups';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { parseMediaId } from '@crewfolk/contract/media';
import { beforeEach, describe, expect, test } from 'vitest';
import { createImage } from '../support/fixtures';
import {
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
let outsider;
let group;

beforeEach(async () => {
  [owner, member, outsider] = await server.createUsers(3);
  group = await createGroup(owner, [member]);
});

const transferOwnership = (newOwner) =>
  owner.call(groupRoutes.transferOwnership, { id: group.id, userId: newOwner.id });

async function uploadCover() {
  const { url } = await owner.uploadFile(await createImage());
  return (await updateGroup(owner, group, { coverUrl: url })).coverUrl;
}

test('a new group has its creator as owner and only member', () => {
  expect(group).toMatchObject({
    ownerId: owner.id,
    membersCanInvite: false,
    membersCanUpload: true,
    members: [{ userId: owner.id, role: 'owner' }],
  });
});

test.each([
  ['  ', 'Group name is required.'],
  [' ab ', 'Group name needs at least 3 characters.'],
  ['🎬'.repeat(61), 'Group name can be up to 60 characters.'],
])('the name %j is rejected', async (name, expectedMessage) => {
  await expect(owner.call(groupRoutes.create, { name })).rejects.toMatchObject({
    status: 422,
    fields: { name: expectedMessage },
  });
});

test('the list pages through all groups, most recently joined first', async () => {
  const expectedIds = [group.id];
  for (let count = 0; count < 21; count += 1) expectedIds.unshift((await createGroup(member)).id);
  expect((await member.listAll(groupRoutes.list)).map(({ id }) => id)).toEqual(expectedIds);
});

test('an outsider cannot tell that a group exists', async () => {
  await expect(getGroup(outsider, group)).rejects.toMatchObject({ status: 404 });
});

test.each(['update', 'delete', 'transferOwnership', 'removeMember'])(
  '%s is for the owner only',
  async (routeName) => {
    await expect(
      member.call(groupRoutes[routeName], { id: group.id, userId: owner.id }),
    ).rejects.toMatchObject({ status: 403, code: 'owner_only' });
  },
);

describe('settings', () => {
  test('a change leaves the other settings as they are', async () => {
    await updateGroup(owner, group, { membersCanUpload: false });
    expect(await updateGroup(owner, group, { name: ' Short  film ' })).toMatchObject({
      name: 'Short film',
      membersCanUpload: false,
    });
  });

  test('a change reaches members live', async () => {
    const socket = await member.connectSocket();
    await updateGroup(owner, group, { membersCanInvite: true });
    await expect.poll(() => socket.getEvents('group:changed')).toContainEqual({ groupId: group.id });
  });

  test("someone else's upload cannot be the cover", async () => {
    const { url } = await member.uploadFile(await createImage());
    await expect(updateGroup(owner, group, { coverUrl: url })).rejects.toMatchObject({ status: 422 });
  });

  test("a new owner can keep the former owner's cover", async () => {
    const coverUrl = await uploadCover();
    await transferOwnership(member);
    expect(await updateGroup(member, group, { name: 'Short film', coverUrl })).toMatchObject({ coverUrl });
  });
});

describe('ownership', () => {
  test('the owner cannot leave', async () => {
    await expect(removeMember(owner, group, owner)).rejects.toMatchObject({
      status: 409,
      code: 'owner_cannot_leave',
    });
  });

  test('a former owner can leave', async () => {
    await transferOwnership(member);
    await removeMember(owner, group, owner);
    expect((await getGroup(member, group)).members).toMatchObject([{ userId: member.id, role: 'owner' }]);
  });

  test('an invitee cannot become the owner', async () => {
    await inviteUsers(owner, group, [outsider]);
    await expect(transferOwnership(outsider)).rejects.toMatchObject({ status: 422 });
  });

  test('of a transfer and a simultaneous departure of the new owner, only one succeeds', async () => {
    const results = await Promise.allSettled([
      transferOwnership(member),
      removeMember(member, group, member),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('after a block between two members', () => {
  beforeEach(() => owner.call(blockRoutes.block, { id: member.id }));

  test('the blocker still sees who the other member is', async () => {
    expect((await getGroup(owner, group)).members[1]).toMatchObject({ person: { id: member.id } });
  });

  test('the blocked member sees the blocker as a deleted account', async () => {
    expect((await getGroup(member, group)).members[0]).toMatchObject({ userId: owner.id, person: null });
  });
});

describe('deleting a group', () => {
  const deleteGroup = () => owner.call(groupRoutes.delete, { id: group.id });

  test.each([
    ['group list', groupRoutes.list],
    ['chat list', chatRoutes.listThreads],
  ])("removes it from a member's %s", async (_name, route) => {
    await deleteGroup();
    expect(await member.listAll(route)).toEqual([]);
  });

  test('tells its members', async () => {
    const socket = await member.connectSocket();
    await deleteGroup();
    await expect.poll(() => socket.getEvents('group:removed')).toEqual([{ groupId: group.id }]);
  });

  test('withdraws its invitations', async () => {
    await inviteUsers(owner, group, [outsider]);
    await deleteGroup();
    expect(await listInviteNotifications(outsider)).toEqual([]);
  });

  test('the scheduled job removes that group and no other', async () => {
    const otherGroup = await createGroup(owner);
    await member.call(ideaRoutes.create, { id: group.id, text: 'One take' });
    await deleteGroup();

    await purgeDeletedGroupsJob.run(server.context, {}, new AbortController().signal);

    expect(await server.queryRows('SELECT id FROM groups WHERE owner_id = $1', [owner.id])).toEqual([
      { id: otherGroup.id },
    ]);
  });

  test('the scheduled job removes its cover and its sent and unsent attachments', async () => {
    const { threadId } = group;
    const attachment = await member.uploadFile(await createImage(), 'sent.jpg', { threadId });
    const unsentUpload = await member.uploadFile(await createImage(), 'unsent.jpg', { threadId });
    await (await member.connectSocket()).emitWithAck('message:send', { threadId, attachment, clientId: '1' });
    const filePaths = [await uploadCover(), attachment.url, unsentUpload.url].map((url) =>
      getMediaPath(server.context.config, parseMediaId(url)),
    );
    expect(filePaths.filter(existsSync)).toHaveLength(3);
    await deleteGroup();

    await purgeDeletedGroupsJob.run(server.context, {}, new AbortController().signal);

    await expect.poll(() => filePaths.filter(existsSync)).toEqual([]);
  });
});
