import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { buildClientConfig } from './core/database';
import { createWorkerLogger } from './core/jobs';

// This file and the bundle in dist/ are at the same depth, so one relative path serves both.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the pending migrations, or the first `maxCount` of them. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
  maxCount = Infinity,
): Promise<void> {
  const client = new pg.Client(buildClientConfig(databaseUrl));
  await client.connect();
  try {
    // Servers that start together migrate one at a time. Closing the connection releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('crewfolk_migrations'))");
    await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      count: maxCount,
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      logger,
    });
  } finally {
    await client.end();
  }
}
