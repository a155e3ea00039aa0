// A brief can mention several crafts. These rules pick the ones that it asks for.
import { isKindOf, type CraftMatch } from '../lexicon/crafts';
import { areListed, expandLists, followsCue, isCueWord, precedesCue, skipCueBackward } from '../text/cues';
import { adjoinsPrevious, startsClause, type Token } from '../text/tokens';

/** Applies each filter in turn, skipping any that would leave nothing. */
function narrowMatches(matches: CraftMatch[], filters: ((match: CraftMatch) => boolean)[]): CraftMatch[] {
  return filters.reduce((rest, filter) => (rest.some(filter) ? rest.filter(filter) : rest), matches);
}

/** Returns where the craft's noun phrase can start: at its article, with or without one adjective. */
function listPhraseStarts(tokens: Token[], { startIndex }: CraftMatch): number[] {
  const mayHaveAdjective =
    !startsClause(tokens, startIndex) &&
    !followsCue('request', tokens, startIndex) &&
    !followsCue('seeking', tokens, startIndex);
  const starts = mayHaveAdjective ? [startIndex, startIndex - 1] : [startIndex];
  return starts.map((index) => skipCueBackward('article', tokens, index));
}

function findRequestIndex(tokens: Token[]): number {
  return tokens.findIndex(({ word }) => isCueWord('request', word));
}

/** Whether the match is the asker's own craft, in a brief that asks for someone. */
export function isAskersCraft(tokens: Token[], match: CraftMatch): boolean {
  const requestIndex = tokens.findIndex(
    ({ word }) => isCueWord('request', word) || isCueWord('seekingSuffix', word),
  );
  if (requestIndex < 0 || !match.entry.isName) return false;
  // "Singer here, need a guitarist", but not "any singer here?".
  if (requestIndex > match.endIndex && precedesCue('selfDescriptionSuffix', tokens, match.endIndex))
    return true;
  return listPhraseStarts(tokens, match).some((index) => followsCue('selfDescription', tokens, index));
}

/** "For a singer", "our DJ" and "for dancers and musicians" describe the job. */
function describesJob(tokens: Token[], match: CraftMatch, matches: CraftMatch[]): boolean {
  const previous = matches[matches.indexOf(match) - 1];
  if (previous?.isPlural && match.isPlural && areListed(tokens, previous, match, 1))
    return describesJob(tokens, previous, matches);
  return (
    precedesCue('jobContextSuffix', tokens, match.endIndex) ||
    listPhraseStarts(tokens, match).some(
      (index) =>
        followsCue('jobContext', tokens, index) &&
        !followsCue('seeking', tokens, index) &&
        !followsCue('conjunction', tokens, index),
    )
  );
}

/** An activity names a person too when "wala" or "guy" follows it. */
function namesPerson(tokens: Token[], match: CraftMatch): boolean {
  return match.entry.isName || precedesCue('agentSuffix', tokens, match.endIndex);
}

function areAdjacent(tokens: Token[], first: CraftMatch, second: CraftMatch): boolean {
  return first.endIndex === second.startIndex && adjoinsPrevious(tokens, second.startIndex);
}

/** In "dance photography" the first craft only qualifies the second. */
function qualifiesNextCraft(tokens: Token[], match: CraftMatch, matches: CraftMatch[]): boolean {
  const next = matches.find((other) => areAdjacent(tokens, match, other));
  return next !== undefined && !match.entry.isName && !isKindOf(match.entry.craft, next.entry.craft);
}

/** Whether `other` says the same more narrowly or earlier. "Editor and colourist" are two people. */
function isRestatedBy(tokens: Token[], match: CraftMatch, other: CraftMatch): boolean {
  if (other.entry.craft === match.entry.craft) return other.startIndex < match.startIndex;
  const areTwoPeople = namesPerson(tokens, other) && areListed(tokens, match, other, Infinity);
  return isKindOf(other.entry.craft, match.entry.craft) && !areTwoPeople;
}

/** "An artist for a tattoo" and "musician who plays drums" ask for the narrower craft. */
function narrowDiscipline(match: CraftMatch, matches: CraftMatch[]): CraftMatch {
  const { craft } = match.entry;
  const [narrower, secondNarrower] = matches.filter(
    ({ entry }) => !craft.parent && !entry.isName && entry.craft !== craft && isKindOf(entry.craft, craft),
  );
  return narrower && !secondNarrower ? narrower : match;
}

/** Returns the crafts being sought: several for a crew ("drummer, dop and mua"), otherwise at most one. */
export function selectCrafts(tokens: Token[], matches: CraftMatch[]): CraftMatch[] {
  const requestIndex = findRequestIndex(tokens);
  const sought = narrowMatches(
    matches.filter((match) => !isAskersCraft(tokens, match)),
    [(match) => !describesJob(tokens, match, matches)],
  );
  const anchors = narrowMatches(sought, [
    (match) => namesPerson(tokens, match),
    (match) => match.startIndex > requestIndex,
    (match) => sought.length > 2 || !qualifiesNextCraft(tokens, match, sought),
  ]).filter((match, index) => namesPerson(tokens, match) || index === 0);

  const candidates = expandLists(tokens, anchors, sought, 1).filter(
    (match, _index, all) => !all.some((other) => isRestatedBy(tokens, match, other)),
  );
  return candidates.length > 1 ? candidates : candidates.map((match) => narrowDiscipline(match, sought));
}
