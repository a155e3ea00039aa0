// A brief can mention several crafts and cities. These rules pick the ones that it asks for.
import type { City } from './cities';
import { listImpliedCraftIds, type CraftPhrase } from './crafts';
import type { PhraseMatch } from './phraseIndex';
import { getPrecedingWords, type Token } from './tokens';

export type CraftMatch = PhraseMatch<CraftPhrase>;
export type CityMatch = PhraseMatch<City>;

const MAX_CREW_SIZE = 6;
export const MAX_CITY_COUNT = 4;
const MAX_TERSE_QUERY_LENGTH = 3;

/** Matches words that end in `cue`, or in `cue` and one adjective. */
function buildCuePattern(cue: string): RegExp {
  return new RegExp(
    String.raw`\b(?:${cue})(?: an?| the)?(?: (?!look|need|seek|search|want|hiring|missing|after)\S+)?$`,
  );
}

// "I'm a director" describes the asker; "for a singer" and "our DJ" describe the job.
const SELF_DESCRIPTION_CUE = buildCuePattern('im|i am|we are|were');
const CONTEXT_CUE = buildCuePattern(
  '(?<!(?:looking|look|searching|search|recommendations?) )for|as|with|my|our|not|no',
);
const REQUEST_WORD =
  /^(?:needs?|looking|seeking|searching|wants?|hire|hiring|recommend|any|(?:any|some)(?:one|body))$/;

const LOCATION_CUE = /\b(?:in|at|near|around|en|em)(?: (?:north|south|east|west|central|downtown))?$/;
const LOCATION_POSTPOSITION = /^(?:mein|में|based)$/;
const OTHER_LOCATION_CUE = /\b(?:not|not in|outside|from)$/;
const LIST_SEPARATOR = /[,&+/;]|\b(?:and|or|plus|aur)\b|और/;

export function hasLocationCue(tokens: Token[], startIndex: number, endIndex = startIndex + 1): boolean {
  return (
    LOCATION_CUE.test(getPrecedingWords(tokens, startIndex, 2)) ||
    LOCATION_POSTPOSITION.test(tokens[endIndex]?.word ?? '')
  );
}

/** Applies each filter in turn, skipping any that would leave nothing. */
function narrowItems<Item>(items: Item[], filters: ((item: Item) => boolean)[]): Item[] {
  return filters.reduce((rest, filter) => (rest.some(filter) ? rest.filter(filter) : rest), items);
}

/** Whether the two matches are items of one list, with at most `maxGap` words between them. */
function areListed(
  tokens: Token[],
  first: PhraseMatch<unknown>,
  second: PhraseMatch<unknown>,
  maxGap: number,
): boolean {
  const [left, right] = first.startIndex < second.startIndex ? [first, second] : [second, first];
  const gapTokens = tokens.slice(left.endIndex, right.startIndex);
  if (first === second || gapTokens.length > maxGap) return false;
  const gapText = gapTokens.map((token) => token.separator + token.word).join('');
  return LIST_SEPARATOR.test(gapText + (tokens[right.startIndex]?.separator ?? ''));
}

function findRequestIndex(tokens: Token[]): number {
  return tokens.findIndex(({ word }) => REQUEST_WORD.test(word));
}

/** Whether the match is the asker's own craft, in a brief that asks for someone. */
export function isSelfDescription(tokens: Token[], match: CraftMatch): boolean {
  const requestIndex = findRequestIndex(tokens);
  if (requestIndex < 0 || !match.entry.isName) return false;
  // "Singer here, need a guitarist", but not "any singer here?".
  if (tokens[match.endIndex]?.word === 'here' && requestIndex > match.endIndex) return true;
  return SELF_DESCRIPTION_CUE.test(getPrecedingWords(tokens, match.startIndex, 4));
}

function isKindOf(match: CraftMatch, other: CraftMatch): boolean {
  return listImpliedCraftIds(match.entry.craft).includes(other.entry.craft.id);
}

/** In "dance photography" the first craft only qualifies the second. */
function qualifiesNextCraft(tokens: Token[], match: CraftMatch, matches: CraftMatch[]): boolean {
  const next = matches.find(({ startIndex }) => startIndex === match.endIndex);
  return (
    next !== undefined && /^[ -]$/.test(tokens[next.startIndex]?.separator ?? '') && !isKindOf(match, next)
  );
}

/** Returns the crafts being sought: several for a crew ("drummer, dop and mua"), otherwise at most one. */
export function selectCrafts(tokens: Token[], matches: CraftMatch[]): CraftMatch[] {
  const requestIndex = findRequestIndex(tokens);
  const sought = narrowItems(
    matches.filter((match) => !isSelfDescription(tokens, match)),
    [(match) => !CONTEXT_CUE.test(getPrecedingWords(tokens, match.startIndex, 5))],
  );
  const anchors = narrowItems(sought, [
    (match) => match.entry.isName,
    (match) => match.startIndex > requestIndex,
    (match) => sought.length > 2 || !qualifiesNextCraft(tokens, match, sought),
  ]).filter((match, index) => match.entry.isName || index === 0);

  const candidates = sought
    .filter((match) => anchors.some((anchor) => anchor === match || areListed(tokens, anchor, match, 1)))
    // "Dancer, kathak" names one craft twice; the narrower or earlier match stays.
    .filter((match, index, all) =>
      all.every((other, otherIndex) =>
        other.entry.craft === match.entry.craft ? otherIndex >= index : !isKindOf(other, match),
      ),
    );
  const [first, second] = candidates;
  const isCrew = candidates.length > 2 || (first && second && areListed(tokens, first, second, Infinity));
  return candidates.slice(0, isCrew ? MAX_CREW_SIZE : 1);
}

/** Prefers cities after "in" or "near", and those listed with them, to others that the text mentions. */
export function selectCities(tokens: Token[], matches: CityMatch[]): CityMatch[] {
  const isCued = (match: CityMatch): boolean => hasLocationCue(tokens, match.startIndex, match.endIndex);
  const sought = narrowItems(matches, [
    (match) => !OTHER_LOCATION_CUE.test(getPrecedingWords(tokens, match.startIndex, 2)),
  ]);
  // "Nice photographer" names no city, but "photographer nice" does.
  const isUnambiguous = ({ entry, isPlural, endIndex }: CityMatch): boolean =>
    !isPlural &&
    (!entry.isCommonWord || (endIndex === tokens.length && tokens.length <= MAX_TERSE_QUERY_LENGTH));
  const cued = sought.filter(isCued);
  return sought
    .filter((match) =>
      cued.length > 0
        ? cued.some((anchor) => anchor === match || areListed(tokens, anchor, match, 2))
        : isUnambiguous(match),
    )
    .slice(0, MAX_CITY_COUNT);
}
