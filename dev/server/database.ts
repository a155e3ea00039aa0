import { userInfo } from 'node:os';
import { ConfigError } from '@crewfolk/backend/core/config';
import { buildClientConfig } from '@crewfolk/backend/core/database';
import pg from 'pg';

const UNKNOWN_DATABASE = '3D000';

export function getDevDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${user}@localhost:5432/crewfolk_dev`;
}

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client(buildClientConfig(databaseUrl));
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Creates the database unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT').catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
      const sql = `CREATE DATABASE ${getQuotedName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`;
      return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(
      `Cannot use PostgreSQL (${message || code}).\n` +
        'Start it, or set DATABASE_URL to a server where you may create databases, for example:\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/crewfolk_dev',
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
