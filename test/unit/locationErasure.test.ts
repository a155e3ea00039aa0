import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { UnerasableLocationError } from '@crewfolk/backend/media/location/bytes';
import { eraseLocation } from '@crewfolk/backend/media/location/erase';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createImage, hasExifLocation, hasLocation, readFixture } from '../support/fixtures';

const LOCATED_FILES = [
  ['photo-with-location.jpg', 'image/jpeg'],
  ['located.heic', 'image/heic'],
  ['located.avif', 'image/avif'],
  ['located.tiff', 'image/tiff'],
  ['located.png', 'image/png'],
  ['located.mp4', 'video/mp4'],
  ['located.mov', 'video/quicktime'],
  ['located.webm', 'video/webm'],
  ['located.mkv', 'video/matroska'],
  ['memo-with-location.m4a', 'audio/x-m4a'],
  ['located-lossless.m4a', 'audio/mp4'],
  ['located.mp3', 'audio/mpeg'],
  ['located-utf16.mp3', 'audio/mpeg'],
  ['located.flac', 'audio/flac'],
  ['located.ogg', 'audio/ogg'],
  ['located.oga', 'audio/ogg'],
  ['located.opus', 'audio/ogg; codecs=opus'],
  ['located.wav', 'audio/wav'],
  ['located.aiff', 'audio/aiff'],
  ['located.caf', 'audio/x-caf'],
];

function eraseCopy(content, mime) {
  const copy = Buffer.from(content);
  eraseLocation(copy, mime);
  return copy;
}

function buildBox(type, content) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), content]);
  box.writeUInt32BE(box.length);
  return box;
}

function appendWavChunk(name, type, text) {
  const chunk = Buffer.from(`${type}size${text}`);
  chunk.writeUInt32LE(chunk.length - 8, 4);
  return Buffer.concat([readFixture(name), chunk]);
}

const decodePixels = (content) => sharp(content, { failOn: 'warning' }).raw().toBuffer();

describe.each(LOCATED_FILES)('%s', (name, mime) => {
  const original = readFixture(name);

  test('loses its location', () => {
    expect([original, eraseCopy(original, mime)].map(hasLocation)).toEqual([true, false]);
  });

  test('is unchanged by a second erasure', () => {
    const erased = eraseCopy(original, mime);
    expect(eraseCopy(erased, mime).equals(erased)).toBe(true);
  });

  test('causes no out-of-range access when it is corrupted', () => {
    const offsets = fc.nat(original.length - 1);
    const mutations = fc.array(fc.tuple(offsets, fc.nat(255)), { maxLength: 40, size: 'max' });
    const property = fc.property(mutations, offsets, (changes, removedCount) => {
      const corrupted = Buffer.from(original);
      for (const [offset, byte] of changes) corrupted[offset] = byte;
      try {
        eraseLocation(corrupted.subarray(0, corrupted.length - removedCount), mime);
        return true;
      } catch (error) {
        return error instanceof UnerasableLocationError || /^Z_/.test(error.code);
      }
    });
    expect(fc.check(property, { seed: 19, numRuns: 100 }).counterexample).toBeNull();
  });
});

