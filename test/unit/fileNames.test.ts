import { sanitizeFileName } from '@crewfolk/backend/media/fileNames';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const anyName = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
const checkProperty = (assertion) => fc.assert(fc.property(anyName, assertion), { seed: 1 });

test('any name becomes 1 to 200 characters without separators or control characters', () => {
  checkProperty((name) => {
    expect(sanitizeFileName(name)).toMatch(/^[^\p{Cc}\p{Bidi_Control}/\\]{1,200}$/u);
  });
});

test('a name gives the same result with and without percent-encoding', () => {
  checkProperty((stem) => {
    const name = `${stem} 100%.pdf`;
    expect(sanitizeFileName(encodeURIComponent(name))).toBe(sanitizeFileName(name));
  });
});
