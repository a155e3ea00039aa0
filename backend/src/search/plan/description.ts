// Turns the crafts, places and keywords of a query into steps, from strict to loose.
import type { SearchFilters } from '@crewfolk/contract/search';
import { parseCityField } from '../lexicon/cityField';
import { buildTerm, MATCH_EVERYTHING, matchAll, matchAny, matchExcept, type TermQuery } from '../terms';
import { isEnglishWord, isFrequentWord } from '../text/english';
import type { SoughtCraft } from '../understanding/description';
import type { Keyword } from '../understanding/keywords';
import type { ParsedQuery } from '../understanding/query';
import { isIndexedKeyword, listKeywordLevels, matchKeyword } from './keywordLevels';
import { formatPlaces, listRings, matchPlaces } from './rings';
import { refineStep, restrictStep, type Step } from './steps';
import { listCraftEvidence, listCraftTiers, listNearMissTiers, matchPlaceMention } from './tiers';

// Each further group doubles a tier's steps, so near misses are ranked more coarsely than matches.
const MATCH_KEYWORD_GROUP_COUNT = 3;
const NEAR_MISS_KEYWORD_GROUP_COUNT = 2;

const MAX_UNKNOWN_CRAFT_QUERY_LENGTH = 6;

/** With no place in the query, the rings around the searcher order those whom a step ranks alike. */
export function refineByHome({ places, homePlaces }: ParsedQuery, steps: Step[]): Step[] {
  if (places.length > 0 || steps.length === 0) return steps;
  const rings = listRings(homePlaces).map(({ query }) => query);
  return steps.flatMap((step) => refineStep(step, rings));
}

export function refineNearMisses(query: ParsedQuery, tiers: Step[]): Step[] {
  const levels = listKeywordLevels(query.keywords, NEAR_MISS_KEYWORD_GROUP_COUNT);
  return refineByHome(
    query,
    tiers.flatMap((tier) => refineStep(tier, levels)),
  );
}

/** "Bridal" and "for a wedding" qualify a craft; "for my cousin" does not. */
function qualifiesCraft({ word, modifiedCraft, genreId, craft }: Keyword): boolean {
  return Boolean(modifiedCraft ?? genreId ?? craft) || !isEnglishWord(word);
}

/** Ranks those who practise the craft. Within a ring, `preferences` outrank the keywords. */
export function planCraft(query: ParsedQuery, sought: SoughtCraft, preferences: TermQuery[] = []): Step[] {
  const keywords = query.keywords.filter(
    ({ modifiedCraft }) => !modifiedCraft || modifiedCraft === sought.value,
  );
  const isRankedByHome = query.places.length === 0 && query.homePlaces.length > 0;
  const leadingKeywords = isRankedByHome ? keywords.filter(qualifiesCraft) : keywords;
  const otherKeywords = keywords.filter((keyword) => !leadingKeywords.includes(keyword));
  const levels = [...preferences, ...listKeywordLevels(leadingKeywords, MATCH_KEYWORD_GROUP_COUNT)];
  const evidence = listCraftEvidence(sought);
  const anyEvidence = [matchAny(evidence)];
  const tieBreakers = [...listKeywordLevels(otherKeywords, 1).slice(-1), ...evidence];

  return listCraftTiers(sought, keywords).flatMap((tier) => [
    ...levels.flatMap((level, index) =>
      // Few people match a partial level, so splitting it further would add steps and order nobody.
      refineByHome(query, [restrictStep(tier, level)]).flatMap((step) =>
        refineStep(step, index === 0 ? anyEvidence : []),
      ),
    ),
    ...refineByHome(query, [tier]).flatMap((step) => refineStep(step, tieBreakers)),
  ]);
}

