// Orders documents by the keywords that they match.
import { buildTerm, buildTerms, matchAll, matchAny, type TermQuery } from '../terms';
import { isFrequentWord } from '../text/english';
import { listNumberForms } from '../text/tokens';
import type { Keyword } from '../understanding/keywords';

const MODIFIER_WEIGHT = 6;
const DEFAULT_WEIGHT = 5;
const FREQUENT_WORD_WEIGHT = 3;
// A number in a brief is usually a quantity or a date.
const NUMBER_WEIGHT = 1;

export function listAllSpellings({ forms, completions, corrections }: Keyword): string[] {
  return [...new Set([...forms, ...completions, ...corrections])];
}

/** The word's forms where documents use it; otherwise its completions; otherwise its corrections. */
function listBestSpellings({ forms, completions, corrections }: Keyword): string[] {
  return [forms, completions, corrections].find((spellings) => spellings.length > 0) ?? [];
}

/** The terms that stand for the keyword without being one of its spellings. */
function listSynonymTerms({ craft, genreId, joinedWord }: Keyword): string[] {
  return [
    ...(joinedWord ? buildTerms('word', listNumberForms(joinedWord)) : []),
    ...(craft ? [buildTerm('craft', craft.id)] : []),
    ...(genreId ? [buildTerm('genre', genreId)] : []),
  ];
}

export function isIndexedKeyword(keyword: Keyword): boolean {
  return listBestSpellings(keyword).length > 0 || listSynonymTerms(keyword).length > 0;
}

export function matchKeyword(keyword: Keyword, spellings = listBestSpellings(keyword)): TermQuery {
  return matchAny([...buildTerms('word', spellings), ...listSynonymTerms(keyword)]);
}

/** Leaves out synonyms, forms that only share a stem ("animal", "animation"), and towns that are only mentioned. */
function matchKeywordStrictly(keyword: Keyword): TermQuery {
  const spellings = listBestSpellings(keyword);
  const typedForms = listNumberForms(keyword.word).filter((word) => spellings.includes(word));
  if (typedForms.length > 0 && !keyword.joinedWord) return matchAny(buildTerms('word', typedForms));
  return keyword.hasPlaceCue && spellings.length > 0
    ? matchAny(buildTerms('townWord', spellings))
    : matchKeyword(keyword);
}

/** In a small community a chatty word can be as rare as a telling one, so English frequency counts too. */
function getWeight({ word, modifiedCraft, genreId }: Keyword): number {
  if (modifiedCraft) return MODIFIER_WEIGHT;
  if (/^\d+$/.test(word)) return NUMBER_WEIGHT;
  return isFrequentWord(word) && !genreId ? FREQUENT_WORD_WEIGHT : DEFAULT_WEIGHT;
}

/** Lists the non-empty subsets of `items`, those with earlier items first. */
function listSubsets<Item>(items: Item[]): Item[][] {
  return items
    .reduceRight<Item[][]>((rest, item) => [...rest.map((subset) => [item, ...subset]), ...rest], [[]])
    .slice(0, -1);
}

/** Ranks every subset of `groupCount` groups: one for each leading keyword, and one for all the rest. */
function listSubsetLevels(keywords: Keyword[], groupCount: number): TermQuery[] {
  const groups = keywords.slice(0, groupCount).map((keyword, index) => {
    const members = index === groupCount - 1 ? keywords.slice(index) : [keyword];
    return { weight: getWeight(keyword), condition: matchAny(members.map((member) => matchKeyword(member))) };
  });
  const sumWeights = (subset: typeof groups): number => subset.reduce((sum, { weight }) => sum + weight, 0);
  return listSubsets(groups)
    .sort((first, second) => sumWeights(second) - sumWeights(first))
    .map((subset) => matchAll(subset.map(({ condition }) => condition)));
}

/** Returns levels from strict to loose. Each unit of `groupCount` doubles their number. */
export function listKeywordLevels(keywords: Keyword[], groupCount: number): TermQuery[] {
  const sorted = keywords
    .filter(isIndexedKeyword)
    .sort(
      (first, second) =>
        getWeight(second) - getWeight(first) ||
        Number(second.forms.length > 0) - Number(first.forms.length > 0) ||
        first.documentCount - second.documentCount,
    );
  const [fullLevel, ...partialLevels] = listSubsetLevels(sorted, groupCount);
  if (!fullLevel) return [];
  if (sorted.length > groupCount) return [fullLevel, ...partialLevels];

  const strictLevel = matchAll(sorted.map(matchKeywordStrictly));
  const hasOtherSpellings = sorted.some(
    (keyword) => listAllSpellings(keyword).length > listBestSpellings(keyword).length,
  );
  if (!hasOtherSpellings) return [strictLevel, fullLevel, ...partialLevels];
  const looseMatches = sorted.map((keyword) => matchKeyword(keyword, listAllSpellings(keyword)));
  return [strictLevel, fullLevel, matchAll(looseMatches), ...partialLevels, matchAny(looseMatches)];
}
