import type { PersonCard } from '@crewfolk/contract/people';
import type { PersonResult, TextRange } from '@crewfolk/contract/search';
import { parseCompoundHashtag } from './analyser/craftEvidence';
import { craftIndex, listImpliedCraftIds, type Craft } from './analyser/crafts';
import { listAllSpellings } from './analyser/keywordLevels';
import { blankNegatedPhrases } from './analyser/negation';
import type { ParsedQuery } from './analyser/queries';
import { tokenizeText } from './analyser/tokens';

/** Returns a function that finds the words and hashtags of a card that `query` matched. */
export function createHighlighter(query: ParsedQuery): (person: PersonCard) => PersonResult['matches'] {
  const words = new Set(query.keywords.flatMap(listAllSpellings));
  const hashtags = new Set(query.hashtags.map(({ value }) => value));
  const crafts = new Set(query.crafts.map(({ value }) => value.id));
  const namePrefix = query.keywords.find(({ word }) => word === query.words.at(-1))?.word;
  const isSoughtCraft = (craft: Craft): boolean => listImpliedCraftIds(craft).some((id) => crafts.has(id));

  function findRanges(text: string, prefix?: string): TextRange[] {
    if (words.size === 0 && crafts.size === 0 && !prefix) return [];
    const tokens = tokenizeText(text);
    const craftMatches =
      crafts.size > 0 ? craftIndex.findMatches(tokens).filter(({ entry }) => isSoughtCraft(entry.craft)) : [];
    return tokens
      .filter(
        ({ word }, index) =>
          words.has(word) ||
          (prefix !== undefined && word.startsWith(prefix)) ||
          craftMatches.some((match) => match.startIndex <= index && index < match.endIndex),
      )
      .map(({ start, end }) => ({ start, end }));
  }

  function isMatchedHashtag(hashtag: string): boolean {
    if (hashtags.has(hashtag) || words.has(hashtag)) return true;
    const compound = crafts.size > 0 ? parseCompoundHashtag(hashtag) : null;
    return compound !== null && isSoughtCraft(compound.craft);
  }

  return (person) => ({
    displayName: findRanges(person.displayName, namePrefix),
    bio: findRanges(blankNegatedPhrases(person.bio)),
    hashtags: person.hashtags.filter(isMatchedHashtag),
  });
}
