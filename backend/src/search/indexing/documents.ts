import { DISCIPLINE_LABELS, type Discipline } from '@crewfolk/contract/disciplines';
import { listEnclosingPlaces } from '../lexicon/cityField';
import { parseHashtag } from '../lexicon/compoundHashtags';
import { listImpliedCraftIds } from '../lexicon/crafts';
import type { Place } from '../lexicon/gazetteer';
import { findGenreId } from '../lexicon/genres';
import { buildTerm, buildTerms } from '../terms';
import { adjoinsPrevious, isStopWord, joinHyphenatedWords, listWords, type Token } from '../text/tokens';
import { listCraftEvidence, type CraftEvidence } from './craftEvidence';

/** What profiles, listings and events have in common. */
export interface SearchDocument {
  tokens: Token[];
  /** A person's name. It is searched like `tokens`, but is weaker evidence of a craft. */
  nameTokens: Token[];
  disciplines: Discipline[];
  hashtags: string[];
  city: string | null;
}

/** Disciplines are the subject's own choice, so an animator who did not pick Illustrator is not one. */
function listCraftIds(evidence: CraftEvidence[], disciplines: string[]): string[] {
  return evidence.flatMap(({ craft }) =>
    listImpliedCraftIds(craft).filter(
      (id) => id === craft.id || id !== craft.discipline || disciplines.includes(id),
    ),
  );
}

function listCraftTerms(document: SearchDocument, places: Place[]): string[] {
  const { disciplines } = document;
  const evidence = listCraftEvidence(document, disciplines);
  const practised = evidence.filter(({ isPractised }) => isPractised);
  const named = practised.filter(({ isName }) => isName);
  const mentionedIds = evidence.flatMap(({ craft }) => listImpliedCraftIds(craft));
  const practisedIds = [...disciplines, ...listCraftIds(practised, disciplines)];
  const cities = places.filter(({ type }) => type === 'city');
  return [
    ...buildTerms('craftMention', mentionedIds),
    ...buildTerms('craft', practisedIds),
    ...buildTerms('namedCraft', listCraftIds(named, disciplines)),
    ...practised.map(({ words }) => buildTerm('craftPhrase', words.join(''))),
    ...practisedIds.flatMap((craftId) => cities.map(({ key }) => buildTerm('craftInCity', craftId, key))),
  ];
}

/** A genre can be written as two words: "music videos". */
function listGenreIds(tokens: Token[], hashtagWords: string[]): string[] {
  const words = tokens.flatMap(({ word }, index) =>
    adjoinsPrevious(tokens, index) ? [word, (tokens[index - 1]?.word ?? '') + word] : word,
  );
  return [...words, ...hashtagWords].flatMap((word) => findGenreId(word) ?? []);
}

export function listDocumentTerms(document: SearchDocument): string[] {
  const { tokens, nameTokens, disciplines, hashtags, city } = document;
  const places = listEnclosingPlaces(city);
  const townWords = listWords(city ?? '');
  const hashtagWords = hashtags.flatMap((hashtag) => parseHashtag(hashtag).words);
  const words = [
    ...[...nameTokens, ...tokens].flatMap(({ word }, index, all) => [
      word,
      joinHyphenatedWords(all, index) ?? '',
    ]),
    ...hashtagWords,
    ...disciplines.flatMap((discipline) => listWords(DISCIPLINE_LABELS[discipline])),
    ...townWords,
  ].filter((word) => word && !isStopWord(word));

  return [
    ...buildTerms('word', words),
    ...buildTerms('genre', listGenreIds(tokens, hashtagWords)),
    ...buildTerms('hashtag', hashtags),
    ...buildTerms('discipline', disciplines),
    ...places.map(({ key }) => buildTerm('place', key)),
    ...buildTerms('townWord', townWords),
    ...listCraftTerms(document, places),
  ];
}
