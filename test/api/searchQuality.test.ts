import { searchRoutes } from '@crewfolk/contract/search';
import { beforeAll, describe, expect, test } from 'vitest';
import { readCases } from '../support/fixtures';
import { setUpServer } from '../support/testServer';

const KNOWN_FAILURES = {
  search: [],
  'search-fresh-1': [
    "we're getting married in June and can't dance at all, anyone in Glasgow who teaches a first dance?",
    'there',
    'call',
  ],
  'search-fresh-2': ['editor tbilisi'],
  'search-fresh-3': [],
  field: [],
  'field-fresh-1': [],
  'field-fresh-2': [],
};

function startsWithTiers(handles, [tier, ...laterTiers]) {
  if (!tier) return true;
  const leadingHandles = handles.slice(0, tier.length);
  return (
    tier.every((handle) => leadingHandles.includes(handle)) &&
    startsWithTiers(handles.slice(tier.length), laterTiers)
  );
}

function meetsLabels(handles, { top, best, never }) {
  if (top) return startsWithTiers(handles, top);
  const isFirstRight = best.length > 0 ? best.includes(handles[0]) : handles.length === 0;
  return isFirstRight && !never.some((handle) => handles.includes(handle));
}

describe.each(Object.entries(KNOWN_FAILURES))('the %s cases', (caseSet, knownFailures) => {
  const server = setUpServer();
  const viewersByCity = new Map();

  beforeAll(async () => {
    for (const creator of readCases(`${caseSet}-creators`)) await server.createUser(creator);
    for (const city of new Set(readCases(`${caseSet}-queries`).map(({ viewerCity }) => viewerCity)))
      viewersByCity.set(city, await server.createUser({ city }));
    // The viewers are not among the labelled creators, so none may be a result.
    await server.queryRows(
      'DELETE FROM profile_terms WHERE profile_number IN (SELECT profile_number FROM users WHERE id = ANY($1))',
      [Array.from(viewersByCity.values(), ({ id }) => id)],
    );
  });

  test('every query passes but the known failures', async () => {
    const failures = [];
    for (const labels of readCases(`${caseSet}-queries`)) {
      const people = await viewersByCity
        .get(labels.viewerCity)
        .listAll(searchRoutes.searchPeople, { q: labels.q });
      const found = people.map(({ handle }) => handle);
      if (!meetsLabels(found, labels)) failures.push({ ...labels, found: found.slice(0, 8) });
    }
    expect(
      failures.map(({ q }) => q),
      failures.map((failure) => JSON.stringify(failure)).join('\n'),
    ).toEqual(knownFailures);
  });
});
