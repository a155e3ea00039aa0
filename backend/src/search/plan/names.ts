// Reads a short query as a person's name.
import { buildTerm, buildTerms, matchAll, removeHandleSeparators, type TermQuery } from '../terms';
import { isEnglishWord } from '../text/english';
import { getConsonantKey, getPhoneticKey } from '../text/phonetics';
import { isStopWord } from '../text/tokens';
import type { ParsedQuery } from '../understanding/query';
import { refineByHome } from './description';
import { planHandle } from './references';
import { buildSteps, type Step } from './steps';

const MAX_NAME_WORD_COUNT = 4;
// Shorter keys are shared by too many unrelated names.
const MIN_PHONETIC_KEY_LENGTH = 2;
const MIN_CONSONANT_KEY_LENGTH = 4;

function matchName(words: string[], lastWordType: 'nameWord' | 'namePrefix' = 'nameWord'): TermQuery {
  return matchAll(
    words.map((word, index) => buildTerm(index === words.length - 1 ? lastWordType : 'nameWord', word)),
  );
}

/** The name in its other spellings and scripts, closest first. */
function planSimilarNames({ words, crafts, keywords }: ParsedQuery): Step[] {
  const phoneticKeys = words.map(getPhoneticKey);
  const isCommonWord = (word: string): boolean =>
    isEnglishWord(word) || keywords.some((keyword) => keyword.word === word && keyword.genreId);
  const isNeverName = (word: string): boolean =>
    /\d/.test(word) || crafts.some((craft) => craft.words.includes(word));
  if (words.every(isCommonWord) || words.some(isNeverName) || phoneticKeys.includes('')) return [];

  const consonantKeys = phoneticKeys.map(getConsonantKey);
  const steps: Step[] = [];
  if (phoneticKeys.join('').length >= MIN_PHONETIC_KEY_LENGTH)
    steps.push({ query: matchAll(buildTerms('nameSound', phoneticKeys)), heading: null });
  if (consonantKeys.join('').length >= MIN_CONSONANT_KEY_LENGTH && !words.some(isCommonWord))
    steps.push({ query: matchAll(buildTerms('nameConsonants', consonantKeys)), heading: null });
  return steps;
}

/** "Karan singer" may name a singer. So may "sydney clarke singer", but "sydney singer" names a city. */
function planNameWithCraft({
  words,
  crafts: [craft],
  keywords,
  isFullyRecognized,
  places,
}: ParsedQuery): Step[] {
  const nameWords = words.filter((word) => !craft?.words.includes(word));
  if (!craft || nameWords.every(isEnglishWord) || (isFullyRecognized && places.length > 0)) return [];
  const isCraft = buildTerm('craft', craft.value.id);
  const names = [matchName(nameWords)];
  const areUnusedWords =
    !isFullyRecognized && keywords.every(({ forms, genreId }) => forms.length === 0 && !genreId);
  if (areUnusedWords) names.push(matchAll(buildTerms('nameSound', nameWords.map(getPhoneticKey))));
  const conditions = [
    ...names.map((name) => matchAll([name, isCraft])),
    ...(nameWords.length > 1 ? names : []),
  ];
  return conditions.map((condition) => ({ query: condition, heading: null }));
}

/** Puts steps that read the query as a person's name around `descriptionSteps`. */
export function addNameSteps(query: ParsedQuery, descriptionSteps: Step[]): Step[] {
  const { text, words, crafts, places, keywords, isFullyRecognized } = query;
  if (words.length === 0 || words.length > MAX_NAME_WORD_COUNT) return descriptionSteps;
  if (crafts.length > 0 && places.length > 0 && words.some(isStopWord)) return descriptionSteps;
  // "Austin Barber" may be a name, but a craft or a place alone is taken as one.
  if (isFullyRecognized && words.length <= (crafts[0]?.words.length ?? 1)) return descriptionSteps;

  const bareHandles = /^[a-z]+$/i.test(text) ? [text.toLowerCase()] : [];
  const exactSteps = [
    ...bareHandles.flatMap((handle) => planHandle(handle)),
    ...refineByHome(query, [...buildSteps([matchName(words)]), ...planNameWithCraft(query)]),
  ];
  if (isFullyRecognized) return [...exactSteps, ...descriptionSteps];

  const joinedHandles = buildTerms('joinedHandle', bareHandles.map(removeHandleSeparators));
  const inexactSteps = refineByHome(query, [
    ...buildSteps([matchName(words, 'namePrefix'), ...joinedHandles]),
    ...planSimilarNames(query),
  ]);
  // A complete word is tried as typed first: "rock" finds rock musicians before Rocky.
  const isCompleteWord =
    words.length === 1 && keywords.some(({ word, mayBeMisspelled }) => !mayBeMisspelled && word.length > 3);
  return isCompleteWord
    ? [...exactSteps, ...descriptionSteps, ...inexactSteps]
    : [...exactSteps, ...inexactSteps, ...descriptionSteps];
}
