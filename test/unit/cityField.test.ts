import { parseCityField } from '@crewfolk/backend/search/lexicon/cityField';
import { CITIES } from '@crewfolk/backend/search/lexicon/gazetteer';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const listKeys = (text) => parseCityField(text).map(({ key }) => key);

test.each([
  ['Bombay 🌊', ['mumbai']],
  ['Andheri West', ['mumbai/andheri']],
  ['Bandra (W), Mumbai, Maharashtra, India', ['mumbai/bandra']],
  ['Mumbia', ['mumbai']],
  ['Andehri West', ['mumbai/andheri']],
  ['Pune, MH', ['pune']],
  ['Delhi | Jaipur', ['delhi', 'jaipur']],
  ['Mumbai, UAE', ['mumbai', 'AE']],
  ['Mumbai, England', ['mumbai', 'GB/england']],
  ['Andheri, Dubai', ['mumbai/andheri', 'dubai']],
  ['Delhi / Ontario', ['delhi', 'CA/ontario']],
  ['Bandra and Pune', ['mumbai/bandra', 'pune']],
  ['Pune, Peru', ['pune', 'PE']],
  ['Dubai, Kerala', ['dubai', 'IN/kerala']],
  ['Delhi, India, Canada', ['delhi', 'CA']],
  ['Andheri, Mumbai, UAE', ['mumbai/andheri', 'AE']],
  ['Bandra, Mumbai, Pune', ['mumbai/bandra', 'pune']],
  ['Lahore, Punjab', ['lahore']],
  ['Punjab', ['IN/punjab']],
  ['Hyderabad', ['hyderabad']],
  ['Hyderabad, Pakistan', ['PK//hyderabad']],
  ['Indira Nagar, Lucknow', ['lucknow/indiranagar']],
  ['Civil Lines', ['civil lines']],
  ['Civil Lines, Jaipur', ['jaipur/civillines']],
  ['Kerala', ['IN/kerala']],
  ['Hebden Bridge, UK', ['hebden bridge']],
  ['🌍', []],
])('"%s" names %j', (text, keys) => {
  expect(listKeys(text)).toEqual(keys);
});

test.each([
  ['Lagos, Portugal', ['PT']],
  ['Delhi, Ontario', ['CA/ontario', 'CA']],
  ['Whitefield, England', ['GB/england', 'GB']],
])('the namesake "%s", which the gazetteer lacks, is not the place that it has', (text, parentKeys) => {
  expect(parseCityField(text)).toMatchObject([
    { type: 'unlisted', parents: parentKeys.map((key) => ({ key })) },
  ]);
});

test('case, spaces and emoji around a city change nothing', () => {
  const anyPadding = fc.constantFrom('', ' ', '📍', ' ❤️ ');
  fc.assert(
    fc.property(fc.constantFrom(...CITIES), anyPadding, anyPadding, ({ name }, before, after) => {
      expect(listKeys(before + name.toLowerCase() + after)).toEqual(listKeys(name));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('every city has a key of its own', () => {
  expect(new Set(CITIES.map(({ key }) => key)).size).toBe(CITIES.length);
});

test('every city has a valid time zone', () => {
  for (const timeZone of new Set(CITIES.map((city) => city.timeZone)))
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
});
