import { sampleRoutes } from '@crewfolk/contract/samples';
import { beforeEach, expect, test } from 'vitest';
import { createImage, readFixture } from '../support/fixtures';
import { createShortcodes, getPostUrl, listOwnSamples, pastePosts, pasteText } from '../support/samples';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ env: { INSTAGRAM_PREVIEWS: 'false' } });
let user;

beforeEach(async () => {
  user = await server.createUser();
});

test('a paste gives one result per link, in order', async () => {
  const results = await pasteText(
    user,
    'new! instagram.com/me/reel/Abc?igsh=1 and instagram.com/stories/me/1/ instagram.com/me',
  );
  expect(results).toMatchObject([
    { sample: { kind: 'instagram_link', url: 'https://www.instagram.com/reel/Abc/' } },
    { refused: 'story', message: expect.stringContaining('Paste a post or reel link') },
    { refused: 'profile', handle: 'me' },
  ]);
});

test('with previews off, a link is a plain card at once and nothing is fetched', async () => {
  const [{ sample }] = await pastePosts(user, ['Off']);
  expect(sample.preview.status).toBe('unavailable');
  expect(await server.queryRows('SELECT FROM graphile_worker.jobs')).toEqual([]);
});

test('pasting a post again returns the existing sample', async () => {
  const [first] = await pastePosts(user, ['Same']);
  expect(await pasteText(user, 'instagram.com/reel/Same')).toMatchObject([
    { sample: { id: first.sample.id }, isDuplicate: true },
  ]);
});

test('links beyond the 30th are rejected one by one', async () => {
  const results = await pastePosts(user, createShortcodes('Many', 32));
  expect(results.slice(29).map((result) => result.refused)).toEqual([
    undefined,
    'sample_limit',
    'sample_limit',
  ]);
});

test('a paste of hundreds of links is rejected whole', async () => {
  await expect(pastePosts(user, createShortcodes('Flood', 201))).rejects.toThrow(/201 links/);
});

test('a ZIP file cannot be a sample', async () => {
  const { url } = await user.uploadFile(Buffer.from('PK\x05\x06'.padEnd(22, '\0')), 'empty.zip');
  await expect(user.call(sampleRoutes.addUpload, { url })).rejects.toMatchObject({ status: 415 });
});

test('concurrent pastes cannot exceed 30 samples', async () => {
  await Promise.all(['A', 'B', 'C', 'D'].map((prefix) => pastePosts(user, createShortcodes(prefix, 10))));
  expect(await listOwnSamples(user)).toHaveLength(30);
});

test('an upload is rejected when the portfolio is full', async () => {
  await pastePosts(user, createShortcodes('Full', 30));
  const { url } = await user.uploadFile(await createImage());
  await expect(user.call(sampleRoutes.addUpload, { url })).rejects.toMatchObject({ code: 'sample_limit' });
});

test.each([
  ['located.mp4', 'video'],
  ['tone.m4a', 'file'],
])('%s becomes a sample of kind %s', async (name, kind) => {
  const { url } = await user.uploadFile(readFixture(name), name);
  expect(await user.call(sampleRoutes.addUpload, { url })).toMatchObject({ kind, url, file: { name } });
});

test('a link takes a caption and a cover', async () => {
  const [{ sample }] = await pastePosts(user, ['Covered']);
  const { url } = await user.uploadFile(await createImage());
  await user.call(sampleRoutes.update, { id: sample.id, coverUrl: url });
  expect(await user.call(sampleRoutes.update, { id: sample.id, caption: 'Mine' })).toMatchObject({
    caption: 'Mine',
    imageUrl: url,
  });
});

test('reordering keeps unlisted samples at the end', async () => {
  const [first, , third] = await pastePosts(user, ['One', 'Two', 'Three']);
  await user.call(sampleRoutes.reorder, { ids: [third.sample.id, first.sample.id] });
  expect((await listOwnSamples(user)).map((sample) => sample.url)).toEqual(
    ['Three', 'One', 'Two'].map(getPostUrl),
  );
});

test("a removed sample's file is no longer served", async () => {
  const { url } = await user.uploadFile(await createImage());
  const { id } = await user.call(sampleRoutes.addUpload, { url });
  await user.call(sampleRoutes.remove, { id });
  expect((await user.downloadFile(url)).status).toBe(404);
});

test.each(['update', 'remove', 'retryPreview'])(
  "%s does not reach another user's sample",
  async (routeName) => {
    const [{ sample }] = await pastePosts(user, ['Private']);
    const other = await server.createUser();
    await expect(other.call(sampleRoutes[routeName], { id: sample.id })).rejects.toMatchObject({
      status: 404,
    });
  },
);
