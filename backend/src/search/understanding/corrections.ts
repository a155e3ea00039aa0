// Reads words that few or no documents use as misspelt, unfinished or inflected crafts and places.
import { craftIndex, type CraftMatch } from '../lexicon/crafts';
import { placeIndex } from '../lexicon/gazetteer';
import { findGenreId } from '../lexicon/genres';
import type { PlaceNameMatch } from '../lexicon/placeMatches';
import { areListed } from '../text/cues';
import { isEnglishWord } from '../text/english';
import { MIN_CORRECTION_LENGTH, type PhraseIndex, type PhraseMatch } from '../text/phraseIndex';
import { listTranspositions } from '../text/spelling';
import { areOverlapping, coversIndex, isStopWord, type Token, type TokenSpan } from '../text/tokens';
import { findInflectedPlaceName } from './inflectedPlaces';
import { selectCrafts } from './soughtCrafts';
import { hasPlaceCue } from './soughtPlaces';
import type { WordInfo, WordInfos } from './vocabulary';

export interface Recognition {
  craftMatches: CraftMatch[];
  placeNameMatches: PlaceNameMatch[];
}

/** The word `tokens[index]`, with what the documents say about it. */
interface UnrecognizedWord extends WordInfo {
  tokens: Token[];
  index: number;
  word: string;
}

const MAX_SHORT_QUERY_LENGTH = 4;
const MIN_PLACE_PREFIX_LENGTH = 3;
const MAX_NAME_LENGTH = 5;

/** Looks up the word, spelt as `spelling`, together with a neighbouring word and then alone. */
function findAroundWord<Entry>(
  { tokens, index }: UnrecognizedWord,
  spelling: string,
  findEntry: (key: string) => Entry | undefined,
): PhraseMatch<Entry> | undefined {
  const allWords = tokens.map((token) => token.word).with(index, spelling);
  const spans = [
    [index - 1, index + 1],
    [index, index + 2],
    [index, index + 1],
  ] as const;
  for (const [startIndex, endIndex] of spans) {
    const words = allWords.slice(startIndex, endIndex);
    if (startIndex < 0 || endIndex > tokens.length || words.some(isStopWord)) continue;
    const entry = findEntry(words.join(''));
    if (entry) return { entry, startIndex, endIndex, isPlural: false };
  }
  return undefined;
}

/** An English word is taken as typed, or "behind" would become the city Bhind. */
function findMisspeltPhrase<Entry>(
  phrases: PhraseIndex<Entry>,
  typed: UnrecognizedWord,
): PhraseMatch<Entry> | undefined {
  if (isEnglishWord(typed.word)) return undefined;
  return findAroundWord(
    typed,
    typed.word,
    (key) => phrases.findByTypo(key) ?? phrases.findByTypo(key.replace(/s$/, '')),
  );
}

/** Only for a word that no indexed word completes, so "wedd" finds weddings rather than wedding planners. */
function findUnfinishedPhrase<Entry>(
  phrases: PhraseIndex<Entry>,
  typed: UnrecognizedWord,
): PhraseMatch<Entry> | undefined {
  const { tokens, index, word, completions } = typed;
  if (index < tokens.length - 1 || completions.length > 0 || isEnglishWord(word)) return undefined;
  return findAroundWord(typed, word, (key) => phrases.findByPrefix(key));
}

/** Lists the phrases that the word would be part of if it were one of `spellings`. */
function listRespeltPhrases<Entry>(
  phrases: PhraseIndex<Entry>,
  typed: UnrecognizedWord,
  spellings: string[],
): PhraseMatch<Entry>[] {
  return spellings
    .flatMap((spelling) => findAroundWord(typed, spelling, (key) => phrases.findExact(key)) ?? [])
    .filter((match, index, all) => all.findIndex(({ entry }) => entry === match.entry) === index);
}

function findCorrectedCraft(typed: UnrecognizedWord): CraftMatch | undefined {
  const { word, completions, corrections } = typed;
  const likeliestCompletions = word.length >= MIN_CORRECTION_LENGTH ? completions.slice(0, 1) : [];
  const completed =
    listRespeltPhrases(craftIndex, typed, likeliestCompletions)[0] ?? findUnfinishedPhrase(craftIndex, typed);
  if (completed) return completed;
  // The one typo that is accepted in an English word: "signer" for "singer".
  if (isEnglishWord(word)) {
    return listRespeltPhrases(craftIndex, typed, listTranspositions(word)).find(({ entry }) => entry.isName);
  }

  // An indexed word, such as the name Singh, is likelier than a topic, such as "sing".
  const misspelt = findMisspeltPhrase(craftIndex, typed);
  const isLikeliest = !corrections[0] || listRespeltPhrases(craftIndex, typed, [corrections[0]]).length > 0;
  return misspelt?.entry.isName || isLikeliest ? misspelt : undefined;
}

