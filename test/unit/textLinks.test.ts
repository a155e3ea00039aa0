import fc from 'fast-check';
import { expect, test } from 'vitest';
import { locateTextLinks, parseProfileLink } from '../../mobile/src/lib/textLinks';

test.each([
  ['See (https://example.com/a_(b)), ok?', ['https://example.com/a_(b)']],
  ['vimeo.com/123.', ['https://vimeo.com/123']],
  ['Ask @Zoya.Drapes.', ['zoya.drapes']],
  ['https://example.com/@mitali', ['https://example.com/@mitali']],
  ['zoya@example.com', []],
  ['Call is @7.30pm, ok.so bring final.mov and edit.zip', []],
  ['javascript:alert(1) file:///etc/hosts', []],
])('%s links to %j', (text, targets) => {
  expect(locateTextLinks(text).map((link) => link.url ?? link.handle)).toEqual(targets);
});

test('links are in order and never overlap', () => {
  const parts = fc.array(
    fc.oneof(fc.string({ maxLength: 4 }), fc.constantFrom('@', ' ', 'https://', 'a.com/', 'x@y.in')),
  );
  const property = fc.property(parts, (words) => {
    const offsets = locateTextLinks(words.join('')).flatMap(({ start, end }) => [start, end]);
    expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
  });
  fc.assert(property, { seed: 20 });
});

test.each([
  ['https://crewfolk.example/@mitali?igsh=1', 'mitali'],
  ['crewfolk:///@mitali.rane/', 'mitali.rane'],
  ['https://crewfolk.example/%40mitali', 'mitali'],
  ['crewfolk://expo-sharing', null],
])('%s is the profile link of %s', (url, handle) => {
  expect(parseProfileLink(url)).toBe(handle);
});
