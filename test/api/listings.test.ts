import { accountRoutes } from '@crewfolk/contract/account';
import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes } from '@crewfolk/contract/connections';
import { creditRoutes, enquiryRoutes, listingRoutes } from '@crewfolk/contract/marketplace';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { createListing, listNotificationsOfType, listTitles, sendEnquiry } from '../support/catalog';
import { sendChatMessage } from '../support/chat';
import { holdLocks } from '../support/locks';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let poster;
let viewer;

beforeEach(async () => {
  await server.queryRows('DELETE FROM listings');
  [poster, viewer] = await server.createUsers(2);
});

const browseTitles = (filters) => listTitles(viewer, listingRoutes.list, filters);

describe('posting', () => {
  test('typed rates, hashtags and currency are stored clean', async () => {
    const fields = { rateMin: ' 5,000 ', rateMax: '1,50,000', currency: ' inr', hashtags: '#Funk, live' };
    expect(await createListing(poster, fields)).toMatchObject({
      rateMin: 5000,
      rateMax: 150_000,
      currency: 'INR',
      hashtags: ['funk', 'live'],
    });
  });

  test.each([
    [{ rateMin: 5000, rateMax: 3000 }, 'rateMax'],
    [{ rateMin: '5.000' }, 'rateMin'],
    [{ rateMax: 2 ** 31 }, 'rateMax'],
    [{ rateMin: [5] }, 'rateMin'],
    [{ currency: 'XYZ' }, 'currency'],
    [{ title: 'x'.repeat(81) }, 'title'],
    [{ description: 'a\0b' }, 'description'],
    [{ disciplines: [] }, 'disciplines'],
  ])('%j is rejected beside %s', async (fields, fieldName) => {
    await expect(createListing(poster, fields)).rejects.toMatchObject({
      status: 422,
      fields: { [fieldName]: expect.any(String) },
    });
  });

  test('a description that is one very long hashtag is accepted', async () => {
    const description = `#${'क'.repeat(1999)}`;
    expect(await createListing(poster, { description })).toMatchObject({ description });
  });

  test.each(['update', 'close'])('only the poster can %s a listing', async (action) => {
    await expect(viewer.call(listingRoutes[action], await createListing(poster))).rejects.toMatchObject({
      status: 403,
    });
  });

  test('a closed listing leaves the marketplace', async () => {
    await poster.call(listingRoutes.close, await createListing(poster));
    expect(await browseTitles()).toEqual([]);
  });

  test("a closed listing stays among the poster's own", async () => {
    await poster.call(listingRoutes.close, await createListing(poster));
    expect(await poster.listAll(listingRoutes.listOwn)).toMatchObject([{ status: 'closed' }]);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await createListing(poster, { title: 'range', rateMin: 5000, rateMax: 8000, city: 'Bombay' });
    await createListing(poster, { title: 'from', rateMin: 20_000, kind: 'service', remote: true });
    await createListing(poster, { title: 'up to', rateMax: 3000, disciplines: ['dancer'] });
    await createListing(poster, { title: 'dollars', rateMin: 5000, rateMax: 8000, currency: 'USD' });
    await createListing(poster, { title: 'no rate' });
  });

  test.each([
    [{}, ['no rate', 'dollars', 'up to', 'from', 'range']],
    [{ kind: 'service' }, ['from']],
    [{ remote: true }, ['from']],
    [{ discipline: 'dancer' }, ['up to']],
    [{ city: 'mumbai' }, ['range']],
    [{ city: 'mumbai', remote: true }, []],
    [{ currency: 'INR', budgetMin: 8000 }, ['from', 'range']],
    [{ currency: 'INR', budgetMin: 8001 }, ['from']],
    [{ currency: 'INR', budgetMax: '5,000' }, ['up to', 'range']],
    [{ currency: 'INR', budgetMin: 3001, budgetMax: 4999 }, []],
    [{ currency: 'USD', budgetMin: 0 }, ['dollars']],
  ])('%j lists %j', async (filters, expectedTitles) => {
    expect(await browseTitles(filters)).toEqual(expectedTitles);
  });

  test('a budget needs a currency', async () => {
    await expect(browseTitles({ budgetMin: 1 })).rejects.toMatchObject({
      fields: { currency: expect.any(String) },
    });
  });
});

