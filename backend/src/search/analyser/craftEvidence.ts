// Decides whether a document's subject practises a craft or only mentions it.
import type { Discipline } from '@crewfolk/contract/disciplines';
import { LRUCache } from 'lru-cache';
import { craftIndex, findSpecificCraft, type Craft, type CraftPhrase } from './crafts';
import { listSplits } from './english';
import type { PhraseMatch } from './phraseIndex';
import { getPrecedingWords, listWords, type Token } from './tokens';

export interface CraftEvidence extends CraftPhrase {
  isPractised: boolean;
}

interface CompoundHashtag extends CraftPhrase {
  modifier: string;
}

// Shorter craft words end too many others: "trap" is not about rap.
const MIN_CRAFT_SUFFIX_LENGTH = 5;

// A speciality is often filed under a neighbouring discipline: a henna artist under makeup.
const NEIGHBOURING_DISCIPLINES: Discipline[][] = [
  ['artist', 'designer', 'illustrator'],
  ['artist', 'makeup_artist'],
  ['makeup_artist', 'stylist'],
  ['dancer', 'choreographer'],
  ['filmmaker', 'editor'],
  ['filmmaker', 'photographer'],
];

// Before a craft, these words show that it is someone else's: "looking for a drummer".
const THIRD_PARTY_CUE =
  /\b(?:(?:looking|searching) for|needs?|seeking|hiring|wanted|not|no|ex|former|retired|used to be|married to|(?:with|for|of|to) (?:a|an|my|the))\b(?: (?!now|turned)\S+){0,2}$/;
const SELF_DESCRIPTION_CUE = /^(?:(?!my$|our$)\S*|.*\b(?:and|turned|im an?|am an?))$/;

function findCraftSuffix(hashtag: string): CompoundHashtag | null {
  const word = listWords(hashtag).join('');
  const splits = listSplits(word).filter(([, suffix]) => suffix.length >= MIN_CRAFT_SUFFIX_LENGTH);
  for (const [modifier, suffix] of [['', word] as const, ...splits]) {
    const phrase = craftIndex.findExact(suffix);
    if (phrase) return { ...phrase, modifier };
  }
  return null;
}

// A page of results has about a hundred hashtags, and most of them are popular ones.
const parsedHashtags = new LRUCache<string, { compound: CompoundHashtag | null }>({
  max: 5000,
  memoMethod: (hashtag) => ({ compound: findCraftSuffix(hashtag) }),
});

/** Splits a hashtag such as "weddingphotography" into the craft that ends it and the word before. */
export function parseCompoundHashtag(hashtag: string): CompoundHashtag | null {
  return parsedHashtags.memo(hashtag).compound;
}

function fitsDisciplines({ discipline, parent }: Craft, disciplines: string[]): boolean {
  if (discipline === null || disciplines.includes(discipline)) return true;
  return (
    parent !== undefined &&
    NEIGHBOURING_DISCIPLINES.some(
      (group: string[]) => group.includes(discipline) && disciplines.some((own) => group.includes(own)),
    )
  );
}

function isPractised(match: PhraseMatch<CraftPhrase>, tokens: Token[], disciplines: Discipline[]): boolean {
  const { craft, isName } = match.entry;
  const precedingWords = getPrecedingWords(tokens, match.startIndex, 5);
  if (THIRD_PARTY_CUE.test(precedingWords) || (isName && match.isPlural)) return false;
  // A name that opens a clause is a self-description, whichever disciplines were picked.
  return fitsDisciplines(craft, disciplines) || (isName && SELF_DESCRIPTION_CUE.test(precedingWords));
}

export function listCraftEvidence(
  { tokens, nameTokens, hashtags }: { tokens: Token[]; nameTokens: Token[]; hashtags: string[] },
  disciplines: Discipline[],
): CraftEvidence[] {
  return [
    ...craftIndex
      .findMatches(tokens)
      .map((match) => ({ ...match.entry, isPractised: isPractised(match, tokens, disciplines) })),
    ...hashtags
      .flatMap((hashtag) => parseCompoundHashtag(hashtag) ?? [])
      .map((phrase) => ({ ...phrase, isPractised: fitsDisciplines(phrase.craft, disciplines) })),
    // "DJ Maya" is a DJ, but Barber and Potter are also surnames, so the discipline must agree.
    ...craftIndex.findMatches(nameTokens).map(({ entry }) => ({
      ...entry,
      isPractised: disciplines.some((own) => own === entry.craft.discipline),
    })),
  ].map((evidence) => ({ ...evidence, craft: findSpecificCraft(evidence.craft, disciplines) }));
}
