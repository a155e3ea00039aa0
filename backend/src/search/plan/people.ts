import type { PublicProfile } from '@crewfolk/contract/people';
import type { SearchFilters } from '@crewfolk/contract/search';
import { parseCityField } from '../lexicon/cityField';
import { isKindOf } from '../lexicon/crafts';
import { isWithin } from '../lexicon/gazetteer';
import { buildTerm, MATCH_EVERYTHING, matchAll, matchAny, matchExcept, type TermQuery } from '../terms';
import type { SoughtCraft } from '../understanding/description';
import type { ParsedQuery } from '../understanding/query';
import {
  limitSteps,
  matchFilters,
  planCraft,
  planDescription,
  planRemainder,
  refineByHome,
  refineNearMisses,
} from './description';
import { planSimilarPeople } from './examples';
import { addNameSteps } from './names';
import { listInexactHandleTerms, planExactMatches } from './references';
import { buildSteps, restrictStep, type Step } from './steps';
import { listBroaderCraftTiers } from './tiers';

export interface PeoplePlanInput {
  query: ParsedQuery;
  filters: SearchFilters;
  /** The members whom "like @x" names. */
  examples: PublicProfile[];
  /** The terms of handles that are one slip away from a typed handle that nobody has. */
  similarHandleTerms: string[];
}

interface PeoplePlan {
  steps: Step[];
  /** Steps from this index on list people of a broader craft. They apply only if no earlier step matches. */
  fallbackIndex: number;
}

export function matchPeopleFilters(filters: SearchFilters): TermQuery {
  return matchAll([matchFilters(filters), ...(filters.instagram ? [buildTerm('flag', 'instagram')] : [])]);
}

/** Everyone in the City filter's city is equally far from a home elsewhere, so its rings would be searched in vain. */
export function omitHomesOutsideFilter(query: ParsedQuery, filters: SearchFilters): ParsedQuery {
  const [city, ...otherCities] = parseCityField(filters.city).flatMap(({ cities }) => cities);
  if (!city || otherCities.length > 0) return query;
  return { ...query, homePlaces: query.homePlaces.filter((home) => isWithin(home, city)) };
}

/** Ranks the people whom the query names by link or handle. Its hashtags do not limit exact matches. */
export function planNamedPeople({ query, filters, similarHandleTerms }: PeoplePlanInput): Step[] {
  const filter = matchPeopleFilters(filters);
  const inexactSteps = refineByHome(query, [
    ...buildSteps(query.typedHandle ? listInexactHandleTerms(query.typedHandle) : []),
    ...buildSteps(similarHandleTerms, { heading: 'Similar handles' }),
  ]);
  return [
    ...planExactMatches(query).map((step) => restrictStep(step, filter)),
    ...limitSteps(query, inexactSteps, filter),
  ];
}

export function planPeopleSearch(input: PeoplePlanInput): PeoplePlan {
  const { query, filters, examples } = input;
  const [craft] = query.crafts;
  const filter = matchPeopleFilters(filters);
  const rankedSteps =
    examples.length > 0
      ? planSimilarPeople(query, examples)
      : [
          ...addNameSteps(query, planDescription(query, craft)),
          ...planRemainder(query, filter !== MATCH_EVERYTHING),
        ];
  const steps = [...planNamedPeople(input), ...limitSteps(query, rankedSteps, filter)];

  // Everyone with the query's hashtags is listed anyway.
  const fallbackTiers = craft && query.hashtags.length === 0 ? listBroaderCraftTiers(craft.value, []) : [];
  const fallbackSteps = limitSteps(query, refineNearMisses(query, fallbackTiers), filter);
  return { steps: [...steps, ...fallbackSteps], fallbackIndex: steps.length };
}

/** Ranks one craft of a crew. Beside "colourist", "editor" first means the editors who are not colourists. */
export function planCrewCraft({ query, filters }: PeoplePlanInput, craft: SoughtCraft): Step[] {
  const narrowerTerms = query.crafts
    .filter((other) => other !== craft && isKindOf(other.value, craft.value))
    .map(({ value }) => buildTerm('craft', value.id));
  const preferences =
    narrowerTerms.length > 0
      ? [matchExcept(buildTerm('craft', craft.value.id), matchAny(narrowerTerms))]
      : [];
  return limitSteps(query, planCraft(query, craft, preferences), matchPeopleFilters(filters));
}