describe('pictures', () => {
  const photo = readFixture('photo-with-location.jpg');

  test.each(['photo-with-location.jpg', 'located.avif', 'located.tiff', 'located.png'])(
    '%s keeps its pixels',
    async (name) => {
      const erased = eraseCopy(readFixture(name), new Map(LOCATED_FILES).get(name));
      expect((await decodePixels(erased)).equals(await decodePixels(readFixture(name)))).toBe(true);
    },
  );

  test.each(['jpeg', 'png', 'webp'])('a %s keeps its orientation', async (format) => {
    const erased = eraseCopy(await createImage({ format, orientation: 6 }), `image/${format}`);
    expect([hasExifLocation(erased), (await sharp(erased).metadata()).orientation]).toEqual([false, 6]);
  });

  test('compressed XMP in a PNG loses its location', async () => {
    const png = await sharp(photo).keepXmp().png().toBuffer();
    const hasGpsProperty = async (content) => String((await sharp(content).metadata()).xmp).includes('GPS');
    expect([await hasGpsProperty(png), await hasGpsProperty(eraseCopy(png, 'image/png'))]).toEqual([
      true,
      false,
    ]);
  });

  test("a motion photo's video loses its location", () => {
    expect(hasLocation(eraseCopy(Buffer.concat([photo, readFixture('located.mov')]), 'image/jpeg'))).toBe(
      false,
    );
  });

  test('a second picture in the file loses its location', () => {
    expect(hasLocation(eraseCopy(Buffer.concat([photo, photo]), 'image/jpeg'))).toBe(false);
  });

  test("a drone's XMP attributes are erased", () => {
    const xmp = '<rdf:Description drone-dji:GpsLongtitude="+73.8567" tiff:Make="DJI"/>';
    const erased = eraseCopy(Buffer.from(xmp), 'image/jpeg').toString();
    expect(erased.replace(/ +/g, ' ')).toBe('<rdf:Description tiff:Make="DJI"/>');
  });

  test.each([
    ['one name', () => '<gps-latitude-longitude-location>'],
    ['different names', (index) => `<gps-${index}>`],
  ])('an XMP property is erased after 20 MB of unclosed tags with %s', (_label, buildTag) => {
    let unclosedTags = '';
    for (let index = 0; unclosedTags.length < 20 * 2 ** 20; index += 1) unclosedTags += buildTag(index);
    const property = '<exif:GPSLatitude>18,31.224N</exif:GPSLatitude>';
    const erased = eraseCopy(Buffer.from(unclosedTags + property), 'image/jpeg');
    expect(erased.equals(Buffer.from(unclosedTags + ' '.repeat(property.length)))).toBe(true);
  });

  test.each([
    '<Location><Location>Stage</Location>Shaniwar Wada</Location>',
    '<Location><GPSLatitude>18,31.224N</GPSLatitude>Shaniwar Wada</LOCATION>',
    '<Location>Shaniwar Wada<Location>Stage</Location>',
  ])('the nested properties %s are erased whole', (xmp) => {
    expect(eraseCopy(Buffer.from(`<a>${xmp}</a>`), 'image/jpeg').toString()).toBe(
      `<a>${' '.repeat(xmp.length)}</a>`,
    );
  });

  test('the declaration of an XML namespace for locations is unchanged', () => {
    const xmp = '<rdf:Description xmlns:LocationDetails="http://iptc.org/std/"/>';
    expect(eraseCopy(Buffer.from(xmp), 'image/jpeg').toString()).toBe(xmp);
  });

  test('a compressed Exif box in JPEG XL becomes padding', async () => {
    const compressed = brotliCompressSync((await sharp(photo).metadata()).exif);
    const content = Buffer.concat([Buffer.from('Exif'), compressed]);
    expect(hasExifLocation(brotliDecompressSync(compressed))).toBe(true);
    expect(eraseCopy(buildBox('brob', content), 'image/jxl')).toEqual(
      buildBox('free', Buffer.alloc(content.length)),
    );
  });

  test('a GPS directory without coordinates is unchanged', async () => {
    const content = await sharp(photo)
      .withExif({ IFD3: { GPSMapDatum: 'WGS-84' } })
      .toBuffer();
    expect(eraseCopy(content, 'image/jpeg').equals(content)).toBe(true);
  });

  test('Exif with a damaged header is reported as unerasable', () => {
    const damaged = Buffer.from(photo);
    damaged.write('XX', damaged.indexOf('MM\0*'));
    expect(() => eraseLocation(damaged, 'image/jpeg')).toThrow(UnerasableLocationError);
  });

  test('uncompressed pixels in the range of ASCII digits are unchanged', () => {
    const pixels = Buffer.from(
      fc.sample(fc.noBias(fc.integer({ min: 43, max: 57 })), { seed: 1, numRuns: 100_000 }),
    );
    expect(eraseCopy(pixels, 'image/bmp').equals(pixels)).toBe(true);
  });
});

describe('sound', () => {
  test.each([
    'located.mp3',
    'located-utf16.mp3',
    'located.flac',
    'located.ogg',
    'located-lossless.m4a',
    'located.wav',
  ])('%s keeps its title, "Location"', (name) => {
    expect(eraseCopy(readFixture(name), new Map(LOCATED_FILES).get(name)).includes('Location')).toBe(true);
  });

  test.each([
    [
      'tone.wav',
      'iXML',
      '<BWFXML><LOCATION><LOCATION_GPS>18.5204, 73.8567</LOCATION_GPS></LOCATION></BWFXML>',
    ],
    ['tone.wav', 'guan', 'Loc Position: 18.5204 73.8567'],
    ['take-rf64.wav', 'bext', 'Lat: 18.5204 Lon: 73.8567'],
  ])("%s loses the location in a recorder's %s chunk", (name, type, text) => {
    expect(hasLocation(eraseCopy(appendWavChunk(name, type, text), 'audio/wav'))).toBe(false);
  });

  test('an APE tag loses its location', () => {
    const content = Buffer.concat([
      readFixture('tone.mp3'),
      Buffer.from('APETAGEX\0GPS\0+18.5204+073.8567/'),
    ]);
    expect(hasLocation(eraseCopy(content, 'audio/mpeg'))).toBe(false);
  });

  test('a changed Ogg page gets its checksum', () => {
    const erased = eraseCopy(readFixture('located.opus'), 'audio/ogg');
    // FFmpeg, which verifies page checksums, accepts this value.
    expect(erased.readUInt32LE(erased.indexOf('OggS', 1) + 22)).toBe(0x96f8e6a9);
  });
});

test.each(['gpmd', 'camm'])('a video with a %s track is reported as unerasable', (format) => {
  const video = readFixture('fast-start.mp4');
  video.write(format, video.indexOf('mp4a'));
  expect(() => eraseLocation(video, 'video/mp4')).toThrow(UnerasableLocationError);
});

test('a transport stream with MISB telemetry is reported as unerasable', () => {
  const packet = Buffer.from('47400010060e2b34020b01010e01030101000000', 'hex');
  expect(() => eraseLocation(packet, 'video/mp2t')).toThrow(UnerasableLocationError);
});
