import { accountRoutes } from '@crewfolk/contract/account';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { beforeEach, describe, expect, test } from 'vitest';
import { createImage } from '../support/fixtures';
import {
  acceptInvitation,
  createGroup,
  getGroup,
  inviteUsers,
  removeMember,
  updateGroup,
} from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let firstMember;
let secondMember;
let group;

beforeEach(async () => {
  [owner, firstMember, secondMember] = await server.createUsers(3);
  group = await createGroup(owner, [firstMember, secondMember]);
});

const requestDeletion = (user) => user.call(accountRoutes.requestDeletion);
const getOwnerId = async () => (await getGroup(secondMember, group)).ownerId;

describe("an owner's deletion request", () => {
  test('passes the group to its longest-standing member', async () => {
    await requestDeletion(owner);
    expect(await getOwnerId()).toBe(firstMember.id);
  });

  test('counts a returning member from their return', async () => {
    await removeMember(firstMember, group, firstMember);
    await inviteUsers(owner, group, [firstMember]);
    await acceptInvitation(firstMember, group);
    await requestDeletion(owner);
    expect(await getOwnerId()).toBe(secondMember.id);
  });

  test('skips a member who asks for deletion at the same time', async () => {
    await Promise.all([requestDeletion(owner), requestDeletion(firstMember)]);
    expect(await getOwnerId()).toBe(secondMember.id);
  });

  test('deletes a group with nobody else', async () => {
    const { id } = await createGroup(owner);
    await requestDeletion(owner);
    expect(await server.queryRows('SELECT FROM groups WHERE id = $1 AND deleted_at IS NULL', [id])).toEqual(
      [],
    );
  });
});

test.each([
  ['sender', () => owner],
  ['recipient', (invitee) => invitee],
])('a deletion request by its %s withdraws an invitation', async (_name, selectUser) => {
  const invitee = await server.createUser();
  await inviteUsers(owner, group, [invitee]);
  await requestDeletion(selectUser(invitee));
  expect((await getGroup(firstMember, group)).invitees).toEqual([]);
});

test('a deletion request hides the person in the member list and on their ideas', async () => {
  await firstMember.call(ideaRoutes.create, { id: group.id, text: 'One take' });
  await requestDeletion(firstMember);
  expect((await getGroup(owner, group)).members[1]).toMatchObject({ userId: firstMember.id, person: null });
  expect(await owner.listAll(ideaRoutes.list, { id: group.id })).toMatchObject([{ author: null }]);
});

describe('when a former owner is erased', () => {
  beforeEach(async () => {
    await updateGroup(owner, group, { coverUrl: (await owner.uploadFile(await createImage())).url });
    await owner.call(ideaRoutes.create, { id: group.id, text: 'One take' });
    await owner.call(taskRoutes.create, { id: group.id, title: 'Storyboard', assigneeId: owner.id });
    await requestDeletion(owner);
    await server.queryRows('DELETE FROM accounts WHERE address = $1', [owner.email]);
  });

  test('the members whom they invited stay', async () => {
    const { members } = await getGroup(firstMember, group);
    expect(members.map(({ userId }) => userId)).toEqual([firstMember.id, secondMember.id]);
  });

  test('the cover that they uploaded is removed', async () => {
    expect(await getGroup(firstMember, group)).toMatchObject({ coverUrl: null });
  });

  test('their ideas are removed', async () => {
    expect(await firstMember.listAll(ideaRoutes.list, { id: group.id })).toEqual([]);
  });

  test('their tasks stay, unassigned', async () => {
    expect(await firstMember.listAll(taskRoutes.list, { id: group.id })).toMatchObject([
      { title: 'Storyboard', assigneeId: null },
    ]);
  });
});
