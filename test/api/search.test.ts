import { blockRoutes, connectionRoutes, followRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpSearchCommunity } from '../support/search';

const community = setUpSearchCommunity();
const { server, createCreators, findHandles, searchPeople } = community;
const DRUMMER = { bio: 'Drummer', disciplines: ['musician'], city: 'Pune' };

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

  test('stop words alone ask for more words', async () => {
    expect((await searchPeople('looking for a')).message).toMatch(/^Who do you need/);
  });

  test.each(['#jaz', '#jzaz', '#jazzy', '#jazzdrums'])('%s offers the nearest hashtag', async (hashtag) => {
    const { action } = await searchPeople(`drummer ${hashtag}`);
    expect(action).toEqual({ type: 'search', label: '#jazz', query: 'drummer #jazz' });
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
