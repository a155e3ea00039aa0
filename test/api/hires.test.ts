import { blockRoutes, connectionRoutes } from '@crewfolk/contract/connections';
import { creditRoutes, enquiryRoutes, listingRoutes } from '@crewfolk/contract/marketplace';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers } from '../support/apiClient';
import { createListing, listNotificationsOfType, sendEnquiry } from '../support/catalog';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let poster;
let enquirer;
let thirdUser;
let listing;

beforeEach(async () => {
  [poster, enquirer, thirdUser] = await server.createUsers(3);
  listing = await createListing(poster);
  await connectUsers(enquirer, poster);
  await sendEnquiry(enquirer, listing);
});

const hireUser = (user) => poster.call(listingRoutes.hire, { id: listing.id, userId: user.id });
const listCredits = (owner, viewer = thirdUser) => viewer.listAll(creditRoutes.list, { id: owner.id });

describe('agreeing a hire', () => {
  test('closes the listing', async () => {
    expect(await hireUser(enquirer)).toMatchObject({ status: 'hired', hiredUserId: enquirer.id });
    expect((await thirdUser.listAll(listingRoutes.list)).map(({ id }) => id)).not.toContain(listing.id);
  });

  test('freezes its text', async () => {
    await hireUser(enquirer);
    await expect(poster.call(listingRoutes.update, { ...listing, title: 'Other' })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('notifies the enquirer once when repeated', async () => {
    await Promise.all([hireUser(enquirer), hireUser(enquirer)]);
    expect(await listNotificationsOfType(enquirer, 'hire')).toMatchObject([{ refId: listing.id }]);
  });

  test('does not tell other users who was hired', async () => {
    await hireUser(enquirer);
    expect(await thirdUser.call(listingRoutes.get, { id: listing.id })).toMatchObject({ hiredUserId: null });
  });

  test('admits one of two simultaneous choices', async () => {
    await connectUsers(thirdUser, poster);
    await sendEnquiry(thirdUser, listing);
    const results = await Promise.allSettled([hireUser(enquirer), hireUser(thirdUser)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test.each([
    ['a connection who did not enquire', () => connectUsers(thirdUser, poster)],
    ['an enquirer who is not connected yet', () => sendEnquiry(thirdUser, listing)],
  ])('is refused for %s', async (_name, prepareUser) => {
    await prepareUser();
    await expect(hireUser(thirdUser)).rejects.toMatchObject({ code: 'not_enquirer' });
  });

  test('is refused after the connection ended', async () => {
    await enquirer.call(connectionRoutes.end, { id: poster.id });
    await expect(hireUser(enquirer)).rejects.toMatchObject({ code: 'not_enquirer' });
  });

  test('is refused for anyone but the poster', async () => {
    await expect(
      enquirer.call(listingRoutes.hire, { id: listing.id, userId: poster.id }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test.each([
    ['gig', 'hirer', 'freelancer'],
    ['service', 'freelancer', 'hirer'],
  ])('for a %s credits the poster as %s and the enquirer as %s', async (kind, posterRole, enquirerRole) => {
    listing = await createListing(poster, { kind });
    await sendEnquiry(enquirer, listing);
    await hireUser(enquirer);
    expect(await listCredits(poster)).toMatchObject([
      { kind, role: posterRole, partner: { id: enquirer.id } },
    ]);
    expect(await listCredits(enquirer)).toMatchObject([
      { kind, role: enquirerRole, partner: { id: poster.id } },
    ]);
  });
});

describe('after the poster rewrites the listing', () => {
  beforeEach(() => poster.call(listingRoutes.update, { ...listing, kind: 'service', title: 'Other work' }));

  test('both credits have the title and kind that were enquired about', async () => {
    await hireUser(enquirer);
    const enquired = { title: listing.title, kind: 'gig' };
    expect(await listCredits(enquirer)).toMatchObject([{ ...enquired, role: 'freelancer' }]);
    expect(await listCredits(poster)).toMatchObject([{ ...enquired, role: 'hirer' }]);
  });

  test('the enquiry tells the poster which title the credit takes', async () => {
    expect(await poster.listAll(enquiryRoutes.listReceived)).toMatchObject([{ creditTitle: listing.title }]);
  });

  test('a later enquirer is credited with the new title', async () => {
    await connectUsers(thirdUser, poster);
    await sendEnquiry(thirdUser, listing);
    await hireUser(thirdUser);
    expect(await listCredits(thirdUser)).toMatchObject([{ title: 'Other work' }]);
  });
});

describe('the listing_filled notification', () => {
  const listNotices = (user) => listNotificationsOfType(user, 'listing_filled');

  beforeEach(async () => {
    await sendEnquiry(thirdUser, listing);
    await hireUser(enquirer);
  });

  test('reaches another enquirer', async () => {
    expect(await listNotices(thirdUser)).toMatchObject([{ refId: listing.id, subject: listing.title }]);
  });

  test('does not reach the hired enquirer', async () => {
    expect(await listNotices(enquirer)).toEqual([]);
  });

  test('is hidden when support removes the listing', async () => {
    await server.queryRows('SELECT remove_listing($1)', [listing.id]);
    expect(await listNotices(thirdUser)).toEqual([]);
  });
});

describe('a credit', () => {
  let credit;
  beforeEach(async () => {
    await hireUser(enquirer);
    [credit] = await listCredits(enquirer);
  });

  const hideCredit = (user) => user.call(creditRoutes.update, { id: credit.id, isHidden: true });

  test('once hidden is listed for its owner only', async () => {
    await hideCredit(enquirer);
    expect(await listCredits(enquirer)).toEqual([]);
    expect(await listCredits(enquirer, enquirer)).toMatchObject([{ isHidden: true }]);
  });

  test("once hidden leaves the other party's credit visible", async () => {
    await hideCredit(enquirer);
    expect(await listCredits(poster)).toHaveLength(1);
  });

  test("once hidden takes its owner's name off the other party's credit", async () => {
    await hideCredit(enquirer);
    expect(await listCredits(poster)).toMatchObject([{ partner: null }]);
  });

  test('cannot be hidden by the other party', async () => {
    await expect(hideCredit(poster)).rejects.toMatchObject({ status: 404 });
  });

  test('is not found across a block', async () => {
    await enquirer.call(blockRoutes.block, { id: thirdUser.id });
    await expect(listCredits(enquirer)).rejects.toMatchObject({ status: 404 });
  });

  test('omits a partner who blocked the viewer', async () => {
    await poster.call(blockRoutes.block, { id: thirdUser.id });
    expect(await listCredits(enquirer)).toMatchObject([{ partner: null }]);
  });

  test("keeps its title and nothing else of the poster after the poster's purge", async () => {
    await server.queryRows('DELETE FROM users WHERE id = $1', [poster.id]);
    expect(
      await server.queryRows('SELECT title, partner_id, listing_id FROM credits WHERE id = $1', [credit.id]),
    ).toEqual([{ title: listing.title, partner_id: null, listing_id: null }]);
  });
});
