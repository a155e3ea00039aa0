import { profileRoutes } from '@crewfolk/contract/profiles';
import { createUniqueName } from '../support/apiClient';
import { getButton, getCard, getSearchBox, scrollList, searchFor } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, signInAsDemoUser, test } from './support/fixtures';

let page;

test.beforeEach(async ({ openApp }) => {
  page = await openApp(await signInAsDemoUser('rhea'));
});

test('Acceptance 2: Hashtag search', async () => {
  const dancer = await createUser({ displayName: 'Asha Street', hashtags: ['#StreetDance'] });
  await searchFor(page, '#streetdance');
  const card = getCard(page, dancer.displayName);
  await expect(async () => {
    await scrollList(page, 500);
    await expect(getButton(card, 'Follow')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(getButton(card, 'Connect')).toBeVisible();
});

test('a prompt lists the craft in the city first, as it is typed', async () => {
  await getSearchBox(page).pressSequentially('drumer in Pune for music video');
  await expect(getButton(page, 'Remove Pune')).toBeVisible();
  await expect(getCard(page, 'Kabir Deshmukh')).toBeInViewport();
  await checkScreen(page, 'search-results');
});

test('near misses follow under a heading', async () => {
  await searchFor(page, 'drummer in Goa');
  await expect(page.getByRole('heading', { name: 'Elsewhere in India' })).toBeVisible();
});

test('removing a chip takes its word out of the query', async () => {
  await searchFor(page, 'drummer in Pune for music video');
  await getButton(page, 'Remove Pune').click();
  await expect(getSearchBox(page)).toHaveValue('drummer for music video');
});

test('More in a crew search searches for that craft alone', async () => {
  await searchFor(page, 'drummer, dop and mua in pune');
  await getButton(page, 'More Drummers').waitFor();
  await checkScreen(page, 'search-crew');
  await getButton(page, 'More Drummers').click();
  await expect(getSearchBox(page)).toHaveValue('drummer in pune');
});

test('a crew names the craft that nobody has', async () => {
  await page.getByRole('checkbox', { name: 'On Instagram' }).click();
  await searchFor(page, '@kabir drummer and puppeteer in pune');
  await expect(page.getByText('No Puppeteers match yet.')).toBeVisible();
  await checkScreen(page, 'search-crew-missing-craft');
});

test('a filter that is set stays in view beside many chips', async () => {
  await searchFor(page, 'drummer, dop and mua in pune');
  await getButton(page, 'Remove Pune').waitFor();
  await page.getByRole('checkbox', { name: 'On Instagram' }).click();
  await expect(page.getByRole('checkbox', { name: 'On Instagram', checked: true })).toBeInViewport();
});

for (const [title, queriesBetween] of [
  ['submitting the same search again shows an edit', []],
  ['returning to an earlier search shows an edit', ['#nobodyhasthis']],
]) {
  test(title, async () => {
    const hashtag = createUniqueName('tag');
    const creator = await createUser({ displayName: 'Old Name', hashtags: [hashtag] });
    await searchFor(page, `#${hashtag}`);
    await getCard(page, 'Old Name').waitFor();

    for (const query of queriesBetween) await searchFor(page, query);
    await creator.call(profileRoutes.updateMe, { displayName: 'New Name' });
    await searchFor(page, `#${hashtag}`);

    await expect(getCard(page, 'New Name')).toBeVisible();
  });
}

test('filters alone browse', async () => {
  await getButton(page, 'Discipline').click();
  await checkScreen(page, 'search-discipline-filter');
  await page.getByRole('checkbox', { name: 'Photographer' }).click();
  await getButton(page, 'City').click();
  await page.getByRole('textbox', { name: 'City' }).fill('calcut');
  await getButton(page, 'Kolkata').click();
  await expect(page.getByRole('article')).toHaveText([/Photographer.*Kolkata/]);
});

test('a suggestion completes a hashtag', async () => {
  await getSearchBox(page).fill('pune #streetd');
  await getButton(page, '#streetdance').first().waitFor();
  await expect(page.getByText('Try a search')).toBeHidden();
  await getButton(page, '#streetdance').click();
  await expect(getSearchBox(page)).toHaveValue('pune #streetdance ');
});

test('a hashtag on a profile searches for it', async () => {
  await getButton(page, 'Your profile').click();
  await page.getByRole('link', { name: '#musicvideo' }).click();
  await expect(getSearchBox(page)).toHaveValue('#musicvideo');
});

test('no results shows the advice', async () => {
  await searchFor(page, '#nobodyhasthis');
  await expect(page.getByText('No creators match. Try fewer words or a broader hashtag.')).toBeVisible();
});

test('whitespace shows the start screen, with recent searches', async () => {
  await searchFor(page, 'colourist Mumbai');
  await searchFor(page, '   ');
  await expect(getButton(page, 'colourist Mumbai')).toBeVisible();
  await checkScreen(page, 'search-start');
});

test('a slow answer never replaces a newer one', async () => {
  const heldRoutes = [];
  await page.route('**/search/people?q=drummer&*', (route) => heldRoutes.push(route));
  await searchFor(page, 'drummer');
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await searchFor(page, '@meera');
  await getCard(page, 'Meera Joshi').waitFor();

  for (const route of heldRoutes) await route.fulfill({ response: await route.fetch() });

  await expect(page.getByRole('article')).toHaveText([/Meera Joshi/]);
});

test('coming back from a profile keeps the scroll position', async () => {
  const hashtag = createUniqueName('tag');
  await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      createUser({ displayName: `Result ${index}`, hashtags: [hashtag] }),
    ),
  );
  const response = page.waitForResponse(new RegExp(`people.*${hashtag}`));
  await searchFor(page, `#${hashtag}`);
  const lastCard = getCard(page, (await (await response).json()).items.at(-1).displayName);
  await page.getByRole('article').first().waitFor();
  await scrollList(page, 5000);

  await lastCard.getByRole('button').first().click();
  await getButton(page, 'Back').click();

  await expect(lastCard).toBeInViewport();
});
