import { DISCIPLINE_LABELS, type Discipline } from '@crewfolk/contract/disciplines';
import { cityIndex, listCityKeys } from './cities';
import { listCraftEvidence, parseCompoundHashtag, type CraftEvidence } from './craftEvidence';
import { listImpliedCraftIds } from './crafts';
import { splitCompoundWord } from './english';
import { buildTerm, type TermType } from './terms';
import { isStopWord, joinHyphenatedWords, listWords, tokenizeText } from './tokens';

/** What profiles, listings and events have in common. */
export interface SearchDocument {
  text: string;
  /** A person's name. It is searched like `text`, but is weaker evidence of a craft. */
  personName?: string;
  disciplines: Discipline[];
  hashtags: string[];
  city: string | null;
}

// Each is paired with every craft of the document.
const MAX_PAIRED_TOWN_WORD_COUNT = 6;

function buildTerms(type: TermType, values: string[]): string[] {
  return values.map((value) => buildTerm(type, value));
}

/** Disciplines are the subject's own choice, so an animator who did not pick Illustrator is not one. */
function listCraftIds(evidence: CraftEvidence[], disciplines: string[]): string[] {
  return evidence.flatMap(({ craft }) =>
    listImpliedCraftIds(craft).filter(
      (id) => id === craft.id || id !== craft.discipline || disciplines.includes(id),
    ),
  );
}

function listCraftTerms(
  evidence: CraftEvidence[],
  disciplines: Discipline[],
  { cityKeys, townWords }: { cityKeys: string[]; townWords: string[] },
): string[] {
  const nonCityWords = townWords
    .filter((word) => !cityIndex.findExact(word))
    .slice(0, MAX_PAIRED_TOWN_WORD_COUNT);
  const practised = evidence.filter(({ isPractised }) => isPractised);
  const practisedCraftIds = [...disciplines, ...listCraftIds(practised, disciplines)];
  return [
    ...buildTerms(
      'craftMention',
      evidence.flatMap(({ craft }) => listImpliedCraftIds(craft)),
    ),
    ...buildTerms('craft', practisedCraftIds),
    ...buildTerms(
      'namedCraft',
      listCraftIds(
        practised.filter(({ isName }) => isName),
        disciplines,
      ),
    ),
    ...buildTerms(
      'craftPhrase',
      practised.map(({ words }) => words.join('')),
    ),
    ...practisedCraftIds.flatMap((craftId) => [
      ...cityKeys.map((cityKey) => buildTerm('craftInCity', craftId, cityKey)),
      ...nonCityWords.map((word) => buildTerm('craftInTown', craftId, word)),
    ]),
  ];
}

export function listHashtagWords(hashtag: string): string[] {
  const words = listWords(hashtag);
  return [...words, ...words.flatMap(splitCompoundWord), parseCompoundHashtag(hashtag)?.modifier ?? ''];
}

export function listDocumentTerms({
  text,
  personName = '',
  disciplines,
  hashtags,
  city,
}: SearchDocument): string[] {
  const tokens = tokenizeText(text);
  const nameTokens = tokenizeText(personName);
  const cityKeys = city ? listCityKeys(city) : [];
  const townWords = listWords(city ?? '');
  const words = [
    ...[...nameTokens, ...tokens].flatMap(({ word }, index, all) => [
      word,
      joinHyphenatedWords(all, index) ?? '',
    ]),
    ...hashtags.flatMap(listHashtagWords),
    ...disciplines.flatMap((discipline) => listWords(DISCIPLINE_LABELS[discipline])),
    ...townWords,
  ].filter((word) => word && !isStopWord(word));

  return [
    ...buildTerms('word', words),
    ...buildTerms('hashtag', hashtags),
    ...buildTerms('discipline', disciplines),
    ...buildTerms('city', cityKeys),
    ...buildTerms('townWord', townWords),
    ...listCraftTerms(listCraftEvidence({ tokens, nameTokens, hashtags }, disciplines), disciplines, {
      cityKeys,
      townWords,
    }),
  ];
}
