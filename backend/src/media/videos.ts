import {
  ALL_FORMATS,
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
  type OutputFormat,
} from 'mediabunny';
import { createUnsupportedFileError } from './fileTypes';

// Opus audio starts at a negative timestamp, so its packets can be copied only if all tracks are shifted.
const MAX_TIMESTAMP_SHIFT_SECONDS = 0.1;

function createOutputFormat(mime: string): OutputFormat {
  if (mime === 'video/webm') return new WebMOutputFormat();
  return mime === 'video/quicktime' ? new MovOutputFormat() : new Mp4OutputFormat();
}

/** Copies the tracks into a new container without metadata, which drops the location. Returns the MIME type. */
export async function writeVideo(sourcePath: string, mime: string, targetPath: string): Promise<string> {
  const input = new Input({ source: new FilePathSource(sourcePath), formats: ALL_FORMATS });
  const format = createOutputFormat(mime);
  const output = new Output({ format, target: new FilePathTarget(targetPath) });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tags: {},
      copy: { shiftTolerance: MAX_TIMESTAMP_SHIFT_SECONDS },
      showWarnings: false,
    });
    const primaryTracks = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
    const discardedTrack = conversion.discardedTracks.find(({ track }) =>
      primaryTracks.some((primary) => primary === track),
    );
    if (discardedTrack) throw new Error(`Primary track discarded: ${discardedTrack.reason}`);
    await conversion.execute();
    // file-type reports an M4A or WebM file that has only sound as video.
    return primaryTracks[0] ? format.mimeType : format.mimeType.replace('video/', 'audio/');
  } catch {
    // Closes the target's file descriptor.
    await output.cancel();
    throw createUnsupportedFileError(
      "That video couldn't be read. Use an MP4 or MOV in H.264 or HEVC, or a WebM file.",
    );
  } finally {
    input.dispose();
  }
}
