import { createLogger } from '@crewfolk/backend/core/logger';
import { migrateDatabase } from '@crewfolk/backend/migrate';
import pg from 'pg';
import { expect, test } from 'vitest';
import { readFixture } from '../support/fixtures';
import { setUpServer } from '../support/testServer';

const RELEASED_MIGRATION_COUNT = 13;

const INSERT_TASKS_SQL = `
  WITH g AS (INSERT INTO groups (owner_id, name) SELECT id, 'Music video' FROM users LIMIT 1 RETURNING id)
  INSERT INTO tasks (group_id, title, status) SELECT id, 'Storyboard', unnest(ARRAY['todo', 'doing', 'done']) FROM g`;

const server = setUpServer({
  async prepareDatabase(databaseUrl) {
    await migrateDatabase(databaseUrl, createLogger('silent'), RELEASED_MIGRATION_COUNT);
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(`${readFixture('release-1.0.0.sql')};${INSERT_TASKS_SQL}`).finally(() => client.end());
  },
});

test('a task of release 1.0.0 gets its reopen status from its status', async () => {
  expect(await server.queryRows('SELECT status, reopen_status FROM tasks ORDER BY section DESC')).toEqual([
    { status: 'todo', reopen_status: 'todo' },
    { status: 'doing', reopen_status: 'doing' },
    { status: 'done', reopen_status: 'todo' },
  ]);
});
