import { blockRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpSearchCommunity } from '../support/search';

const community = setUpSearchCommunity();
const { createCreators, findHandles, searchPeople } = community;
const CAPTION = 'Out now 🎬\nDOP: @Ben.Frames\nDrums🥁@ana, edit by @no.such.editor.\n#monsoon #outnow';
let users;

beforeEach(async () => {
  users = await createCreators(
    {
      ana: { displayName: 'Ana Rao', hashtags: ['drummer', 'jazz'] },
      ben: { bio: 'DOP', instagramHandle: 'ben.frames' },
      cal: { hashtags: ['jazz', 'monsoon', 'outnow'] },
      dev: { hashtags: ['drummer', 'metal'] },
    },
    { bio: 'Drummer', city: 'Pune', disciplines: ['musician'] },
  );
});

describe('a pasted caption', () => {
  test('lists its credits in order, and then those with its hashtags', async () => {
    expect(await findHandles(CAPTION)).toEqual(['ben', 'ana', 'cal']);
  });

  test('names the handles that nobody lists', async () => {
    expect((await searchPeople(CAPTION)).message).toBe('Nobody on Crewfolk lists @no.such.editor yet.');
  });

  test('treats someone behind a block as nobody', async () => {
    await users.ben.call(blockRoutes.block, { id: community.viewer.id });
    expect((await searchPeople(CAPTION)).message).toContain('lists @ben.frames or @no.such.editor');
  });

  test('can have 2,200 characters of any script', async () => {
    expect(await findHandles(`${'മ'.repeat(2195)} @ana`)).toEqual(['ana']);
  });
});

test.each(['like @ana', 'someone similar to @ana', '@ana jaisa drummer chahiye'])(
  '"%s" lists others of the craft, shared hashtags first',
  async (query) => {
    expect(await findHandles(query)).toEqual(['cal', 'dev']);
  },
);

test.each(['@own.reels', 'own.reels', 'instagram.com/own.reels'])(
  '%s shows its owner "This is you"',
  async (query) => {
    await community.viewer.call(profileRoutes.updateMe, { instagramHandle: 'own.reels' });
    expect((await searchPeople(query)).items).toMatchObject([
      { id: community.viewer.id, section: { title: 'This is you' } },
    ]);
  },
);

test.each(['@ben.frames', 'instagram.com/ben.frames'])(
  '%s says when a filter hides its member',
  async (query) => {
    expect(await searchPeople(query, { city: 'Delhi' })).toMatchObject({
      items: [],
      message: expect.stringMatching(/^Your filters hide/),
      action: { type: 'clearFilters' },
    });
  },
);

test('an unknown handle advises trying the name', async () => {
  expect((await searchPeople('@nobody.here')).message).toBe(
    'Nobody on Crewfolk lists @nobody.here yet. Try their name.',
  );
});

test.each(['@ben.frmaes', '@ben.frams', '@ben.framess', '@ben.fremes'])(
  'the slip in %s is forgiven',
  async (query) => {
    expect((await searchPeople(query)).items).toMatchObject([
      { handle: 'ben', section: { title: 'Similar handles' } },
    ]);
  },
);

describe('a name', () => {
  test.each([
    ['Laxmi Sharma', 'Lakshmi Sarma'],
    ['Laxmi Sharma', 'लक्ष्मी शर्मा'],
    ['संजय', 'Sanjay Rao'],
    ['Pooja', 'Puja Nair'],
    ['Muhammad Irfan', 'Mohammed Irphan'],
  ])('"%s" finds "%s" after the exact match', async (query, displayName) => {
    await createCreators({ exact: { displayName: query }, variant: { displayName } });
    expect(await findHandles(query)).toEqual(['exact', 'variant']);
  });
});
