// Rewrites all search terms and repairs the posting lists. Servers can keep running meanwhile.
import { cleanEnv } from 'envalid';
import pg from 'pg';
import { ENVIRONMENT_VALIDATORS } from './core/config';
import { buildClientConfig, createDatabase, executeSql } from './core/database';
import { createLogger } from './core/logger';
import { EVENT_INDEX } from './events/eventIndex';
import { LISTING_INDEX } from './marketplace/listingIndex';
import { PROFILE_INDEX } from './search/indexing/profiles';
import { reindexAllRows } from './search/indexing/reindex';

const { DATABASE_URL } = cleanEnv(process.env, { DATABASE_URL: ENVIRONMENT_VALIDATORS.DATABASE_URL });
const logger = createLogger('info');
const db = createDatabase({ databaseUrl: DATABASE_URL, databasePoolSize: 1 }, logger);

/** Reads every posting, so it uses a connection without the pool's statement timeout. */
async function listWrongPostings(): Promise<{ profileNumber: number; terms: string[] }[]> {
  const client = new pg.Client(buildClientConfig(DATABASE_URL));
  await client.connect();
  const { rows } = await client
    .query<{ profileNumber: number; terms: string[] }>(
      'SELECT profile_number AS "profileNumber", array_agg(term) AS terms FROM wrong_postings GROUP BY 1',
    )
    .finally(() => client.end());
  return rows;
}

for (const index of [PROFILE_INDEX, LISTING_INDEX, EVENT_INDEX]) await reindexAllRows(db, index);
const wrongPostings = await listWrongPostings();
for (const { profileNumber, terms } of wrongPostings)
  await executeSql(db, 'SELECT repair_postings($1, $2)', [profileNumber, terms]);
await db.end();
logger.info({ repairedProfileCount: wrongPostings.length }, 'search index rewritten');
