import { INSTAGRAM_SEARCH_LABEL } from '@crewfolk/contract/search';
import { queryOptionalRow, type Queryable } from '../core/database';
import { listCraftLineage } from './lexicon/crafts';
import { buildTerm } from './terms';
import { parseQuery } from './understanding/query';

const MAX_LABEL_COUNT = 4;

/**
 * Describes the search that led to a connection request, for example "Drummer · Pune". Every label comes
 * from the craft table, the gazetteer or the recipient's own profile, so a sender cannot pass text through it.
 */
export async function describeSearchContext(
  db: Queryable,
  queryText: string,
  recipientId: string,
): Promise<string | null> {
  if (!queryText) return null;
  const { crafts, places, hashtags, handles, links } = await parseQuery(db, queryText, null);
  const recipient = await queryOptionalRow<{ terms: string[] }>(
    db,
    'SELECT tsvector_to_array(terms) AS terms FROM users JOIN profile_terms USING (profile_number) WHERE id = $1',
    [recipientId],
  );
  const terms = new Set(recipient?.terms);

  const ownCrafts = crafts.filter(
    ({ value }) => terms.has(buildTerm('craft', value.id)) || terms.has(buildTerm('craftMention', value.id)),
  );
  const relatedCrafts = crafts.filter(({ value }) =>
    listCraftLineage(value).some(({ id }) => terms.has(buildTerm('craft', id))),
  );
  const isFromInstagram =
    links.length > 0 || handles.some(({ value }) => terms.has(buildTerm('instagramHandle', value)));
  if (isFromInstagram) return INSTAGRAM_SEARCH_LABEL;

  const labels = new Set([
    ...(ownCrafts.length > 0 ? ownCrafts : relatedCrafts).slice(0, 1).map(({ value }) => value.label),
    ...places
      .filter(({ value }) => value.type !== 'unlisted' && terms.has(buildTerm('place', value.key)))
      .slice(0, 1)
      .map(({ value }) => value.name),
    ...hashtags.filter(({ value }) => terms.has(buildTerm('hashtag', value))).map(({ value }) => `#${value}`),
  ]);
  return [...labels].slice(0, MAX_LABEL_COUNT).join(' · ') || null;
}
