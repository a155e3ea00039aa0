import { deleteExpiredIdempotencyKeys } from '@crewfolk/backend/core/idempotency';
import { EVENT_LIMITS } from '@crewfolk/backend/events/events';
import { GROUP_LIMIT } from '@crewfolk/backend/groups/groups';
import { LISTING_LIMITS } from '@crewfolk/backend/marketplace/listings';
import { eventRoutes } from '@crewfolk/contract/events';
import { groupRoutes } from '@crewfolk/contract/groups';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEvent, createListing } from '../support/catalog';
import { createGroup, removeMember } from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const clientId = 'draft-1';
let user;
let owner;
let group;

beforeEach(async () => {
  [user, owner] = await server.createUsers(2);
  group = await createGroup(owner, [user]);
});

const createNamedGroup = (actor, fields) => actor.call(groupRoutes.create, { name: 'Short film', ...fields });
const createIdea = (actor, fields) =>
  actor.call(ideaRoutes.create, { id: group.id, text: 'Rain', ...fields });
const createTask = (actor, fields) =>
  actor.call(taskRoutes.create, { id: group.id, title: 'Edit', ...fields });

describe.each([
  ['a group', createNamedGroup, groupRoutes.list],
  ['an idea', createIdea, ideaRoutes.list],
  ['a task', createTask, taskRoutes.list],
  ['a listing', createListing, listingRoutes.listOwn],
  ['an event', createEvent, eventRoutes.listHosted],
])('creating %s', (_name, createRecord, listRoute) => {
  async function listCreatedIds() {
    return (await user.listAll(listRoute, { id: group.id }))
      .map(({ id }) => id)
      .filter((id) => id !== group.id);
  }

  test('again with the same clientId returns the first record', async () => {
    const record = await createRecord(user, { clientId });
    expect(await createRecord(user, { clientId })).toEqual(record);
  });

  test('concurrently with one clientId makes one record', async () => {
    const records = await Promise.all(Array.from({ length: 8 }, () => createRecord(user, { clientId })));
    expect([...new Set(records.map(({ id }) => id))]).toEqual([records[0].id]);
    expect(await listCreatedIds()).toEqual([records[0].id]);
  });

  test.each([
    ['different clientIds', ['a', 'b']],
    ['no clientId', [undefined, null]],
  ])('twice with %s makes two records', async (_case, clientIds) => {
    for (const id of clientIds) await createRecord(user, { clientId: id });
    expect(await listCreatedIds()).toHaveLength(2);
  });

  test("with another user's clientId makes a new record", async () => {
    const { id } = await createRecord(owner, { clientId });
    expect((await createRecord(user, { clientId })).id).not.toBe(id);
  });
});

describe.each([
  ['a group', createNamedGroup, GROUP_LIMIT],
  ['a listing', createListing, LISTING_LIMITS.daily],
  ['an event', createEvent, EVENT_LIMITS.daily],
])('the retry of %s', (_name, createRecord, limit) => {
  beforeEach(() => createRecord(user, { clientId }));

  test('consumes no limit', async () => {
    await createRecord(user, { clientId });
    expect(await server.context.getRateLimiter(limit).get(user.id)).toMatchObject({ consumedPoints: 1 });
  });

  test('succeeds beyond the limit', async () => {
    await server.context.getRateLimiter(limit).penalty(user.id, limit.points);
    await expect(createRecord(user, { clientId })).resolves.toHaveProperty('id');
  });
});

test('a rejected request leaves its clientId unused', async () => {
  await expect(createTask(user, { clientId, assigneeId: crypto.randomUUID() })).rejects.toMatchObject({
    status: 422,
  });
  expect(await createTask(user, { clientId })).toMatchObject({ assigneeId: null });
});

test('a retry does not restore a deleted record', async () => {
  const { id: taskId } = await createTask(user, { clientId });
  await owner.call(taskRoutes.delete, { id: group.id, taskId });
  await expect(createTask(user, { clientId })).rejects.toMatchObject({ status: 404 });
});

test('a removed member cannot read a record through a retry', async () => {
  await createTask(user, { clientId });
  await removeMember(owner, group, user);
  await expect(createTask(user, { clientId })).rejects.toMatchObject({ status: 403 });
});

test.each([
  [29, true],
  [31, false],
])('after %i days, a clientId is kept: %s', async (ageDays, isKept) => {
  const { id } = await createIdea(user, { clientId });
  await server.queryRows(`UPDATE idempotency_keys SET created_at = now() - $1 * interval '1 day'`, [ageDays]);
  await deleteExpiredIdempotencyKeys(server.context.db);
  expect((await createIdea(user, { clientId })).id === id).toBe(isKept);
});
