// The fixture holds the rows, jobs and files that release 1.1.0 stored, and what it answered to each viewer.
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buildClientConfig } from '@crewfolk/backend/core/database';
import { createLogger } from '@crewfolk/backend/core/logger';
import { migrateDatabase } from '@crewfolk/backend/migrate';
import pg from 'pg';
import { readFixture } from './fixtures';

const RELEASED_MIGRATION_COUNT = 15;
export const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:\d\d)/g;
const DATE_PATTERN = /(?<=")\d{4}-\d\d-\d\d(?=")/g;

/** Moves every time and date forward as if it had just been recorded, so that nothing has expired or aged. */
function readRelease() {
  const text = readFixture('release-1.1.0.json').toString();
  const ageMs = Date.now() - JSON.parse(text).recordedAt;
  const shiftTime = (time) => new Date(Date.parse(time) + ageMs).toISOString();
  return JSON.parse(
    text.replace(TIMESTAMP_PATTERN, shiftTime).replace(DATE_PATTERN, (date) => shiftTime(date).slice(0, 10)),
  );
}

export const release = readRelease();

export async function runWithClient(databaseUrl, callback) {
  const client = new pg.Client(buildClientConfig(databaseUrl));
  await client.connect();
  return callback(client).finally(() => client.end());
}

async function insertRows(client) {
  const { tables } = release;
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

function insertJobs(client) {
  return client.query(
    `SELECT graphile_worker.add_job(task_identifier, payload, queue_name, run_at, job_key => key)
     FROM json_to_recordset($1) AS job(task_identifier text, payload json, queue_name text, run_at timestamptz, key text)`,
    [JSON.stringify(release.jobs)],
  );
}

/** Loads the fixture into an empty database, at release 1.1.0's schema, and an empty media directory. */
export async function restoreRelease({ DATABASE_URL, MEDIA_DIR }) {
  await migrateDatabase(DATABASE_URL, createLogger('silent'), RELEASED_MIGRATION_COUNT);
  await runWithClient(DATABASE_URL, insertRows);
  await runWithClient(DATABASE_URL, insertJobs);

  for (const [name, content] of Object.entries(release.files)) {
    const path = join(MEDIA_DIR, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content, 'base64');
    // The delete_orphaned_files job skips recent files.
    await utimes(path, 0, 0);
  }
}
