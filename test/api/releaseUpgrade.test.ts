import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { purgeDueAccounts } from '@crewfolk/backend/account/purge';
import { accountRoutes } from '@crewfolk/contract/account';
import { authRoutes } from '@crewfolk/contract/auth';
import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import sharp from 'sharp';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { ApiClient } from '../support/apiClient';
import { listNotificationsOfType, listTitles } from '../support/catalog';
import { hasLocation } from '../support/fixtures';
import { release, restoreRelease, TIMESTAMP_PATTERN } from '../support/release';
import { pasteText } from '../support/samples';
import { setUpServer } from '../support/testServer';

const MEDIA_URL_PATTERN = /(\/media\/[\w-]{36})[^"]*/g;

const { tables, files, tokens, signInCode, responses } = release;

const getUserId = (handle) => tables.users.find((user) => user.handle === handle).id;
const getEventId = (title) => tables.events.find((event) => event.title === title).id;

/** Runs a server on the fixture and waits for the upgrade's jobs. `getClient` uses a session that 1.1.0 started. */
function setUpUpgradedServer() {
  const server = setUpServer({ prepareDatabase: () => restoreRelease(server.storage.env) });
  const listDueJobs = () => server.queryRows('SELECT FROM graphile_worker.jobs WHERE run_at <= now()');
  beforeAll(() => vi.waitUntil(async () => (await listDueJobs()).length === 0, { timeout: 90_000 }));
  const getClient = (viewer) => new ApiClient(server.url, tokens[viewer]);
  const fetchProfile = (handle) =>
    getClient('witness').call(profileRoutes.getProfile, { id: getUserId(handle) });
  return { server, getClient, fetchProfile };
}

describe('reading what release 1.1.0 stored', () => {
  const { server, getClient, fetchProfile } = setUpUpgradedServer();

  const fetchBody = ({ viewer, url }) => getClient(viewer).sendRequest({ url });
  const getFileName = ({ id }) => `${id.slice(0, 2)}/${id}`;
  const readRecordedFile = (media) => Buffer.from(files[getFileName(media)], 'base64');
  const readUpgradedFile = (media) => readFile(join(server.storage.env.MEDIA_DIR, getFileName(media)));

  /** Drops each media URL's size and signature, which may differ, and writes times as `release` does. */
  const normalizeBody = (body) =>
    JSON.parse(
      JSON.stringify(body)
        .replace(MEDIA_URL_PATTERN, '$1')
        .replace(TIMESTAMP_PATTERN, (time) => new Date(time).toISOString()),
    );

  // Chats now lists an unread reply from Support, and Blocked users names someone who blocks back.
  const CHANGED_URLS = ['/threads', '/me/blocks'];
  const OWNER_CREDITS_URL = `/users/${getUserId('owner')}/credits`;

  test.each(responses.filter(({ url }) => CHANGED_URLS.includes(url)))(
    'GET $url keeps its items for $viewer',
    async (response) => {
      const listIds = ({ items }) => items.map(({ id }) => id);
      expect(listIds(await fetchBody(response))).toEqual(expect.arrayContaining(listIds(response.body)));
    },
  );

  test.each(responses.filter(({ url }) => ![...CHANGED_URLS, '/events', OWNER_CREDITS_URL].includes(url)))(
    'GET $url has all that release 1.1.0 answered to $viewer',
    async (response) => {
      expect(normalizeBody(await fetchBody(response))).toMatchObject(normalizeBody(response.body));
    },
  );

  test("GET /events differs only by a suspended attendee's seat", async () => {
    const response = responses.find(({ url }) => url === '/events');
    const expected = normalizeBody(response.body);
    expected.items.find(({ id }) => id === getEventId('Suspended attendee')).bookedCount -= 1;
    expect(normalizeBody(await fetchBody(response))).toMatchObject(expected);
  });

  test('a credit differs only by the name of a partner who hid theirs', async () => {
    const response = responses.find(({ url }) => url === OWNER_CREDITS_URL);
    expect((await fetchBody(response)).items).toMatchObject([{ ...response.body.items[0], partner: null }]);
  });

  test("an attendee is told that a suspended host's event is cancelled", async () => {
    expect(await listNotificationsOfType(getClient('witness'), 'event_cancelled')).toMatchObject([
      { refId: getEventId('Suspended host') },
    ]);
  });

  test('every file in the responses downloads', async () => {
    const bodies = [];
    for (const response of responses) bodies.push(await fetchBody(response));
    for (const url of new Set(JSON.stringify(bodies).match(MEDIA_URL_PATTERN)))
      expect((await server.anonymous.downloadFile(url)).status, url).toBe(200);
  });

  const locatedDocument = tables.media.find(({ name }) => name === 'original.jpg');

  test('a picture sent as a document loses its location', async () => {
    expect(hasLocation(readRecordedFile(locatedDocument))).toBe(true);
    expect(hasLocation(await readUpgradedFile(locatedDocument))).toBe(false);
  });

  test('a picture sent as a document keeps its pixels', async () => {
    const decodePixels = (content) => sharp(content).raw().toBuffer();
    expect(await decodePixels(await readUpgradedFile(locatedDocument))).toEqual(
      await decodePixels(readRecordedFile(locatedDocument)),
    );
  });

  test.each([...new Set(tables.media.map(({ mime }) => mime))])(
    'every %s file without a location keeps its bytes',
    async (mime) => {
      for (const media of tables.media.filter((row) => row.mime === mime && row !== locatedDocument))
        expect((await readUpgradedFile(media)).equals(readRecordedFile(media)), media.name).toBe(true);
    },
  );

  test.each([
    ['#zyzzyva', { handle: 'ada', displayName: 'Ada zyzzyva', sampleCount: 3 }],
    ['#murals', { handle: 'owner', sampleCount: 10 }],
  ])('%s finds a profile with its samples', async (q, expectedCard) => {
    const { items } = await getClient('witness').call(searchRoutes.searchPeople, { q });
    expect(items).toMatchObject([expectedCard]);
  });

  test('search finds a service', async () => {
    expect(await listTitles(getClient('witness'), listingRoutes.search, { q: 'mural' })).toEqual([
      'Mural painting',
    ]);
  });

  test('search finds an event', async () => {
    expect(await listTitles(getClient('witness'), eventRoutes.search, { q: 'workshop' })).toEqual([
      'Dance workshop',
    ]);
  });

  test('a pending preview is fetched', async () => {
    await expect
      .poll(() => fetchProfile('preview_pending'))
      .toMatchObject({ samples: [{ preview: { status: 'ready' }, thumbnailUrl: expect.any(String) }] });
  });

  test.each(['suspended', 'deletion_pending'])('the %s account stays hidden', async (handle) => {
    await expect(fetchProfile(handle)).rejects.toMatchObject({ status: 404 });
  });

  test('hidden accounts are not counted as followers', async () => {
    expect(await fetchProfile('witness')).toMatchObject({ followerCount: 0 });
  });

  test('Support sees every open report', async () => {
    const openReports = tables.reports.filter(({ status }) => status === 'open').map(({ id }) => ({ id }));
    expect(new Set(await server.queryRows('SELECT id FROM open_reports'))).toEqual(new Set(openReports));
  });

  test('Support sees only the unanswered ticket', async () => {
    expect(await server.queryRows('SELECT handle FROM waiting_tickets')).toEqual([{ handle: 'teen' }]);
  });
});

describe('changing what release 1.1.0 stored', () => {
  const { server, getClient, fetchProfile } = setUpUpgradedServer();
  const RESTORED_PROFILE = {
    samples: [{ kind: 'image', caption: 'sketch.jpg' }],
    relationship: { followsYou: true },
  };

  test('a resolved share link is a duplicate of its reel', async () => {
    const results = await pasteText(getClient('owner'), 'https://www.instagram.com/share/reel/ShareToken/');
    expect(results).toMatchObject([
      { isDuplicate: true, sample: { preview: { kind: 'reel', status: 'ready' } } },
    ]);
  });

  test('an unused code signs in', async () => {
    const { user } = await server.anonymous.call(authRoutes.verifyCode, signInCode);
    expect(user).toMatchObject({ id: getUserId('owner') });
  });

  test('a phone number signs in to its profile', async () => {
    const phone = tables.accounts.find(({ address }) => address.startsWith('+')).address;
    await server.anonymous.call(authRoutes.requestCode, { phone });
    const { code } = server.inbox.findLatest(phone);
    const { user } = await server.anonymous.call(authRoutes.verifyCode, { phone, code });
    expect(user).toMatchObject({ id: getUserId('phone_user') });
  });

  test('an account without a profile finishes onboarding', async () => {
    expect(await getClient('onboarding').createProfile({ handle: 'onboarded' })).toMatchObject({
      handle: 'onboarded',
    });
  });

  test('a suspended account is restored with its profile', async () => {
    await server.queryRows(`SELECT restore_account('suspended')`);
    expect(await fetchProfile('suspended')).toMatchObject(RESTORED_PROFILE);
  });

  test('cancelling a pending deletion restores the profile', async () => {
    await (await server.createSession('deletion_pending@example.test')).call(accountRoutes.cancelDeletion);
    expect(await fetchProfile('deletion_pending')).toMatchObject(RESTORED_PROFILE);
  });

  test('an interrupted purge finishes', async () => {
    await purgeDueAccounts(server.context, new AbortController().signal);
    expect(await server.queryRows('SELECT FROM users WHERE id = $1', [getUserId('purge_started')])).toEqual(
      [],
    );
  });
});
