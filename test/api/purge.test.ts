import { accountRoutes } from '@crewfolk/contract/account';
import { chatRoutes } from '@crewfolk/contract/chat';
import { eventRoutes } from '@crewfolk/contract/events';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { creditRoutes } from '@crewfolk/contract/marketplace';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { createListing } from '../support/catalog';
import { listMessages, sendChatMessage } from '../support/chat';
import { createGroup, getGroup } from '../support/groups';
import { createPopulatedUser, MARKER } from '../support/populatedUser';
import { backdateDeletion, purgeUser, runJob, searchMediaFiles, searchTables } from '../support/retention';
import { listOwnSamples } from '../support/samples';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const listTablesWith = async (searchTerms) => [
  ...new Set((await searchTables(server, searchTerms)).map(({ table }) => table)),
];

describe('after the purge of a user who had something of every kind', () => {
  let scenario;
  let friend;
  let searchTerms;
  let tablesBeforePurge;
  let filesBeforePurge;

  beforeAll(async () => {
    scenario = await createPopulatedUser(server);
    friend = scenario.friend;
    const { id, handle, email } = scenario.user;
    const relatedRows = await server.queryRows(
      `SELECT auth_id AS id FROM users WHERE id = $1
       UNION SELECT id FROM media WHERE owner_id = $1
       UNION SELECT image_media_id FROM instagram_previews WHERE post_key = $2
       UNION SELECT media_id FROM report_files`,
      [id, MARKER],
    );
    searchTerms = [id, handle, email, MARKER, ...relatedRows.map((row) => row.id)];
    tablesBeforePurge = await listTablesWith([id, handle]);
    filesBeforePurge = await searchMediaFiles(server, searchTerms);
    await purgeUser(server, scenario.user);
  });

  test('the scenario covered every table that references users', async () => {
    const tables = await server.queryRows(
      `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
       WHERE confrelid = 'users'::regclass AND conparentid = 0`,
    );
    expect(tables.filter(({ name }) => !tablesBeforePurge.includes(name))).toEqual([]);
  });

  test('no table holds their id, handle, address, words or file ids', async () => {
    expect(await searchTables(server, searchTerms)).toEqual([]);
  });

  test('the media directory holds none of their files', async () => {
    expect(filesBeforePurge).not.toEqual([]);
    expect(await searchMediaFiles(server, searchTerms)).toEqual([]);
  });

  test('follower and connection counts drop by that user only', async () => {
    const rows = await server.queryRows('SELECT follower_count, connection_count FROM users WHERE id = $1', [
      friend.id,
    ]);
    expect(rows).toEqual([{ follower_count: 1, connection_count: 1 }]);
  });

  test("an event keeps other people's bookings", async () => {
    expect(await friend.call(eventRoutes.get, { id: scenario.friendEvent.id })).toMatchObject({
      bookedCount: 1,
    });
  });

  test('their messages no longer count as unread', async () => {
    expect(await friend.call(chatRoutes.countUnread)).toEqual({ count: 0 });
  });

  test('their group continues under its new owner', async () => {
    expect(await getGroup(friend, scenario.group)).toMatchObject({
      ownerId: friend.id,
      memberCount: 1,
      coverUrl: null,
    });
  });

  test('their group messages stay as empty placeholders', async () => {
    const placeholder = { senderId: null, sender: null, body: '', attachment: null };
    expect(await listMessages(friend, scenario.group.threadId)).toMatchObject([
      placeholder,
      placeholder,
      { body: 'Call time is 6' },
    ]);
  });

  test("the group keeps other members' ideas", async () => {
    expect(await friend.listAll(ideaRoutes.list, { id: scenario.group.id })).toMatchObject([
      { text: 'One take' },
    ]);
  });

  test('a task that was assigned to them stays, unassigned', async () => {
    expect(await friend.listAll(taskRoutes.list, { id: scenario.group.id })).toMatchObject([
      { title: 'Book the roof', assigneeId: null },
    ]);
  });

  test("a direct chat keeps only the other person's messages", async () => {
    const messages = await listMessages(friend, scenario.directThreadId);
    expect(messages.map(({ senderId }) => senderId)).toEqual([friend.id, friend.id, friend.id]);
  });

  test("the other person's attachment still downloads", async () => {
    const { attachment } = (await listMessages(friend, scenario.directThreadId)).at(-1);
    expect((await friend.downloadFile(attachment.url)).status).toBe(200);
  });

  test('the other party to a hire keeps their credit', async () => {
    expect(await friend.listAll(creditRoutes.list, { id: friend.id })).toMatchObject([
      { title: 'Drummer for a tour', partner: null },
      { title: 'Editor for a short', partner: null },
    ]);
  });

  test('a preview that someone else also uses keeps its image', async () => {
    const [sample] = await listOwnSamples(friend);
    expect((await friend.downloadFile(sample.thumbnailUrl)).status).toBe(200);
  });

  test('their address and handle can start a new account', async () => {
    const { email, handle } = scenario.user;
    const session = await server.createSession(email);
    expect(await session.createProfile({ handle })).toMatchObject({ handle });
  });
});

