import { LRUCache } from 'lru-cache';
import { COORDINATES, DECIMAL_PAIR, ISO_6709, NMEA_SENTENCE, SINGLE_COORDINATE } from './coordinates';

// Text is matched as Latin-1, so a string index is a byte offset. "Longtitude" is DJI's spelling.
const NAME = String.raw`gps(?!version)|latitude|longt?itude|(?<!subject|schema|al|re)location|coordinates`;
const NAME_PATTERN = new RegExp(String.raw`${NAME}|\b(?:geo(?:tag)?|lat|lon|lng|xyz)\b`, 'i');

// A name that a word follows is prose, as in "Location take 1.0001", where one number is no coordinate.
const NAMED_COORDINATE = `(?:${NAME})(?:(?! [a-z])[^]{0,16}?${SINGLE_COORDINATE}|[^]{0,16}?${DECIMAL_PAIR})`;
const COORDINATES_PATTERN = new RegExp(COORDINATES, 'gi');

const XML_NAME = String.raw`[\w:.-]{0,40}?(?:${NAME})[\w.-]{0,40}`;
// Group 1 names the opening tag of an element that has content, and group 2 a closing tag.
const XML_TAG_PATTERN = new RegExp(
  String.raw`<(${XML_NAME})(?:\s[^<>]{0,2000})?(?<!/)>(?!</)|</(${XML_NAME})>`,
  'gi',
);
const XML_ATTRIBUTE_PATTERN = new RegExp(
  String.raw`\s(?!xmlns)${XML_NAME}=(?:"[^"<]{1,500}"|'[^'<]{1,500}')`,
  'gi',
);
const MAX_ELEMENT_CONTENT_LENGTH = 8000;
const MAX_OPEN_NAME_COUNT = MAX_ELEMENT_CONTENT_LENGTH / '<gps>'.length;

// The lookahead ends the scan at the next opening tag, so unclosed tags take linear time.
const XMP_CAPTION_PATTERN = /<(dc:title|dc:description|exif:UserComment)>(?:(?!<\1>)[^]){1,8000}?<\/\1>/g;

function eraseMatches(bytes: Buffer, pattern: RegExp): void {
  for (const { index, 0: text } of bytes.toString('latin1').matchAll(pattern)) {
    bytes.fill(' ', index, index + text.length);
  }
}

/** Pairs the tags in one pass, because searching ahead from each unclosed tag would read the same bytes again. */
function eraseLocationElements(bytes: Buffer): void {
  const openTagsByName = new LRUCache<string, { start: number; end: number }[]>({ max: MAX_OPEN_NAME_COUNT });
  for (const match of bytes.toString('latin1').matchAll(XML_TAG_PATTERN)) {
    const { index: start, 0: tag, 1: openedName, 2: closedName = '' } = match;
    const end = start + tag.length;
    const name = (openedName ?? closedName).toLowerCase();
    const openTags = openTagsByName.get(name) ?? [];
    while (openTags[0] && start - openTags[0].end > MAX_ELEMENT_CONTENT_LENGTH) openTags.shift();

    if (openedName) {
      openTags.push({ start, end });
      openTagsByName.set(name, openTags);
    } else if (openTags[0]) {
      bytes.fill(' ', openTags[0].start, end);
      openTags.pop();
    }
  }
}

export function isLocationName(name: string): boolean {
  return NAME_PATTERN.test(name);
}

export function hasCoordinates(text: string): boolean {
  return text.search(COORDINATES_PATTERN) !== -1;
}

/** For metadata only: uncompressed pixels can spell coordinates by chance. */
export function eraseCoordinates(metadata: Buffer): void {
  eraseMatches(metadata, COORDINATES_PATTERN);
}

/** Replaces location properties of XMP and iXML, and coordinates in captions, with spaces. The XML stays well-formed. */
export function eraseXmlLocation(bytes: Buffer): void {
  eraseLocationElements(bytes);
  eraseMatches(bytes, XML_ATTRIBUTE_PATTERN);
  for (const { index, 0: caption } of bytes.toString('latin1').matchAll(XMP_CAPTION_PATTERN)) {
    eraseCoordinates(bytes.subarray(index, index + caption.length));
  }
}

/** Searches a whole file, so it uses only the patterns that its pixels or sound cannot match by chance. */
export function hasLocationText(file: Buffer, isImage: boolean): boolean {
  const pattern = new RegExp(
    [NAMED_COORDINATE, NMEA_SENTENCE, ...(isImage ? [] : [ISO_6709])].join('|'),
    'i',
  );
  return (
    pattern.test(file.toString('latin1')) ||
    pattern.test(file.toString('utf16le')) ||
    pattern.test(file.toString('utf16le', 1))
  );
}
