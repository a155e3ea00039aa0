import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpSearchCommunity } from '../support/search';

const community = setUpSearchCommunity();
const { server, createCreators, findHandles, searchPeople } = community;
const DRUMMER = { bio: 'Drummer', disciplines: ['musician'], city: 'Pune' };

describe('chips', () => {
  test.each([
    ['need a dop in bombay #35mm', ['Cinematographer', 'Mumbai', '#35mm']],
    ['fotografer in pnue', ['Photographer', 'Pune']],
    ['pune illus', ['Illustrator', 'Pune']],
    ["I'm a director and need a gaffer", ['Gaffer']],
    ['singer here, looking for a guitarist', ['Guitarist']],
    ['photographer, not a videographer', ['Photographer']],
    ['dance photography', ['Photographer']],
    ['from Delhi, need a Jaipur stylist', ['Stylist', 'Jaipur']],
    ['photographer not in Indore', ['Photographer', 'Not in Indore']],
    ["photographer who isn't near Indore", ['Photographer', 'Not in Indore']],
    ['dj outside Pune, Mumbai or Goa', ['DJ', 'Not in Pune or Mumbai or Goa']],
    ['not Indore, Bhopal photographer', ['Photographer', 'Bhopal', 'Not in Indore']],
    ['photographer, pro or not in Indore', ['Photographer', 'Indore']],
    ['photographer not in south Delhi', ['Photographer', 'Not in Delhi']],
    ['photographer just outside Indore', ['Photographer', 'Indore']],
    ['photographer, fine if not in Indore', ['Photographer', 'Indore']],
    ['any drummers here?', ['Drummer']],
    ['weddingphotographer', ['Photographer']],
    ['hair and makeup artist', ['Makeup artist']],
    ['signer', ['Singer']],
    ['nice photographer', ['Photographer']],
    ['behind', []],
    ['call', []],
  ])('"%s" is read as %j', async (query, labels) => {
    expect((await searchPeople(query)).chips.map(({ label }) => label)).toEqual(labels);
  });

  test('a chip holds the query without its words', async () => {
    expect((await searchPeople('drummer in Pune #jazz')).chips).toEqual([
      { label: 'Drummer', remainingQuery: 'Pune #jazz' },
      { label: 'Pune', remainingQuery: 'drummer #jazz' },
      { label: '#jazz', remainingQuery: 'drummer in Pune' },
    ]);
  });

  test.each(['not in Pune or Goa', 'outside Pune', 'anywhere but Pune'])(
    'removing a chip never inverts "%s"',
    async (negation) => {
      const { chips } = await searchPeople(`drummer ${negation}`);
      expect(chips.map(({ remainingQuery }) => remainingQuery)).toEqual([negation, 'drummer']);
    },
  );

  test.each(['año nuevo', 'A-list', 'drive-in'])('removing a chip leaves "%s" whole', async (text) => {
    expect((await searchPeople(`${text} dj`)).chips).toEqual([{ label: 'DJ', remainingQuery: text }]);
  });

  test('a region after a city belongs to its chip', async () => {
    await createCreators({ ana: { city: 'Nashik, Maharashtra' } });
    expect((await searchPeople('Pune, Maharashtra')).chips).toEqual([{ label: 'Pune', remainingQuery: '' }]);
  });

  test('a frequent word of a city field is not a town', async () => {
    await createCreators({ ana: { city: 'New Paltz' } });
    expect((await searchPeople('something new')).chips).toEqual([]);
  });

  test('an unfinished word that members use is not completed to a craft', async () => {
    await createCreators({ ana: { bio: 'Weddings' } });
    expect(await searchPeople('wedd')).toMatchObject({ chips: [], items: [{ handle: 'ana' }] });
  });
});

describe('a crew', () => {
  const CREW_QUERY = 'drummer, dop and mua in pune';
  const listSections = async (query) => (await searchPeople(query)).items.map(({ section }) => section);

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

  test('someone with two of the crafts appears once', async () => {
    await createCreators({ ana: { ...DRUMMER, bio: 'Drummer and DOP' } });
    expect(await findHandles(CREW_QUERY)).toEqual(['ana']);
  });
});

describe('highlights', () => {
  test.each([
    ['dop for weddings', 'bio', '🎥 Cinematographer. Wedding films.', ['Cinematographer', 'Wedding']],
    ['klezmre', 'bio', 'Mostly klezmer', ['klezmer']],
    ['poster designer', 'bio', 'Zines and posters', ['posters']],
    ['jose mun', 'displayName', 'José Muñoz', ['José', 'Muñoz']],
    ['paris may', 'displayName', 'Paris May', ['Paris', 'May']],
  ])('"%s" marks words of the %s "%s"', async (query, field, text, expectedWords) => {
    await createCreators({ ana: { [field]: text, disciplines: ['designer'] } });
    const [{ matches }] = (await searchPeople(query)).items;
    expect(matches[field].map(({ start, end }) => text.slice(start, end))).toEqual(expectedWords);
  });

  test.each([
    ['@ana.d', ['handle']],
    ['anadrums', ['handle']],
    ['@beats_b', ['instagramHandle']],
    ['instagram.com/beats_by_ana', ['instagramHandle']],
    ['drummer in poona', ['city']],
    ['drummer in delhi', []],
    ['drummer @_', []],
  ])('"%s" marks the fields %j', async (query, expectedFields) => {
    await createCreators({ 'ana.drums': { ...DRUMMER, instagramHandle: 'beats_by_ana' } });
    const [{ matches }] = (await searchPeople(query)).items;
    expect(matches.fields).toEqual(expectedFields);
  });

  test('a hashtag matches exactly, by its craft or by a word in it', async () => {
    await createCreators({ ana: { ...DRUMMER, hashtags: ['cats', 'jazz', 'drums', 'weddingband'] } });
    const [{ matches }] = (await searchPeople('#jazz wedding drummer')).items;
    expect(matches.hashtags).toEqual(['jazz', 'drums', 'weddingband']);
  });
});

