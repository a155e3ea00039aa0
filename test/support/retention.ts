import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountRoutes } from '@crewfolk/contract/account';
import { vi } from 'vitest';

/** Enqueues a scheduled job, then waits for it and for every due job, such as the file deletions that it causes. */
export async function runJob(server, jobName) {
  await server.queryRows('SELECT id FROM graphile_worker.add_job($1)', [jobName]);
  const sql = `SELECT FROM graphile_worker.jobs WHERE task_identifier = $1 OR run_at <= now()`;
  await vi.waitUntil(async () => (await server.queryRows(sql, [jobName])).length === 0, { timeout: 50_000 });
}

/** Requests the user's deletion as if it had happened `ageDays` ago. */
export async function backdateDeletion(server, user, ageDays = 28) {
  await user.call(accountRoutes.requestDeletion);
  await server.queryRows(
    `UPDATE users SET deletion_requested_at = now() - $2 * interval '1 day' WHERE id = $1`,
    [user.id, ageDays],
  );
}

/** Simulates the 28 days after a deletion request, in which delayed jobs become due and rate limits expire. */
export async function purgeUser(server, user) {
  await backdateDeletion(server, user);
  await server.queryRows(
    `SELECT id FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at < now() + interval '28 days'), run_at => now())`,
  );
  await server.queryRows(
    `DELETE FROM rate_limits WHERE to_timestamp(expire / 1000) < now() + interval '28 days'`,
  );
  await runJob(server, 'purge_accounts');
}

/** Returns every row, of any table in any schema, whose text contains one of `searchTerms`. */
export async function searchTables(server, searchTerms) {
  const tables = await server.queryRows(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(
    ({ name }) => `SELECT '${name}' AS "table", entry::text AS text FROM ${name} entry`,
  );
  return server.queryRows(`SELECT * FROM (${selects.join(' UNION ALL ')}) entries WHERE text ILIKE ANY($1)`, [
    searchTerms.map((term) => `%${term}%`),
  ]);
}

/** Returns the name of every file in the media directory whose name or content contains one of `searchTerms`. */
export async function searchMediaFiles(server, searchTerms) {
  const entries = await readdir(server.context.config.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  const names = [];
  for (const { name, parentPath } of entries.filter((entry) => entry.isFile())) {
    const content = await readFile(join(parentPath, name));
    if (searchTerms.some((term) => name.includes(term) || content.includes(term))) names.push(name);
  }
  return names;
}
