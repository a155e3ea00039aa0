import { listingRoutes } from '@crewfolk/contract/marketplace';
import { connectUsers } from '../support/apiClient';
import { createListing, sendEnquiry } from '../support/catalog';
import { getButton, getCard, getTextbox, getVisibleText, searchFor } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, signInAsDemoUser, test } from './support/fixtures';

async function postListing(page, { title, rateMin, rateMax }) {
  await getButton(page, 'Post').click();
  await getTextbox(page, 'Title').fill(title);
  await getTextbox(page, 'Minimum rate').fill(rateMin);
  await getTextbox(page, 'Maximum rate').fill(rateMax);
  await page.getByRole('checkbox', { name: 'Stylist' }).click();
  await getButton(page, 'Post listing').click();
}

test('Acceptance 8: Listing validation', async ({ openApp }) => {
  const anya = await createUser();
  const page = await openApp(anya, '/market');
  await page.getByRole('tab', { name: 'Services' }).click();

  await postListing(page, { title: 'Styling for shoots', rateMin: '5000', rateMax: '3000' });

  await expect(page.getByText("The maximum can't be lower than the minimum.")).toBeInViewport();
  expect(await anya.listAll(listingRoutes.listOwn)).toEqual([]);
  await checkScreen(page, 'listing-form');
});

test("a stranger's enquiry leads to a chat, a hire and a credit on both profiles", async ({ openApp }) => {
  const anya = await createUser({ displayName: 'Anya Sen' });
  const bodhi = await createUser({ displayName: 'Bodhi Roy' });
  const title = 'Costumes for a period short';
  const note = 'I have a trunk of 1950s saris.';

  const anyaPage = await openApp(anya, '/market');
  await postListing(anyaPage, { title, rateMin: ' 5,000 ', rateMax: '1,50,000' });
  await getButton(anyaPage, 'Edit').waitFor();

  const bodhiPage = await openApp(bodhi, '/market');
  await bodhiPage.getByRole('button', { name: `${title} ₹5,000 – ₹1,50,000` }).click();
  await getButton(bodhiPage, 'Enquire').click();
  await getTextbox(bodhiPage, 'Note (optional)').fill(note);
  await checkScreen(bodhiPage, 'enquiry-form');
  await getButton(bodhiPage, 'Send enquiry').click();
  await expect(bodhiPage.getByText('Waiting for Anya')).toBeVisible();
  await checkScreen(bodhiPage, 'enquiry-waiting');

  await getButton(anyaPage, 'Enquiries').click();
  await getButton(getCard(anyaPage, 'Bodhi Roy'), 'Accept').click();
  await expect(getTextbox(bodhiPage, 'Message')).toBeVisible();
  await expect(getVisibleText(bodhiPage, note)).toBeVisible();
  await expect(bodhiPage.getByRole('button', { name: title })).toBeVisible();

  await checkScreen(anyaPage, 'enquiries');
  await getButton(anyaPage, 'Mark as agreed').click();
  await getButton(anyaPage.getByRole('dialog'), 'Agreed').click();
  await expect(getCard(anyaPage, 'Bodhi Roy')).toContainText('Agreed with Bodhi');

  await bodhiPage.goto(`/people/${anya.id}`);
  await expect(bodhiPage.getByText('Commissioned this gig from Bodhi Roy')).toBeVisible();
  await bodhiPage.goto(`/people/${bodhi.id}`);
  await expect(bodhiPage.getByText('Worked on this gig for Anya Sen')).toBeVisible();
  await checkScreen(bodhiPage, 'profile-credits');
});

test('agreeing a service offers to post it again', async ({ openApp }) => {
  const anya = await createUser({ displayName: 'Anya Sen' });
  const bodhi = await createUser({ displayName: 'Bodhi Roy' });
  await connectUsers(anya, bodhi);
  await sendEnquiry(bodhi, await createListing(anya, { kind: 'service', title: 'Tabla for recordings' }));
  const page = await openApp(anya, '/enquiries');

  await getButton(page, 'Mark as agreed').click();
  await getButton(page.getByRole('dialog'), 'Agreed').click();
  await getButton(page, 'Post again').waitFor();
  await checkScreen(page, 'enquiry-agreed');
  await getButton(page, 'Post again').click();

  await expect(getTextbox(page, 'Title')).toHaveValue('Tabla for recordings');
});

