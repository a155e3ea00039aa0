import { connectionRoutes } from '@crewfolk/contract/connections';
import { searchRoutes } from '@crewfolk/contract/search';
import { createUniqueName } from '../support/apiClient';
import { getButton, getCard, getTextbox, getVisibleText, scrollList, searchFor } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, test } from './support/fixtures';

let director;
let drummer;
let page;
let card;

test.beforeEach(async ({ openApp }) => {
  const hashtag = createUniqueName('tag');
  director = await createUser({ displayName: 'Bela Rao', disciplines: ['filmmaker'] });
  drummer = await createUser({
    displayName: 'Arin Das',
    disciplines: ['musician'],
    bio: 'Drummer',
    city: 'Shillong',
    hashtags: [hashtag],
  });
  page = await openApp(director);
  await searchFor(page, `drummer in shillong #${hashtag}`);
  card = getCard(page, 'Arin Das');
});

const getRelationship = () => director.call(connectionRoutes.getRelationship, { id: drummer.id });

/** Holds the matching requests until the test continues them. */
async function holdRequests(urlPattern) {
  const routes = [];
  await page.route(urlPattern, (route) => routes.push(route));
  return routes;
}

test('Acceptance 3: Connect from search', async ({ openApp }) => {
  const drummerPage = await openApp(drummer);
  await getButton(card, 'Connect').click();

  await getButton(drummerPage, 'Connections, 1 new').click();
  await expect(getCard(drummerPage, 'Bela Rao')).toContainText('Found you under Drummer · Shillong');
  await getButton(drummerPage, 'Accept').click();

  await expect(getButton(card, 'Message')).toBeVisible();
  await card.getByRole('button').first().click();
  await expect(getButton(page, 'Message')).toBeVisible();
  await drummerPage.getByRole('tab', { name: 'Connected' }).click();
  await getCard(drummerPage, 'Bela Rao').getByRole('button').first().click();
  await expect(drummerPage.getByRole('heading', { name: 'Bela Rao' })).toBeVisible();
  await expect(getButton(drummerPage, 'Message')).toBeVisible();
});

test('Acceptance 4: Message before connecting', async ({ openApp }) => {
  const drummerPage = await openApp(drummer, `/people/${director.id}`);
  await card.getByRole('button').first().click();
  for (const profilePage of [page, drummerPage]) {
    await expect(profilePage.getByRole('heading', { name: 'Work' })).toBeVisible();
    await expect(getButton(profilePage, 'Message')).toHaveCount(0);
  }
});

test('a note added from the toast opens the chat after the yes', async () => {
  await getButton(card, 'Connect').click();
  await getButton(card, 'Requested').waitFor();
  await getButton(page, 'Add a note').click();
  await getTextbox(page, 'Note').fill('Shooting on Saturday. Are you free?');
  await checkScreen(page, 'connect-note');
  await getButton(page, 'Save note').click();
  await expect(page.getByRole('status')).toHaveText('Note added to your request');

  await drummer.call(connectionRoutes.accept, { id: director.id });
  await getButton(card, 'Message').click();

  await expect(getVisibleText(page, 'Shooting on Saturday. Are you free?')).toBeVisible();
});

test('the button changes before the server answers', async () => {
  await holdRequests('**/connection/request');
  await getButton(card, 'Connect').click();
  await expect(getButton(card, 'Requested')).toBeVisible();
  await checkScreen(page, 'connect-toast');
});

test('Undo withdraws a request that is still in flight', async () => {
  const routes = await holdRequests('**/connection/request');
  await getButton(card, 'Connect').click();
  await getButton(page, 'Undo').click();
  const withdrawal = page.waitForResponse('**/connection/withdraw');
  await routes[0].continue();
  await withdrawal;
  expect(await getRelationship()).toMatchObject({ connection: 'none' });
  await expect(getButton(card, 'Connect')).toBeVisible();
});

test("a refusal restores the button and shows the server's message", async () => {
  const other = await createUser();
  for (let count = 0; count < 50; count += 1) {
    await director.call(connectionRoutes.request, { id: other.id });
    await director.call(connectionRoutes.withdraw, { id: other.id });
  }
  await getButton(card, 'Connect').click();
  await expect(page.getByRole('status')).toContainText('You can send 50 requests a day');
  await expect(getButton(card, 'Connect')).toBeVisible();
});

test('a double tap on Connect sends one request', async () => {
  const routes = await holdRequests('**/connection/*');
  await getButton(card, 'Connect').dblclick();
  await expect(getButton(card, 'Requested')).toBeEnabled();
  expect(routes).toHaveLength(1);
});

test('fast taps on Follow keep one call in flight and end on the last intent', async () => {
  const routes = await holdRequests('**/follow');
  for (const label of ['Follow', 'Following', 'Follow', 'Following']) await getButton(card, label).click();
  expect(routes).toHaveLength(1);

  await routes[0].continue();
  await expect.poll(() => routes.map((route) => route.request().method())).toEqual(['PUT', 'DELETE']);
  await routes[1].continue();

  await expect.poll(getRelationship).toMatchObject({ following: false });
  await expect(getButton(card, 'Follow')).toBeVisible();
});

test('offline, Connect says so and changes nothing', async () => {
  await card.waitFor();
  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor();
  await getButton(card, 'Connect').click();
  await expect(page.getByRole('status')).toContainText("You're offline");
  await expect(getButton(card, 'Connect')).toBeVisible();
});

test('Requested opens a menu that withdraws', async () => {
  await getButton(card, 'Connect').click();
  await getButton(card, 'Requested').click();
  await getButton(page, 'Withdraw').click();
  await expect.poll(() => drummer.listAll(connectionRoutes.listReceived)).toEqual([]);
});

test('a decline shows the wait on the card', async () => {
  await card.waitFor();
  await director.call(connectionRoutes.request, { id: drummer.id });
  await drummer.call(connectionRoutes.decline, { id: director.id });
  await expect(card).toContainText(/Ask again on \d+ \w+/);
});

test('an incoming request can be accepted on the card', async () => {
  await card.waitFor();
  await drummer.call(connectionRoutes.request, { id: director.id });
  await getButton(card, 'Accept').click();
  await expect.poll(getRelationship).toMatchObject({ connection: 'connected' });
});

test('a second device shows the request', async ({ openApp }) => {
  const secondDevice = await openApp(director, `/people/${drummer.id}`);
  await getButton(secondDevice, 'Connect').waitFor();
  await getButton(card, 'Connect').click();
  await expect(getButton(secondDevice, 'Requested')).toBeVisible();
});

test('after Connect on the first of 200 results, nobody else shows as Requested', async () => {
  const hashtag = createUniqueName('tag');
  await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      createUser({ displayName: `Extra ${index}`, hashtags: [hashtag] }),
    ),
  );
  const [first] = (await director.call(searchRoutes.searchPeople, { q: `#${hashtag}` })).items;
  await searchFor(page, `#${hashtag}`);
  await getButton(getCard(page, first.displayName), 'Connect').click();

  const isRequestedByName = new Map();
  while (isRequestedByName.size < 200) {
    const cards = await page
      .getByRole('article')
      .evaluateAll((nodes) => nodes.map((node) => [node.ariaLabel, node.textContent]));
    for (const [name, text] of cards)
      isRequestedByName.set(name, isRequestedByName.get(name) || text.includes('Requested'));
    await scrollList(page, 450);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 30))));
  }

  expect([...isRequestedByName].filter(([, isRequested]) => isRequested)).toEqual([
    [first.displayName, true],
  ]);
});
