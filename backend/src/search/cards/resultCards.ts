import type { PersonCard, Relationship } from '@crewfolk/contract/people';
import type { PersonResult } from '@crewfolk/contract/search';
import type { UserContext } from '../../core/context';
import { queryRow } from '../../core/database';
import { CARD_PROFILE_COLUMNS, THUMBNAILS_QUERY } from '../../people/columns';
import { RELATIONSHIP_JSON } from '../../people/relationship';
import { USER_IS_VISIBLE } from '../../people/visibility';
import type { Highlighter } from './highlights';

export type ResultCard = Omit<PersonResult, 'section'>;
type CardProfile = Omit<PersonCard, 'relationship'>;

/** A query for one JSON array: the value of the scalar subquery `itemQuery` for each profile number `hit` in `$2`. */
function buildItemsQuery(itemQuery: string): string {
  return `SELECT to_json(ARRAY(
    SELECT (${itemQuery}) FROM unnest($2::integer[]) WITH ORDINALITY AS hits(hit, index) ORDER BY index)) AS items`;
}

const PROFILES_QUERY = buildItemsQuery(`
  SELECT profile FROM (
    SELECT ${CARD_PROFILE_COLUMNS}, (${THUMBNAILS_QUERY} LIMIT 1) AS thumbnail
    FROM users u WHERE u.profile_number = hit AND ${USER_IS_VISIBLE}) profile`);

const RELATIONSHIPS_QUERY = buildItemsQuery(
  `SELECT ${RELATIONSHIP_JSON} FROM users u WHERE u.profile_number = hit`,
);

/** Returns the cards of those `profileNumbers` that the viewer can see, by profile number and in that order. */
export async function loadResultCards(
  { db, viewerId }: UserContext,
  profileNumbers: number[],
  highlightPerson: Highlighter,
): Promise<Map<number, ResultCard>> {
  const cards = new Map<number, ResultCard>();
  if (profileNumbers.length === 0) return cards;
  const queryItems = async <Item>(sql: string): Promise<(Item | null)[]> =>
    (await queryRow<{ items: (Item | null)[] }>(db, sql, [viewerId, profileNumbers])).items;

  // Relationships take longest, so profiles are read and highlighted meanwhile.
  const [relationships, profiles] = await Promise.all([
    queryItems<Relationship>(RELATIONSHIPS_QUERY),
    queryItems<CardProfile>(PROFILES_QUERY).then((items) =>
      items.map((profile) => profile && Object.assign(profile, { matches: highlightPerson(profile) })),
    ),
  ]);
  for (const [index, profileNumber] of profileNumbers.entries()) {
    const [profile, relationship] = [profiles[index], relationships[index]];
    if (profile && relationship) cards.set(profileNumber, Object.assign(profile, { relationship }));
  }
  return cards;
}
