import { executeSql, runTransaction, type Transaction } from '../core/database';
import type { Job } from '../core/jobs';
import { NEWEST_FIRST, REFERENCE_TIME, SOONEST_FIRST } from './catalog';

const BAND_EXPRESSIONS = {
  listing_search: NEWEST_FIRST.buildBandSql('sort_at'),
  event_search: SOONEST_FIRST.buildBandSql('sort_at'),
};

/** Advances the reference time by one hour, which bounds the rows moved. Returns `false` if it is current. */
async function advanceBands(tx: Transaction): Promise<boolean> {
  // Blocks writers but not readers, so no entry is banded by the previous reference time.
  await executeSql(tx, 'LOCK TABLE listing_search, event_search IN SHARE ROW EXCLUSIVE MODE');
  const advancedCount = await executeSql(
    tx,
    `UPDATE catalog_clock SET reference_at = reference_at + interval '1 hour'
     WHERE reference_at + interval '1 hour' <= now()`,
  );
  if (advancedCount === 0) return false;

  for (const [table, band] of Object.entries(BAND_EXPRESSIONS)) {
    await executeSql(tx, `UPDATE ${table} SET band = ${band} WHERE band <> ${band}`);
  }
  await executeSql(tx, `DELETE FROM event_search WHERE sort_at <= ${REFERENCE_TIME}`);
  return true;
}

/** Keeps the early bands small as time passes. Results are the same, only slower, while it is overdue. */
export const advanceBandsJob: Job<unknown> = {
  name: 'advance_catalog_bands',
  schedule: '1 * * * *',
  async run({ db }, _payload, signal) {
    let hasAdvanced = true;
    while (hasAdvanced && !signal.aborted) hasAdvanced = await runTransaction(db, advanceBands);
  },
};