describe.each([
  ['the poster blocks the viewer', () => poster.call(blockRoutes.block, { id: viewer.id })],
  ['the viewer blocks the poster', () => viewer.call(blockRoutes.block, { id: poster.id })],
  ['the poster requests deletion', () => poster.call(accountRoutes.requestDeletion)],
  ['support removes the listing', ({ id }) => server.queryRows('SELECT remove_listing($1)', [id])],
])('after %s', (_cause, hideListing) => {
  let listing;
  beforeEach(async () => {
    listing = await createListing(poster);
    await connectUsers(viewer, poster);
    await sendEnquiry(viewer, listing);
    await hideListing(listing);
  });

  test('the listing is not found', async () => {
    await expect(viewer.call(listingRoutes.get, { id: listing.id })).rejects.toMatchObject({ status: 404 });
  });

  test('no list shows the listing', async () => {
    expect(await browseTitles()).toEqual([]);
    expect(await viewer.listAll(listingRoutes.search, { q: 'drummer' })).toEqual([]);
    expect(await viewer.listAll(enquiryRoutes.listSent)).toEqual([]);
  });
});

test("a deletion request closes the user's listings", async () => {
  await createListing(poster);
  await poster.call(accountRoutes.requestDeletion);
  expect(await server.queryRows('SELECT status FROM listings')).toEqual([{ status: 'closed' }]);
});

describe('remove_listing', () => {
  let listing;
  let threadId;
  const removeListing = () => server.queryRows('SELECT remove_listing($1)', [listing.id]);

  beforeEach(async () => {
    listing = await createListing(poster);
    threadId = await connectUsers(viewer, poster);
  });

  test.each([
    ['Free on Saturday', { body: 'Free on Saturday', deletedAt: null }],
    [null, { deletedAt: expect.any(String) }],
  ])('takes the card out of a message with the note %j', async (note, expected) => {
    await sendEnquiry(viewer, listing, note);
    await removeListing();
    expect(await poster.listAll(chatRoutes.listMessages, { id: threadId })).toMatchObject([
      { ...expected, listing: null },
    ]);
  });

  test('makes both apps reload a chat whose message keeps its note', async () => {
    await sendEnquiry(viewer, listing, 'Free on Saturday');
    const sockets = [await poster.connectSocket(), await viewer.connectSocket()];
    await removeListing();
    await expect
      .poll(() => sockets.map((socket) => socket.getEvents('thread:changed')))
      .toEqual([[{ threadId }], [{ threadId }]]);
  });

  test('retracts its notifications', async () => {
    await sendEnquiry(viewer, listing);
    await removeListing();
    expect(await listNotificationsOfType(poster, 'enquiry')).toEqual([]);
  });

  test('deletes its credits', async () => {
    await sendEnquiry(viewer, listing);
    await poster.call(listingRoutes.hire, { id: listing.id, userId: viewer.id });
    await removeListing();
    expect(await viewer.listAll(creditRoutes.list, { id: viewer.id })).toEqual([]);
  });

  test('does not deadlock with the removal of a listing sent to the same chats in reverse order', async () => {
    const [otherListing, otherViewer] = [await createListing(poster), await server.createUser()];
    await connectUsers(otherViewer, poster);
    for (const user of [viewer, otherViewer]) await sendEnquiry(user, listing);
    for (const user of [otherViewer, viewer]) await sendEnquiry(user, otherListing);
    const blocker = await holdLocks(server, 'SELECT FROM threads FOR NO KEY UPDATE');

    const removals = Promise.all(
      [listing, otherListing].map(({ id }) => server.queryRows('SELECT remove_listing($1)', [id])),
    );
    await expect
      .poll(() =>
        server.queryRows(
          `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%remove_listing%'`,
        ),
      )
      .toHaveLength(2);
    await blocker.query('COMMIT');
    await removals;
    expect(await browseTitles()).toEqual([]);
  });

  test('in an open transaction blocks no message to a chat that has its card', async () => {
    await sendEnquiry(viewer, listing);
    await holdLocks(server, 'SELECT remove_listing($1)', [listing.id]);
    await expect(sendChatMessage(viewer, threadId)).resolves.toMatchObject({ body: 'Hello' });
  });

  test('reports an unknown id', async () => {
    await expect(server.queryRows('SELECT remove_listing($1)', [viewer.id])).rejects.toThrow('No listing');
  });
});
