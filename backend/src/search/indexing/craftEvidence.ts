// Decides whether a document's subject practises a craft or only mentions it.
import type { Discipline } from '@crewfolk/contract/disciplines';
import { parseHashtag } from '../lexicon/compoundHashtags';
import {
  craftIndex,
  findSpecificCraft,
  listNeighbouringDisciplines,
  type Craft,
  type CraftMatch,
  type CraftPhrase,
} from '../lexicon/crafts';
import {
  expandLists,
  findCueSpans,
  followsCue,
  isCueWord,
  precedesCue,
  skipCueBackward,
  startsListItem,
} from '../text/cues';
import { coversIndex, startsClause, type Token, type TokenSpan } from '../text/tokens';

export interface CraftEvidence extends CraftPhrase {
  isPractised: boolean;
}

const MAX_MODIFIER_COUNT = 2;
const MAX_LIST_ITEM_LENGTH = 5;
// Anything else, such as a full stop or an emoji, ends a list.
const LIST_INNER_SEPARATOR = /^[ ,/&+:-]*$/;

function fitsDisciplines(craft: Craft, disciplines: string[]): boolean {
  if (craft.discipline === null || disciplines.includes(craft.discipline)) return true;
  return (
    craft.parent !== undefined &&
    listNeighbouringDisciplines(craft).some((other) => disciplines.includes(other))
  );
}

/** Returns the end of the list that starts at `startIndex`, as in "looking for a drummer, a dancer or a rooftop". */
function findSoughtListEnd(tokens: Token[], craftMatches: CraftMatch[], startIndex: number): number {
  let itemStart = startIndex;
  for (let index = startIndex; index < tokens.length; index += 1) {
    const { word = '', separator = '' } = tokens[index] ?? {};
    if (!LIST_INNER_SEPARATOR.test(separator) || isCueWord('ownCraft', word)) return index;
    // In "looking for gigs, drummer since 2010" the comma starts a new statement.
    const continuesList =
      isCueWord('article', word) || isCueWord('conjunction', word) || coversIndex(craftMatches, index - 1);
    if (separator.includes(',') && !continuesList) return index;
    if (startsListItem(tokens, index)) itemStart = index;
    if (index - itemStart >= MAX_LIST_ITEM_LENGTH) return index;
  }
  return tokens.length;
}

function listSoughtSpans(tokens: Token[], craftMatches: CraftMatch[]): TokenSpan[] {
  // "Need a DJ? Call me" offers one.
  const isQuestion = (index: number): boolean =>
    tokens
      .slice(index)
      .find(({ separator }) => /[.!?\n]/.test(separator))
      ?.separator.includes('?') ?? false;
  const listsAfterCue = findCueSpans('seeking', tokens)
    .filter(({ endIndex }) => !isQuestion(endIndex))
    .map(({ endIndex }) => ({
      startIndex: endIndex,
      endIndex: findSoughtListEnd(tokens, craftMatches, endIndex),
    }));
  const lastItems = craftMatches.filter(({ endIndex }) => precedesCue('seekingSuffix', tokens, endIndex));
  // In "Singer, drummer wanted" only a conjunction would make the singer part of the list.
  const joinedItems = lastItems.filter(({ startIndex }) => followsCue('conjunction', tokens, startIndex));
  return [...listsAfterCue, ...lastItems, ...expandLists(tokens, joinedItems, craftMatches, 1)];
}

/** Whether words such as "married to" or "former" come shortly before `tokens[index]`. */
function followsThirdPartyCue(tokens: Token[], index: number): boolean {
  for (let cueEnd = index; cueEnd >= index - MAX_MODIFIER_COUNT; cueEnd -= 1) {
    if (followsCue('thirdParty', tokens, cueEnd)) return true;
    if (startsClause(tokens, cueEnd) || followsCue('ownCraft', tokens, cueEnd)) return false;
  }
  return false;
}

/** A name that opens a clause, or follows "and" or "I'm a", describes the subject. */
function isSelfDescription(tokens: Token[], index: number): boolean {
  if (startsClause(tokens, index)) return true;
  if (startsClause(tokens, index - 1)) return !followsCue('jobContext', tokens, index);
  return (
    followsCue('conjunction', tokens, index) ||
    followsCue('ownCraft', tokens, skipCueBackward('article', tokens, index))
  );
}

function listTextEvidence(tokens: Token[], disciplines: Discipline[]): CraftEvidence[] {
  const matches = craftIndex.findMatches(tokens);
  const soughtSpans = matches.length > 0 ? listSoughtSpans(tokens, matches) : [];
  return matches.map(({ entry, startIndex, endIndex, isPlural }) => {
    const isSomeoneElse =
      (entry.isName && isPlural) ||
      coversIndex(soughtSpans, startIndex) ||
      precedesCue('seekingSuffix', tokens, endIndex) ||
      followsThirdPartyCue(tokens, startIndex);
    const isOwn =
      fitsDisciplines(entry.craft, disciplines) || (entry.isName && isSelfDescription(tokens, startIndex));
    return { ...entry, isPractised: isOwn && !isSomeoneElse };
  });
}

export function listCraftEvidence(
  { tokens, nameTokens, hashtags }: { tokens: Token[]; nameTokens: Token[]; hashtags: string[] },
  disciplines: Discipline[],
): CraftEvidence[] {
  return [
    ...listTextEvidence(tokens, disciplines),
    ...hashtags
      .flatMap((hashtag) => parseHashtag(hashtag).craftPhrase ?? [])
      .map((phrase) => ({ ...phrase, isPractised: fitsDisciplines(phrase.craft, disciplines) })),
    // "DJ Maya" is a DJ, but Barber and Potter are also surnames, so the discipline must agree.
    ...craftIndex.findMatches(nameTokens).map(({ entry }) => ({
      ...entry,
      isPractised: disciplines.some((own) => own === entry.craft.discipline),
    })),
  ].map((evidence) => ({ ...evidence, craft: findSpecificCraft(evidence.craft, disciplines) }));
}
