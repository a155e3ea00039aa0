import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers, getDobForAge } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const { request, accept, decline, withdraw, end, setNote, getRelationship, listReceived } = connectionRoutes;
const server = setUpServer();
let director;
let drummer;

beforeEach(async () => {
  director = await server.createUser();
  drummer = await server.createUser({
    disciplines: ['musician'],
    bio: 'Session drummer',
    city: 'Pune',
    hashtags: ['funk'],
  });
});

const requestDrummer = (input) => director.call(request, { id: drummer.id, ...input });
const getState = async (viewer, other) => (await viewer.call(getRelationship, { id: other.id })).connection;

describe('requests', () => {
  test('the recipient sees who is asking and why', async () => {
    await requestDrummer({ note: 'Free on Saturday?', q: 'drumer in poona for a music video' });
    expect(await drummer.listAll(listReceived)).toMatchObject([
      {
        id: director.id,
        note: 'Free on Saturday?',
        foundUnder: 'Drummer · Pune',
        relationship: { connection: 'received' },
      },
    ]);
  });

  test.each([
    ['call me on 9876543210 #funk #secretmessage', '#funk'],
    ['dop, drummer and mua', 'Drummer'],
    ['meet me behind the school', null],
  ])('the context of %j is %j', async (q, foundUnder) => {
    await requestDrummer({ q });
    expect(await drummer.listAll(listReceived)).toMatchObject([{ foundUnder }]);
  });

  test("the note becomes the chat's first message", async () => {
    await requestDrummer();
    await director.call(setNote, { id: drummer.id, note: 'Added later' });
    const { threadId } = await drummer.call(accept, { id: director.id });
    expect(await drummer.listAll(chatRoutes.listMessages, { id: threadId })).toMatchObject([
      { senderId: director.id, body: 'Added later' },
    ]);
  });

  test("an acceptance reaches all of the requester's devices", async () => {
    await requestDrummer();
    const sockets = [await director.connectSocket(), await director.connectSocket()];
    await drummer.call(accept, { id: director.id });
    const getLatestState = (socket) =>
      socket.getEvents('relationship:changed').at(-1)?.relationship.connection;
    await expect.poll(() => sockets.map(getLatestState)).toEqual(['connected', 'connected']);
  });

  test('nobody can request themselves', async () => {
    await expect(director.call(request, { id: director.id })).rejects.toMatchObject({ status: 422 });
  });
});

describe.each([
  { listLength: 'short', connectionCount: 3 },
  { listLength: 'long', connectionCount: 5000 },
])('mutual connections, when one list is $listLength', ({ connectionCount }) => {
  let mutuals;

  beforeEach(async () => {
    mutuals = await server.createUsers(2);
    for (const user of [...mutuals, await server.createUser()]) await connectUsers(director, user);
    for (const user of mutuals) await connectUsers(user, drummer);
    // The counter chooses the way of counting.
    await server.queryRows('UPDATE users SET connection_count = $2 WHERE id = $1', [
      director.id,
      connectionCount,
    ]);
  });

  test('are counted from either side', async () => {
    expect(await director.call(getRelationship, { id: drummer.id })).toMatchObject({ mutualCount: 2 });
    expect(await drummer.call(getRelationship, { id: director.id })).toMatchObject({ mutualCount: 2 });
  });

  test('leave out a suspended user', async () => {
    await server.queryRows('SELECT suspend_account($1)', [mutuals[0].handle]);
    expect(await director.call(getRelationship, { id: drummer.id })).toMatchObject({ mutualCount: 1 });
  });
});

describe('after a decline', () => {
  beforeEach(async () => {
    await requestDrummer();
    await drummer.call(decline, { id: director.id });
  });

  test('the requester waits 7 days', async () => {
    await expect(requestDrummer()).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining('7 days'),
    });
  });

  test('the requester can ask again once the wait is over', async () => {
    await server.queryRows(`UPDATE connections SET can_request_at = can_request_at - interval '7 days'`);
    expect(await requestDrummer()).toMatchObject({ connection: 'sent' });
  });

  test('the requester is not notified', async () => {
    expect(await director.listAll(notificationRoutes.list)).toEqual([]);
  });

  test('blocking and unblocking does not reset the wait', async () => {
    await director.call(blockRoutes.block, { id: drummer.id });
    await director.call(blockRoutes.unblock, { id: drummer.id });
    expect(await getState(director, drummer)).toBe('waiting');
  });
});

describe('the daily limit', () => {
  async function exhaustQuota() {
    for (let count = 0; count < 50; count += 1) {
      await requestDrummer();
      await director.call(withdraw, { id: drummer.id });
    }
  }

  test('80 simultaneous requests admit 50', async () => {
    const recipients = await server.createUsers(80);
    const results = await Promise.allSettled(recipients.map(({ id }) => director.call(request, { id })));
    expect(results.filter((result) => result.reason?.status === 429)).toHaveLength(30);
    expect(await director.listAll(connectionRoutes.listSent)).toHaveLength(50);
  });

  test('withdrawing refunds nothing', async () => {
    await exhaustQuota();
    await expect(requestDrummer()).rejects.toThrow(/next in 24 hours/);
  });

  test('a request stops counting after 24 hours', async () => {
    await exhaustQuota();
    await server.queryRows(`UPDATE connections SET created_at = created_at - interval '24 hours'`);
    expect(await requestDrummer()).toMatchObject({ requestsLeft: 49 });
  });
});

