import type { PublicProfile } from '@crewfolk/contract/people';
import type { MatchedField, PersonResult, TextRange } from '@crewfolk/contract/search';
import { removeNegatedTokens } from '../indexing/negation';
import { listEnclosingPlaces } from '../lexicon/cityField';
import { parseHashtag } from '../lexicon/compoundHashtags';
import { craftIndex, listImpliedCraftIds, listQualifierWords, type Craft } from '../lexicon/crafts';
import { findGenreId } from '../lexicon/genres';
import { listAllSpellings } from '../plan/keywordLevels';
import { listLinkedHandles, listNamedHandles } from '../plan/references';
import { removeHandleSeparators } from '../terms';
import {
  coversIndex,
  isStopWord,
  listNumberForms,
  listWords,
  tokenizeText,
  type Token,
} from '../text/tokens';
import type { ParsedQuery } from '../understanding/query';

export type Highlighter = (person: PublicProfile) => PersonResult['matches'];

function listRanges(tokens: Token[]): TextRange[] {
  return tokens.map(({ start, end }) => ({ start, end }));
}

/** Returns a function that lists which of a card's handles and city `query` matched. */
function createFieldMatcher(query: ParsedQuery): (person: PublicProfile) => MatchedField[] {
  const { text, typedHandle, places } = query;
  const linkedHandles = listLinkedHandles(query);
  const namedHandles = listNamedHandles(query);
  const prefixes = typedHandle ? [typedHandle] : [];
  const joinedHandles = [...prefixes, text.toLowerCase()].map(removeHandleSeparators);

  function isMatchedHandle(handle: string): boolean {
    if (linkedHandles.includes(handle) || namedHandles.includes(handle)) return true;
    return (
      joinedHandles.includes(removeHandleSeparators(handle)) ||
      prefixes.some((prefix) => handle.startsWith(prefix))
    );
  }

  function isMatchedCity(city: string): boolean {
    return places.some(({ value: place }) =>
      place.type === 'unlisted'
        ? place.key.split(' ').every((word) => listWords(city).includes(word))
        : listEnclosingPlaces(city).includes(place),
    );
  }

  return ({ handle, instagramHandle, city }) => {
    const fields: MatchedField[] = [];
    if (isMatchedHandle(handle)) fields.push('handle');
    if (instagramHandle && isMatchedHandle(instagramHandle)) fields.push('instagramHandle');
    if (city && isMatchedCity(city)) fields.push('city');
    return fields;
  };
}

/** Returns a function that finds the words, hashtags and fields of a card that `query` matched. */
export function createHighlighter(query: ParsedQuery): Highlighter {
  const words = [
    ...query.keywords.flatMap(listAllSpellings),
    ...query.keywords.flatMap(({ joinedWord }) => joinedWord ?? []),
    ...query.crafts.flatMap((craft) => listQualifierWords(craft.value, craft.words)).flatMap(listNumberForms),
  ];
  const hashtags = new Set(query.hashtags.map(({ value }) => value));
  const craftIds = new Set(query.crafts.map(({ value }) => value.id));
  const genreIds = new Set(query.keywords.flatMap(({ genreId }) => genreId ?? []));
  const seeksWords = words.length + genreIds.size + craftIds.size > 0;
  const isSoughtWord = (word: string): boolean =>
    words.includes(word) || (genreIds.size > 0 && genreIds.has(findGenreId(word) ?? ''));
  const listMatchedFields = createFieldMatcher(query);
  const lastWord = query.words.at(-1);
  const isSoughtCraft = (craft: Craft): boolean => listImpliedCraftIds(craft).some((id) => craftIds.has(id));

  function findNameTokens(displayName: string): Token[] {
    if (!lastWord) return [];
    const tokens = tokenizeText(displayName);
    const typedTokens = tokens.filter(({ word }) => query.words.includes(word) || word.startsWith(lastWord));
    // Stop words and a prefix are marked only when the whole query is the name: "Will May".
    if (typedTokens.length >= query.words.length) return typedTokens;
    return tokens.filter(
      ({ word }) => words.includes(word) || (query.words.includes(word) && !isStopWord(word)),
    );
  }

  function findBioTokens(bio: string): Token[] {
    if (!seeksWords) return [];
    const tokens = removeNegatedTokens(tokenizeText(bio));
    const craftMatches =
      craftIds.size > 0
        ? craftIndex.findMatches(tokens).filter(({ entry }) => isSoughtCraft(entry.craft))
        : [];
    return tokens.filter(({ word }, index) => isSoughtWord(word) || coversIndex(craftMatches, index));
  }

  function isMatchedHashtag(hashtag: string): boolean {
    if (hashtags.has(hashtag)) return true;
    if (!seeksWords) return false;
    const { words: hashtagWords, craftPhrase } = parseHashtag(hashtag);
    return hashtagWords.some(isSoughtWord) || (craftPhrase !== null && isSoughtCraft(craftPhrase.craft));
  }

  return (person) => ({
    displayName: listRanges(findNameTokens(person.displayName)),
    bio: listRanges(findBioTokens(person.bio)),
    hashtags: person.hashtags.filter(isMatchedHashtag),
    fields: listMatchedFields(person),
  });
}
