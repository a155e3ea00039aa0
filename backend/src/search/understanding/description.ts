// Reads the prose of a query: which crafts it asks for, where, and with which other words.
import type { TextRange } from '@crewfolk/contract/search';
import type { Queryable } from '../../core/database';
import { craftIndex, type Craft, type CraftMatch } from '../lexicon/crafts';
import { placeIndex, type Place } from '../lexicon/gazetteer';
import { resolvePlaceMatches, type PlaceMatch } from '../lexicon/placeMatches';
import { findCueSpans, skipCueForward } from '../text/cues';
import {
  areOverlapping,
  coversIndex,
  getTextRange,
  isStopWord,
  type Located,
  type Token,
  type TokenSpan,
} from '../text/tokens';
import { applyCorrections, type Recognition } from './corrections';
import { findModifierStart, listKeywords, type Keyword } from './keywords';
import { isAskersCraft, selectCrafts } from './soughtCrafts';
import {
  addUnlistedPlace,
  assignPlaces,
  hasPlaceCue,
  selectNegatedPlaces,
  selectPlaces,
} from './soughtPlaces';
import { lookUpWords } from './vocabulary';

export interface SoughtCraft extends Located<Craft> {
  /** The query's phrase for the craft, as the craft table spells it. */
  words: string[];
  /** The offset of the first word that qualifies it, or else `start`. */
  modifierStart: number;
  places: Located<Place>[];
}

export interface Description {
  crafts: SoughtCraft[];
  /** Crafts that the text mentions without asking for them, with the words that qualify them. */
  otherCrafts: TextRange[];
  /** The places of all crafts together. */
  places: Located<Place>[];
  negatedPlaces: Located<Place>[];
  /** Where the text says "near me". The places in that range are the searcher's own. */
  nearMe: TextRange | null;
  keywords: Keyword[];
  /** The text is only correctly spelt crafts, places and stop words. */
  isFullyRecognized: boolean;
}

export interface Prose {
  text: string;
  tokens: Token[];
  homePlaces: Place[];
  /** The credited handles, if the text is a caption. Only crafts and places are read from a caption. */
  credits: TextRange[];
}

interface Phrases {
  craftMatches: CraftMatch[];
  placeMatches: PlaceMatch[];
  negatedPlaces: PlaceMatch[];
}

const MAX_LOOKUP_COUNT = 24;

/** In a caption, "DOP: @name" and "edited by @name" ask for nobody. */
function isCreditLabel({ tokens, credits }: Prose, { endIndex }: CraftMatch): boolean {
  const labelEnd = tokens[endIndex - 1]?.end ?? 0;
  const nextWordStart = tokens.slice(endIndex).find(({ word }) => !isStopWord(word))?.start ?? Infinity;
  return credits.some(({ start }) => labelEnd <= start && start < nextWordStart);
}

/** "ME" can be Maine and "UP" Uttar Pradesh, but "me" is a stop word even after "near". */
function isLowerCaseCode({ text, tokens }: Prose, match: TokenSpan): boolean {
  const { start, end } = getTextRange(tokens, match);
  const endsQueryAfterIn = match.endIndex === tokens.length && tokens[match.startIndex - 1]?.word === 'in';
  return end - start <= 2 && isStopWord(text.slice(start, end)) && !endsQueryAfterIn;
}

/** Settles words that are both a craft and a place: "Model Town", "in Madhubani", "madhubani artist". */
function resolvePhrases(prose: Prose, { craftMatches, placeNameMatches }: Recognition): Phrases {
  const { tokens, homePlaces } = prose;
  const getLength = ({ startIndex, endIndex }: TokenSpan): number => endIndex - startIndex;
  const outweighsCrafts = (place: PlaceMatch): boolean =>
    craftMatches
      .filter((craft) => areOverlapping(craft, place))
      .every((craft) => getLength(place) + Number(hasPlaceCue(tokens, place)) > getLength(craft));

  const homeCities = homePlaces.flatMap(({ cities }) => cities);
  const places = resolvePlaceMatches(tokens, placeNameMatches, homeCities).filter(outweighsCrafts);
  const negatedPlaces = selectNegatedPlaces(tokens, places);
  return {
    craftMatches: craftMatches.filter(
      (craft) => !places.some((place) => areOverlapping(craft, place)) && !isCreditLabel(prose, craft),
    ),
    placeMatches: places.filter(({ startIndex }) => !coversIndex(negatedPlaces, startIndex)),
    negatedPlaces,
  };
}

