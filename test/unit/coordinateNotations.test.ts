import { eraseLocation } from '@crewfolk/backend/media/location/erase';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const joinBytes = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const encodeBigEndian = (size) => [0, 0, 0, size];
const encodeLittleEndian = (size) => [size, 0, 0, 0];
const buildBox = (type, content) => joinBytes(encodeBigEndian(content.length + 8), type, content);

function buildId3Tag(content) {
  const frame = joinBytes('TIT2', encodeBigEndian(content.length), [0, 0], content);
  return joinBytes('ID3\x03\0\0', [0, 0, frame.length >> 7, frame.length & 127], frame);
}

function buildMovieBox(text) {
  const items = buildBox('ilst', buildBox('desc', buildBox('data', joinBytes(Buffer.alloc(8), text))));
  return buildBox('moov', buildBox('udta', buildBox('meta', joinBytes(Buffer.alloc(4), items))));
}

function buildFlacHeader(text) {
  const comment = Buffer.from(`COMMENT=${text}`);
  const block = joinBytes(...[0, 1, comment.length].map(encodeLittleEndian), comment);
  return joinBytes('fLaC', [0x84, 0, 0, block.length], block);
}

const TAG_FORMATS = [
  ['an ID3 tag', 'audio/mpeg', (text) => buildId3Tag(joinBytes([3], text))],
  [
    'a UTF-16 ID3 tag',
    'audio/mpeg',
    (text) => buildId3Tag(joinBytes([1], Buffer.from(`\uFEFF${text}`, 'utf16le'))),
  ],
  ['an MP4 tag', 'audio/mp4', buildMovieBox],
  ['a Vorbis comment', 'audio/flac', buildFlacHeader],
  [
    'a WAV chunk',
    'audio/wav',
    (text) => joinBytes('RIFF\0\0\0\0WAVEbext', encodeLittleEndian(Buffer.byteLength(text)), text),
  ],
  ['an XMP title', 'image/jpeg', (text) => Buffer.from(`<dc:title><rdf:li>${text}</rdf:li></dc:title>`)],
];

describe.each(TAG_FORMATS)('%s', (_name, mime, buildFile) => {
  function eraseText(text) {
    const file = buildFile(text);
    eraseLocation(file, mime);
    return file;
  }

  test.each([
    '19°04′33″N 72°52′39″E',
    '19°04’33.6” North, 72°52’39.7” East',
    `19°04'33" 72°52'39"`,
    'N 19° 04.560 E 72° 52.662',
    '19.076, 72.877',
    '-19.076, -72.877',
    '12.2025, 72.8777',
    '09.01.2027 19.0760, 72.8777',
    '19,0760 72,8777',
    '19.07° N, 72.87° E',
    'geo:19.076,72.8777',
    'geo:19.07,72.87',
    'https://maps.google.com/?q=19.0760%2C72.8777',
    'https://example.test/data=!3d19.076!4d72.8777',
    'https://example.test/?mlat=19.07&mlon=72.87',
  ])('loses the coordinates in %j', (text) => {
    expect(eraseText(text).toString('latin1').replaceAll('\0', '')).not.toMatch(/19|72/);
  });

  test.each([
    'Location recce 12.03.2026',
    'Recorded on location, 09.01.2027',
    'Location shoot 09.01.2027',
    'On location 12/10/2026',
    'On location 03.2026',
    'Location take 1.0001',
    'Tour 03.2025/04.2026',
    'Tour-2025.03-2026.04',
    'Cues 0:01.512 0:03.250',
    'Rates 44.100/48.000',
    '10,000 20,000',
    '360° 2 songs',
    'Angles 30° 45° 90° 180°',
  ])('is unchanged with %j', (text) => {
    expect(eraseText(text)).toEqual(buildFile(text));
  });

  test('is unchanged with any two dates after the word "location"', () => {
    const dates = fc.date({ min: new Date('1990-01-01'), max: new Date('2050-01-01'), noInvalidDate: true });
    const locales = fc.constantFrom('de', 'ru', 'en-GB', 'en-US', 'sv');
    const property = fc.property(dates, dates, locales, (start, end, locale) => {
      const text = `Location: ${start.toLocaleDateString(locale)}, ${end.toLocaleDateString(locale)}`;
      expect(eraseText(text)).toEqual(buildFile(text));
    });
    fc.assert(property, { seed: 1 });
  });
});
