import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes, connectionRoutes, MAX_REQUESTS_PER_DAY } from '@crewfolk/contract/connections';
import { enquiryRoutes, listingRoutes } from '@crewfolk/contract/marketplace';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { connectUsers, getDobForAge } from '../support/apiClient';
import { createListing, sendEnquiry } from '../support/catalog';
import { sendChatMessage } from '../support/chat';
import { setUpServer } from '../support/testServer';

const NOTE = 'Free on Saturday';
const server = setUpServer();
let poster;
let enquirer;
let listing;

beforeEach(async () => {
  [poster, enquirer] = await server.createUsers(2);
  listing = await createListing(poster);
});

const acceptEnquirer = () => poster.call(connectionRoutes.accept, { id: enquirer.id });

/** Returns `[body, listing title]` for each message, oldest first. */
async function listChatContent({ threadId }) {
  const messages = await poster.listAll(chatRoutes.listMessages, { id: threadId });
  return messages.map((message) => [message.body, message.listing?.title]).reverse();
}

describe('from a stranger', () => {
  test('travels as a connection request with the listing and the note', async () => {
    await sendEnquiry(enquirer, listing, NOTE);
    expect(await poster.listAll(connectionRoutes.listReceived)).toMatchObject([
      { id: enquirer.id, enquiries: [{ note: NOTE, listing: { id: listing.id } }] },
    ]);
  });

  test('is listed as waiting on both sides', async () => {
    await sendEnquiry(enquirer, listing, NOTE);
    expect(await poster.listAll(enquiryRoutes.listReceived)).toMatchObject([
      { isWaiting: true, person: { id: enquirer.id } },
    ]);
    expect(await enquirer.listAll(enquiryRoutes.listSent)).toMatchObject([
      { isWaiting: true, person: { id: poster.id } },
    ]);
  });

  test('raises one notification', async () => {
    await sendEnquiry(enquirer, listing, NOTE);
    expect(await poster.listAll(notificationRoutes.list)).toMatchObject([
      { type: 'enquiry', refId: listing.id, subject: listing.title },
    ]);
  });

  test('several wait on one request and all reach the chat in order', async () => {
    await enquirer.call(connectionRoutes.request, { id: poster.id, note: 'Hello' });
    await sendEnquiry(enquirer, listing, NOTE);
    await sendEnquiry(enquirer, await createListing(poster, { title: 'Second gig' }));
    expect(await listChatContent(await acceptEnquirer())).toEqual([
      ['Hello', undefined],
      [NOTE, listing.title],
      ['', 'Second gig'],
    ]);
  });

  test('counts toward the daily request limit', async () => {
    expect(await sendEnquiry(enquirer, listing)).toMatchObject({ requestsLeft: MAX_REQUESTS_PER_DAY - 1 });
  });

  test('is refused during the cooldown after a decline', async () => {
    await sendEnquiry(enquirer, listing);
    await poster.call(connectionRoutes.decline, { id: enquirer.id });
    await expect(sendEnquiry(enquirer, listing)).rejects.toMatchObject({ code: 'request_cooldown' });
  });

  test.each([
    ['declined', () => poster.call(connectionRoutes.decline, { id: enquirer.id })],
    ['withdrawn', () => enquirer.call(connectionRoutes.withdraw, { id: poster.id })],
  ])('is dropped with its notification when the request is %s', async (_status, closeRequest) => {
    await sendEnquiry(enquirer, listing);
    await closeRequest();
    expect(await poster.listAll(enquiryRoutes.listReceived)).toEqual([]);
    expect(await poster.listAll(notificationRoutes.list)).toEqual([]);
  });

  test("accepts the poster's own pending request", async () => {
    await poster.call(connectionRoutes.request, { id: enquirer.id });
    expect(await listChatContent(await sendEnquiry(enquirer, listing, NOTE))).toEqual([
      [NOTE, listing.title],
    ]);
  });

  test('sends no request when the listing is closed', async () => {
    await poster.call(listingRoutes.close, { id: listing.id });
    await expect(sendEnquiry(enquirer, listing)).rejects.toMatchObject({ code: 'listing_closed' });
    expect(await poster.listAll(connectionRoutes.listReceived)).toEqual([]);
  });

  test("cannot carry a listing that is not the recipient's", async () => {
    const ownListing = await createListing(enquirer);
    await expect(sendEnquiry(enquirer, { ...ownListing, posterId: poster.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('is not listed for a third user who names the listing', async () => {
    await sendEnquiry(enquirer, listing);
    const thirdUser = await server.createUser();
    expect(await thirdUser.listAll(enquiryRoutes.listReceived, { listingId: listing.id })).toEqual([]);
  });
});

describe('from a connection', () => {
  let threadId;
  beforeEach(async () => {
    threadId = await connectUsers(enquirer, poster);
  });

  async function listUnreadTypes() {
    const notifications = await poster.listAll(notificationRoutes.list);
    return notifications.filter(({ read }) => !read).map(({ type }) => type);
  }

  test('raises one notification', async () => {
    await sendEnquiry(enquirer, listing, NOTE);
    expect(await listUnreadTypes()).toEqual(['enquiry']);
  });

  test('keeps the notification of an earlier unread message', async () => {
    await sendChatMessage(enquirer, threadId);
    await sendEnquiry(enquirer, listing, NOTE);
    expect(await listUnreadTypes()).toEqual(['enquiry', 'message']);
  });

  test('reaches the chat once, however often it is sent', async () => {
    const [result] = await Promise.all([1, 2, 3].map(() => sendEnquiry(enquirer, listing, NOTE)));
    expect(await listChatContent(result)).toEqual([[NOTE, listing.title]]);
  });

  test('can be sent again after the connection ended', async () => {
    await sendEnquiry(enquirer, listing);
    await poster.call(connectionRoutes.end, { id: enquirer.id });
    await sendEnquiry(enquirer, listing, NOTE);
    expect(await poster.listAll(enquiryRoutes.listReceived)).toMatchObject([{ isWaiting: true, note: NOTE }]);
  });

  test('is not restored by unblocking', async () => {
    await sendEnquiry(enquirer, listing);
    await poster.call(blockRoutes.block, { id: enquirer.id });
    await poster.call(blockRoutes.unblock, { id: enquirer.id });
    expect(await poster.listAll(enquiryRoutes.listReceived)).toEqual([]);
  });
});

describe('to a poster under 18', () => {
  let adultListing;
  beforeEach(async () => {
    adultListing = listing;
    poster = await server.createUser({ dob: getDobForAge(15) });
    listing = await createListing(poster);
  });

  test.each([
    ['enquiries', enquiryRoutes.listReceived],
    ['requests', connectionRoutes.listReceived],
    ['notifications', notificationRoutes.list],
  ])('the list of %s omits the note', async (_name, route) => {
    await sendEnquiry(enquirer, listing, NOTE);
    const items = await poster.listAll(route);
    expect(items).toHaveLength(1);
    expect(JSON.stringify(items)).not.toContain(NOTE);
  });

  test('socket events omit the note', async () => {
    const socket = await poster.connectSocket();
    onTestFinished(() => void socket.close());
    await sendEnquiry(enquirer, listing, NOTE);
    await expect.poll(() => socket.getEvents('relationship:changed')).toHaveLength(1);
    await expect.poll(() => socket.getEvents('notification:new')).toHaveLength(1);
    expect(JSON.stringify(socket.events)).not.toContain(NOTE);
  });

  test('the note arrives on acceptance', async () => {
    await sendEnquiry(enquirer, listing, NOTE);
    expect(await listChatContent(await acceptEnquirer())).toEqual([[NOTE, listing.title]]);
  });

  test('the sender sees the same as for an adult', async () => {
    await sendEnquiry(enquirer, adultListing, NOTE);
    await sendEnquiry(enquirer, listing, NOTE);
    const [toMinor, toAdult] = await enquirer.listAll(enquiryRoutes.listSent);
    expect(toMinor).toMatchObject({
      note: NOTE,
      isWaiting: true,
      person: { relationship: toAdult.person.relationship },
    });
  });
});