/** Returns the words that are neither stop words nor part of a sought craft or place. */
function listUnrecognizedWords(tokens: Token[], phrases: Phrases, nearMeSpans: TokenSpan[]): string[] {
  const recognized = [
    ...selectCrafts(tokens, phrases.craftMatches),
    ...selectPlaces(phrases.placeMatches, { tokens, craftMatches: [], wordInfos: new Map() }),
    ...phrases.negatedPlaces,
    ...nearMeSpans,
  ];
  return tokens
    .map(({ word }) => word)
    .filter((word, index) => !isStopWord(word) && !coversIndex(recognized, index));
}

/** The range takes in a postposition ("thane mein", "Pune-based"), which means nothing without the place. */
function locatePlace(tokens: Token[], { place, startIndex, endIndex }: PlaceMatch): Located<Place> {
  const span = { startIndex, endIndex: skipCueForward('placePostposition', tokens, endIndex) };
  return { value: place, ...getTextRange(tokens, span) };
}

function locateCraft(
  tokens: Token[],
  match: CraftMatch,
  otherSpans: TokenSpan[],
): Omit<SoughtCraft, 'places'> {
  const { entry, startIndex, endIndex } = match;
  return {
    value: entry.craft,
    words: entry.words,
    modifierStart: tokens[findModifierStart(tokens, match, otherSpans)]?.start ?? 0,
    ...getTextRange(tokens, { startIndex, endIndex: skipCueForward('agentSuffix', tokens, endIndex) }),
  };
}

export async function parseDescription(db: Queryable, prose: Prose): Promise<Description> {
  const { text, tokens, homePlaces, credits } = prose;
  const nearMeSpans = findCueSpans('nearMe', tokens);
  const exact = {
    craftMatches: craftIndex.findMatches(tokens),
    placeNameMatches: placeIndex
      .findMatches(tokens)
      .filter((match) => !coversIndex(nearMeSpans, match.startIndex) && !isLowerCaseCode(prose, match)),
  };
  const unrecognizedWords = listUnrecognizedWords(tokens, resolvePhrases(prose, exact), nearMeSpans);
  const lookupWords = credits.length > 0 ? [] : unrecognizedWords.slice(0, MAX_LOOKUP_COUNT);
  const wordInfos = await lookUpWords(db, lookupWords, tokens.at(-1)?.word ?? null);
  const { craftMatches, placeMatches, negatedPlaces } = resolvePhrases(
    prose,
    applyCorrections(tokens, exact, wordInfos),
  );

  const soughtCrafts = selectCrafts(tokens, craftMatches);
  const [nearMeSpan] = nearMeSpans;
  const ownPlaces = nearMeSpan
    ? homePlaces.map((place) => ({ ...nearMeSpan, place, isAmbiguous: false }))
    : [];
  const candidates = [...addUnlistedPlace(text, tokens, placeMatches, wordInfos), ...ownPlaces];
  // "Local singers in Pune" means Pune.
  function selectAmong(matches: PlaceMatch[]): PlaceMatch[] {
    const namedMatches = matches.filter((match) => !ownPlaces.includes(match));
    const selected = selectPlaces(namedMatches, { tokens, craftMatches, wordInfos });
    return selected.length > 0 ? selected : matches.filter((match) => ownPlaces.includes(match));
  }
  const placesByCraft =
    soughtCrafts.length > 1 ? assignPlaces(soughtCrafts, candidates, selectAmong) : [selectAmong(candidates)];
  const soughtPlaces = [...new Set(placesByCraft.flat())];
  const locatePlaces = (matches: PlaceMatch[]): Located<Place>[] =>
    matches.map((match) => locatePlace(tokens, match));

  const placeSpans = [...soughtPlaces, ...negatedPlaces, ...nearMeSpans];
  const partSpans = [...placeSpans, ...soughtCrafts];
  const excludedSpans = [...placeSpans, ...craftMatches.filter((match) => isAskersCraft(tokens, match))];
  return {
    crafts: soughtCrafts.map((match, index) => ({
      ...locateCraft(tokens, match, partSpans),
      places: locatePlaces(placesByCraft[index] ?? []),
    })),
    otherCrafts: craftMatches
      .filter((match) => !soughtCrafts.includes(match))
      .map((match) =>
        getTextRange(tokens, { ...match, startIndex: findModifierStart(tokens, match, partSpans) }),
      ),
    places: locatePlaces(soughtPlaces),
    negatedPlaces: locatePlaces(negatedPlaces),
    nearMe: nearMeSpan ? getTextRange(tokens, nearMeSpan) : null,
    keywords: listKeywords(tokens, wordInfos, { craftMatches, soughtCrafts, excludedSpans }),
    isFullyRecognized: unrecognizedWords.length === 0 && soughtCrafts.length + placeSpans.length > 0,
  };
}
