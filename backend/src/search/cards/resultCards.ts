import type { Relationship } from '@crewfolk/contract/people';
import type { PersonResult } from '@crewfolk/contract/search';
import type { UserContext } from '../../core/context';
import { queryRow } from '../../core/database';
import { RELATIONSHIP_JSON } from '../../people/relationship';
import { USER_IS_VISIBLE } from '../../people/visibility';
import type { Craft } from '../lexicon/crafts';
import type { Highlighter } from './highlights';
import { buildCards, CARD_COLUMNS, type CardRow } from './personCards';

export type ResultCard = Omit<PersonResult, 'section'>;

/** What a search points out on its cards. */
export interface CardEmphasis {
  highlightPerson: Highlighter;
  soughtCrafts: Craft[];
}

/** A query for one JSON array: the value of the scalar subquery `itemQuery` for each profile number `hit` in `$2`. */
function buildItemsQuery(itemQuery: string): string {
  return `SELECT to_json(ARRAY(
    SELECT (${itemQuery}) FROM unnest($2::integer[]) WITH ORDINALITY AS hits(hit, index) ORDER BY index)) AS items`;
}

const PROFILES_QUERY = buildItemsQuery(
  `SELECT profile FROM (SELECT ${CARD_COLUMNS} FROM users u WHERE u.profile_number = hit AND ${USER_IS_VISIBLE}) profile`,
);

const RELATIONSHIPS_QUERY = buildItemsQuery(
  `SELECT ${RELATIONSHIP_JSON} FROM users u WHERE u.profile_number = hit`,
);

/** Returns the cards of those `profileNumbers` that the viewer can see, by profile number and in that order. */
export async function loadResultCards(
  context: UserContext,
  profileNumbers: number[],
  { highlightPerson, soughtCrafts }: CardEmphasis,
): Promise<Map<number, ResultCard>> {
  const cards = new Map<number, ResultCard>();
  if (profileNumbers.length === 0) return cards;
  const queryItems = async <Item>(sql: string): Promise<(Item | null)[]> =>
    (await queryRow<{ items: (Item | null)[] }>(context.db, sql, [context.viewerId, profileNumbers])).items;

  async function loadProfiles(): Promise<(Omit<ResultCard, 'relationship'> | undefined)[]> {
    const rows = await queryItems<CardRow>(PROFILES_QUERY);
    const visibleCards = await buildCards(
      context,
      rows.filter((row) => row !== null),
      soughtCrafts,
    );
    const profiles = visibleCards.map((card) => Object.assign(card, { matches: highlightPerson(card) }));
    return rows.map((row) => (row ? profiles.shift() : undefined));
  }

  const [relationships, profiles] = await Promise.all([
    queryItems<Relationship>(RELATIONSHIPS_QUERY),
    loadProfiles(),
  ]);
  for (const [index, profileNumber] of profileNumbers.entries()) {
    const [profile, relationship] = [profiles[index], relationships[index]];
    if (profile && relationship) cards.set(profileNumber, Object.assign(profile, { relationship }));
  }
  return cards;
}
