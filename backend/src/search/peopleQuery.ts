import type { PersonCard } from '@crewfolk/contract/people';
import { UUID_PATTERN } from '@crewfolk/contract/schemas';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import { createInvalidCursorError, NIL_UUID } from '../core/pagination';
import { PERSON_CARD_COLUMNS } from '../people/columns';
import { USER_IS_VISIBLE } from '../people/visibility';
import type { CompiledStep } from './analyser/steps';

/** Results are ordered by step, then popularity descending, then id. */
interface SortKey {
  stepIndex: number;
  popularity: number;
  id: string;
}

/** Consecutive steps of one tier, or of no tier whose size can be estimated. */
interface StepGroup {
  first_step: number;
  last_step: number;
  query?: string;
  size_terms?: string[];
}

export type RankedPerson = PersonCard & SortKey;

const BAND_COUNT = 12;
// Scanning the index for one step costs about as much as reading and ranking this many rows.
const ROWS_PER_STEP = 150;
const FIRST_SORT_KEY: SortKey = { stepIndex: 0, popularity: 99, id: NIL_UUID };
const CURSOR_PATTERN = new RegExp(String.raw`^(\d{1,3})\.(\d{1,2})\.(${UUID_PATTERN})$`);

/** A subquery for the card of the user with id `userId`. It is empty if the viewer `$1` must not find them. */
export function buildResultCardSql(userId: string): string {
  return `SELECT ${PERSON_CARD_COLUMNS} FROM users u WHERE u.id = ${userId} AND u.id <> $1 AND ${USER_IS_VISIBLE} OFFSET 0`;
}

// The index scans for the `StepGroup` row `tier`, in result order. A small tier is read once and sorted.
// Any other is scanned one step and band at a time, from the cursor on, so a page reads little of it.
const SCANS_QUERY = `
  SELECT scan.* FROM (
    SELECT tier.query IS NOT NULL
      AND coalesce(sum(document_count), 0) < ${ROWS_PER_STEP} * (last_step - first_step - 1) AS is_small
    FROM search_vocabulary WHERE term = ANY(size_terms)
  ) size
  CROSS JOIN LATERAL (
    SELECT tier.query, first_step, last_step, 0 AS first_band, ${BAND_COUNT - 1} AS last_band WHERE is_small
    UNION ALL
    SELECT ($2::tsquery[])[step + 1], step, step, band, band FROM (
      SELECT probe / ${BAND_COUNT} AS step, probe % ${BAND_COUNT} AS band FROM generate_series(
        greatest(first_step * ${BAND_COUNT}, $3 * ${BAND_COUNT} + get_search_band($4, $5)),
        (last_step + 1) * ${BAND_COUNT} - 1) AS probe
    ) probes WHERE NOT is_small
  ) scan`;

// The sorted rows of the scan `scan` that follow the cursor, each with the first step that it matches.
const HITS_QUERY = `
  SELECT step, s.popularity, s.user_id FROM user_search s
  CROSS JOIN LATERAL (
    SELECT step FROM (SELECT generate_series(scan.first_step, scan.last_step) AS step) steps
    WHERE s.terms @@ $2[step + 1] LIMIT 1
  ) first_match
  WHERE s.band BETWEEN scan.first_band AND scan.last_band AND s.terms @@ scan.query
    AND NOT s.terms @@ ANY($2[:scan.first_step]) AND (step, -s.popularity, s.user_id) > ($3, -$4, $5)
  ORDER BY step, s.popularity DESC, s.user_id`;

// A lateral join can only run as a nested loop, so scans run in order and stop at the LIMIT. A test
// compares the result with a brute-force scan.
const PEOPLE_QUERY = `
  SELECT hit.step AS "stepIndex", hit.popularity, person.*
  FROM json_to_recordset($7) AS tier(first_step int, last_step int, query tsquery, size_terms text[])
  CROSS JOIN LATERAL (${SCANS_QUERY}) scan
  CROSS JOIN LATERAL (${HITS_QUERY}) hit
  CROSS JOIN LATERAL (${buildResultCardSql('hit.user_id')}) person
  LIMIT $6`;

function groupSteps(steps: CompiledStep[]): StepGroup[] {
  const groups: StepGroup[] = [];
  for (const [stepIndex, { tier }] of steps.entries()) {
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.query === tier?.query) lastGroup.last_step = stepIndex;
    else
      groups.push({
        first_step: stepIndex,
        last_step: stepIndex,
        query: tier?.query,
        size_terms: tier?.sizeTerms,
      });
  }
  return groups;
}

export function encodeSearchCursor({ stepIndex, popularity, id }: SortKey): string {
  return `${stepIndex}.${popularity}.${id}`;
}

function decodeSearchCursor(cursor: string): SortKey {
  const [, stepIndex, popularity, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!id) throw createInvalidCursorError();
  return { stepIndex: Number(stepIndex), popularity: Number(popularity), id };
}

export async function queryPeople(
  { db, viewerId }: UserContext,
  steps: CompiledStep[],
  limit: number,
  cursor?: string,
): Promise<RankedPerson[]> {
  const { stepIndex, popularity, id } = cursor ? decodeSearchCursor(cursor) : FIRST_SORT_KEY;
  if (steps.length === 0) return [];
  return queryRows(db, PEOPLE_QUERY, [
    viewerId,
    steps.map((step) => step.query),
    stepIndex,
    popularity,
    id,
    limit,
    JSON.stringify(groupSteps(steps).filter((group) => group.last_step >= stepIndex)),
  ]);
}
