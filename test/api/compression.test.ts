import { searchRoutes } from '@crewfolk/contract/search';
import { beforeAll, expect, test } from 'vitest';
import { createPdf } from '../support/chat';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let viewer;

beforeAll(async () => {
  [viewer] = await server.createUsers(5, { bio: 'Drummer' });
});

const fetchSearch = (encoding) =>
  fetch(`${server.url}/search/people?q=drummer`, {
    headers: { Authorization: `Bearer ${viewer.token}`, 'Accept-Encoding': encoding },
  });

test.each(['gzip', 'br'])('JSON is compressed for a client that accepts %s', async (encoding) => {
  const response = await fetchSearch(encoding);
  expect(response.headers.get('Content-Encoding')).toBe(encoding);
  expect(await response.json()).toEqual(await viewer.call(searchRoutes.searchPeople, { q: 'drummer' }));
});

test('JSON is not compressed for a client that accepts no encoding', async () => {
  expect((await fetchSearch('identity')).headers.get('Content-Encoding')).toBeNull();
});

test('a file is not compressed', async () => {
  const { url } = await viewer.uploadFile(createPdf(10_000));
  const { headers } = await viewer.downloadFile(url, { 'Accept-Encoding': 'gzip' });
  expect([headers.get('Content-Encoding'), headers.get('Content-Length')]).toEqual([null, '10000']);
});
