// The fixture holds the rows and files that release 1.1.0 stored for a user with every kind of record, and what it answered.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createLogger } from '@crewfolk/backend/core/logger';
import { migrateDatabase } from '@crewfolk/backend/migrate';
import { searchRoutes } from '@crewfolk/contract/search';
import pg from 'pg';
import { expect, test } from 'vitest';
import { readFixture } from '../support/fixtures';
import { MARKER } from '../support/populatedUser';
import { setUpServer } from '../support/testServer';

const RELEASED_MIGRATION_COUNT = 15;
const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+(?:Z|\+00:00)/g;
const MEDIA_URL_PATTERN = /(\/media\/[\w-]{36})[^"]*/g;

/** Moves every time forward as if it had just been recorded, so that nothing in it has expired. */
function readRelease() {
  const text = readFixture('release-1.1.0.json').toString();
  const ageMs = Date.now() - JSON.parse(text).recordedAt;
  return JSON.parse(
    text.replace(TIMESTAMP_PATTERN, (time) => new Date(Date.parse(time) + ageMs).toISOString()),
  );
}

const { tables, files, responses } = readRelease();

async function insertRows(client) {
  const names = Object.keys(tables);
  for (const name of names)
    await client.query(`ALTER TABLE ${name} DISABLE TRIGGER USER; DELETE FROM ${name}`);
  // One statement, because the foreign keys form a cycle.
  const inserts = names.map((name) => {
    const columns = Object.keys(tables[name][0]).map(pg.escapeIdentifier);
    return `new_${name} AS (INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $1::json -> '${name}'))`;
  });
  await client.query(`WITH ${inserts} SELECT`, [JSON.stringify(tables)]);
  await client.query(`SELECT setval(sequencename::text, 1000) FROM pg_sequences WHERE schemaname = 'public'`);
  for (const name of names) await client.query(`ALTER TABLE ${name} ENABLE TRIGGER USER`);
}

async function restoreRelease(databaseUrl) {
  await migrateDatabase(databaseUrl, createLogger('silent'), RELEASED_MIGRATION_COUNT);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await insertRows(client).finally(() => client.end());

  for (const [name, content] of Object.entries(files)) {
    const path = join(server.storage.env.MEDIA_DIR, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content, 'base64');
  }
}

const server = setUpServer({ prepareDatabase: restoreRelease });

const fetchBody = async ({ address, url }) => (await server.createSession(address)).sendRequest({ url });

/** A picture's size and a URL's signature may differ. */
const removeMediaSuffixes = (body) => JSON.parse(JSON.stringify(body).replace(MEDIA_URL_PATTERN, '$1'));

// Chats now lists an unread reply from Support, and Blocked users names someone who blocks back.
const CHANGED_URLS = ['/threads', '/me/blocks'];

test.each(responses.filter(({ url }) => CHANGED_URLS.includes(url)))(
  'GET $url keeps its items',
  async (response) => {
    const listIds = ({ items }) => items.map(({ id }) => id);
    expect(listIds(await fetchBody(response))).toEqual(expect.arrayContaining(listIds(response.body)));
  },
);

test.each(responses.filter(({ url }) => !CHANGED_URLS.includes(url)))(
  'GET $url has all that release 1.1.0 answered',
  async (response) => {
    expect(removeMediaSuffixes(await fetchBody(response))).toMatchObject(removeMediaSuffixes(response.body));
  },
);

test('every file in those responses downloads', async () => {
  const urls = new Set(JSON.stringify(await Promise.all(responses.map(fetchBody))).match(MEDIA_URL_PATTERN));
  const statuses = await Promise.all(
    [...urls].map(async (url) => (await server.anonymous.downloadFile(url)).status),
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
});

test('a stored profile is found with its samples', async () => {
  const { items } = await (await server.createUser()).call(searchRoutes.searchPeople, { q: `#${MARKER}` });
  expect(items).toMatchObject([{ displayName: `Ada ${MARKER}`, sampleCount: 3 }]);
});
