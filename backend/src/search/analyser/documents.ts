import { DISCIPLINE_LABELS, type Discipline } from '@crewfolk/contract/disciplines';
import { listCityKeys } from './cities';
import { craftIndex, listCraftLineage, type Craft, type CraftPhrase } from './crafts';
import type { PhraseMatch } from './phraseIndex';
import { buildTerm } from './terms';
import { getPrecedingWords, isStopWord, listWords, tokenizeText, type Token } from './tokens';

/** What profiles, listings and events have in common. */
export interface SearchDocument {
  text: string;
  disciplines: Discipline[];
  hashtags: string[];
  city: string | null;
}

interface CraftEvidence {
  craft: Craft;
  isPractised: boolean;
}

const MIN_COMPOUND_PART_LENGTH = 3;

// Before a craft, these words show that it is someone else's: "looking for a drummer".
const THIRD_PARTY_CUE =
  /\b(?:(?:looking|searching) for|needs?|seeking|hiring|wanted|not|never|dont|no|ex|former|married to|(?:with|for|of|to) (?:a|an|my|the))\b(?: \S+){0,2}$/;

/** Splits a hashtag such as "weddingphotography" into the craft that ends it and the word before. */
export function parseCompoundHashtag(hashtag: string): { craft: Craft; modifier: string } | null {
  const word = listWords(hashtag).join('');
  for (let length = 0; length <= word.length - MIN_COMPOUND_PART_LENGTH; length += 1) {
    const suffix = word.slice(length);
    const isPlausibleSplit = length === 0 || (length >= MIN_COMPOUND_PART_LENGTH && suffix.length >= 5);
    const craft = isPlausibleSplit ? craftIndex.findExact(suffix)?.craft : undefined;
    if (craft) return { craft, modifier: word.slice(0, length) };
  }
  return null;
}

function fitsDisciplines(craft: Craft, disciplines: string[]): boolean {
  return craft.discipline !== null && disciplines.includes(craft.discipline);
}

function isPractised(match: PhraseMatch<CraftPhrase>, tokens: Token[], disciplines: Discipline[]): boolean {
  const { craft, isName } = match.entry;
  const precedingWords = getPrecedingWords(tokens, match.startIndex, 4);
  if (THIRD_PARTY_CUE.test(precedingWords) || (isName && match.isPlural)) return false;
  // A name that opens a clause is a self-description, whichever disciplines were picked.
  return (
    fitsDisciplines(craft, disciplines) ||
    (isName && /^(?:\S*|.*\b(?:and|im an?|am an?))$/.test(precedingWords))
  );
}

function listCraftIds(evidence: CraftEvidence[], disciplines: Discipline[]): string[] {
  return [
    ...disciplines,
    ...evidence.flatMap(({ craft }) => listCraftLineage(craft)).map((craft) => craft.id),
  ];
}

export function listDocumentTerms({ text, disciplines, hashtags, city }: SearchDocument): string[] {
  const tokens = tokenizeText(text);
  const compounds = hashtags.flatMap((hashtag) => parseCompoundHashtag(hashtag) ?? []);
  const evidence: CraftEvidence[] = [
    ...craftIndex
      .findMatches(tokens)
      .map((match) => ({ craft: match.entry.craft, isPractised: isPractised(match, tokens, disciplines) })),
    ...compounds.map(({ craft }) => ({ craft, isPractised: fitsDisciplines(craft, disciplines) })),
  ];
  const practisedCraftIds = listCraftIds(
    evidence.filter((item) => item.isPractised),
    disciplines,
  );
  const cityKeys = city ? listCityKeys(city) : [];
  const townWords = listWords(city ?? '');
  const words = [
    ...tokens.map((token) => token.word),
    ...listWords([...hashtags, ...disciplines.map((discipline) => DISCIPLINE_LABELS[discipline])].join(' ')),
    ...compounds.map(({ modifier }) => modifier),
    ...townWords,
  ];

  return [
    ...words.filter((word) => word && !isStopWord(word)).map((word) => buildTerm('word', word)),
    ...hashtags.map((hashtag) => buildTerm('hashtag', hashtag)),
    ...disciplines.map((discipline) => buildTerm('discipline', discipline)),
    ...listCraftIds(evidence, disciplines).map((craftId) => buildTerm('craftMention', craftId)),
    ...practisedCraftIds.map((craftId) => buildTerm('craft', craftId)),
    ...cityKeys.map((cityKey) => buildTerm('city', cityKey)),
    ...cityKeys.flatMap((cityKey) =>
      practisedCraftIds.map((craftId) => buildTerm('craftInCity', craftId, cityKey)),
    ),
    ...townWords.map((word) => buildTerm('townWord', word)),
  ];
}
