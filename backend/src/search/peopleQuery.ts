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

export type RankedPerson = PersonCard & SortKey;

const BAND_COUNT = 12;
const FIRST_SORT_KEY: SortKey = { stepIndex: 0, popularity: 99, id: NIL_UUID };
const CURSOR_PATTERN = new RegExp(String.raw`^(\d{1,3})\.(\d{1,2})\.(${UUID_PATTERN})$`);

/** A subquery for the card of the user with id `userId`. It is empty if the viewer `$1` must not find them. */
export function buildResultCardSql(userId: string): string {
  return `SELECT ${PERSON_CARD_COLUMNS} FROM users u WHERE u.id = ${userId} AND u.id <> $1 AND ${USER_IS_VISIBLE} OFFSET 0`;
}

// Each probe is one step in one band. The lateral join can only run as a nested loop, so probes run in
// order and stop at the LIMIT; a test compares the result with a brute-force scan.
const PEOPLE_QUERY = `
  SELECT probe / ${BAND_COUNT} AS "stepIndex", hit.popularity, person.*
  FROM generate_series($3::int * ${BAND_COUNT} + get_search_band($4, $5), cardinality($2::tsquery[]) * ${BAND_COUNT} - 1) AS probe
  CROSS JOIN LATERAL (
    SELECT s.user_id, s.popularity FROM user_search s
    WHERE s.band = probe % ${BAND_COUNT} AND s.terms @@ $2[probe / ${BAND_COUNT} + 1]
      AND NOT s.terms @@ ANY($2[:probe / ${BAND_COUNT}])
      AND (probe / ${BAND_COUNT}, -s.popularity, s.user_id) > ($3, -$4, $5)
    ORDER BY s.popularity DESC, s.user_id
  ) hit
  CROSS JOIN LATERAL (${buildResultCardSql('hit.user_id')}) person
  LIMIT $6`;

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
  ]);
}