describe('races', { repeats: 5 }, () => {
  test('crossed requests make one connection and one thread', async () => {
    await Promise.all([requestDrummer(), drummer.call(request, { id: director.id })]);
    expect(await director.listAll(connectionRoutes.listConnected)).toHaveLength(1);
    expect(await director.listAll(chatRoutes.listThreads)).toHaveLength(1);
  });

  test('accept against block leaves no connection', async () => {
    await requestDrummer();
    await Promise.allSettled([
      drummer.call(accept, { id: director.id }),
      director.call(blockRoutes.block, { id: drummer.id }),
    ]);
    await director.call(blockRoutes.unblock, { id: drummer.id });
    expect(await getState(director, drummer)).toBe('none');
  });

  test('of accept and withdraw, exactly one succeeds', async () => {
    await requestDrummer();
    const results = await Promise.allSettled([
      drummer.call(accept, { id: director.id }),
      director.call(withdraw, { id: drummer.id }),
    ]);
    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a recipient under 18', () => {
  const note = 'a private note';
  let teenager;

  beforeEach(async () => {
    teenager = await server.createUser({ dob: getDobForAge(15) });
  });

  test('sees the note in no response or event before accepting', async () => {
    const socket = await teenager.connectSocket();
    await director.call(request, { id: teenager.id, note, q: note });
    await expect.poll(() => socket.events).toHaveLength(2);

    const responses = await Promise.all([
      teenager.call(listReceived),
      teenager.call(notificationRoutes.list),
      teenager.call(chatRoutes.listThreads),
      teenager.call(profileRoutes.getProfile, { id: director.id }),
      teenager.call(searchRoutes.searchPeople, { q: `@${director.handle}` }),
    ]);
    expect(JSON.stringify([responses, socket.events])).not.toContain(note);
  });

  test('sees the note after accepting', async () => {
    await director.call(request, { id: teenager.id, note });
    const { threadId } = await teenager.call(accept, { id: director.id });
    expect(await teenager.listAll(chatRoutes.listMessages, { id: threadId })).toMatchObject([{ body: note }]);
  });

  test('looks like an adult to the sender', async () => {
    const adult = await server.createUser();
    const describeRecipient = async (recipient) => {
      const sender = await server.createUser();
      const response = await sender.call(request, { id: recipient.id, note });
      const [sent] = await sender.listAll(connectionRoutes.listSent);
      return { response, sent: { ...sent, id: null, handle: null, requestedAt: null } };
    };
    expect(await describeRecipient(teenager)).toEqual(await describeRecipient(adult));
  });
});

describe('blocks', () => {
  test('a blocked profile answers like one that does not exist', async () => {
    await drummer.call(blockRoutes.block, { id: director.id });
    const getError = (id) => director.call(profileRoutes.getProfile, { id }).catch((error) => error.toJSON());
    expect(await getError(drummer.id)).toEqual(await getError(crypto.randomUUID()));
  });

  test("a block clears both users' notifications of each other", async () => {
    await connectUsers(director, drummer);
    await drummer.call(blockRoutes.block, { id: director.id });
    expect([
      await director.listAll(notificationRoutes.list),
      await drummer.listAll(notificationRoutes.list),
    ]).toEqual([[], []]);
  });

  test('blocking back shows someone who blocked first under their name of that time only', async () => {
    await drummer.call(blockRoutes.block, { id: director.id });
    await drummer.call(profileRoutes.updateMe, { displayName: 'New Name' });
    await director.call(blockRoutes.block, { id: drummer.id });
    expect(await director.listAll(blockRoutes.listBlocked)).toMatchObject([
      { displayName: drummer.displayName, handle: drummer.handle, city: null },
    ]);
  });

  test('the blocker can list whom they blocked', async () => {
    await drummer.call(blockRoutes.block, { id: director.id });
    expect(await drummer.listAll(blockRoutes.listBlocked)).toMatchObject([{ id: director.id }]);
  });
});

describe('lists', () => {
  test('followers page newest first without gaps', async () => {
    const followers = await server.createUsers(45);
    for (const follower of followers) await follower.call(followRoutes.follow, { id: drummer.id });
    const listed = await drummer.listAll(followRoutes.listFollowers);
    expect(listed.map(({ id }) => id)).toEqual(followers.map(({ id }) => id).reverse());
  });

  test('connections are searchable by part of a name, without its accents', async () => {
    const photographer = await server.createUser({ displayName: 'Tomás Braga' });
    await connectUsers(director, photographer);
    await connectUsers(director, drummer);
    expect(await director.listAll(connectionRoutes.listConnected, { q: ' BRA tomas' })).toMatchObject([
      { id: photographer.id },
    ]);
  });

  test('an ended connection leaves both lists', async () => {
    await connectUsers(director, drummer);
    await drummer.call(end, { id: director.id });
    expect(await director.listAll(connectionRoutes.listConnected)).toEqual([]);
  });
});
