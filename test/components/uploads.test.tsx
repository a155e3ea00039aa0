import './support/mockMediaModules';
import { navigationRef } from '@/navigation/actions';
import { clearSession } from '@/store/sessionStore';
import { ApiError } from '@crewfolk/contract/errors';
import { MAX_UPLOAD_BYTES, mediaRoutes } from '@crewfolk/contract/media';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { getFileSize, Video } from 'react-native-compressor';
import { advanceTime, setUpThread, threadId } from './support/chat';
import { server } from './support/memoryServer';
import {
  buildPhotoAsset,
  buildUploadResult,
  getSentFiles,
  getSentNames,
  pickFromGallery,
  pressButton,
  renderPortfolio,
  setUpUploads,
} from './support/uploads';
import { players } from './support/videoPlayer';

const SERVER_ERROR = new ApiError(503, 'unavailable', 'Try again in a moment.');
const photos = [buildPhotoAsset('a.png'), buildPhotoAsset('b.png')];
const requestSpy = jest.spyOn(axios, 'request');

const getFirstUploadRequest = () => requestSpy.mock.calls.find(([{ url }]) => url === '/media')[0];

/** Returns a function that answers the stalled request. */
function stallNextUpload() {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  server.setResponse(mediaRoutes.upload, jest.fn(buildUploadResult).mockReturnValueOnce(response));
  return () => act(async () => respond(buildUploadResult()));
}

function buildVideoAsset(overrides) {
  const details = { type: 'video', mimeType: 'video/quicktime', duration: 60_000 };
  return buildPhotoAsset('clip.mov', { ...details, ...overrides });
}

setUpUploads();
setUpThread();
beforeEach(renderPortfolio);

