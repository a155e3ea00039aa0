import { parseInstagramHandle } from '@crewfolk/contract/instagram/handles';
import { parsePastedPosts } from '@crewfolk/contract/instagram/posts';
import { shortenSearchText } from '@crewfolk/contract/search';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readCases } from '../support/fixtures';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };
const listShortcodes = (text) => parsePastedPosts(text).map((entry) => entry.shortcode);

const origin = fc
  .tuple(
    fc.constantFrom('https://', 'http://', 'HTTPS://', ''),
    fc.constantFrom(
      'www.instagram.com',
      'instagram.com',
      'm.instagram.com',
      'instagr.am',
      'WWW.Instagram.COM',
    ),
  )
  .map((parts) => parts.join(''));
const queryString = fc.constantFrom('', '?igsh=bWFkZQ==', '?utm_source=qr&hl=hi', '#top');
const wrapper = fc.constantFrom(
  (url) => url,
  (url) => `https://l.instagram.com/?u=${encodeURIComponent(url)}&e=AT0`,
  (url) => `instagram.com/accounts/login/?next=${encodeURIComponent(url)}`,
);
const surroundings = fc.constantFrom(
  (url) => url,
  (url) => `see this: ${url}.`,
  (url) => `(${url}), wow!`,
  (url) => `[my shoot](${url})`,
  (url) => `**${url}**`,
  (url) => `\u200e${url}\u200b`,
  (url) => `<a href="${url}">post</a>`,
  (url) => `見て${url}です`,
  (url) => `💃${url}🔥`,
);

describe('pasted post links', () => {
  test.each(readCases('instagram-links'))('$form', ({ input, expect: expected }) => {
    const entries = parsePastedPosts(input);
    const entry = entries.find((candidate) => !candidate.refused) ?? entries[0];

    if (expected.refuse) expect(entry.refused).toBe(expected.refuse);
    else if (expected.share) expect(entry.type).toBe('share');
    else expect(entry).toMatchObject(expected);
  });

  test('any combination of the forms gives the canonical URL', () => {
    const shortcode = fc.stringMatching(/^[\w-]{7,48}$/);
    const section = fc.constantFrom('p', 'reel', 'reels', 'reels/videos', 'tv');
    const author = fc.constantFrom('', '/some.one_', '/shared');
    const suffix = fc.constantFrom('', '/', '/embed/captioned/', '/media/', '/liked_by/');

    fc.assert(
      fc.property(
        fc.record({ origin, author, section, shortcode, suffix, queryString, wrapper, surroundings }),
        (form) => {
          const url = `${form.origin}${form.author}/${form.section}/${form.shortcode}${form.suffix}${form.queryString}`;
          const expectedUrl = `https://www.instagram.com/${form.section === 'p' ? 'p' : 'reel'}/${form.shortcode}/`;
          expect(parsePastedPosts(form.surroundings(form.wrapper(url)))).toMatchObject([
            { url: expectedUrl },
          ]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('any text gives at least one result', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('https://', 'instagram.com', '/p/', '/share/', '%', '?u='),
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        expect(parsePastedPosts(fragments.join('')).length).toBeGreaterThan(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['', ',', ';', '|', '\r\n', '\t', '\u200b'])(
    'links separated by %j are all read',
    (separator) => {
      const links = [
        'https://www.instagram.com/p/AAA/?igsh=x==',
        'https://www.instagram.com/reel/BBB',
        'https://instagram.com/p/CCC/',
      ];
      expect(listShortcodes(links.join(separator))).toEqual(['AAA', 'BBB', 'CCC']);
    },
  );

  test.each([
    ['instagram.com/p/DAb3\\_x-Yz9Q', ['DAb3_x-Yz9Q']],
    ['_https://instagram.com/p/Abc_', ['Abc']],
    ['instagram.com/p/Abc/instagram.com/reel/Def', ['Abc', 'Def']],
    ['1.instagram.com/p/Abc\n2.www.instagram.com/p/Def', ['Abc', 'Def']],
    ['https://https://instagram.com/p/Abc%20', ['Abc']],
  ])('%j is read despite its markup', (text, expectedShortcodes) => {
    expect(listShortcodes(text)).toEqual(expectedShortcodes);
  });

  test("a private account's long code is the same post as its shortcode", () => {
    expect(
      listShortcodes(`instagram.com/p/DAb3_x-Yz9Q instagram.com/p/DAb3_x-Yz9Q${'s'.repeat(28)}`),
    ).toHaveLength(1);
  });

  test('two forms of one post are merged', () => {
    expect(listShortcodes('instagram.com/p/Abc instagram.com/reel/Abc/?igsh=1')).toEqual(['Abc']);
  });

  test('shortcodes that differ in case are different posts', () => {
    expect(listShortcodes('instagram.com/p/Abc instagram.com/p/abc')).toEqual(['Abc', 'abc']);
  });

  test('a shortcode of 49 characters is rejected', () => {
    expect(parsePastedPosts(`instagram.com/p/${'a'.repeat(49)}/`)).toMatchObject([{ refused: 'not_a_post' }]);
  });

  test('embed code gives its post and nothing else', () => {
    const link = 'https://www.instagram.com/reel/Abc/?utm_source=ig_embed&amp;utm_campaign=loading';
    const html = `<blockquote data-instgrm-permalink="${link}"><svg xmlns="https://www.w3.org/2000/svg"></svg>
      <a href="${link}">A post</a></blockquote><script async src="//www.instagram.com/embed.js"></script>`;
    expect(listShortcodes(html)).toEqual(['Abc']);
  });

  test('a profile link is rejected with its handle', () => {
    expect(parsePastedPosts('instagram.com/Some.One')).toMatchObject([
      { refused: 'profile', handle: 'some.one' },
    ]);
  });
});

test('an overlong search is reduced to its Instagram link', () => {
  expect(shortenSearchText(`${'caption '.repeat(500)} instagram.com/p/Abc`)).toBe('instagram.com/p/Abc');
});

describe('handles', () => {
  test.each(readCases('instagram-handles'))('$form', ({ input, expect: expected }) => {
    expect(parseInstagramHandle(input)).toMatchObject(
      expected.refuse ? { refused: expected.refuse } : expected,
    );
  });

  test('any form of a profile link gives the lower-case handle', () => {
    const handle = fc.stringMatching(/^_\w{1,12}(\.\w{1,12})?$/);
    const prefix = fc.constantFrom('/', '/_u/', '/@');
    const tab = fc.constantFrom('', '/', '/reels/', '/tagged/', '/profilecard/');

    fc.assert(
      fc.property(fc.record({ origin, prefix, handle, tab, queryString, wrapper, surroundings }), (form) => {
        const url = `${form.origin}${form.prefix}${form.handle}${form.tab}${form.queryString}`;
        expect(parseInstagramHandle(form.surroundings(form.wrapper(url)))).toEqual({
          handle: form.handle.toLowerCase(),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    'IG: @Isha.Faces',
    'Isha (@isha.faces) • Instagram photos and videos',
    '@isha.faces,',
    'isha.faces?igsh=abc',
    "I'm on Instagram as @isha.faces. https://www.instagram.com/invites/contact/?igsh=abc",
  ])('%j gives its one handle', (text) => {
    expect(parseInstagramHandle(text)).toEqual({ handle: 'isha.faces' });
  });

  test('links to two profiles are ambiguous', () => {
    expect(parseInstagramHandle('instagram.com/one instagram.com/two')).toMatchObject({
      refused: 'several_profiles',
    });
  });
});
