import type { PersonResult, ResultSection } from '@crewfolk/contract/search';
import type { CompiledStep } from './analyser/steps';
import { removeRanges } from './chips';
import { loadRankedPeople, type PeopleSearch } from './peopleQuery';
import { planCrewSearch, planHandleSearch } from './peopleSteps';

interface CrewGroup {
  steps: CompiledStep[];
  section: ResultSection | null;
}

interface CrewResults {
  items: PersonResult[];
  /** Names the crafts that nobody has. */
  message: string | null;
}

const RESULTS_PER_GROUP = 3;
const alternativesFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** The people named by @handle, if any, and then one group for each craft. */
function planCrewGroups({ input, query }: PeopleSearch): CrewGroup[] {
  const craftGroups = query.crafts.map((craft) => {
    const otherParts = [...query.handles, ...query.crafts.filter((other) => other !== craft)];
    return {
      steps: planCrewSearch(query, craft, input),
      section: { title: craft.value.plural, moreQuery: removeRanges(query.text, otherParts) },
    };
  });
  const handleSteps = planHandleSearch(query, input);
  return handleSteps.length > 0 ? [{ steps: handleSteps, section: null }, ...craftGroups] : craftGroups;
}

/** Lists the first few people for each craft of the query. Nobody appears in two groups. */
export async function searchCrew(search: PeopleSearch): Promise<CrewResults> {
  const groups = planCrewGroups(search);
  // Each earlier group can take people from a later one.
  const requests = groups.map(({ steps }, index) => ({ steps, limit: RESULTS_PER_GROUP * (index + 1) }));
  const peopleByGroup = await loadRankedPeople(search, requests);

  const items: PersonResult[] = [];
  const missingCrafts: string[] = [];
  for (const [index, { section }] of groups.entries()) {
    const people = peopleByGroup[index] ?? [];
    if (people.length === 0 && section) missingCrafts.push(section.title);
    const newPeople = people.filter(({ card }) => items.every(({ id }) => id !== card.id));
    items.push(...newPeople.slice(0, RESULTS_PER_GROUP).map(({ card }) => Object.assign(card, { section })));
  }
  const message =
    missingCrafts.length > 0 ? `No ${alternativesFormat.format(missingCrafts)} match yet.` : null;
  return { items, message };
}
