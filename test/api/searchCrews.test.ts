import { expect, test } from 'vitest';
import { setUpSearchCommunity } from '../support/search';

const { createCreators, findHandles, searchPeople } = setUpSearchCommunity();
const DRUMMER = { bio: 'Drummer', disciplines: ['musician'], city: 'Pune' };
const CREW_QUERY = 'drummer, dop and mua in pune';
const listSections = async (query) => (await searchPeople(query)).items.map(({ section }) => section);
const listEntries = async (query) =>
  (await searchPeople(query)).items.map(({ section, handle }) => `${section.title}: ${handle}`);

test('each craft has a heading and a query of its own', async () => {
  await createCreators({ ana: { bio: 'MUA' }, ben: { bio: 'Cinematographer' }, cal: DRUMMER });
  expect(await listSections(CREW_QUERY)).toEqual([
    { title: 'Drummers', moreQuery: 'drummer in pune' },
    { title: 'Cinematographers', moreQuery: 'dop in pune' },
    { title: 'Makeup artists', moreQuery: 'mua in pune' },
  ]);
});

test('a craft shows the first three results of its own query', async () => {
  await createCreators({ ana: {}, ben: {}, cal: {}, dev: { city: 'Delhi' } }, DRUMMER);
  const [{ moreQuery }] = await listSections(CREW_QUERY);
  expect(await findHandles(moreQuery)).toEqual([...(await findHandles(CREW_QUERY)), 'dev']);
});

test('a person named by @handle comes before the crafts', async () => {
  await createCreators({ ana: {}, ben: DRUMMER });
  expect((await searchPeople(`@ana ${CREW_QUERY}`)).items).toMatchObject([
    { handle: 'ana', section: null },
    { handle: 'ben', section: { title: 'Drummers', moreQuery: 'drummer in pune' } },
  ]);
});

test('near misses are listed when nobody has any of the crafts', async () => {
  await createCreators({ ana: { ...DRUMMER, bio: 'Singer' } });
  expect(await listSections(CREW_QUERY)).toEqual([{ title: 'Other Musicians in Pune', moreQuery: null }]);
});

test('the crafts that nobody has are named', async () => {
  await createCreators({ ana: DRUMMER });
  expect((await searchPeople(CREW_QUERY)).message).toBe('No Cinematographers or Makeup artists match yet.');
});

test('someone with two of the crafts appears under both', async () => {
  await createCreators({ ana: { ...DRUMMER, bio: 'Drummer and DOP' } });
  expect(await listEntries(CREW_QUERY)).toEqual(['Drummers: ana', 'Cinematographers: ana']);
});

test.each([
  ['dop, editor and colourist in Mumbai', ['Cinematographer', 'Editor', 'Colourist', 'Mumbai']],
  ['singer, backing vocalist and drummer', ['Singer', 'Backing vocalist', 'Drummer']],
  ['drummer dop', ['Drummer', 'Cinematographer']],
  ['Need:\nDOP\nGaffer', ['Cinematographer', 'Gaffer']],
  ['need 2 photographers 1 videographer', ['Photographer', 'Videographer']],
  ['Crew call 🎬 DOP 🎥 Gaffer', ['Cinematographer', 'Gaffer']],
  ['photographer as well as videographer', ['Photographer', 'Videographer']],
  ['dop, edtor, gaffer, dj and poet', ['Cinematographer', 'Editor', 'Gaffer', 'DJ', 'Poet']],
  ['dancer, kathak', ['Kathak dancer']],
])('%j asks for %j', async (query, labels) => {
  expect((await searchPeople(query)).chips.map(({ label }) => label)).toEqual(labels);
});

test('a broad craft first lists those who are not of the narrow one beside it', async () => {
  await createCreators(
    { ana: { bio: 'Video editor' }, ben: { bio: 'Colourist' } },
    { disciplines: ['editor'] },
  );
  expect(await listEntries('editor and colourist')).toEqual([
    'Editors: ana',
    'Editors: ben',
    'Colourists: ben',
  ]);
});

test.each([
  ['dop, editor and colourist in Mumbai', ['dop in Mumbai']],
  ['jazz drummer in Goa and wedding dop in Mumbai', ['jazz drummer in Goa', 'wedding dop in Mumbai']],
  ['goa me drummer aur mumbai me dop', ['goa me drummer', 'mumbai me dop']],
])('More on "%s" runs %j', async (query, moreQueries) => {
  await createCreators({ ana: DRUMMER, ben: { bio: 'DOP' } });
  expect((await listSections(query)).map(({ moreQuery }) => moreQuery)).toEqual(moreQueries);
});

test('each craft is ranked around its own place', async () => {
  await createCreators({ goa: { city: 'Goa' }, mumbai: { city: 'Mumbai' } }, { bio: 'Drummer and DOP' });
  expect(await findHandles('drummer in Goa and dop in Mumbai')).toEqual(['goa', 'mumbai', 'mumbai', 'goa']);
});

test('crafts beyond the twelfth are named', async () => {
  await createCreators({ ana: DRUMMER });
  const query = 'drummer, dop, mua, gaffer, singer, dj, poet, actor, model, stylist, dancer, writer, cellist';
  expect((await searchPeople(query)).message).toContain("didn't look for Cellists");
});
