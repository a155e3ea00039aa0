// Rewrites all search terms. Run it after deploying a change to the analyser or its data files.
import { cleanEnv } from 'envalid';
import { ENVIRONMENT_VALIDATORS } from './core/config';
import { createDatabase, queryRows, runTransaction } from './core/database';
import { createLogger } from './core/logger';
import { NIL_UUID } from './core/pagination';
import { reindexEvents } from './events/eventIndex';
import { reindexListings } from './marketplace/listingIndex';
import { lockUsers } from './people/visibility';
import { indexProfile } from './search/profileIndex';

const BATCH_SIZE = 100;

const { DATABASE_URL } = cleanEnv(process.env, { DATABASE_URL: ENVIRONMENT_VALIDATORS.DATABASE_URL });
const logger = createLogger('info');
const db = createDatabase({ databaseUrl: DATABASE_URL, databasePoolSize: 4 }, logger);

function reindexUser({ id }: { id: string }): Promise<void> {
  return runTransaction(db, async (tx) => {
    if ((await lockUsers(tx, [id])) > 0) await indexProfile(tx, { userId: id });
  });
}

let lastId: string | undefined = NIL_UUID;
while (lastId) {
  const users: { id: string }[] = await queryRows(
    db,
    'SELECT id FROM users WHERE id > $1 ORDER BY id LIMIT $2',
    [lastId, BATCH_SIZE],
  );
  await Promise.all(users.map(reindexUser));
  lastId = users.at(-1)?.id;
}
await reindexListings(db);
await reindexEvents(db);
await db.end();
logger.info('search terms rewritten');
