import pg from 'pg';
import { signInOnDevServer } from '../support/apiClient';
import { createStorage } from '../support/database';
import { startServerProcess } from '../support/serverProcess';
import { getButton, getTextbox } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

// The agent works in the database, so this file runs a server whose database it can reach.
let storage;
let server;
let agent;

test.beforeAll(async () => {
  storage = await createStorage();
  server = await startServerProcess({ ...storage.env, CORS_ORIGINS: process.env.APP_URL });
  agent = new pg.Client(storage.env.DATABASE_URL);
  await agent.connect();
});

test.afterAll(async () => {
  await agent?.end();
  await server?.stop();
  await storage?.destroy();
});

test('a reply typed in the database console appears in the open app', async ({ openApp }) => {
  const user = await (await signInOnDevServer(server.url)).createProfile();
  const localStorage = [
    { name: 'dev:apiUrl', value: server.url },
    { name: 'dev:sessionToken', value: user.token },
  ];
  const storageState = { cookies: [], origins: [{ origin: process.env.APP_URL, localStorage }] };
  const page = await openApp(user, '/settings', { storageState });
  await page.getByRole('button', { name: /Support/ }).click();
  await getTextbox(page, 'Message').fill('My date of birth is wrong');
  await getButton(page, 'Send').click();
  await expect
    .poll(async () => (await agent.query('SELECT handle, messages FROM waiting_tickets')).rows)
    .toEqual([{ handle: user.handle, messages: 'My date of birth is wrong' }]);

  await agent.query('SELECT reply_to_ticket($1, $2)', [user.handle, 'What should it be?']);

  await expect(page.getByText('What should it be?')).toBeVisible();
  await checkScreen(page, 'support');
});
