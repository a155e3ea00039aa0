import { sampleRoutes } from '@crewfolk/contract/samples';
import { beforeEach, expect, test } from 'vitest';
import { getPostUrl, listOwnSamples, pastePosts, pasteText } from '../support/samples';
import { setUpSearchCommunity } from '../support/search';

const { createCreators, findHandles, searchPeople } = setUpSearchCommunity();
let cal;

beforeEach(async () => {
  ({ cal } = await createCreators({
    ana: { instagramHandle: 'ochre.lab' },
    ben: { instagramHandle: 'ochre.lab.two' },
    cal: {},
  }));
});

async function waitForPreview(user) {
  await expect.poll(() => listOwnSamples(user)).toMatchObject([{ preview: { status: 'ready' } }]);
  return (await listOwnSamples(user))[0].preview;
}

test.each(['@Ochre.Lab', 'ochre.lab'])('%s finds the exact handle, then longer ones', async (query) => {
  expect(await findHandles(query)).toEqual(['ana', 'ben']);
});

test.each([
  ['profile link', 'https://www.instagram.com/ochre.lab/?igsh=abc'],
  ['story link', 'https://www.instagram.com/stories/ochre.lab/3210987654321098765/'],
  ['link inside a message', 'an artist you will like: instagram.com/ochre.lab #wow'],
])('a %s finds only those who list its handle', async (_form, query) => {
  expect(await findHandles(query)).toEqual(['ana']);
});

test('a post link finds those who show the post, then the handle in its path', async () => {
  await pastePosts(cal, ['Shown_1']);
  expect(await findHandles('https://www.instagram.com/ochre.lab/reel/Shown_1/')).toEqual(['cal', 'ana']);
});

test.each([
  `Watch this reel by @ochre.lab ${getPostUrl('Unlisted')}`,
  "I'm on Instagram as @ochre.lab. instagram.com/invites/contact/?i=1abc",
  '@ochre.lab on instagram.com',
])('"%s" finds exactly the mentioned handle', async (query) => {
  expect(await findHandles(query)).toEqual(['ana']);
});

test('a link outranks a mention beside it', async () => {
  expect(await findHandles('via @ochre.lab.two instagram.com/ochre.lab')).toEqual(['ana', 'ben']);
});

test.each(['ochrelabtwo', '@OchreLabTwo', 'ochre_lab_two'])(
  '%s finds the handle ochre.lab.two',
  async (query) => {
    expect((await findHandles(query))[0]).toBe('ben');
  },
);

test.each(['ochrelab', '@ochrelab'])('%s finds the exact handle before a punctuated one', async (query) => {
  await createCreators({ ochrelab: {}, ochre_lab: {} });
  expect(await findHandles(query)).toEqual(['ochrelab', 'ochre_lab', 'ana']);
});

test('a shortcode is case-sensitive', async () => {
  await pastePosts(cal, ['Shown_2']);
  expect(await findHandles(getPostUrl('shown_2'))).toEqual([]);
});

test('a removed post no longer finds its owner', async () => {
  const [{ sample }] = await pastePosts(cal, ['Shown_3']);
  await cal.call(sampleRoutes.remove, { id: sample.id });
  expect(await findHandles(getPostUrl('Shown_3'))).toEqual([]);
});

test.each(['instagram.com/share/reel/TokenA', getPostUrl('SharedTokenA')])(
  'a resolved share link is found by %s',
  async (query) => {
    await pasteText(cal, 'instagram.com/share/reel/TokenA');
    await waitForPreview(cal);
    expect(await searchPeople(query)).toMatchObject({ items: [{ handle: 'cal' }], message: null });
  },
);

test('an unlisted profile link finds nobody and says why', async () => {
  expect(await searchPeople('instagram.com/unlisted.name')).toMatchObject({
    items: [],
    message: expect.stringContaining('lists @unlisted.name'),
  });
});

test('the On Instagram filter keeps those who list a handle', async () => {
  expect(await findHandles('artist', { instagram: true })).toEqual(['ben', 'ana']);
});

test('the On Instagram filter keeps those who show a post', async () => {
  await pastePosts(cal, ['Shown_4']);
  expect(await findHandles('', { instagram: true })).toContain('cal');
});

test("a preview's caption and author are not indexed", async () => {
  await pastePosts(cal, ['Shown_5']);
  const { caption, authorHandle } = await waitForPreview(cal);
  // Adding a post rewrites the profile's terms, now that the preview exists.
  await pastePosts(cal, ['Shown_6']);
  expect([await findHandles(caption), await findHandles(`@${authorHandle}`)]).toEqual([[], []]);
});
