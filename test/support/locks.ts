import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Runs `sql` in a transaction that stays open until the test ends, as in a forgotten psql session. */
export async function holdLocks(server, sql, values) {
  const client = new pg.Client(server.storage.env.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(sql, values);
  return client;
}
