import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  MkvOutputFormat,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
  type InputTrack,
  type OutputFormat,
} from 'mediabunny';
import { createUnsupportedFileError } from '../fileTypes';
import { UnerasableLocationError } from '../location/bytes';
import { eraseLocation } from '../location/erase';
import type { FileContent } from './types';

// Opus audio starts at a negative timestamp, so its packets can be copied only if all tracks are shifted.
const MAX_TIMESTAMP_SHIFT_SECONDS = 0.1;
const MATROSKA_MIME = 'video/matroska';

const openInput = (content: Buffer): Input =>
  new Input({ source: new BufferSource(content), formats: ALL_FORMATS });

function createOutputFormat(mime: string): OutputFormat {
  if (mime === 'video/webm') return new WebMOutputFormat();
  if (mime === MATROSKA_MIME) return new MkvOutputFormat();
  // The index goes first, so playback can start before the whole file has arrived.
  const options = { fastStart: 'in-memory' } as const;
  return mime === 'video/quicktime' ? new MovOutputFormat(options) : new Mp4OutputFormat(options);
}

/** Copies the video and audio packets into a new container of type `mime`, without tags or other tracks. */
async function remuxVideo({ content, mime }: FileContent): Promise<FileContent> {
  const input = openInput(content);
  const output = new Output({ format: createOutputFormat(mime), target: new BufferTarget() });
  const conversion = await Conversion.init({
    input,
    output,
    tags: {},
    copy: { shiftTolerance: MAX_TIMESTAMP_SHIFT_SECONDS },
    showWarnings: false,
  });
  const discardedTracks = new Set<InputTrack | null>(conversion.discardedTracks.map(({ track }) => track));
  if (discardedTracks.has(await input.getPrimaryVideoTrack()))
    throw new Error('Primary video track discarded');
  if (discardedTracks.has(await input.getPrimaryAudioTrack())) {
    throw createUnsupportedFileError(
      "That video's audio is in a format we can't use. Export it with AAC audio.",
    );
  }
  await conversion.execute();
  if (!output.target.buffer) throw new Error('Conversion finished without an output buffer');

  const result = { content: Buffer.from(output.target.buffer), mime: output.format.mimeType };
  // Some cameras write coordinates into the video packets themselves.
  eraseLocation(result.content, result.mime);
  return result;
}

/** Changes only the bytes that hold the location, or the container if those cannot be overwritten. */
export async function copyVideo({ content, mime }: FileContent): Promise<FileContent> {
  try {
    eraseLocation(content, mime);
    return { content, mime };
  } catch (error) {
    if (!(error instanceof UnerasableLocationError)) throw error;
    return remuxVideo({ content, mime }).catch(() => Promise.reject(error));
  }
}

export async function convertVideo({ content, mime }: FileContent): Promise<FileContent> {
  const input = openInput(content);
  // iPhones play no Matroska file, but they play its H.264 or HEVC track in an MP4 file.
  if (await input.getPrimaryVideoTrack())
    return remuxVideo({ content, mime: mime === MATROSKA_MIME ? 'video/mp4' : mime });
  if (!(await input.getPrimaryAudioTrack()))
    throw new Error(`No video or audio track in a file of type ${mime}`);

  // file-type reports an MP4, 3GP or WebM file that has only sound as video.
  const sound = await copyVideo({ content, mime });
  return { ...sound, mime: sound.mime.replace('video/', 'audio/') };
}
