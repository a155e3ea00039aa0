import { Readable } from 'node:stream';
import { parseAuthorHandle, parseCaption, readPageTags } from '@crewfolk/backend/instagram/pageTags';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('a tag reads the same wherever the stream is split', async () => {
  const page = Buffer.from(
    '<html><head><meta content="नया &amp; &#x1f483;\nline" property="og:title"></head>',
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(page.length), async (offset) => {
      const body = Readable.from([page.subarray(0, offset), page.subarray(offset)], { objectMode: false });
      expect(await readPageTags(body)).toEqual({ 'og:title': 'नया & 💃\nline' });
    }),
    { seed: 11 },
  );
});

test('any caption comes out short and without control characters', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (caption) => {
      expect(parseCaption({ 'og:title': `Name on Instagram: "x\0${caption}"` })).toMatch(/^x\P{Cc}{0,139}$/u);
    }),
    { seed: 12 },
  );
});

test('a post without a caption has none', () => {
  expect(
    parseCaption({
      'og:title': 'Name on Instagram',
      'og:description': '3 likes, 0 comments - name on May 3, 2026',
    }),
  ).toBeNull();
});

test('a handle inside the display name is not the author', () => {
  expect(parseAuthorHandle({ 'twitter:title': 'Fan of (@other) (@real.author) • Instagram reel' })).toBe(
    'real.author',
  );
});

test('without a title, the author comes from the description', () => {
  const description = '12K likes, 34 comments - real.author on May 3, 2026: "by - other on May 1, 2026". ';
  expect(parseAuthorHandle({ 'og:description': description })).toBe('real.author');
});
