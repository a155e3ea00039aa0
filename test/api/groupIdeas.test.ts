import { blockRoutes } from '@crewfolk/contract/connections';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { beforeEach, describe, expect, test } from 'vitest';
import { createGroup } from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let member;
let group;

beforeEach(async () => {
  [owner, member] = await server.createUsers(2);
  group = await createGroup(owner, [member]);
});

const addIdea = (author, text = 'One take') => author.call(ideaRoutes.create, { id: group.id, text });
const pinIdea = (actor, idea) =>
  actor.call(ideaRoutes.setPinned, { id: group.id, ideaId: idea.id, pinned: true });
const deleteIdea = (actor, idea) => actor.call(ideaRoutes.delete, { id: group.id, ideaId: idea.id });
const listTexts = async (viewer) =>
  (await viewer.listAll(ideaRoutes.list, { id: group.id })).map(({ text }) => text);

test('a new idea reaches members live', async () => {
  const socket = await owner.connectSocket();
  await addIdea(member);
  await expect.poll(() => socket.getEvents('ideas:changed')).toEqual([{ groupId: group.id }]);
});

test('an idea can be up to 2,000 characters', async () => {
  await expect(addIdea(member, 'a'.repeat(2001))).rejects.toMatchObject({
    message: 'The idea can be up to 2,000 characters.',
  });
});

test('pages list pinned ideas first, then the newest', async () => {
  await pinIdea(owner, await addIdea(member, 'Pinned'));
  const texts = Array.from({ length: 22 }, (_value, index) => `Idea ${index}`);
  for (const text of texts) await addIdea(member, text);
  expect(await listTexts(member)).toEqual(['Pinned', ...texts.toReversed()]);
});

test('only the owner pins', async () => {
  await expect(pinIdea(member, await addIdea(member))).rejects.toMatchObject({
    status: 403,
    code: 'owner_only',
  });
});

test.each([
  ['its author', () => member],
  ['the owner', () => owner],
])('%s can delete an idea', async (_name, getActor) => {
  await deleteIdea(getActor(), await addIdea(member));
  expect(await listTexts(member)).toEqual([]);
});

test("a member cannot delete someone else's idea", async () => {
  await expect(deleteIdea(member, await addIdea(owner))).rejects.toMatchObject({ status: 403 });
});

test('an idea cannot be deleted through another group', async () => {
  const input = { id: (await createGroup(member)).id, ideaId: (await addIdea(owner)).id };
  await expect(member.call(ideaRoutes.delete, input)).rejects.toMatchObject({ status: 404 });
});

describe('editing an idea', () => {
  const editIdea = (actor, idea) =>
    actor.call(ideaRoutes.update, { id: group.id, ideaId: idea.id, text: 'Two takes' });

  test('changes its text for everyone', async () => {
    await editIdea(member, await addIdea(member));
    expect(await listTexts(owner)).toEqual(['Two takes']);
  });

  test('is for its author only', async () => {
    await expect(editIdea(owner, await addIdea(member))).rejects.toMatchObject({ status: 403 });
  });
});

describe('after a block between two members', () => {
  beforeEach(() => member.call(blockRoutes.block, { id: owner.id }));

  test("neither sees the other's ideas", async () => {
    await addIdea(owner, 'From the owner');
    await addIdea(member, 'From the member');
    expect([await listTexts(owner), await listTexts(member)]).toEqual([
      ['From the owner'],
      ['From the member'],
    ]);
  });

  test("the other's ideas cause no event", async () => {
    const socket = await owner.connectSocket();
    await addIdea(member);
    // A group's events arrive in order, so an event about the idea would precede this task's.
    await owner.call(taskRoutes.create, { id: group.id, title: 'Last event' });
    await expect.poll(() => socket.getEvents('task:updated')).toHaveLength(1);
    expect(socket.getEvents('ideas:changed')).toEqual([]);
  });
});
