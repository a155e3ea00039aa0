import pg from 'pg';
import { getButton, getTextbox } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, test } from './support/fixtures';

let agent;

test.beforeAll(async () => {
  agent = new pg.Client(process.env.API_DATABASE_URL);
  await agent.connect();
});

test.afterAll(() => agent.end());

test('a reply typed in the database console appears in the open app', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');
  await page.getByRole('button', { name: /Support/ }).click();
  await getTextbox(page, 'Message').fill('My date of birth is wrong');
  await getButton(page, 'Send').click();
  const sql = 'SELECT messages FROM waiting_tickets WHERE handle = $1';
  await expect
    .poll(async () => (await agent.query(sql, [user.handle])).rows)
    .toEqual([{ messages: 'My date of birth is wrong' }]);

  await agent.query('SELECT reply_to_ticket($1, $2)', [user.handle, 'What should it be?']);

  await expect(page.getByText('What should it be?')).toBeVisible();
  await checkScreen(page, 'support');
});
