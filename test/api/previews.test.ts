import { clearExpiredPreviews } from '@crewfolk/backend/instagram/previewCache';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { beforeEach, describe, expect, test } from 'vitest';
import { createImage } from '../support/fixtures';
import { createShortcodes, listOwnSamples, pastePosts, pasteText } from '../support/samples';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const PLAIN_CARD = { imageUrl: null, preview: { status: 'unavailable', caption: null, authorHandle: null } };
let user;

beforeEach(async () => {
  user = await server.createUser();
  await server.queryRows(
    `UPDATE instagram_circuit_breaker SET paused_until = '-infinity', refused_post_keys = '{}', refused_queue_names = '{}'`,
  );
  await server.queryRows('SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs');
  server.instagram.requests.length = 0;
});

/** Waits until no job is running or due within a minute, then returns the user's samples. */
async function waitForSamples(owner = user) {
  await expect
    .poll(() =>
      server.queryRows(`SELECT id FROM graphile_worker.jobs WHERE run_at < now() + interval '1 minute'`),
    )
    .toEqual([]);
  return listOwnSamples(owner);
}

async function fetchSample(shortcode) {
  await pastePosts(user, [shortcode]);
  return (await waitForSamples()).at(-1);
}

async function listJobDelaysInMinutes() {
  const jobs = await server.queryRows(
    'SELECT round(extract(epoch FROM run_at - now()) / 60)::int AS minutes FROM graphile_worker.jobs',
  );
  return jobs.map((job) => job.minutes);
}

