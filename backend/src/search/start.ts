// What Search shows before anything is typed.
import type { PersonCard, RelatedPerson } from '@crewfolk/contract/people';
import { NO_MATCHES, type SearchStartData } from '@crewfolk/contract/search';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import { omitStrangersOverLimit } from '../core/profileLimit';
import type { RequestContext } from '../core/routes';
import { buildPersonJsonSql, RELATED_PERSON_COLUMNS } from '../people/columns';
import { buildCardSamplesQuery, convertToCardSample, type CardSampleRow } from '../samples/cardSamples';
import { PeopleLoader } from './cards/rankedPeople';
import { listEnclosingPlaces } from './lexicon/cityField';
import type { Place } from './lexicon/gazetteer';
import { listRings } from './plan/rings';
import { refineStep } from './plan/steps';
import { buildTerm, MATCH_EVERYTHING } from './terms';

const PERSON_COUNT = 12;
const EXAMPLE_COUNT = 4;
const NEW_WORK_COUNT = 9;
// Only the latest follows are read, so the time does not grow with their number.
const MAX_FOLLOWEE_COUNT = 200;

// A crew often lists one post, which is shown once, under the active member who listed it first.
const NEW_WORK_QUERY = `
  SELECT ${buildPersonJsonSql(RELATED_PERSON_COLUMNS, 'newest.user_id')} AS person,
    (${buildCardSamplesQuery('SELECT * FROM work_samples WHERE id = newest.id')}) AS sample
  FROM (
    SELECT * FROM (
      SELECT DISTINCT ON (work_key) sample.* FROM (
        SELECT followee_id FROM follows WHERE follower_id = $1 ORDER BY created_at DESC LIMIT ${MAX_FOLLOWEE_COUNT}) follow
      CROSS JOIN LATERAL (
        SELECT id, user_id, created_at, coalesce(post_key, id::text) AS work_key
        FROM work_samples WHERE user_id = followee_id ORDER BY created_at DESC LIMIT 1) sample
      WHERE (SELECT is_active FROM users WHERE id = sample.user_id)
      ORDER BY work_key, sample.created_at) distinct_work
    ORDER BY created_at DESC LIMIT ${NEW_WORK_COUNT}) newest`;

function findCity(cityField: string | null): Place | undefined {
  return listEnclosingPlaces(cityField).find(({ type }) => type === 'city');
}

async function listNewWork({ db, viewerId }: UserContext): Promise<SearchStartData['newWork']> {
  const rows = await queryRows<{ person: RelatedPerson | null; sample: CardSampleRow }>(db, NEW_WORK_QUERY, [
    viewerId,
  ]);
  return rows.flatMap(({ person, sample }) =>
    person ? { person, sample: convertToCardSample(sample) } : [],
  );
}

function listExamples(people: PersonCard[]): string[] {
  const examplesByCraft = new Map<string, string>();
  for (const { craft, city } of people) {
    if (!craft || examplesByCraft.has(craft.label)) continue;
    const cityName = findCity(city)?.name;
    examplesByCraft.set(craft.label, cityName ? `${craft.label} in ${cityName}` : craft.label);
  }
  return [...examplesByCraft.values()].slice(0, EXAMPLE_COUNT);
}

export async function loadSearchStart(context: RequestContext): Promise<SearchStartData> {
  const homeCity = findCity(context.session.city);
  // The last ring is the whole country, which is not near.
  const nearbyRings = listRings(homeCity ? [homeCity] : []).slice(0, -1);
  const steps = [
    ...nearbyRings.map(({ query }) => ({ query, heading: null })),
    { query: MATCH_EVERYTHING, heading: 'Elsewhere' },
  ].flatMap((step) => refineStep(step, [buildTerm('flag', 'instagram')]));
  const loader = new PeopleLoader(context, { highlightPerson: () => NO_MATCHES, soughtCrafts: [] });
  const [[rankedPeople = []], newWork] = await Promise.all([
    loader.loadPeople([{ steps, limit: PERSON_COUNT }]),
    listNewWork(context),
  ]);

  const nearbyPeople = rankedPeople.filter(({ step }) => !step.heading);
  const cards = (nearbyPeople.length > 0 ? nearbyPeople : rankedPeople)
    .map(({ card }) => card)
    .sort((first, second) => Math.sign(second.sampleCount) - Math.sign(first.sampleCount));
  const people = await omitStrangersOverLimit(context, cards);
  return {
    items: people,
    nearbyCity: (nearbyPeople.length > 0 && homeCity?.name) || null,
    examples: listExamples(people),
    newWork,
  };
}
