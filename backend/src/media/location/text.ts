// Text is matched as Latin-1, so a string index is a byte offset. "Longtitude" is DJI's spelling.
const NAME = String.raw`gps(?!version)|latitude|longt?itude|(?<!subject|schema|al|re)location|coordinates`;
const NAME_PATTERN = new RegExp(String.raw`${NAME}|\b(?:geo(?:tag)?|lat|lon|lng|xyz)\b`, 'i');

const ISO_6709 = String.raw`[+-]\d{2,6}\.\d{2,15}[+-]\d{3,7}\.\d{2,15}`;
const DECIMAL_DEGREES = String.raw`\d{1,3}\.\d{4,15}`;
const DEGREES_AND_MINUTES = String.raw`\d{1,3} ?(?:\xC2?\xB0|deg) ?\d[\d.'" ]{0,24}[NSEW]`;
const RATIONAL_DEGREES = String.raw`\d{1,3}/1,? ?\d{1,10}/\d`;
const NAMED_COORDINATE = `(?:${NAME})[^]{0,16}?(?:${DECIMAL_DEGREES}|${RATIONAL_DEGREES})`;
const NMEA_SENTENCE = String.raw`\$G[PNL](?:RMC|GGA),\d{6}`;

const COORDINATES_PATTERN = new RegExp(
  [
    ISO_6709,
    `${DECIMAL_DEGREES}[\xC2\xB0NS ,;/]{1,8}[EW+-]?${DECIMAL_DEGREES}`,
    DEGREES_AND_MINUTES,
    String.raw`\b(?:lat|long?|lng)(?:itude)?\W{1,4}${DECIMAL_DEGREES}`,
  ].join('|'),
  'gi',
);

const XML_NAME = String.raw`[\w:.-]{0,40}?(?:${NAME})[\w.-]{0,40}`;
const XML_PROPERTY_PATTERN = new RegExp(
  [
    String.raw`<(${XML_NAME})(?:\s[^<>]{0,2000})?(?<!/)>(?!</)[^]{1,8000}?</\1>`,
    String.raw`\s(?!xmlns)${XML_NAME}=(?:"[^"<]{1,500}"|'[^'<]{1,500}')`,
  ].join('|'),
  'gi',
);

function eraseMatches(bytes: Buffer, pattern: RegExp): void {
  for (const { index, 0: text } of bytes.toString('latin1').matchAll(pattern)) {
    bytes.fill(' ', index, index + text.length);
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

/** Replaces the location properties of XMP and iXML with spaces, which leaves the XML well-formed. */
export function eraseXmlLocation(bytes: Buffer): void {
  eraseMatches(bytes, XML_PROPERTY_PATTERN);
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
