import type { VideoCompressor } from '@/services/videoCompressor';
import type { VideoFrame } from '@/services/videoFrame';

/** Neither a browser nor Expo Go has the compressor's native module. */
export const rejectCompression: VideoCompressor = () =>
  Promise.reject(new Error('The dev entry has no video compressor.'));

/** expo-video generates no thumbnails in a browser. */
export async function extractFrameWithCanvas(uri: string): Promise<VideoFrame | null> {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true, preload: 'auto' });
  const isLoaded = await new Promise<boolean>((resolve) => {
    video.requestVideoFrameCallback(() => resolve(true));
    video.onloadedmetadata = () => video.videoWidth === 0 && resolve(false);
    video.onerror = () => resolve(false);
  });
  if (!isLoaded) return null;

  const size = { width: video.videoWidth, height: video.videoHeight };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return { source: canvas.toDataURL(), ...size };
}
