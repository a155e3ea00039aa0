import { profileRoutes } from '@crewfolk/contract/profiles';
import { describe, expect, test } from 'vitest';
import { getDobForAge } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

describe('onboarding', () => {
  test('a 12-year-old gets the age message', async () => {
    await expect(server.createUser({ dob: getDobForAge(12) })).rejects.toMatchObject({
      status: 422,
      fields: { dob: 'You must be at least 13 years old to use Crewfolk.' },
    });
  });

  test('a 13-year-old can join', async () => {
    await expect(server.createUser({ dob: getDobForAge(13) })).resolves.toHaveProperty('id');
  });

  test('typed values are normalized', async () => {
    const user = await server.createUser({
      handle: ' @Meera.J ',
      displayName: '  Meera   Joshi ',
      dob: '15 March 2001',
      disciplines: ['Makeup artist', 'dancer', 'dancer'],
      instagramHandle: 'https://instagram.com/Meera.Moves?igsh=abc',
    });
    expect(await user.call(profileRoutes.getMe)).toMatchObject({
      handle: 'meera.j',
      displayName: 'Meera Joshi',
      dob: '2001-03-15',
      disciplines: ['makeup_artist', 'dancer'],
      instagramHandle: 'meera.moves',
    });
  });

  test('one of several simultaneous claims gets a handle', async () => {
    const results = await Promise.allSettled([1, 2, 3].map(() => server.createUser({ handle: 'contested' })));
    expect(results.map((result) => result.reason?.code ?? 'created').sort()).toEqual([
      'created',
      'handle_taken',
      'handle_taken',
    ]);
  });

  test.each(['support', 'Support_', 'crewfolk.team', 'ab', 'has space', 'a'.repeat(31)])(
    'the handle %j is rejected',
    async (handle) => {
      await expect(server.createUser({ handle })).rejects.toMatchObject({
        status: 422,
        fields: { handle: expect.any(String) },
      });
    },
  );

  test('a handle is unavailable to everyone but its owner', async () => {
    const [owner, other] = await server.createUsers(2);
    const checkHandle = (user) => user.call(profileRoutes.checkHandle, { handle: owner.handle });
    expect([await checkHandle(owner), await checkHandle(other)]).toEqual([
      { available: true },
      { available: false },
    ]);
  });

  test('onboarding cannot be repeated', async () => {
    const user = await server.createUser();
    await expect(user.createProfile()).rejects.toMatchObject({ code: 'profile_exists' });
  });
});

describe('editing', () => {
  test('fields that are not sent keep their values', async () => {
    const user = await server.createUser({ city: 'Pune', bio: 'Before', hashtags: ['kathak'] });
    expect(await user.call(profileRoutes.updateMe, { bio: 'After' })).toMatchObject({
      bio: 'After',
      city: 'Pune',
      hashtags: ['kathak'],
    });
  });

  test('blank optional fields are cleared', async () => {
    const user = await server.createUser({ city: 'Pune', instagramHandle: 'someone', bio: 'Text' });
    const changes = { city: ' ', instagramHandle: '', bio: '' };
    expect(await user.call(profileRoutes.updateMe, changes)).toMatchObject({
      city: null,
      instagramHandle: null,
      bio: '',
    });
  });

  test.each([
    ['dob', getDobForAge(30)],
    ['bio', 'x'.repeat(301)],
    ['hashtags', Array.from({ length: 16 }, (_, index) => `tag${index}`)],
    ['disciplines', []],
    ['displayName', 'Crewfolk Support'],
    ['displayName', '\u3164'],
    ['instagramHandle', 'instagram.com/p/Abc'],
  ])('an invalid %s is rejected by name', async (field, value) => {
    const user = await server.createUser();
    await expect(user.call(profileRoutes.updateMe, { [field]: value })).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  });

  test('two users can list the same Instagram handle', async () => {
    expect(await server.createUsers(2, { instagramHandle: 'shared.studio' })).toHaveLength(2);
  });
});

test("another user's profile holds only public fields", async () => {
  const [viewer, teenager] = [await server.createUser(), await server.createUser({ dob: getDobForAge(15) })];
  const profile = await viewer.call(profileRoutes.getProfile, { id: teenager.id });
  expect(Object.keys(profile).sort().join(' ')).toBe(
    'avatarUrl bio city disciplines displayName followerCount handle hashtags id instagramHandle isInstagramConfirmed relationship samples',
  );
});