test('an account is not purged before day 28', async () => {
  const user = await server.createUser();
  await backdateDeletion(server, user, 27.9);
  await runJob(server, 'purge_accounts');
  const session = await server.createSession(user.email);
  expect(await session.call(accountRoutes.cancelDeletion)).toMatchObject({ id: user.id });
});

test('a direct thread is deleted with the second of its users', async () => {
  const users = await server.createUsers(2);
  const threadId = await connectUsers(...users);
  for (const user of users) await purgeUser(server, user);
  expect(await searchTables(server, [threadId])).toEqual([]);
});

test('catch-up carries the erasure of more group messages than one batch holds', async () => {
  const [user, friend] = await server.createUsers(2);
  const { threadId } = await createGroup(friend, [user]);
  await server.queryRows(`SELECT insert_message($1, $2, 'Hello', n::text) FROM generate_series(1, 600) n`, [
    threadId,
    user.id,
  ]);
  const { changedAt } = await sendChatMessage(friend, threadId);

  await purgeUser(server, user);

  const changes = await friend.listAll(chatRoutes.listMessages, { id: threadId, since: changedAt });
  expect(
    changes.filter(
      ({ body, senderId, membershipChange }) => body === '' && senderId === null && !membershipChange,
    ),
  ).toHaveLength(600);
});

describe('a purge that fails halfway', () => {
  const removeFault = () => server.queryRows('DROP TABLE IF EXISTS purge_fault');
  afterEach(removeFault);

  /** A foreign key to the user's listing fails the purge after it has erased their messages and connections. */
  async function interruptPurge() {
    const [user, friend] = await server.createUsers(2);
    await sendChatMessage(user, await connectUsers(user, friend));
    const listing = await createListing(user);
    await server.queryRows('CREATE TABLE purge_fault (listing_id uuid REFERENCES listings)');
    await server.queryRows('INSERT INTO purge_fault VALUES ($1)', [listing.id]);
    await purgeUser(server, user);
    return user;
  }

  test('finishes on its next run', async () => {
    const user = await interruptPurge();
    const remainingTables = await listTablesWith([user.id]);
    expect(remainingTables).toContain('listings');
    expect(remainingTables).not.toContain('messages');

    await removeFault();
    await runJob(server, 'purge_accounts');

    expect(await searchTables(server, [user.id, user.handle, user.email])).toEqual([]);
  });

  test('can no longer be cancelled', async () => {
    const session = await server.createSession((await interruptPurge()).email);
    await expect(session.call(accountRoutes.cancelDeletion)).rejects.toMatchObject({ status: 409 });
  });

  test('does not delay the purge of another account', async () => {
    await interruptPurge();
    const otherUser = await server.createUser();
    await purgeUser(server, otherUser);
    expect(await searchTables(server, [otherUser.id])).toEqual([]);
  });
});
