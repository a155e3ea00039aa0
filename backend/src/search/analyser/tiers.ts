// Orders documents by craft and then location. Keywords only order the documents within one tier.
import { listCraftLineage, listQualifierWords, type Craft } from './crafts';
import { isFrequentWord } from './english';
import { matchKeyword } from './keywordLevels';
import type { Location } from './locations';
import type { ParsedQuery, SoughtCraft } from './queries';
import { buildTerm, matchAll, matchAny, type TermQuery } from './terms';
import { isStopWord, listNumberForms, listWords } from './tokens';

export interface Tier {
  conditions: TermQuery[];
  /** Set for near misses. */
  heading: string | null;
  /** Conditions that show the craft more surely than `conditions` do, strongest first. */
  evidence?: TermQuery[];
}

const ADJECTIVE_ENDING = /(?:[ai]ble|ed|ful|ous|ive|al|ly|ing|ent|ance)$/;

function listIndexedWords(text: string): string[] {
  const words = listWords(text);
  return words.every(isStopWord) ? words : words.filter((word) => !isStopWord(word));
}

/** Returns the terms that all hold for someone in the location, or for someone of the craft there. */
function listLocationTerms({ key, isKnownCity }: Location, craftId?: string): string[] {
  if (isKnownCity) return [craftId ? buildTerm('craftInCity', craftId, key) : buildTerm('city', key)];
  return key
    .split(' ')
    .map((word) => (craftId ? buildTerm('craftInTown', craftId, word) : buildTerm('townWord', word)));
}

function matchLocations(locations: Location[], craftId?: string): TermQuery {
  return matchAny(locations.map((location) => matchAll(listLocationTerms(location, craftId))));
}

/** A city can also be a person's name, or where they grew up. */
function matchLocationMention(locations: Location[]): TermQuery {
  return matchAny(
    locations.map(({ name }) => matchAll(listIndexedWords(name).map((word) => buildTerm('word', word)))),
  );
}

export function formatLocations(locations: { name: string }[]): string {
  return [...new Set(locations.map(({ name }) => name))].join(' or ');
}

function matchCraftId(craftId: string, locations: Location[]): TermQuery {
  return locations.length > 0 ? matchLocations(locations, craftId) : buildTerm('craft', craftId);
}

function matchNumberForms(word: string): TermQuery {
  return matchAny(listNumberForms(word).map((form) => buildTerm('word', form)));
}

/** A designer who writes "posters" is a poster designer, although no phrase of the craft table says so. */
function matchCraft({ value: craft, words }: SoughtCraft, locations: Location[] = []): TermQuery {
  const isCraft = matchCraftId(craft.id, locations);
  const qualifiers = listQualifierWords(craft, words).map(matchNumberForms);
  if (!craft.discipline || qualifiers.length === 0) return isCraft;
  return matchAny([isCraft, matchAll([matchCraftId(craft.discipline, locations), ...qualifiers])]);
}

export function listLocationTiers(locations: Location[]): Tier[] {
  if (locations.length === 0) return [];
  return [
    { conditions: [matchLocations(locations)], heading: null },
    { conditions: [matchLocationMention(locations)], heading: `Also mention ${formatLocations(locations)}` },
  ];
}

/** One tier for each broader craft: percussionists, then musicians. */
export function listBroaderCraftTiers(craft: Craft, locations: Location[]): Tier[] {
  const suffix = locations.length > 0 ? ` in ${formatLocations(locations)}` : '';
  return listCraftLineage(craft)
    .slice(1)
    .map(({ id, plural }) => ({
      conditions: [matchCraftId(id, locations)],
      heading: `Other ${plural}${suffix}`,
    }));
}

/** Craft outranks location, and practising a craft outranks mentioning it. */
export function listCraftTiers(sought: SoughtCraft, locations: Location[]): Tier[] {
  const { id, plural, discipline } = sought.value;
  const evidence = [buildTerm('craftPhrase', sought.words.join('')), buildTerm('namedCraft', id)];
  // Someone who writes about a discipline comes before someone who only picked it.
  if (id === discipline) evidence.push(buildTerm('craftMention', id));
  const isCraft = matchCraft(sought);
  const craftTier = { conditions: [isCraft], heading: null, evidence };
  const mentionTier = { conditions: [buildTerm('craftMention', id)], heading: `Also mention ${plural}` };
  if (locations.length === 0) return [craftTier, mentionTier];

  const isInLocation = matchLocations(locations);
  const heading = `${plural} in other cities`;
  return [
    { conditions: [matchCraft(sought, locations)], heading: null, evidence },
    { conditions: [isCraft, matchLocationMention(locations)], heading },
    { ...craftTier, heading },
    { ...mentionTier, conditions: [...mentionTier.conditions, isInLocation] },
    mentionTier,
    ...listBroaderCraftTiers(sought.value, locations),
    { conditions: [isInLocation], heading: `Others in ${formatLocations(locations)}` },
  ];
}

/**
 * People of any discipline are called artists, so in "lippan artist" the first word is the craft, although the
 * table lacks it. Returns `artistTiers`, after tiers for such a word if the query has one.
 */
export function addUnlistedCraftTiers(
  { crafts, keywords, locations }: ParsedQuery,
  artistTiers: Tier[],
): Tier[] {
  const modifier = keywords.findLast(({ isModifier }) => isModifier);
  if (crafts.length > 1 || crafts[0]?.words.join() !== 'artist' || !modifier?.forms.length)
    return artistTiers;
  if (isFrequentWord(modifier.word) || ADJECTIVE_ENDING.test(modifier.word)) return artistTiers;

  const soughtLocations = locations.map(({ value }) => value);
  const craftTier = {
    conditions: [matchKeyword(modifier)],
    heading: null,
    evidence: [matchCraft(crafts[0])],
  };
  const suffix = locations.length > 0 ? ` in ${formatLocations(soughtLocations)}` : '';
  const otherTiers = artistTiers.map((tier) => ({
    ...tier,
    heading: tier.heading ?? `Other Artists${suffix}`,
  }));
  if (locations.length === 0) return [craftTier, ...otherTiers];
  return [
    { ...craftTier, conditions: [...craftTier.conditions, matchLocations(soughtLocations)] },
    { ...craftTier, heading: 'In other cities' },
    ...otherTiers,
  ];
}