test('a waiting enquirer sees at once that someone else was hired', async ({ openApp }) => {
  const anya = await createUser({ displayName: 'Anya Sen' });
  const [bodhi, hiredUser] = [await createUser(), await createUser()];
  const listing = await createListing(anya, { title: 'Wedding film editing', disciplines: ['editor'] });
  await connectUsers(anya, hiredUser);
  for (const enquirer of [bodhi, hiredUser]) await sendEnquiry(enquirer, listing);
  const page = await openApp(bodhi, '/enquiries');
  await page.getByRole('tab', { name: 'Sent' }).click();
  await page.getByText('Waiting for Anya to accept').waitFor();

  await anya.call(listingRoutes.hire, { id: listing.id, userId: hiredUser.id });

  await expect(getCard(page, 'Anya Sen')).toContainText('Agreed with someone else');
  await expect(page.getByText('Waiting for Anya to accept')).toHaveCount(0);
  await checkScreen(page, 'enquiry-filled');
});

test("a profile shows its owner's open listings", async ({ openApp }) => {
  const anya = await createUser({ displayName: 'Anya Sen' });
  await createListing(anya, { kind: 'service', title: 'Sign painting', disciplines: ['artist'] });
  const page = await openApp(await createUser(), `/people/${anya.id}`);
  const card = page.getByRole('button', { name: 'Sign painting' });
  await card.scrollIntoViewIfNeeded();
  await checkScreen(page, 'profile-listings');

  await card.click();

  await expect(getButton(page, 'Enquire')).toBeVisible();
});

test('a request in Connections shows the listing and note that it carries', async ({ openApp }) => {
  const anya = await createUser();
  const listing = await createListing(anya, { title: 'Mural for a cafe', disciplines: ['artist'] });
  await sendEnquiry(await createUser({ displayName: 'Bodhi Roy' }), listing, 'How high is the wall?');

  const page = await openApp(anya, '/connections');

  await expect(getCard(page, 'Bodhi Roy')).toContainText(/Mural for a cafe.*How high is the wall/);
  await checkScreen(page, 'request-with-enquiry');
});

test('a poster edits a listing, closes it and posts it again', async ({ openApp }) => {
  const anya = await createUser();
  const { id } = await createListing(anya, { title: 'Set painter', disciplines: ['artist'] });
  const page = await openApp(anya, `/listings/${id}`);

  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Title').fill('Backdrop painter');
  await getButton(page, 'Save').click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Close listing').click();
  await getButton(page.getByRole('dialog', { name: 'Close this listing?' }), 'Close listing').click();
  await getButton(page, 'Post again').click();
  await getButton(page, 'Post listing').click();
  await getButton(page, 'Edit').waitFor();

  expect(await anya.listAll(listingRoutes.listOwn)).toMatchObject([
    { title: 'Backdrop painter', status: 'open' },
    { title: 'Backdrop painter', status: 'closed' },
  ]);
});

test('the budget filter narrows the marketplace', async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser('kabir'), '/market');
  const smallGig = page.getByRole('button', { name: 'Drummer for a rooftop music video' });
  await smallGig.waitFor();
  await checkScreen(page, 'marketplace');

  await getButton(page, 'Budget').click();
  await getTextbox(page, 'Minimum budget').fill('1,00,000');
  await checkScreen(page, 'budget-filter');
  await getButton(page, 'Apply').click();

  const largeGig = page.getByRole('button', { name: 'Composer for a documentary on lakes' });
  await expect(getButton(page, 'Budget: From ₹1,00,000')).toBeVisible();
  await expect(largeGig).toBeVisible();
  await expect(smallGig).toHaveCount(0);
  await largeGig.click();
  await checkScreen(page, 'listing');
});

test('one query searches listings and events', async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser('meera'));
  await searchFor(page, 'drumer in Pune');

  await page.getByRole('tab', { name: 'Listings' }).click();
  await expect(page.getByText('Drummer for a rooftop music video')).toBeVisible();
  await expect(getButton(page, 'Remove Drummer')).toBeVisible();
  await checkScreen(page, 'search-listings');

  await page
    .getByRole('tablist')
    .filter({ hasText: 'Listings' })
    .getByRole('tab', { name: 'Events' })
    .click();
  await expect(page.getByText('Groove clinic for drummers')).toBeVisible();
});
