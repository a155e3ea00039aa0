import { accountRoutes } from '@crewfolk/contract/account';
import { blockRoutes } from '@crewfolk/contract/connections';
import { groupRoutes } from '@crewfolk/contract/groups';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { beforeEach, describe, expect, test } from 'vitest';
import { listMessages, sendAttachment, sendChatMessage } from '../support/chat';
import { createGroup, getGroup, removeMember } from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let blocker;
let otherMember;
let group;

beforeEach(async () => {
  [owner, blocker, otherMember] = await server.createUsers(3);
});

async function createGroupWithBlock(members) {
  group = await createGroup(owner, members);
  await blocker.call(blockRoutes.block, { id: owner.id });
}

test('an owner blocked by the only other member leaves the group to them', async () => {
  await createGroupWithBlock([blocker]);
  await removeMember(owner, group, owner);
  expect((await getGroup(blocker, group)).members).toMatchObject([{ userId: blocker.id, role: 'owner' }]);
});

test('a group is deleted when its owner leaves and no active account remains', async () => {
  group = await createGroup(owner, [otherMember]);
  await otherMember.call(accountRoutes.requestDeletion);
  await removeMember(owner, group, owner);
  await expect(getGroup(owner, group)).rejects.toMatchObject({ status: 404 });
});

describe('when one of two members has blocked the owner', () => {
  const deletePosts = (actor) =>
    actor.call(groupRoutes.deleteMemberPosts, { id: group.id, userId: blocker.id });

  beforeEach(() => createGroupWithBlock([blocker, otherMember]));

  test('the owner must still transfer the group before leaving', async () => {
    await expect(removeMember(owner, group, owner)).rejects.toMatchObject({ code: 'owner_cannot_leave' });
  });

  test('only the blocker sees the block in the member list', async () => {
    const listBlockedIds = async (viewer) =>
      (await getGroup(viewer, group)).members
        .filter(({ isBlocked }) => isBlocked)
        .map(({ userId }) => userId);
    expect(await Promise.all([blocker, owner, otherMember].map(listBlockedIds))).toEqual([
      [owner.id],
      [],
      [],
    ]);
  });

  test("deleting the blocker's posts deletes their messages and files, and no others", async () => {
    await sendChatMessage(blocker, group.threadId);
    await sendAttachment(blocker, group.threadId);
    await sendChatMessage(otherMember, group.threadId);
    await deletePosts(owner);
    const deletedMessage = { body: '', attachment: null, deletedAt: expect.any(String) };
    await expect
      .poll(() => listMessages(otherMember, group.threadId))
      .toMatchObject([{ body: 'Hello' }, deletedMessage, deletedMessage]);
  });

  test("deleting the blocker's posts deletes their ideas, and no others", async () => {
    for (const author of [blocker, otherMember])
      await author.call(ideaRoutes.create, { id: group.id, text: 'One take' });
    await deletePosts(owner);
    await expect
      .poll(() => otherMember.listAll(ideaRoutes.list, { id: group.id }))
      .toMatchObject([{ authorId: otherMember.id }]);
  });

  test("another member cannot delete the blocker's posts", async () => {
    await expect(deletePosts(otherMember)).rejects.toMatchObject({ status: 403, code: 'owner_only' });
  });
});
