// "Like @x" asks for other people of x's crafts, those who share x's hashtags first.
import type { PublicProfile } from '@crewfolk/contract/people';
import { listOwnCrafts } from '../indexing/profiles';
import { parseHashtag } from '../lexicon/compoundHashtags';
import { isKindOf } from '../lexicon/crafts';
import { buildTerm, buildTerms, matchAll, matchAny, matchExcept, type TermQuery } from '../terms';
import type { SoughtCraft } from '../understanding/description';
import type { ParsedQuery } from '../understanding/query';
import { planCraft } from './description';
import type { Step } from './steps';

const MAX_CRAFT_COUNT = 3;
const MAX_HASHTAG_COUNT = 15;

/** Conditions for sharing at least two of the examples' hashtags, and at least one. */
function listSharedHashtagLevels(examples: PublicProfile[]): TermQuery[] {
  // "#drummer" says no more than the craft does.
  const hashtags = [...new Set(examples.flatMap((example) => example.hashtags))].filter(
    (hashtag) => parseHashtag(hashtag).craftPhrase?.modifier !== '',
  );
  const terms = buildTerms('hashtag', hashtags.slice(0, MAX_HASHTAG_COUNT));
  const pairs = terms.slice(1).map((term, index) => matchAll([term, matchAny(terms.slice(0, index + 1))]));
  return [matchAny(pairs), matchAny(terms)];
}

/** A craft in the query narrows the examples' crafts, and follows them: "musicians like @x". */
function listExampleCrafts(
  { crafts: [typed], places }: ParsedQuery,
  examples: PublicProfile[],
): SoughtCraft[] {
  const crafts = [...new Set(examples.flatMap(listOwnCrafts))]
    .filter((craft) => !typed || (craft !== typed.value && isKindOf(craft, typed.value)))
    .slice(0, MAX_CRAFT_COUNT)
    .map((value) => ({ value, words: [], places, start: 0, end: 0, modifierStart: 0 }));
  return typed ? [...crafts, typed] : crafts;
}

export function planSimilarPeople(query: ParsedQuery, examples: PublicProfile[]): Step[] {
  const levels = listSharedHashtagLevels(examples);
  const isExample = matchAny(examples.map(({ handle }) => buildTerm('handle', handle)));
  return listExampleCrafts(query, examples)
    .flatMap((craft) => planCraft(query, craft, levels))
    .map((step) => ({ ...step, query: matchExcept(step.query, isExample) }));
}
