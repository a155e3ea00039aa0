import { searchRoutes } from '@crewfolk/contract/search';
import { beforeAll, expect, test } from 'vitest';
import { readCases } from '../support/fixtures';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let viewer;

beforeAll(async () => {
  viewer = await server.createUser();
  for (const creator of readCases('search-creators')) await server.createUser(creator);
});

test('at least 97% of the sample queries pass', async () => {
  const cases = readCases('search-queries');
  const failures = [];
  for (const { q, best, never } of cases) {
    const handles = (await viewer.listAll(searchRoutes.searchPeople, { q })).map((person) => person.handle);
    const isFirstRight = best.length > 0 ? best.includes(handles[0]) : handles.length === 0;
    if (!isFirstRight || never.some((handle) => handles.includes(handle)))
      failures.push({ q, best, found: handles.slice(0, 3) });
  }
  expect(failures.length / cases.length, JSON.stringify(failures)).toBeLessThanOrEqual(0.03);
});
