// Rewrites all search terms. Run it after deploying a change to the analyser or its data files.
import { cleanEnv } from 'envalid';
import { reindexTable } from './catalog/entries';
import { ENVIRONMENT_VALIDATORS } from './core/config';
import { createDatabase, type Transaction } from './core/database';
import { createLogger } from './core/logger';
import { reindexEvents } from './events/eventIndex';
import { reindexListings } from './marketplace/listingIndex';
import { lockUsers } from './people/visibility';
import { indexProfile } from './search/profileIndex';

async function reindexUser(tx: Transaction, userId: string): Promise<void> {
  if ((await lockUsers(tx, [userId])) > 0) await indexProfile(tx, { userId });
}

const { DATABASE_URL } = cleanEnv(process.env, { DATABASE_URL: ENVIRONMENT_VALIDATORS.DATABASE_URL });
const logger = createLogger('info');
const db = createDatabase({ databaseUrl: DATABASE_URL, databasePoolSize: 1 }, logger);

await reindexTable(db, 'users', reindexUser);
await reindexListings(db);
await reindexEvents(db);
await db.end();
logger.info('search terms rewritten');
