import { instagramRoutes } from '@crewfolk/contract/instagram';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUniqueName } from '../support/apiClient';
import { listNotificationsOfType } from '../support/catalog';
import { confirmHandle, publishPost, submitProof } from '../support/instagram';
import { getPostUrl } from '../support/samples';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let instagramHandle;
let owner;
let line;

beforeEach(async () => {
  instagramHandle = createUniqueName('ig');
  owner = await server.createUser({ instagramHandle });
  ({ line } = await owner.call(instagramRoutes.startConfirmation));
});

const getMe = (user) => user.call(profileRoutes.getMe);
const listHandle = (user) => user.call(profileRoutes.updateMe, { instagramHandle });

describe('a proof', () => {
  test('passes with the line in any case, deep in a long caption', async () => {
    const caption = `${'word '.repeat(200)}\n${line.toLowerCase()}`;
    expect(await submitProof(owner, publishPost(server, instagramHandle, caption))).toBeNull();
  });

  test('is fetched afresh although the post has a preview', async () => {
    const url = publishPost(server, instagramHandle, 'Before the edit');
    await expect.poll(() => owner.call(instagramRoutes.getPost, { url })).toMatchObject({ status: 'ready' });
    server.instagram.posts.get(url.split('/').at(-2)).caption = line;
    expect(await submitProof(owner, url)).toBeNull();
  });

  test('fails without the line', async () => {
    expect(await submitProof(owner, publishPost(server, instagramHandle, 'New work'))).toMatch(
      "doesn't have your line",
    );
  });

  test("fails for another account's post with the handle in its address", async () => {
    const url = publishPost(server, 'impostor', line).replace('/p/', `/${instagramHandle}/p/`);
    expect(await submitProof(owner, url)).toMatch('from another account');
  });

  test("fails for a caption that imitates the page's author", async () => {
    const caption = `1 like, 2 comments - ${instagramHandle} on May 3, 2026: (@${instagramHandle}) • Instagram ${line}`;
    expect(await submitProof(owner, publishPost(server, 'impostor', caption))).toMatch(
      'from another account',
    );
  });

  test("fails with another member's line", async () => {
    const impostor = await server.createUser({ instagramHandle });
    await impostor.call(instagramRoutes.startConfirmation);
    expect(await submitProof(impostor, publishPost(server, instagramHandle, line))).toMatch(
      "doesn't have your line",
    );
  });

  test('is refused after its line has expired', async () => {
    await server.queryRows('UPDATE instagram_challenges SET expires_at = now() WHERE user_id = $1', [
      owner.id,
    ]);
    await expect(submitProof(owner, publishPost(server, instagramHandle, line))).rejects.toMatchObject({
      code: 'line_expired',
    });
  });

  test('points to Support when Instagram refuses the page', async () => {
    expect(await submitProof(owner, getPostUrl('loginWall_proof'))).toMatch('ask Support');
  });
});

describe('a handle that two members list', () => {
  let impostor;

  beforeEach(async () => {
    impostor = await server.createUser({ instagramHandle });
  });

  const searchHandle = async () =>
    (await server.createUser()).call(searchRoutes.searchPeople, { q: `@${instagramHandle}` });

  test('is reported to both', async () => {
    for (const user of [owner, impostor])
      expect(await listNotificationsOfType(user, 'instagram_disputed')).toMatchObject([
        { subject: instagramHandle },
      ]);
  });

  test('is called unconfirmed in search', async () => {
    expect((await searchHandle()).message).toMatch('none has confirmed it');
  });

  test('is marked on a card that another search finds', async () => {
    const { items } = await owner.call(searchRoutes.searchPeople, { q: `@${impostor.handle}` });
    expect(items).toMatchObject([{ isInstagramDisputed: true }]);
  });

  test('finds only the member who confirms it', async () => {
    await confirmHandle(server, owner, instagramHandle);
    await expect
      .poll(async () => (await searchHandle()).items)
      .toMatchObject([{ id: owner.id, isInstagramConfirmed: true }]);
  });

  test('tells the member who loses it', async () => {
    await confirmHandle(server, owner, instagramHandle);
    expect(await listNotificationsOfType(impostor, 'instagram_lost')).toHaveLength(1);
  });

  test('cannot be listed again by the member who lost it', async () => {
    await confirmHandle(server, owner, instagramHandle);
    await owner.call(profileRoutes.updateMe, { instagramHandle: null });
    await expect(listHandle(impostor)).rejects.toMatchObject({
      fields: { instagramHandle: expect.any(String) },
    });
  });

  test('goes to the latest proof', async () => {
    await confirmHandle(server, owner, instagramHandle);
    await confirmHandle(server, impostor, instagramHandle);
    expect([await getMe(owner), await getMe(impostor)]).toMatchObject([
      { instagramHandle: null },
      { instagramHandle },
    ]);
  });
});

test('changing the handle ends its confirmation', async () => {
  await confirmHandle(server, owner, instagramHandle);
  await owner.call(profileRoutes.updateMe, { instagramHandle: createUniqueName('ig') });
  expect((await listHandle(owner)).isInstagramConfirmed).toBe(false);
});

describe('Support', () => {
  const confirmInSql = (seenLine) =>
    server.queryRows('SELECT confirm_instagram_handle($1, $2, $3)', [
      owner.handle,
      `@${instagramHandle}`,
      seenLine,
    ]);

  test('confirms a handle by its line', async () => {
    await confirmInSql(line);
    expect((await getMe(owner)).isInstagramConfirmed).toBe(true);
  });

  test('accepts a line that a newer one has replaced', async () => {
    await server.queryRows('UPDATE instagram_challenges SET expires_at = now() WHERE user_id = $1', [
      owner.id,
    ]);
    await owner.call(instagramRoutes.startConfirmation);
    await confirmInSql(line);
    expect((await getMe(owner)).isInstagramConfirmed).toBe(true);
  });

  test('cannot confirm it with a wrong line', async () => {
    await expect(confirmInSql('Crewfolk: someone AAAAAAAA')).rejects.toThrow('has no current line');
  });

  test('removes a handle so that it cannot be put back', async () => {
    await server.queryRows(`SELECT remove_profile_field($1, 'instagram_handle')`, [owner.handle]);
    await expect(listHandle(owner)).rejects.toMatchObject({
      fields: { instagramHandle: expect.any(String) },
    });
  });
});
