import type { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

export interface VideoFrame {
  source: Parameters<typeof ImageManipulator.manipulate>[0];
  width: number;
  height: number;
}

const LOAD_TIMEOUT_MS = 10_000;

/** Resolves with whether the player loaded its source. */
function waitForSource(player: VideoPlayer): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), LOAD_TIMEOUT_MS);
    function checkStatus({ status }: Pick<VideoPlayer, 'status'>): void {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      resolve(status === 'readyToPlay');
    }
    player.addListener('statusChange', checkStatus);
    checkStatus(player);
  });
}

/** Resolves with `null` if the device cannot decode the video. */
export async function extractFirstFrame(uri: string): Promise<VideoFrame | null> {
  const player = createVideoPlayer(uri);
  try {
    // iOS attaches the source after `replaceAsync` has resolved, and returns no thumbnails until then.
    if (!(await waitForSource(player))) return null;
    const [frame] = await player.generateThumbnailsAsync([0]);
    return frame ? { source: frame, width: frame.width, height: frame.height } : null;
  } finally {
    player.release();
  }
}
