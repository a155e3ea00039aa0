// Reads the words that a hashtag runs together.
import { LRUCache } from 'lru-cache';
import { listSplits, splitCompoundWord } from '../text/english';
import { listWords } from '../text/tokens';
import { craftIndex, type CraftPhrase } from './crafts';

interface HashtagParts {
  /** The craft that ends the hashtag, and the word before it: "wedding" in "weddingphotography". */
  craftPhrase: (CraftPhrase & { modifier: string }) | null;
  words: string[];
}

// Shorter craft words end too many others: "trap" is not about rap.
const MIN_CRAFT_SUFFIX_LENGTH = 5;

function findCraftSuffix(word: string): HashtagParts['craftPhrase'] {
  const splits = listSplits(word).filter(([, suffix]) => suffix.length >= MIN_CRAFT_SUFFIX_LENGTH);
  for (const [modifier, suffix] of [['', word] as const, ...splits]) {
    const phrase = craftIndex.findExact(suffix);
    if (phrase) return { ...phrase, modifier };
  }
  return null;
}

function splitHashtag(hashtag: string): HashtagParts {
  const words = listWords(hashtag);
  const craftPhrase = findCraftSuffix(words.join(''));
  const modifiers = craftPhrase?.modifier ? [craftPhrase.modifier] : [];
  return { craftPhrase, words: [...words, ...words.flatMap(splitCompoundWord), ...modifiers] };
}

// A page of results has about a hundred hashtags, and most of them are popular ones.
const partsByHashtag = new LRUCache<string, HashtagParts>({ max: 5000, memoMethod: splitHashtag });

export function parseHashtag(hashtag: string): HashtagParts {
  return partsByHashtag.memo(hashtag);
}
