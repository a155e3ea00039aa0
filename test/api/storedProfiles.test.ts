import { createLogger } from '@crewfolk/backend/core/logger';
import { migrateDatabase } from '@crewfolk/backend/migrate';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { supportRoutes } from '@crewfolk/contract/support';
import pg from 'pg';
import { beforeAll, expect, test, vi } from 'vitest';
import { getDobForAge } from '../support/apiClient';
import { listMessages } from '../support/chat';
import { setUpServer } from '../support/testServer';

const RELEASED_MIGRATION_COUNT = 15;
const STORED_NAMES = [
  ['kabir', 'WhatsApp me on 9876543210', 'kabir'],
  ['wa9876543210', 'wa.me/9876543210', 'Member'],
  ['arjun', 'Arjun.KM', 'Arjun.KM'],
  ['blank', '\u2800\u2800', 'blank'],
  ['asha', 'Asha \u200B \u200B Rao\u202E', 'Asha Rao'],
  ['tia', 'Tia 👩\u200D🎤', 'Tia 👩\u200D🎤'],
];

async function storeNames(databaseUrl) {
  await migrateDatabase(databaseUrl, createLogger('silent'), RELEASED_MIGRATION_COUNT);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  for (const [handle, name] of STORED_NAMES) {
    await client.query(
      `WITH account AS (INSERT INTO accounts (address) VALUES ($1 || '@example.test') RETURNING id)
       INSERT INTO users (auth_id, handle, display_name, dob, disciplines)
       SELECT id, $1, $2, '2000-01-01', '{artist}' FROM account`,
      [handle, name],
    );
  }
  await client.end();
}

const server = setUpServer({ prepareDatabase: storeNames });
const signInAs = (handle) => server.createSession(`${handle}@example.test`);
const getName = async (user) => (await user.call(profileRoutes.getMe)).displayName;

async function listSupportMessages(handle) {
  const user = await signInAs(handle);
  return listMessages(user, (await user.call(supportRoutes.openThread)).id);
}

beforeAll(async () => {
  const sql = "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'repair_profiles'";
  await vi.waitUntil(async () => (await server.queryRows(sql)).length === 0, { timeout: 30_000 });
});

test.each(STORED_NAMES)('the upgrade turns the name of %s, %j, into %j', async (handle, _name, newName) => {
  expect(await getName(await signInAs(handle))).toBe(newName);
});

test.each(STORED_NAMES)('%s can then save their profile with the name untouched', async (handle) => {
  const user = await signInAs(handle);
  const changes = { displayName: await getName(user), bio: 'Edited' };
  expect(await user.call(profileRoutes.updateMe, changes)).toMatchObject(changes);
});

test('support tells the owner of a replaced name what it was', async () => {
  expect(await listSupportMessages('kabir')).toMatchObject([
    { senderId: null, body: expect.stringContaining('WhatsApp me on 9876543210') },
  ]);
});

test('a name that only lost invisible characters causes no message', async () => {
  expect(await listSupportMessages('asha')).toEqual([]);
});

test('a name that support removes is not reset to a handle that holds a phone number', async () => {
  const user = await server.createUser({ handle: 'call9876543210' });
  await server.queryRows("SELECT remove_profile_field($1, 'display_name')", [user.handle]);
  await expect.poll(() => getName(user)).toBe('Member');
});

test("the upgrade's job reduces a minor's stored neighbourhood to its city", async () => {
  const minor = await server.createUser({ dob: getDobForAge(15) });
  await server.queryRows(`UPDATE users SET city = 'Andheri West' WHERE id = $1`, [minor.id]);
  await server.queryRows(`SELECT graphile_worker.add_job('repair_profiles')`);
  await expect.poll(() => minor.call(profileRoutes.getMe)).toMatchObject({ city: 'Mumbai' });
});

test("the upgrade's job clears a city that holds a phone number, and sends its text to the owner", async () => {
  const user = await server.createUser();
  await server.queryRows(`UPDATE users SET city = 'WhatsApp 9876543210' WHERE id = $1`, [user.id]);
  await server.queryRows(`SELECT graphile_worker.add_job('repair_profiles')`);
  await expect.poll(() => user.call(profileRoutes.getMe)).toMatchObject({ city: null });
  expect(await listMessages(user, (await user.call(supportRoutes.openThread)).id)).toMatchObject([
    { senderId: null, body: expect.stringContaining('WhatsApp 9876543210') },
  ]);
});

test('correcting a date of birth to under 18 reduces the neighbourhood to its city', async () => {
  const user = await server.createUser({ city: 'Andheri West' });
  await server.queryRows('SELECT correct_date_of_birth($1, $2)', [user.handle, getDobForAge(15)]);
  await expect.poll(() => user.call(profileRoutes.getMe)).toMatchObject({ city: 'Mumbai' });
});