async function runWaitingJobs() {
  await server.queryRows(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  return waitForSamples();
}

async function refreshAfterDays(shortcode, dayCount) {
  await server.queryRows(
    `UPDATE instagram_previews SET requested_at = now() - $2 * interval '1 day' WHERE post_key = $1`,
    [shortcode, dayCount],
  );
  await listOwnSamples(user);
  return (await waitForSamples())[0];
}

const countRequests = (path) => server.instagram.requests.filter((request) => request.includes(path)).length;

describe('a public post', () => {
  test('gives its first caption line and its author', async () => {
    expect((await fetchSample('Public')).preview).toEqual({
      status: 'ready',
      kind: 'post',
      caption: 'Behind the scenes & bloopers',
      authorHandle: 'lantern.sample',
      failure: null,
    });
  });

  test('has its image served by Crewfolk', async () => {
    const response = await user.downloadFile((await fetchSample('Copied')).thumbnailUrl);
    expect([new URL(response.url).origin, response.headers.get('content-type')]).toEqual([
      server.url,
      'image/webp',
    ]);
  });

  test('takes its kind from the page', async () => {
    expect((await fetchSample('actuallyReel_1')).preview.kind).toBe('reel');
  });

  test('is fetched once however many people paste it', async () => {
    const users = await server.createUsers(5);
    await Promise.all(users.map((owner) => pastePosts(owner, ['Popular'])));
    await fetchSample('Popular');
    expect(countRequests('/p/Popular/')).toBe(1);
  });

  test('notifies its owner when it is saved and when its preview arrives', async () => {
    const socket = await user.connectSocket();
    await pastePosts(user, ['Live']);
    await expect.poll(() => socket.getEvents('profile:changed')).toHaveLength(2);
  });
});

describe('failures', () => {
  test.each([
    'loginWall',
    'challenge',
    'homeRedirect',
    'loginPage',
    'emptyShell',
    'private',
    'notFound',
    'gone',
    'forbidden',
    'throttled',
    'redirectLoop',
    'otherPost',
    'foreignRedirect',
    'endless',
    'stalled',
  ])('%s gives a plain card', async (scenario) => {
    expect(await fetchSample(`${scenario}_1`)).toMatchObject(PLAIN_CARD);
  });

  test.each(['hugeImage', 'expiredImage', 'foreignImage'])('%s keeps the text', async (scenario) => {
    expect(await fetchSample(`${scenario}_1`)).toMatchObject({
      imageUrl: null,
      preview: { status: 'ready', caption: expect.any(String) },
    });
  });

  test.each(['foreignRedirect', 'foreignImage', 'loginWall'])(
    '%s causes no request beyond the post itself',
    async (scenario) => {
      await fetchSample(`${scenario}_2`);
      expect(server.instagram.requests).toEqual([`www.instagram.com/p/${scenario}_2/`]);
    },
  );

  test('at most three redirects are followed', async () => {
    await fetchSample('redirectLoop_2');
    expect(server.instagram.requests).toHaveLength(4);
  });

  test('a failure is retried after an hour, then a day, then never', async () => {
    await fetchSample('emptyShell_2');
    expect(await listJobDelaysInMinutes()).toEqual([60]);
    await runWaitingJobs();
    expect(await listJobDelaysInMinutes()).toEqual([24 * 60]);
    await runWaitingJobs();
    expect(await listJobDelaysInMinutes()).toEqual([]);
  });

  test('the owner can ask for the preview again', async () => {
    const { id } = await fetchSample('emptyShell_3');
    server.instagram.scenarios.set('emptyShell_3', 'post');
    await user.call(sampleRoutes.retryPreview, { id });
    expect(await waitForSamples()).toMatchObject([{ preview: { status: 'ready' } }]);
  });
});

describe('the pause', () => {
  test('starts at a 429', async () => {
    await fetchSample('throttled_2');
    expect(await fetchSample('AfterThrottle')).toMatchObject(PLAIN_CARD);
    expect(countRequests('AfterThrottle')).toBe(0);
  });

  test.each([
    [4, 4, 'ready'],
    [5, 1, 'ready'],
    [5, 3, 'unavailable'],
  ])(
    'after %i login walls from %i members the next preview is %s',
    async (wallCount, memberCount, status) => {
      const members = await server.createUsers(memberCount);
      for (const [index, shortcode] of createShortcodes(`loginWall_${memberCount}`, wallCount).entries())
        await pastePosts(members[index % memberCount], [shortcode]);
      await waitForSamples();
      expect((await fetchSample(`AfterWalls${memberCount}`)).preview.status).toBe(status);
    },
  );

  test('is what a retry reports', async () => {
    const { id } = await fetchSample('throttled_3');
    expect((await user.call(sampleRoutes.retryPreview, { id })).preview).toMatchObject({
      status: 'unavailable',
      failure: 'paused',
    });
  });

  test('delays previews without losing them', async () => {
    await server.queryRows(
      `UPDATE instagram_circuit_breaker SET paused_until = now() + interval '10 minutes'`,
    );
    await fetchSample('Delayed');
    await server.queryRows('UPDATE instagram_circuit_breaker SET paused_until = now()');
    expect(await runWaitingJobs()).toMatchObject([{ preview: { status: 'ready' } }]);
  });
});

describe('share links', () => {
  test('a share link is replaced by the real address', async () => {
    const [{ sample }] = await pasteText(user, 'instagram.com/share/reel/TokenA?igsh=1');
    expect(sample.url).toBe('https://www.instagram.com/share/reel/TokenA/');
    expect(await waitForSamples()).toMatchObject([
      { id: sample.id, url: 'https://www.instagram.com/reel/SharedTokenA/', preview: { status: 'ready' } },
    ]);
  });

  test("merging with a listed post keeps the owner's caption and cover", async () => {
    await server.queryRows(
      `UPDATE instagram_circuit_breaker SET paused_until = now() + interval '10 minutes'`,
    );
    const [, { sample }] = await pasteText(
      user,
      'instagram.com/reel/SharedTokenB instagram.com/share/TokenB',
    );
    const cover = await user.uploadFile(await createImage());
    await user.call(sampleRoutes.update, { id: sample.id, caption: 'Mine', coverUrl: cover.url });
    await waitForSamples();
    await server.queryRows('UPDATE instagram_circuit_breaker SET paused_until = now()');
    expect(await runWaitingJobs()).toMatchObject([{ caption: 'Mine', imageUrl: cover.url }]);
  });

  test('pasting a resolved share link again is a duplicate', async () => {
    await pasteText(user, 'instagram.com/share/TokenC');
    await waitForSamples();
    expect(await pasteText(user, 'instagram.com/share/TokenC')).toMatchObject([{ isDuplicate: true }]);
  });
});

describe('the cache', () => {
  test.each([
    [13, 1],
    [15, 2],
  ])('shown after %i days, a post has been fetched %i time(s)', async (dayCount, requestCount) => {
    await fetchSample(`Aged${dayCount}`);
    await refreshAfterDays(`Aged${dayCount}`, dayCount);
    expect(countRequests(`/p/Aged${dayCount}/`)).toBe(requestCount);
  });

  test.each(['notFound', 'gone', 'private'])(
    'a refresh that finds the post %s drops the preview',
    async (scenario) => {
      const shortcode = `Was-${scenario}`;
      await fetchSample(shortcode);
      server.instagram.scenarios.set(shortcode, scenario);
      expect(await refreshAfterDays(shortcode, 15)).toMatchObject(PLAIN_CARD);
    },
  );

  test('a refresh that meets a login wall keeps the preview', async () => {
    const sample = await fetchSample('Kept');
    server.instagram.scenarios.set('Kept', 'loginWall');
    expect(await refreshAfterDays('Kept', 15)).toEqual({
      ...sample,
      preview: { ...sample.preview, failure: 'refused' },
    });
  });

  test('a preview expires 60 days after its last fetch', async () => {
    await fetchSample('Expiring');
    await server.queryRows(
      `UPDATE instagram_previews SET fetched_at = now() - interval '61 days' WHERE post_key = 'Expiring'`,
    );
    await clearExpiredPreviews(server.context.db);
    expect(await listOwnSamples(user)).toMatchObject([PLAIN_CARD]);
  });

  test('a preview goes with the last sample that uses it', async () => {
    const sample = await fetchSample('Twice');
    const other = await server.createUser();
    const [{ sample: otherSample }] = await pastePosts(other, ['Twice']);

    await user.call(sampleRoutes.remove, { id: sample.id });
    expect((await user.downloadFile(sample.imageUrl)).status).toBe(200);
    await other.call(sampleRoutes.remove, { id: otherSample.id });
    expect((await user.downloadFile(sample.imageUrl)).status).toBe(404);
  });
});