/** Keywords that may name a craft which the table lacks come ring by ring, ahead of the place alone. */
function planPlaces({ hashtags, places: soughtPlaces, keywords, words }: ParsedQuery): Step[] {
  const places = soughtPlaces.map(({ value }) => value);
  const [innerRing, ...outerRings] = listRings(places);
  if (!innerRing) return [];
  const levels = listKeywordLevels(keywords, MATCH_KEYWORD_GROUP_COUNT);
  const mentionTier = { query: matchPlaceMention(places), heading: `Also mention ${formatPlaces(places)}` };

  const mayNameCraft =
    hashtags.length === 0 &&
    words.length <= MAX_UNKNOWN_CRAFT_QUERY_LENGTH &&
    keywords.every(isIndexedKeyword) &&
    keywords.some(({ word, genreId }) => genreId !== null || !isFrequentWord(word));
  if (!mayNameCraft) {
    // A place alone does not ask for everyone in its country.
    const rings = hashtags.length > 0 ? outerRings : outerRings.slice(0, -2);
    return [innerRing, ...rings, mentionTier].flatMap((tier) => refineStep(tier, levels));
  }
  const hasKeywords = matchAll(keywords.map((keyword) => matchKeyword(keyword)));
  return [
    ...levels.map((level) => restrictStep(innerRing, level)),
    ...outerRings.map((ring) => restrictStep(ring, hasKeywords)),
    { query: hasKeywords, heading: 'Elsewhere' },
    { query: innerRing.query, heading: `Others in ${formatPlaces(places)}` },
    mentionTier,
  ];
}

/** Ranks by the prose of `query`, for one of its crafts if it has any. */
export function planDescription(query: ParsedQuery, sought: SoughtCraft | undefined): Step[] {
  const steps = sought
    ? [...planCraft(query, sought), ...refineNearMisses(query, listNearMissTiers(sought))]
    : planPlaces(query);
  const heading = steps.length > 0 ? 'Other matches' : null;
  const levels = listKeywordLevels(
    query.keywords,
    heading ? NEAR_MISS_KEYWORD_GROUP_COUNT : MATCH_KEYWORD_GROUP_COUNT,
  );
  return [
    ...steps,
    ...refineByHome(
      query,
      levels.map((level) => ({ query: level, heading })),
    ),
  ];
}

export function matchFilters({ discipline, city }: SearchFilters): TermQuery {
  return matchAll([
    ...(discipline ? [buildTerm('discipline', discipline)] : []),
    ...(city ? [matchPlaces(parseCityField(city))] : []),
  ]);
}

/** Runs `steps` without the places that the query rules out, and then again for the people in them. */
function demoteNegatedPlaces({ negatedPlaces }: ParsedQuery, steps: Step[]): Step[] {
  if (negatedPlaces.length === 0) return steps;
  const places = negatedPlaces.map(({ value }) => value);
  const isInPlaces = matchPlaces(places);
  const heading = `In ${formatPlaces(places)}`;
  return [
    ...steps.map((step) => ({ ...step, query: matchExcept(step.query, isInPlaces) })),
    ...steps.map((step) => ({ ...step, heading })),
  ];
}

/** Applies the hard limits, which are `filter` and the query's hashtags, and the places that the query rules out. */
export function limitSteps(query: ParsedQuery, steps: Step[], filter: TermQuery): Step[] {
  const required = matchAll([filter, ...query.hashtags.map(({ value }) => buildTerm('hashtag', value))]);
  const limitedSteps =
    required === MATCH_EVERYTHING ? steps : steps.map((step) => restrictStep(step, required));
  return demoteNegatedPlaces(query, limitedSteps);
}

/** Prose only ranks the holders of a hashtag, and limits alone browse, so both list everyone within the limits. */
export function planRemainder(query: ParsedQuery, hasFilter: boolean): Step[] {
  const { hashtags, handles, links, crafts, places, negatedPlaces, keywords } = query;
  const hasRankedParts = [handles, links, crafts, places, keywords].some((parts) => parts.length > 0);
  const isBrowsing = !hasRankedParts && (hasFilter || negatedPlaces.length > 0);
  if (hashtags.length === 0 && !isBrowsing) return [];
  const heading = `Others with ${hashtags.length > 1 ? 'these hashtags' : 'this hashtag'}`;
  return refineByHome(query, [{ query: MATCH_EVERYTHING, heading: hasRankedParts ? heading : null }]);
}