describe('the upload queue', () => {
  test('an upload waits while the previous one makes progress', async () => {
    stallNextUpload();
    await pickFromGallery(...photos);
    await advanceTime(4000);
    act(() => getFirstUploadRequest().onUploadProgress({ progress: 0.5 }));
    await advanceTime(4000);
    expect(getSentNames()).toEqual(['a.png']);
  });

  test('a stalled upload does not block the next', async () => {
    stallNextUpload();
    await pickFromGallery(...photos);
    await advanceTime(5000);
    expect(server.getInputs(sampleRoutes.addUpload)).toHaveLength(1);
  });

  test('a stalled upload still completes', async () => {
    const respond = stallNextUpload();
    await pickFromGallery(...photos);
    await advanceTime(5000);
    await respond();
    expect(server.getInputs(sampleRoutes.addUpload)).toHaveLength(2);
  });

  test('cancelling aborts the request', async () => {
    stallNextUpload();
    await pickFromGallery(photos[0]);
    await pressButton('Cancel a.png');
    expect(getFirstUploadRequest().signal.aborted).toBe(true);
  });

  test('cancelling starts the next upload at once', async () => {
    stallNextUpload();
    await pickFromGallery(...photos);
    await pressButton('Cancel a.png');
    expect(getSentNames()).toEqual(['a.png', 'b.png']);
  });

  test('an upload that is cancelled while queued is never sent', async () => {
    const respond = stallNextUpload();
    await pickFromGallery(...photos);
    await pressButton('Cancel b.png');
    await respond();
    expect(getSentNames()).toEqual(['a.png']);
  });

  test('an upload that is answered after sign-out is not saved', async () => {
    const respond = stallNextUpload();
    await pickFromGallery(...photos);
    await act(clearSession);
    await respond();
    expect(server.getInputs(sampleRoutes.addUpload)).toEqual([]);
  });

  test('a new avatar cancels the upload of an earlier one', async () => {
    await act(async () => navigationRef.navigate('EditProfile'));
    stallNextUpload();
    await pickFromGallery(photos[0]);
    await pickFromGallery(photos[1]);
    expect(getFirstUploadRequest().signal.aborted).toBe(true);
  });

  test('a retry after a failed save does not send the file again', async () => {
    server.setResponse(sampleRoutes.addUpload, SERVER_ERROR);
    await pickFromGallery(photos[0]);
    await pressButton('Retry');
    expect(server.getInputs(sampleRoutes.addUpload)).toHaveLength(2);
    expect(getSentNames()).toEqual(['a.png']);
  });

  test('a quota refusal shows its reason and can be retried', async () => {
    server.setResponse(mediaRoutes.upload, new ApiError(413, 'storage_quota', 'Remove some files first.'));
    await pickFromGallery(photos[0]);
    expect(screen.getByText('Remove some files first.')).toBeOnTheScreen();
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  test('a rejected file cannot be retried', async () => {
    server.setResponse(mediaRoutes.upload, new ApiError(415, 'unsupported_file', 'Not allowed.'));
    await pickFromGallery(photos[0]);
    expect(screen.getByText('Not allowed.')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });
});

describe('video compression', () => {
  const cameraVideo = buildVideoAsset({ fileSize: 150_000_000 });

  beforeEach(() => {
    Video.compress.mockResolvedValue('file:///cache/compressed.mp4');
    getFileSize.mockResolvedValue('22000000');
  });

  function stallCompression() {
    Video.compress.mockImplementation(
      (_uri, { getCancellationId }) => new Promise(() => getCancellationId('job')),
    );
  }

  test('a video that fits is not compressed', async () => {
    await pickFromGallery(buildVideoAsset());
    expect(screen.getByText('Uploading clip.mov')).toBeOnTheScreen();
    expect(Video.compress).not.toHaveBeenCalled();
  });

  test.each([15, 60, 120])(
    '%i seconds get a bitrate that fits 25 MB with 256 kbit/s audio',
    async (seconds) => {
      await pickFromGallery({ ...cameraVideo, duration: seconds * 1000 });
      const [, { bitrate }] = Video.compress.mock.lastCall;
      expect(((bitrate + 256_000) * seconds) / 8).toBeLessThan(MAX_UPLOAD_BYTES * 0.9);
    },
  );

  test('the compressed copy is uploaded as MP4', async () => {
    await pickFromGallery(cameraVideo);
    await act(async () => players[0].setStatus('readyToPlay'));
    expect(getSentFiles().at(-1)).toMatchObject({ uri: 'file:///cache/compressed.mp4', name: 'clip.mp4' });
  });

  test('"Preparing" shows during compression', async () => {
    stallCompression();
    await pickFromGallery(cameraVideo);
    expect(screen.getByText('Preparing clip.mov')).toBeOnTheScreen();
  });

  test('cancelling stops the compressor', async () => {
    stallCompression();
    await pickFromGallery(cameraVideo);
    await pressButton('Cancel clip.mov');
    expect(Video.cancelCompression).toHaveBeenCalledWith('job');
  });

  test('a video that is too long is refused without compressing it', async () => {
    await pickFromGallery({ ...cameraVideo, duration: 600_000 });
    expect(screen.getByText(/Trim it to two minutes/)).toBeOnTheScreen();
    expect(Video.compress).not.toHaveBeenCalled();
  });

  test('a video that is still too large asks for a trim', async () => {
    getFileSize.mockResolvedValue(String(MAX_UPLOAD_BYTES + 1));
    await pickFromGallery(cameraVideo);
    expect(screen.getByText(/Trim it/)).toBeOnTheScreen();
  });

  test('a compressor error asks for a trim', async () => {
    Video.compress.mockRejectedValue(new Error('Invalid to call at Released state'));
    await pickFromGallery(cameraVideo);
    expect(screen.getByText(/Trim it/)).toBeOnTheScreen();
  });
});

describe('video posters', () => {
  const poster = buildUploadResult();

  beforeEach(() => {
    server.setResponse(mediaRoutes.upload, jest.fn(buildUploadResult).mockReturnValueOnce(poster));
  });

  test("a sample's poster is taken once the video has loaded", async () => {
    await pickFromGallery(buildVideoAsset());
    await act(async () => players[0].setStatus('readyToPlay'));
    expect(server.getInputs(sampleRoutes.addUpload)).toMatchObject([{ coverUrl: poster.url }]);
  });

  test("a chat video's poster is private to its thread", async () => {
    await act(async () => navigationRef.navigate('Thread', { threadId }));
    await pressButton('Attach');
    await pickFromGallery(buildVideoAsset());
    await act(async () => players[0].setStatus('readyToPlay'));
    expect(server.getInputs(mediaRoutes.upload)).toEqual([
      { threadId },
      { threadId, as: 'media', posterUrl: poster.url },
    ]);
  });

  test.each([
    ['fails to load', () => act(async () => players[0].setStatus('error'))],
    ['never loads', () => advanceTime(10_000)],
  ])('a video that %s is uploaded without a poster', async (_description, endLoading) => {
    await pickFromGallery(buildVideoAsset());
    await endLoading();
    expect(getSentNames()).toEqual(['clip.mov']);
  });
});
