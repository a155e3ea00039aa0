// Orders documents by craft and then location. Keywords only order the documents within one tier.
import { listCraftLineage, listQualifierWords, type Craft } from './crafts';
import type { Location } from './locations';
import type { SoughtCraft } from './queries';
import { matchAll, matchAny, matchTerm, type TermQuery, type TermType } from './terms';
import { isStopWord, listNumberForms, listWords } from './tokens';

export interface Tier {
  conditions: TermQuery[];
  /** Set for near misses. */
  heading: string | null;
  /** Conditions that show the craft more surely than `conditions` do, strongest first. */
  evidence?: TermQuery[];
}

function matchWords(type: TermType, text: string): TermQuery {
  const words = listWords(text);
  const indexedWords = words.every(isStopWord) ? words : words.filter((word) => !isStopWord(word));
  return matchAll(indexedWords.map((word) => matchTerm(type, word)));
}

function matchLocation({ key, isKnownCity }: Location): TermQuery {
  return isKnownCity ? matchTerm('city', key) : matchWords('townWord', key);
}

/** A city can also be a person's name, or where they grew up. */
function matchLocationMention(locations: Location[]): TermQuery {
  return matchAny(locations.map(({ name }) => matchWords('word', name)));
}

function formatLocations(locations: Location[]): string {
  return [...new Set(locations.map(({ name }) => name))].join(' or ');
}

function matchCraftId(craftId: string, locations: Location[]): TermQuery {
  if (locations.length === 0) return matchTerm('craft', craftId);
  return matchAny(
    locations.map((location) =>
      location.isKnownCity
        ? matchTerm('craftInCity', craftId, location.key)
        : matchAll([matchTerm('craft', craftId), matchLocation(location)]),
    ),
  );
}

function matchNumberForms(word: string): TermQuery {
  return matchAny(listNumberForms(word).map((form) => matchTerm('word', form)));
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
    { conditions: [matchAny(locations.map(matchLocation))], heading: null },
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
  const evidence = [matchTerm('craftPhrase', sought.words.join('')), matchTerm('namedCraft', id)];
  // Someone who writes about a discipline comes before someone who only picked it.
  if (id === discipline) evidence.push(matchTerm('craftMention', id));
  const isCraft = matchCraft(sought);
  const mentionTier = { conditions: [matchTerm('craftMention', id)], heading: `Also mention ${plural}` };
  if (locations.length === 0) return [{ conditions: [isCraft], heading: null, evidence }, mentionTier];

  const isInLocation = matchAny(locations.map(matchLocation));
  const heading = `${plural} in other cities`;
  return [
    { conditions: [matchCraft(sought, locations)], heading: null, evidence },
    { conditions: [isCraft, matchLocationMention(locations)], heading },
    { conditions: [isCraft], heading, evidence },
    { ...mentionTier, conditions: [...mentionTier.conditions, isInLocation] },
    mentionTier,
    ...listBroaderCraftTiers(sought.value, locations),
    { conditions: [isInLocation], heading: `Others in ${formatLocations(locations)}` },
  ];
}
