import { accountRoutes } from '@crewfolk/contract/account';
import { blockRoutes, connectionRoutes } from '@crewfolk/contract/connections';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { signInOnDevServer } from '../support/apiClient';
import { getButton, getCard, getSearchBox, getTextbox, searchFor } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, test } from './support/fixtures';

let anya;

test.beforeEach(async () => {
  anya = await createUser({ displayName: 'Anya Sen' });
});

test('Acceptance 12: Deletion', async ({ openApp }) => {
  const searcherPage = await openApp(await createUser());
  await searchFor(searcherPage, `@${anya.handle}`);
  await expect(getCard(searcherPage, 'Anya Sen')).toBeVisible();

  const anyaPage = await openApp(anya, '/settings');
  await getButton(anyaPage, 'Delete my account').click();
  await expect(anyaPage.getByText('Your groups get a new owner')).toBeVisible();
  await checkScreen(anyaPage, 'delete-account');
  await getButton(anyaPage, 'Delete my account').click();
  await getButton(anyaPage.getByRole('dialog'), 'Delete').click();
  await expect(anyaPage.getByText('Your account will be erased in 28 days.')).toBeVisible();
  await expect(getButton(anyaPage, 'Send code')).toBeVisible();

  await searcherPage.goto('/');
  await searchFor(searcherPage, `@${anya.handle}`);
  await expect(searcherPage.getByText(`Nobody on Crewfolk lists @${anya.handle}`)).toBeVisible();
});

test('signing in before the purge offers only to keep the account or sign out', async ({ openApp }) => {
  await anya.call(accountRoutes.requestDeletion);
  const page = await openApp(await signInOnDevServer(process.env.API_URL, anya.email));
  await expect(page.getByText(/^Your account will be erased on \d+ \w+/)).toBeVisible();
  await expect(page.getByRole('main').getByRole('button')).toHaveText(['Keep my account', 'Sign out']);
  await checkScreen(page, 'pending-deletion');

  await getButton(page, 'Keep my account').click();

  await expect(getSearchBox(page)).toBeVisible();
});

test('a notification toggle is saved, and moves back when it cannot be', async ({ openApp }) => {
  const page = await openApp(anya, '/settings');
  const toggle = page.getByRole('switch', { name: 'New followers' });
  await toggle.click();
  await expect
    .poll(() => anya.call(notificationRoutes.getSettings))
    .toEqual({ mutedCategories: ['follows'] });
  await checkScreen(page, 'settings');

  await page.route('**/me/notification-settings/follows', (route) => route.abort());
  await toggle.click();

  await expect(page.getByText("Can't reach the server, try again")).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test('reporting a request asks for a reason, then offers to block', async ({ openApp }) => {
  const sender = await createUser({ displayName: 'Bodhi Roy' });
  await sender.call(connectionRoutes.request, { id: anya.id, note: 'Send a deposit first' });
  const page = await openApp(anya, '/connections');
  await getButton(page, 'More options for Bodhi Roy').click();
  await getButton(page, 'Report').click();
  await checkScreen(page, 'report-reasons');
  await page.getByRole('button', { name: 'Spam or a scam' }).click();
  await getTextbox(page, 'What happened? (optional)').fill('They asked me for money.');
  await checkScreen(page, 'report');
  await getButton(page, 'Send report').click();
  await getButton(page.getByRole('dialog', { name: 'Report sent' }), 'Block').click();

  await expect.poll(() => anya.listAll(blockRoutes.listBlocked)).toMatchObject([{ id: sender.id }]);
});