function isUnambiguousName({ entry }: PlaceNameMatch): boolean {
  return entry.some(({ isAmbiguous }) => !isAmbiguous);
}

/** Places that members name come before others. Without "in", so does any likelier word. */
function listCorrectedPlaces(typed: UnrecognizedWord, isCued: boolean): PlaceNameMatch[] {
  const { word, completions, corrections } = typed;
  const spellings = completions.length > 0 || isEnglishWord(word) ? completions : corrections;
  const minLength = isCued ? MIN_PLACE_PREFIX_LENGTH : MIN_CORRECTION_LENGTH;
  const indexedPlaces = listRespeltPhrases(placeIndex, typed, isCued ? spellings : spellings.slice(0, 1))
    .filter(({ startIndex, endIndex }) => word.length >= minLength || endIndex - startIndex > 1)
    .filter(isUnambiguousName);
  if (spellings.length > 0 && (indexedPlaces.length > 0 || !isCued)) return indexedPlaces;
  const place = findUnfinishedPhrase(placeIndex, typed) ?? findMisspeltPhrase(placeIndex, typed);
  return place && isUnambiguousName(place) ? [place] : [];
}

function listInflectedPlaces(typed: UnrecognizedWord): PlaceNameMatch[] {
  const name = findInflectedPlaceName(typed.word);
  return name ? listRespeltPhrases(placeIndex, typed, [name]) : [];
}

/** Adds `corrected` in text order, in place of the matches that they overlap. */
function mergeMatches<Match extends TokenSpan>(matches: Match[], corrected: Match[]): Match[] {
  const others = matches.filter((match) => !corrected.some((other) => areOverlapping(match, other)));
  return [...others, ...corrected].sort((first, second) => first.startIndex - second.startIndex);
}

export function applyCorrections(tokens: Token[], exact: Recognition, wordInfos: WordInfos): Recognition {
  let { craftMatches, placeNameMatches } = exact;
  // A long brief has many words that no profile uses, so it is corrected only where it lacks something.
  const isShortQuery = tokens.filter((token) => !isStopWord(token.word)).length <= MAX_SHORT_QUERY_LENGTH;
  const canAddCraft = isShortQuery || !selectCrafts(tokens, craftMatches).some((match) => match.entry.isName);

  for (const [index, { word }] of tokens.entries()) {
    const info = wordInfos.get(word);
    if (!info || findGenreId(word) || coversIndex([...craftMatches, ...placeNameMatches], index)) continue;
    const typed = { tokens, index, word, ...info };

    const span = { startIndex: index, endIndex: index + 1 };
    const isCued = hasPlaceCue(tokens, span);
    // "Punit singer" is not in Pune, nor "Suraj singer" in Surat.
    const mayBeName =
      !isCued && word.length <= MAX_NAME_LENGTH && tokens.length > 1 && !coversIndex(craftMatches, index - 1);
    const inflectedPlaces =
      exact.craftMatches.length > 0 && info.townCount === 0 && !mayBeName ? listInflectedPlaces(typed) : [];
    placeNameMatches = mergeMatches(placeNameMatches, inflectedPlaces);
    if (inflectedPlaces.length > 0 || !info.mayBeMisspelled) continue;

    const isCrewItem = craftMatches.some((match) => areListed(tokens, match, span, 1));
    const craft = canAddCraft || isCrewItem ? findCorrectedCraft(typed) : undefined;
    const canAddPlace =
      !placeNameMatches.some(isUnambiguousName) &&
      info.townCount === 0 &&
      (isCued || (isShortQuery && !craft && !mayBeName && info.forms.length === 0));
    const places = canAddPlace ? listCorrectedPlaces(typed, isCued) : [];

    if (places.length > 0) placeNameMatches = mergeMatches(placeNameMatches, places);
    else if (craft) craftMatches = mergeMatches(craftMatches, [craft]);
  }
  return { craftMatches, placeNameMatches };
}
