import { clearExpiredPreviews } from '@crewfolk/backend/instagram/previewCache';
import { blockRoutes } from '@crewfolk/contract/connections';
import { instagramRoutes } from '@crewfolk/contract/instagram';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeAll, expect, test } from 'vitest';
import { publishPost } from '../support/instagram';
import { createShortcodes, getPostUrl, pastePosts, pasteText } from '../support/samples';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const members = {};
let searcher;
let postUrl;

async function lookUpPost(q, user = searcher) {
  const search = () => user.call(searchRoutes.searchPeople, { q });
  await expect.poll(async () => (await search()).post.status).not.toBe('pending');
  return search();
}

beforeAll(async () => {
  searcher = await server.createUser();
  for (const role of ['author', 'credited', 'lister'])
    members[role] = await server.createUser({ instagramHandle: `the.${role}` });
  postUrl = publishPost(
    server,
    'the.author',
    `One take\n${'.\n'.repeat(200)}Camera: @The.Credited. Edit: @not.a.member, me@example.test`,
  );
  await pasteText(members.lister, postUrl);
});

test('a post lists its author, then its credits, then those who show it', async () => {
  expect((await lookUpPost(postUrl)).items.map(({ id, section }) => [id, section.title])).toEqual([
    [members.author.id, 'Posted by'],
    [members.credited.id, 'Credited in the caption'],
    [members.lister.id, 'Also shows this post'],
  ]);
});

test('a credit that no member lists is returned as a handle', async () => {
  expect((await lookUpPost(postUrl)).unlistedHandles).toEqual(['not.a.member']);
});

test('a post that nobody shows finds its author', async () => {
  expect((await lookUpPost(publishPost(server, 'the.author', 'New'))).items).toMatchObject([
    { id: members.author.id },
  ]);
});

test('a share link finds the author of the post behind it', async () => {
  server.instagram.posts.set('SharedLookup', { author: 'the.author', caption: 'New' });
  expect((await lookUpPost('instagram.com/share/reel/Lookup')).items).toMatchObject([
    { id: members.author.id },
  ]);
});

test('a block makes every part read as if the member did not exist', async () => {
  const blocked = await server.createUser();
  for (const member of Object.values(members)) await member.call(blockRoutes.block, { id: blocked.id });
  expect(await lookUpPost(postUrl, blocked)).toMatchObject({
    items: [],
    unlistedHandles: ['the.author', 'the.credited', 'not.a.member'],
  });
});

test('a refused post asks for its caption', async () => {
  expect((await lookUpPost(getPostUrl('loginWall_lookup'))).message).toMatch(
    'Paste its caption or an @handle',
  );
});

test('a preview that only a search asked for is dropped after a day', async () => {
  await lookUpPost(getPostUrl('OnlySearched'));
  await server.queryRows(`UPDATE instagram_previews SET expires_at = expires_at - interval '1 day'`);
  await clearExpiredPreviews(server.context.db);
  expect(await server.queryRows('SELECT url FROM instagram_previews')).toEqual([{ url: postUrl }]);
});

test('a link to another site is refused', async () => {
  await expect(
    searcher.call(instagramRoutes.getPost, { url: 'https://example.test/p/Abcde/' }),
  ).rejects.toMatchObject({ status: 422 });
});

test('a search does not wait for a stalled page', async () => {
  const user = await server.createUser();
  expect((await user.call(searchRoutes.searchPeople, { q: getPostUrl('stalled_lookup') })).post.status).toBe(
    'pending',
  );
});

test("one member's stalled links take at most two workers, and delay nobody else", async () => {
  await pastePosts(await server.createUser(), createShortcodes('stalled_many', 30));
  expect((await lookUpPost(getPostUrl('AfterStalled'))).post.status).toBe('ready');
  expect(server.instagram.requests.filter((path) => path.includes('stalled_many')).length).toBeLessThan(3);
});
