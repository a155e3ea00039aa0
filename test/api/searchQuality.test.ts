import { searchRoutes } from '@crewfolk/contract/search';
import { beforeAll, describe, expect, test } from 'vitest';
import { readCases } from '../support/fixtures';
import { setUpServer } from '../support/testServer';

describe.each([
  { caseSet: 'search', minPassRate: 0.97 },
  { caseSet: 'search-fresh-1', minPassRate: 0.95 },
  { caseSet: 'search-fresh-2', minPassRate: 0.95 },
  { caseSet: 'search-fresh-3', minPassRate: 0.95 },
])('the $caseSet cases', ({ caseSet, minPassRate }) => {
  const server = setUpServer();
  let viewer;

  beforeAll(async () => {
    viewer = await server.createUser();
    for (const creator of readCases(`${caseSet}-creators`)) await server.createUser(creator);
  });

  test(`at least ${minPassRate * 100}% of the queries pass`, async () => {
    const cases = readCases(`${caseSet}-queries`);
    const failures = [];
    for (const { q, best, never } of cases) {
      const handles = (await viewer.listAll(searchRoutes.searchPeople, { q })).map((person) => person.handle);
      const isFirstRight = best.length > 0 ? best.includes(handles[0]) : handles.length === 0;
      if (!isFirstRight || never.some((handle) => handles.includes(handle)))
        failures.push({ q, best, found: handles.slice(0, 3) });
    }
    expect(failures.length / cases.length, JSON.stringify(failures)).toBeLessThanOrEqual(1 - minPassRate);
  });
});
