import { EDIT_LIMIT, MAX_OPEN_ITEM_COUNT } from '@crewfolk/backend/catalog/writeLimit';
import { EVENT_LIMITS } from '@crewfolk/backend/events/events';
import { CONNECTION_ENQUIRY_LIMIT, STRANGER_ENQUIRY_LIMIT } from '@crewfolk/backend/marketplace/enquiries';
import { LISTING_LIMITS } from '@crewfolk/backend/marketplace/listings';
import { connectionRoutes } from '@crewfolk/contract/connections';
import { bookingRoutes, eventRoutes } from '@crewfolk/contract/events';
import { enquiryRoutes, listingRoutes } from '@crewfolk/contract/marketplace';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { buildEventTimes, createEvent, createListing, sendEnquiry } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const RATE_LIMITED = { status: 429, message: expect.stringMatching(/Try again in \d+ \w+\.$/) };
const server = setUpServer();
let poster;
let other;

beforeEach(async () => {
  [poster, other] = await server.createUsers(2);
});

/** Sends `count` requests at once, and returns the errors. */
async function collectErrors(count, sendRequest) {
  const results = await Promise.allSettled(
    Array.from({ length: count }, (_value, index) => sendRequest(index)),
  );
  return results.flatMap(({ reason }) => reason ?? []);
}

describe.each([
  ['listings', createListing, LISTING_LIMITS, listingRoutes.update, listingRoutes.close],
  ['events', createEvent, EVENT_LIMITS, eventRoutes.update, eventRoutes.cancel],
])('%s', (_name, createItem, { daily }, updateRoute, closeRoute) => {
  const createNumberedItem = (index) => createItem(poster, { title: `Session ${index}` });

  test('stop at the daily limit', async () => {
    expect(await collectErrors(daily.points + 1, createNumberedItem)).toMatchObject([RATE_LIMITED]);
  });

  test('stop at three copies, whatever their case and punctuation', async () => {
    const titles = ['Open mic', 'OPEN MIC!!', 'open-mic', 'Op\u200Ben mic.'];
    const times = buildEventTimes(48);
    expect(
      await collectErrors(4, (index) => createItem(poster, { ...times, title: titles[index] })),
    ).toMatchObject([RATE_LIMITED]);
  });

  test('stop at the open limit until one is closed', async () => {
    let item;
    for (let index = 0; index < MAX_OPEN_ITEM_COUNT; index += 1) {
      item = await createNumberedItem(index);
      await server.context.getRateLimiter(daily).delete(poster.id);
    }
    await expect(createItem(poster)).rejects.toMatchObject({ status: 409, code: 'open_limit' });
    await poster.call(closeRoute, { id: item.id });
    await expect(createItem(poster)).resolves.toHaveProperty('id');
  });

  test('cannot be edited beyond the hourly limit', async () => {
    const item = await createItem(poster);
    await server.context.getRateLimiter(EDIT_LIMIT).penalty(poster.id, EDIT_LIMIT.points);
    await expect(poster.call(updateRoute, item)).rejects.toMatchObject(RATE_LIMITED);
  });
});

describe('six changes of venue in an hour', () => {
  const changeVenues = (event) =>
    collectErrors(6, (index) => poster.call(eventRoutes.update, { ...event, venue: `Hall ${index}` }));

  test('are one too many for an event with a booking', async () => {
    const event = await createEvent(poster);
    await other.call(bookingRoutes.book, { id: event.id });
    expect(await changeVenues(event)).toMatchObject([RATE_LIMITED]);
  });

  test('are accepted while nobody has booked', async () => {
    expect(await changeVenues(await createEvent(poster))).toEqual([]);
  });
});

describe('enquiries to one poster', () => {
  const enquireAboutNewListing = async (index) =>
    sendEnquiry(other, await createListing(poster, { title: `Gig ${index}` }));
  const exhaustStrangerLimit = () => collectErrors(STRANGER_ENQUIRY_LIMIT.points, enquireAboutNewListing);

  test('stop at the limit for a stranger', async () => {
    expect(await collectErrors(STRANGER_ENQUIRY_LIMIT.points + 1, enquireAboutNewListing)).toMatchObject([
      RATE_LIMITED,
    ]);
    expect(await poster.listAll(enquiryRoutes.listReceived)).toHaveLength(STRANGER_ENQUIRY_LIMIT.points);
  });

  test('are not refunded by a withdrawal', async () => {
    await exhaustStrangerLimit();
    await other.call(connectionRoutes.withdraw, { id: poster.id });
    await expect(enquireAboutNewListing('extra')).rejects.toMatchObject(RATE_LIMITED);
    expect(await poster.listAll(connectionRoutes.listReceived)).toEqual([]);
  });

  test('resume when the poster accepts', async () => {
    await exhaustStrangerLimit();
    await poster.call(connectionRoutes.accept, { id: other.id });
    expect(await enquireAboutNewListing('extra')).toMatchObject({ connection: 'connected' });
  });

  test('stop at the limit for a connection', async () => {
    await connectUsers(other, poster);
    expect(await collectErrors(CONNECTION_ENQUIRY_LIMIT.points + 1, enquireAboutNewListing)).toMatchObject([
      RATE_LIMITED,
    ]);
  });
});
