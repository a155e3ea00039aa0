// A brief can mention several crafts and cities. These rules pick the ones that it asks for.
import type { City } from './cities';
import { listCraftLineage, type CraftPhrase } from './crafts';
import type { PhraseMatch } from './phraseIndex';
import { getPrecedingWords, type Token } from './tokens';

export type CraftMatch = PhraseMatch<CraftPhrase>;
export type CityMatch = PhraseMatch<City>;

const MAX_CREW_SIZE = 6;

// "I'm a director" and "for a singer" describe the asker or the job.
const CONTEXT_CUE =
  /\b(?:(?:im|i am|we are|were|as)(?: an?)?|(?<!(?:looking|look|searching|search) )for(?: an?| the)?|my|our)(?: (?!looking|need|seeking|hiring)\S+)?$/;
const LOCATION_CUE = /\b(?:in|at|near|around|en|em)$/;
const LIST_SEPARATOR = /[,&+/;]|\b(?:and|or|plus|aur)\b|और/;

export function hasLocationCue(tokens: Token[], index: number): boolean {
  return LOCATION_CUE.test(getPrecedingWords(tokens, index, 1));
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
  const gapText =
    gapTokens.map((token) => token.separator + token.word).join('') +
    (tokens[right.startIndex]?.separator ?? '');
  return first !== second && gapTokens.length <= maxGap && LIST_SEPARATOR.test(gapText);
}

/** Returns the crafts being sought: several for a crew ("drummer, dop and mua"), otherwise at most one. */
export function selectCrafts(tokens: Token[], matches: CraftMatch[]): CraftMatch[] {
  const sought = matches.filter((match) => !CONTEXT_CUE.test(getPrecedingWords(tokens, match.startIndex, 5)));
  const isName = (match: CraftMatch): boolean => match.entry.isName;
  const anchors =
    [sought.filter(isName), sought.slice(0, 1), matches.filter(isName), matches.slice(0, 1)].find(
      (list) => list.length > 0,
    ) ?? [];

  const candidates = matches
    .filter((match) =>
      anchors.some(
        (anchor) => anchor === match || (sought.includes(match) && areListed(tokens, anchor, match, 1)),
      ),
    )
    // "Dancer, kathak" names one craft twice; the narrower or earlier match stays.
    .filter((match, index, all) =>
      all.every((other, otherIndex) =>
        other.entry.craft === match.entry.craft
          ? otherIndex >= index
          : !listCraftLineage(other.entry.craft).includes(match.entry.craft),
      ),
    );
  const [first, second] = candidates;
  const isCrew = candidates.length > 2 || (first && second && areListed(tokens, first, second, Infinity));
  return candidates.slice(0, isCrew ? MAX_CREW_SIZE : 1);
}

/** Prefers cities after "in" or "near", and those listed with them, to others that the text mentions. */
export function selectCities(tokens: Token[], matches: CityMatch[]): CityMatch[] {
  const cued = matches.filter((match) => hasLocationCue(tokens, match.startIndex));
  if (cued.length > 0) {
    return matches.filter((match) =>
      cued.some((anchor) => anchor === match || areListed(tokens, anchor, match, 2)),
    );
  }
  return matches.filter((match) => !match.entry.isCommonWord && !match.isPlural);
}
