import type { PublicProfile } from '@crewfolk/contract/people';
import type { MatchedField, PersonResult, TextRange } from '@crewfolk/contract/search';
import { listCityKeys } from './analyser/cities';
import { parseCompoundHashtag } from './analyser/craftEvidence';
import { craftIndex, listImpliedCraftIds, listQualifierWords, type Craft } from './analyser/crafts';
import { listHashtagWords } from './analyser/documents';
import { listAllSpellings } from './analyser/keywordLevels';
import { blankNegatedPhrases } from './analyser/negation';
import { coversIndex } from './analyser/phraseIndex';
import type { ParsedQuery } from './analyser/queries';
import { removeHandleSeparators } from './analyser/terms';
import { isStopWord, listNumberForms, listWords, tokenizeText, type Token } from './analyser/tokens';
import { listTypedHandles } from './peopleSteps';

export type Highlighter = (person: PublicProfile) => PersonResult['matches'];

function listRanges(tokens: Token[]): TextRange[] {
  return tokens.map(({ start, end }) => ({ start, end }));
}

/** Returns a function that lists which of a card's handles and city `query` matched. */
function createFieldMatcher(query: ParsedQuery): (person: PublicProfile) => MatchedField[] {
  const { text, links, mentions, locations } = query;
  const linkedHandles = links.map((link) =>
    'handle' in link ? link.handle : 'pathHandle' in link && link.pathHandle,
  );
  const prefixes = listTypedHandles(query);
  const joinedHandles = [...prefixes, text.toLowerCase()].map(removeHandleSeparators);

  function isMatchedHandle(handle: string): boolean {
    if (linkedHandles.includes(handle) || mentions.includes(handle)) return true;
    return (
      joinedHandles.includes(removeHandleSeparators(handle)) ||
      prefixes.some((prefix) => handle.startsWith(prefix))
    );
  }

  function isMatchedCity(city: string): boolean {
    return locations.some(({ value: { key, isKnownCity } }) =>
      isKnownCity
        ? listCityKeys(city).includes(key)
        : key.split(' ').every((word) => listWords(city).includes(word)),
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
    ...query.crafts.flatMap((craft) => listQualifierWords(craft.value, craft.words)).flatMap(listNumberForms),
  ];
  const hashtags = new Set(query.hashtags.map(({ value }) => value));
  const craftIds = new Set(query.crafts.map(({ value }) => value.id));
  const listMatchedFields = createFieldMatcher(query);
  const lastWord = query.words.at(-1);
  const isSoughtCraft = (craft: Craft): boolean => listImpliedCraftIds(craft).some((id) => craftIds.has(id));

  function findNameTokens(displayName: string): Token[] {
    if (!lastWord) return [];
    const tokens = tokenizeText(displayName);
    const typedTokens = tokens.filter(({ word }) => query.words.includes(word) || word.startsWith(lastWord));
    // Filler and a prefix are marked only when the whole query is the name: "Will May".
    if (typedTokens.length >= query.words.length) return typedTokens;
    return tokens.filter(
      ({ word }) => words.includes(word) || (query.words.includes(word) && !isStopWord(word)),
    );
  }

  function findBioTokens(bio: string): Token[] {
    if (words.length === 0 && craftIds.size === 0) return [];
    const tokens = tokenizeText(blankNegatedPhrases(bio));
    const craftMatches =
      craftIds.size > 0
        ? craftIndex.findMatches(tokens).filter(({ entry }) => isSoughtCraft(entry.craft))
        : [];
    return tokens.filter(({ word }, index) => words.includes(word) || coversIndex(craftMatches, index));
  }

  function isMatchedHashtag(hashtag: string): boolean {
    if (hashtags.has(hashtag)) return true;
    if (words.some((word) => hashtag.includes(word) && listHashtagWords(hashtag).includes(word))) return true;
    const compound = craftIds.size > 0 ? parseCompoundHashtag(hashtag) : null;
    return compound !== null && isSoughtCraft(compound.craft);
  }

  return (person) => ({
    displayName: listRanges(findNameTokens(person.displayName)),
    bio: listRanges(findBioTokens(person.bio)),
    hashtags: person.hashtags.filter(isMatchedHashtag),
    fields: listMatchedFields(person),
  });
}
