// Rewrites all search terms and repairs the posting lists and the vocabulary. Servers can keep running meanwhile.
import { cleanEnv } from 'envalid';
import pg from 'pg';
import { ENVIRONMENT_VALIDATORS } from './core/config';
import { buildClientConfig, createDatabase } from './core/database';
import { createLogger } from './core/logger';
import { EVENT_INDEX } from './events/eventIndex';
import { LISTING_INDEX } from './marketplace/listingIndex';
import { PROFILE_INDEX } from './search/indexing/profiles';
import { reindexAllRows } from './search/indexing/reindex';

const { DATABASE_URL } = cleanEnv(process.env, { DATABASE_URL: ENVIRONMENT_VALIDATORS.DATABASE_URL });
const logger = createLogger('info');
const db = createDatabase({ databaseUrl: DATABASE_URL, databasePoolSize: 1 }, logger);

/** Each row that `findSql` selects holds the parameters of one run of `repairSql`. */
const REPAIRS = [
  {
    name: 'postings',
    findSql: 'SELECT profile_number, array_agg(term) FROM wrong_postings GROUP BY 1',
    repairSql: 'SELECT repair_postings($1, $2)',
  },
  {
    name: 'counted hashtags',
    findSql: 'SELECT profile_number FROM wrong_hashtag_profiles',
    repairSql: 'SELECT recount_hashtags($1)',
  },
  {
    name: 'vocabulary counts',
    findSql: 'SELECT term, delta FROM wrong_vocabulary_counts',
    repairSql: 'SELECT add_vocabulary_counts(jsonb_build_object($1::text, $2::integer))',
  },
];

/** Reads whole tables, so it uses a connection without the pool's statement timeout. */
async function repairIndex(): Promise<void> {
  const client = new pg.Client(buildClientConfig(DATABASE_URL));
  await client.connect();
  try {
    // Two commands at once would add each delta twice. Closing the connection releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('crewfolk_index_repair'))");
    for (const { name, findSql, repairSql } of REPAIRS) {
      const { rows } = await client.query({ text: findSql, rowMode: 'array' });
      for (const values of rows) await client.query(repairSql, values);
      logger.info({ repairCount: rows.length }, `${name} checked`);
    }
  } finally {
    await client.end();
  }
}

for (const index of [PROFILE_INDEX, LISTING_INDEX, EVENT_INDEX]) await reindexAllRows(db, index);
await db.end();
await repairIndex();
logger.info('search index rewritten');
