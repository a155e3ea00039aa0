import { createLogger } from '@crewfolk/backend/core/logger';
import { migrateDatabase } from '@crewfolk/backend/migrate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createStorage } from '../support/database';
import { release, restoreRelease, runWithClient } from '../support/release';

const { tables } = release;
let storage;

const queryRows = (sql, values) =>
  runWithClient(storage.env.DATABASE_URL, async (client) => (await client.query(sql, values)).rows);

beforeAll(async () => {
  storage = await createStorage();
  await restoreRelease(storage.env);
});
afterAll(() => storage?.destroy());

describe('the fixture of release 1.1.0', () => {
  test('has rows in every table', async () => {
    const rows = await queryRows(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
    );
    expect(new Set(Object.keys(tables))).toEqual(new Set(rows.map(({ tablename }) => tablename)));
  });

  test('has every value that a CHECK constraint lists', async () => {
    const constraints = await queryRows(
      `SELECT conrelid::regclass::text AS "table", attname AS "column", definition
       FROM pg_constraint c JOIN pg_attribute ON attrelid = conrelid AND conkey = ARRAY[attnum],
         pg_get_constraintdef(c.oid) AS definition
       WHERE connamespace = 'public'::regnamespace AND definition LIKE '%= ANY (ARRAY[%'`,
    );
    for (const { table, column, definition } of constraints) {
      const storedValues = new Set(tables[table].map((row) => row[column]));
      expect(storedValues, `${table}.${column}`).toEqual(new Set(definition.match(/\w+(?='::text)/g)));
    }
  });
});

describe('the later migrations', () => {
  // The clock is dropped and the vocabulary is recounted.
  const DERIVED_TABLES = ['catalog_clock', 'search_vocabulary'];
  // An existing suspension cancels the user's seats and booked events.
  const changedEventIds = tables.events
    .filter(({ title }) => title.startsWith('Suspended'))
    .map(({ id }) => id);
  const isOfChangedEvent = (row) => changedEventIds.includes(row.event_id ?? row.ref_id ?? row.id);
  // The search tables' band is dropped, and the circuit breaker's login_wall_keys is renamed.
  const mapColumns = ({ band, login_wall_keys, ...row }) => ({ ...row, refused_post_keys: login_wall_keys });

  beforeAll(() => migrateDatabase(storage.env.DATABASE_URL, createLogger('silent')));

  test.each(Object.keys(tables).filter((name) => !DERIVED_TABLES.includes(name)))(
    'keep every value in %s',
    async (name) => {
      const lostRows = await queryRows(
        `SELECT stored FROM jsonb_array_elements($1) AS stored WHERE NOT EXISTS (
           SELECT FROM ${name} migrated
           WHERE to_jsonb(migrated) ?& ARRAY(SELECT jsonb_object_keys(stored))
             AND to_jsonb(migrated) = to_jsonb(jsonb_populate_record(migrated, stored)))`,
        [JSON.stringify(tables[name].filter((row) => !isOfChangedEvent(row)).map(mapColumns))],
      );
      expect(lostRows).toEqual([]);
    },
  );
});
