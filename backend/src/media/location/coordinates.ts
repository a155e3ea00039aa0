// Regular expression sources for the notations of coordinates. They match the bytes of Latin-1 or UTF-8 text.
const DEGREE_SIGN = String.raw`(?:\xC2?[\xB0\xBA]|\xCB\x9A|%C2%B0|deg)`;
// Straight, percent-encoded and curly quotes, and primes. \x19 and \x1D are the curly quotes' low bytes in UTF-16.
const MINUTE_OR_SECOND_SIGN = String.raw`['"\x19\x1D]|%2[27]|\xE2\x80[\x99\x9D\xB2\xB3]`;
const HEMISPHERE = '(?:north|south|east|west|[NSEW])(?![a-z])';
const SIGN = String.raw`(?:[EW] ?|[+-]|\xE2\x88\x92)?`;
const SEPARATOR = `(?:${DEGREE_SIGN}|%2[0C]|[NS\\s,;/+]){1,8}${SIGN}`;

// Not the end of a longer number, or of a date such as 12.03.2026.
const NUMBER_START = String.raw`(?<!\d|\d\.)`;
const MONTH_AND_YEAR = String.raw`(?:0?[1-9]|1[0-2])[.,](?:19|20)\d\d(?!\d)`;
const WHOLE_DEGREES = String.raw`(?:1[0-7]\d|0?\d?\d)`;
const ANY_DECIMAL = String.raw`${WHOLE_DEGREES}[.,]\d{1,15}`;
const PRECISE_DECIMAL = String.raw`\d{1,3}\.\d{4,15}`;
const SHORT_DECIMAL = String.raw`${WHOLE_DEGREES}\.\d{3,15}`;
const COMMA_DECIMAL = String.raw`${WHOLE_DEGREES},\d{4,15}`;
const ROUND_THOUSANDS = String.raw`\d{1,3}\.\d00(?!\d)`;

const DEGREES = String.raw`\d{1,3} ?${DEGREE_SIGN} ?`;
const MINUTES_AND_SECONDS = String.raw`\d(?:[\d., ]|${MINUTE_OR_SECOND_SIGN}){0,24}`;
// The lookahead excludes a list of angles, such as "30° 45° 90° 180°".
const SEXAGESIMAL = String.raw`${DEGREES}(?!\d{3}|\d+ ?${DEGREE_SIGN})${MINUTES_AND_SECONDS}`;

export const ISO_6709 = String.raw`[+-](?:\d\d){1,3}\.\d{2,15}[+-]\d(?:\d\d){1,3}\.\d{2,15}`;
export const NMEA_SENTENCE = String.raw`\$G[PNL](?:RMC|GGA),\d{6}`;

/** A latitude or a longitude, which is recognizable only after a field name. */
export const SINGLE_COORDINATE = String.raw`${NUMBER_START}(?:(?!${MONTH_AND_YEAR})${PRECISE_DECIMAL}|\d{1,3}/1(?:, ?| )\d{1,10}/\d)`;

/** The fewer decimals a pair has, the more context it needs. */
export const DECIMAL_PAIR = `${NUMBER_START}(?!${MONTH_AND_YEAR}${SEPARATOR}${MONTH_AND_YEAR})(?:${[
  `${PRECISE_DECIMAL}${SEPARATOR}${PRECISE_DECIMAL}`,
  // Not timecodes such as 0:01.500, or amounts such as 44.100/48.000.
  String.raw`(?<!\d:)(?!${ROUND_THOUSANDS}${SEPARATOR}${ROUND_THOUSANDS})${SHORT_DECIMAL}${SEPARATOR}${SHORT_DECIMAL}`,
  // Not a comma-separated list of integers.
  String.raw`(?<!\d,)${COMMA_DECIMAL}${SEPARATOR}${COMMA_DECIMAL}(?!,?\d)`,
  `${ANY_DECIMAL} ?${DEGREE_SIGN}? ?${HEMISPHERE}[ ,;/]{0,3}${ANY_DECIMAL} ?${DEGREE_SIGN}? ?${HEMISPHERE}`,
].join('|')})`;

export const COORDINATES = [
  ISO_6709,
  DECIMAL_PAIR,
  `${SEXAGESIMAL}${SIGN}${SEXAGESIMAL}`,
  `${DEGREES}${MINUTES_AND_SECONDS}${HEMISPHERE}`,
  `geo:-?${ANY_DECIMAL},-?${ANY_DECIMAL}`,
  // The link of a place in Google Maps.
  `!3d-?${ANY_DECIMAL}!4d-?${ANY_DECIMAL}`,
  String.raw`lat(?:itude)?\W{1,4}${ANY_DECIMAL}\W{1,4}m?(?:long?|lng)(?:itude)?\W{1,4}${ANY_DECIMAL}`,
  String.raw`\b(?:lat|long?|lng)(?:itude)?\W{1,4}${SINGLE_COORDINATE}`,
].join('|');
