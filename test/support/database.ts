import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  dropDatabase,
  ensureDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/database';

/** Creates an empty database and media directory, as the environment variables that name them. */
export async function createStorage() {
  const DATABASE_URL = replaceDatabaseName(getDevDatabaseUrl(), `crewfolk_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(DATABASE_URL);
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'crewfolk-media-'));
  return {
    env: { DATABASE_URL, MEDIA_DIR },
    async destroy() {
      await dropDatabase(DATABASE_URL);
      await rm(MEDIA_DIR, { recursive: true, force: true });
    },
  };
}