describe('hard limits', () => {
  beforeEach(async () => {
    await createCreators({
      ana: { ...DRUMMER, hashtags: ['jazz', 'funk'] },
      ben: { ...DRUMMER, city: 'Bombay', hashtags: ['jazz'] },
      cal: { bio: 'Drummer', city: 'Ziro Valley' },
    });
  });

  test.each([
    ['drummer', { city: 'Mumbai' }, ['ben']],
    ['drummer in pune', { city: 'ziro valley' }, ['cal']],
    ['drummer', { discipline: 'artist' }, ['cal']],
    ['#jazz #funk', {}, ['ana']],
    ['#jaz', {}, []],
  ])('"%s" with the filters %j finds only %j', async (query, filters, handles) => {
    expect(await findHandles(query, filters)).toEqual(handles);
  });

  test('filler alone asks for more words', async () => {
    expect((await searchPeople('looking for a')).message).toMatch(/^Who do you need/);
  });

  test('filters alone browse', async () => {
    expect(await findHandles('', { discipline: 'musician' })).toEqual(['ben', 'ana']);
  });

  test.each(['', ' \t\n', '\u200b\u3000'])('%j finds nobody', async (query) => {
    expect(await searchPeople(query)).toEqual({ items: [], next: null, chips: [], message: null });
  });
});

describe('the next search', () => {
  let ana;
  beforeEach(async () => {
    ({ ana } = await createCreators({ ana: { bio: 'Klezmer' } }));
    expect(await findHandles('klezmer')).toEqual(['ana']);
  });

  test('never finds the viewer', async () => {
    await community.viewer.call(profileRoutes.updateMe, { bio: 'Klezmer' });
    expect(await findHandles('klezmer')).toEqual(['ana']);
  });

  test('shows an edit', async () => {
    await ana.call(profileRoutes.updateMe, { bio: 'Zydeco' });
    expect([await findHandles('klezmer'), await findHandles('zydeco')]).toEqual([[], ['ana']]);
  });

  test('hides someone whom the viewer blocked', async () => {
    await community.viewer.call(blockRoutes.block, { id: ana.id });
    expect(await findHandles('klezmer')).toEqual([]);
  });

  test('hides someone who blocked the viewer', async () => {
    await ana.call(blockRoutes.block, { id: community.viewer.id });
    expect(await findHandles('klezmer')).toEqual([]);
  });

  test('hides someone who requested deletion', async () => {
    await server.queryRows('UPDATE users SET deletion_requested_at = now() WHERE id = $1', [ana.id]);
    expect(await findHandles('klezmer')).toEqual([]);
  });

  test('shows someone whose suspension was lifted', async () => {
    await server.queryRows(`SELECT suspend_account('ana')`);
    expect(await findHandles('klezmer')).toEqual([]);
    await server.queryRows(`SELECT restore_account('ana')`);
    expect(await findHandles('klezmer')).toEqual(['ana']);
  });

  test('ranks by a new follower', async () => {
    const ben = await server.createUser({ handle: 'ben', bio: 'Klezmer' });
    expect(await findHandles('klezmer')).toEqual(['ana', 'ben']);
    await ana.call(followRoutes.follow, { id: ben.id });
    expect(await findHandles('klezmer')).toEqual(['ben', 'ana']);
  });

  test('shows a connection request sent from a result', async () => {
    await community.viewer.call(connectionRoutes.request, { id: ana.id, q: 'klezmer' });
    expect((await searchPeople('klezmer')).items).toMatchObject([{ relationship: { connection: 'sent' } }]);
  });
});

describe('suggestions', () => {
  const listSuggestions = async (route, prefix) => (await community.viewer.call(route, { prefix })).items;

  test.each([
    ['#ST', ['streetdance', 'stage']],
    ['', ['streetdance', 'jazz', 'stage']],
    ['%', []],
  ])('the hashtag prefix "%s" gives %j, most used first', async (prefix, hashtags) => {
    await createCreators({
      ana: { hashtags: ['stage', 'streetdance'] },
      ben: { hashtags: ['jazz', 'streetdance'] },
    });
    expect(await listSuggestions(searchRoutes.suggestHashtags, prefix)).toEqual(hashtags);
  });

  test('a popular hashtag comes before many rare ones that sort earlier', async () => {
    for (const letter of 'abcde') {
      const rareHashtags = Array.from({ length: 14 }, (_, index) => `s${letter}${index}`);
      await server.createUser({ hashtags: [...rareHashtags, 'swing'] });
    }
    expect((await listSuggestions(searchRoutes.suggestHashtags, 's'))[0]).toBe('swing');
  });

  test('a hashtag that nobody uses any more is not suggested', async () => {
    const user = await server.createUser({ hashtags: ['stage'] });
    await user.call(profileRoutes.updateMe, { hashtags: [] });
    expect(await listSuggestions(searchRoutes.suggestHashtags, 'st')).toEqual([]);
  });

  test.each(['mumb', 'Bomba', 'मुंब'])('the city prefix "%s" gives Mumbai', async (prefix) => {
    expect(await listSuggestions(searchRoutes.suggestCities, prefix)).toEqual(['Mumbai']);
  });
});
