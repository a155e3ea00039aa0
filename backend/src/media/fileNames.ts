const MAX_FILE_NAME_LENGTH = 200;

/** React Native percent-encodes file names. A name that does not decode has a literal percent sign. */
function decodeFileName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

export function sanitizeFileName(originalName: string): string {
  // Bidirectional controls could disguise an extension.
  const name = decodeFileName(originalName)
    .replace(/[\p{Cc}\p{Bidi_Control}/\\]/gu, '')
    .normalize('NFC');
  // The end is kept, because it holds the extension.
  return Array.from(name).slice(-MAX_FILE_NAME_LENGTH).join('').trim() || 'file';
}
