// Direction marks, zero-width characters and variation selectors arrive unseen with pasted text.
const INVISIBLE_CHARACTERS = /\p{Cf}|\p{Default_Ignorable_Code_Point}/gu;
const DECIMAL_DIGIT = /\p{Nd}/u;

/** Counts code points, as PostgreSQL's `char_length` does; `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length <= maxLength
    ? text
    : `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes invisible characters and maps full-width and decorative forms to plain ones. */
export function normalizeTypedText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC').trim();
}

/** Maps the decimal digits of any script to 0-9. Unicode encodes each script's digits as a run from zero. */
export function normalizeDigits(text: string): string {
  return normalizeTypedText(text).replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let runStart = codePoint;
    while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
    return String((codePoint - runStart) % 10);
  });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}
