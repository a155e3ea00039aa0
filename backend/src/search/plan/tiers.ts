// Orders documents by craft and then place. Other words only order the documents within one tier.
import {
  listCraftLineage,
  listNeighbouringDisciplines,
  listQualifierWords,
  type Craft,
} from '../lexicon/crafts';
import type { Place } from '../lexicon/gazetteer';
import { buildTerm, buildTerms, matchAll, matchAny, type TermQuery } from '../terms';
import { isEnglishWord } from '../text/english';
import { isStopWord, listNumberForms, listWords } from '../text/tokens';
import type { SoughtCraft } from '../understanding/description';
import type { Keyword } from '../understanding/keywords';
import { matchKeyword } from './keywordLevels';
import { formatPlaces, listRings, matchPlaces, type Ring } from './rings';
import type { Step } from './steps';

function matchCraftId(craftId: string, ring?: Ring): TermQuery {
  if (ring?.cityKeys) return matchAny(ring.cityKeys.map((key) => buildTerm('craftInCity', craftId, key)));
  return ring ? matchAll([buildTerm('craft', craftId), ring.query]) : buildTerm('craft', craftId);
}

/** Returns the disciplines whose members count as the craft if they write certain words, and those words. */
function listImplicitCrafts(
  { value: craft, words }: SoughtCraft,
  keywords: Keyword[],
): [string[], TermQuery[]] {
  // A designer who writes "posters" is a poster designer.
  if (craft.parent) {
    const qualifiers = listQualifierWords(craft, words).map((word) =>
      matchAny(buildTerms('word', listNumberForms(word))),
    );
    return [craft.discipline ? [craft.discipline] : [], qualifiers];
  }
  // A word that is neither English nor a genre names a form, which neighbouring disciplines practise too: "chhau dancer".
  const forms = keywords.filter(
    ({ word, modifiedCraft, genreId, mayBeMisspelled }) =>
      modifiedCraft === craft && !genreId && !mayBeMisspelled && !isEnglishWord(word),
  );
  return [listNeighbouringDisciplines(craft), forms.map((form) => matchKeyword(form))];
}

function matchCraft(sought: SoughtCraft, keywords: Keyword[], ring?: Ring): TermQuery {
  const [disciplines, conditions] = listImplicitCrafts(sought, keywords);
  const isCraft = matchCraftId(sought.value.id, ring);
  if (disciplines.length === 0 || conditions.length === 0) return isCraft;
  const isInDiscipline = matchAny(disciplines.map((discipline) => matchCraftId(discipline, ring)));
  return matchAny([isCraft, matchAll([isInDiscipline, ...conditions])]);
}

/** Conditions that make it surer that someone practises the craft, strongest first. */
export function listCraftEvidence({ value: { id, discipline }, words }: SoughtCraft): TermQuery[] {
  const evidence = [buildTerm('craftPhrase', words.join('')), buildTerm('namedCraft', id)];
  if (id === discipline) return [...evidence, buildTerm('craftMention', id)];
  return discipline ? [...evidence, buildTerm('discipline', discipline)] : evidence;
}

/** A place can also be a person's name, or where they grew up. */
export function matchPlaceMention(places: Place[]): TermQuery {
  return matchAny(
    places.map(({ name }) => {
      const words = listWords(name);
      return matchAll(
        buildTerms('word', words.every(isStopWord) ? words : words.filter((word) => !isStopWord(word))),
      );
    }),
  );
}

/** Those who practise the craft, ring by ring. */
export function listCraftTiers(sought: SoughtCraft, keywords: Keyword[]): Step[] {
  const places = sought.places.map(({ value }) => value);
  const isCraft = matchCraft(sought, keywords);
  if (places.length === 0) return [{ query: isCraft, heading: null }];
  return [
    ...listRings(places).map((ring) => ({
      query: matchCraft(sought, keywords, ring),
      heading: ring.heading,
    })),
    { query: isCraft, heading: `${sought.value.plural} elsewhere` },
  ];
}

/** One tier for each broader craft: percussionists, then musicians. */
export function listBroaderCraftTiers(craft: Craft, places: Place[]): Step[] {
  const suffix = places.length > 0 ? ` in ${formatPlaces(places)}` : '';
  const [innerRing] = listRings(places);
  return listCraftLineage(craft)
    .slice(1)
    .map(({ id, plural }) => ({ query: matchCraftId(id, innerRing), heading: `Other ${plural}${suffix}` }));
}

/** Those who only mention the craft, and then others in its places. */
export function listNearMissTiers(sought: SoughtCraft): Step[] {
  const places = sought.places.map(({ value }) => value);
  const mentionTier = {
    query: buildTerm('craftMention', sought.value.id),
    heading: `Also mention ${sought.value.plural}`,
  };
  if (places.length === 0) return [mentionTier];
  const isInPlace = matchPlaces(places);
  return [
    { ...mentionTier, query: matchAll([mentionTier.query, isInPlace]) },
    mentionTier,
    ...listBroaderCraftTiers(sought.value, places),
    { query: isInPlace, heading: `Others in ${formatPlaces(places)}` },
  ];
}
