// A coarser plan than people search has, because here each step is an SQL query.
import { limitSteps, planRemainder, refineByHome } from '../search/plan/description';
import { isIndexedKeyword, listAllSpellings, matchKeyword } from '../search/plan/keywordLevels';
import { listRings } from '../search/plan/rings';
import { buildSteps, restrictStep, type Step } from '../search/plan/steps';
import { listCraftTiers, listNearMissTiers, matchPlaceMention } from '../search/plan/tiers';
import { formatTsquery, MATCH_EVERYTHING, matchAll, matchAny, type TermQuery } from '../search/terms';
import type { Keyword } from '../search/understanding/keywords';
import type { ParsedQuery } from '../search/understanding/query';

const NEAR_MISS = { heading: 'Close matches' };

/** Returns two conditions: all of the keywords, and any of them in any spelling. */
function listKeywordConditions(keywords: Keyword[]): TermQuery[] {
  const indexed = keywords.filter(isIndexedKeyword);
  if (indexed.length === 0) return [];
  return [
    matchAll(indexed.map((keyword) => matchKeyword(keyword))),
    matchAny(indexed.map((keyword) => matchKeyword(keyword, listAllSpellings(keyword)))),
  ];
}

function mergeSteps(steps: Step[]): TermQuery {
  return matchAny(steps.map(({ query }) => query));
}

/** Several crafts share their steps, except that the nearest ring lists them one after another. */
function planCrafts(query: ParsedQuery): Step[] {
  const { crafts, keywords } = query;
  const tierLists = crafts.map((craft) => [...listCraftTiers(craft, keywords), ...listNearMissTiers(craft)]);
  const tierCount = Math.max(...tierLists.map((tiers) => tiers.length));
  const [fullTiers = [], ...laterTiers] = Array.from({ length: tierCount }, (_value, index) =>
    tierLists.flatMap((tiers) => tiers[index] ?? []),
  );
  const anyCraftStep = { query: mergeSteps(fullTiers), heading: null };
  const keywordSteps = listKeywordConditions(keywords).map((condition) =>
    restrictStep(anyCraftStep, condition),
  );
  return [
    ...refineByHome(query, keywordSteps),
    ...fullTiers.flatMap((tier) => refineByHome(query, [tier]).slice(0, 1)),
    ...refineByHome(query, [anyCraftStep]),
    ...laterTiers.map((tiers) => ({ query: mergeSteps(tiers), ...NEAR_MISS })),
  ];
}

function planPlaces({ places: soughtPlaces, keywords, hashtags }: ParsedQuery): Step[] {
  const places = soughtPlaces.map(({ value }) => value);
  const [innerRing, ...outerRings] = listRings(places);
  if (!innerRing) return [];
  const mentionStep = { query: matchPlaceMention(places), ...NEAR_MISS };
  const conditions = listKeywordConditions(keywords);
  const [hasKeywords] = conditions;
  // A place alone does not ask for its far rings.
  if (!hasKeywords)
    return [innerRing, ...(hashtags.length > 0 ? outerRings : outerRings.slice(0, -2)), mentionStep];
  return [
    ...conditions.map((condition) => restrictStep(innerRing, condition)),
    ...outerRings.map((ring) => restrictStep(ring, hasKeywords)),
    { query: hasKeywords, ...NEAR_MISS },
    { query: innerRing.query, ...NEAR_MISS },
    mentionStep,
  ];
}

function planProse(query: ParsedQuery): Step[] {
  const steps = query.crafts.length > 0 ? planCrafts(query) : planPlaces(query);
  const conditions = listKeywordConditions(query.keywords);
  if (steps.length > 0) return [...steps, ...buildSteps(conditions.slice(-1), NEAR_MISS)];
  return refineByHome(
    query,
    conditions.map((condition) => ({ query: condition, heading: null })),
  );
}

/** A repeated step matches nothing new, but costs a query. */
function removeRepeatedSteps(steps: Step[]): Step[] {
  const tsqueries = steps.map(({ query }) => formatTsquery(query));
  return steps.filter((_step, index) => tsqueries.indexOf(tsqueries[index] ?? '') === index);
}

export function planCatalogSearch(query: ParsedQuery, filter: TermQuery): Step[] {
  const steps = [
    ...planProse(query),
    ...planRemainder(query, filter !== MATCH_EVERYTHING || query.budget !== null),
  ];
  return removeRepeatedSteps(limitSteps(query, steps, filter));
}
