import { ApiError } from '@crewfolk/contract/errors';
import { fileTypeFromFile, type Detector } from 'file-type';

export type FileCategory = 'image' | 'video' | 'audio' | 'pdf' | 'zip';

const CATEGORY_PATTERNS: [FileCategory, RegExp][] = [
  ['image', /^image\//],
  ['video', /^video\//],
  ['audio', /^audio\//],
  ['pdf', /^application\/pdf$/],
  [
    'zip',
    /^application\/(?:zip$|epub\+zip$|vnd\.openxmlformats-officedocument\.|vnd\.oasis\.opendocument\.)/,
  ],
];

/** Recorders' formats that file-type does not know. RF64 and BW64 are WAV with 64-bit sizes. */
const recorderFormatDetector: Detector = {
  id: 'recorder-formats',
  async detect(tokenizer) {
    const header = Buffer.alloc(12);
    await tokenizer.peekBuffer(header, { mayBeLess: true });
    const text = header.toString('latin1');
    if (text.startsWith('caff\0\x01')) return { ext: 'caf', mime: 'audio/x-caf' };
    return /^(?:RF|BW)64[^]{4}WAVE/.test(text) ? { ext: 'wav', mime: 'audio/wav' } : undefined;
  },
};

export function getFileCategory(mime: string): FileCategory | null {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(mime))?.[0] ?? null;
}

export function createUnsupportedFileError(message: string): ApiError {
  return new ApiError(415, 'unsupported_file', message);
}

/** Reads the type from the file's bytes; its name and declared type are ignored. */
export async function detectAllowedMime(path: string): Promise<string> {
  const mime = (await fileTypeFromFile(path, { customDetectors: [recorderFormatDetector] }))?.mime;
  if (!mime || !getFileCategory(mime)) {
    throw createUnsupportedFileError(
      "That type of file isn't allowed. Use an image, video, audio, PDF or ZIP file.",
    );
  }
  return mime;
}
