import './support/mockMediaModules';
import { goBack } from '@/navigation/actions';
import { signOut } from '@/queries/session/session';
import { ApiError } from '@crewfolk/contract/errors';
import { mediaRoutes } from '@crewfolk/contract/media';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import {
  advanceTime,
  buildAcknowledgement,
  closeApp,
  holdResponse,
  listSentMessages,
  sendText,
  SERVER_ERROR,
  setUpThread,
  threadId,
} from './support/chat';
import { server } from './support/memoryServer';
import { renderScreen } from './support/renderApp';
import {
  buildPhotoAsset,
  buildUploadResult,
  getSentFiles,
  imageContext,
  pickFromGallery,
  pressButton,
  services,
  setUpUploads,
} from './support/uploads';

const photo = buildPhotoAsset('still.png');
const photoMessage = { attachment: { url: expect.any(String) } };
const outboxDirectory = new Directory(Paths.document, 'outbox');

const renderThread = () => renderScreen('Thread', { threadId }, { services });
const setOnline = (isOnline) => act(async () => onlineManager.setOnline(isOnline));

async function attachPhoto(overrides) {
  await pressButton('Attach');
  await pickFromGallery({ ...photo, ...overrides });
}

/** Returns the function that ends the preparation. */
async function attachPhotoWithHeldPreparation() {
  const rendering = holdResponse();
  imageContext.renderAsync.mockReturnValue(rendering.response);
  await attachPhoto({ mimeType: 'image/jpeg' });
  return () => rendering.release({ saveAsync: async () => photo, release: jest.fn() });
}

setUpThread();
setUpUploads();

beforeEach(async () => {
  server.acknowledgeMessage.mockImplementation(buildAcknowledgement);
  await renderThread();
  await screen.findByText('First take');
});

test('text waits for an earlier photo that is being prepared', async () => {
  const endPreparation = await attachPhotoWithHeldPreparation();
  await sendText('What do you think?');
  await endPreparation();
  expect(listSentMessages()).toMatchObject([photoMessage, { body: 'What do you think?' }]);
});

test('text does not overtake a photo whose upload failed', async () => {
  server.setResponse(mediaRoutes.upload, SERVER_ERROR);
  await attachPhoto();
  await sendText('What do you think?');
  await advanceTime(10_000);
  expect(listSentMessages()).toEqual([]);
});

test('an upload that fails after the user left the thread shows a toast', async () => {
  server.setResponse(mediaRoutes.upload, SERVER_ERROR);
  await attachPhoto();
  await act(async () => goBack());
  expect(await screen.findByText("still.png wasn't sent. Find it in Chats.")).toBeOnTheScreen();
});

test("a queued photo is uploaded after a restart, although the picker's copy is gone", async () => {
  await setOnline(false);
  await attachPhoto();
  await closeApp();
  new File(photo.uri).delete();
  await setOnline(true);
  server.setResponse(mediaRoutes.upload, () =>
    new File(getSentFiles()[0].uri).exists ? buildUploadResult() : SERVER_ERROR,
  );

  await renderThread();

  expect(listSentMessages()).toMatchObject([photoMessage]);
});

test('a photo whose preparation a restart interrupted says to attach it again', async () => {
  const endPreparation = await attachPhotoWithHeldPreparation();
  await closeApp();
  await renderThread();
  expect(await screen.findByText(/Not sent.*Attach it again/)).toBeOnTheScreen();
  await endPreparation();
});

test('a lost acknowledgement does not repeat the upload', async () => {
  server.acknowledgeMessage.mockRejectedValueOnce(new Error('timeout'));
  await attachPhoto();
  await advanceTime(10_000);
  expect(server.getInputs(mediaRoutes.upload)).toHaveLength(1);
});

test('a refused upload fails at once and shows its reason', async () => {
  server.setResponse(mediaRoutes.upload, new ApiError(403, 'uploads_disabled', 'Uploads are off.'));
  await attachPhoto();
  expect(screen.getByText('Not sent. Uploads are off.')).toBeOnTheScreen();
});

test('cancelling an upload sends only the text behind it', async () => {
  const upload = holdResponse();
  server.setResponse(mediaRoutes.upload, upload.response);
  await attachPhoto();
  await sendText('Never mind');

  await pressButton('Cancel still.png');
  await upload.release(buildUploadResult());

  expect(listSentMessages()).toMatchObject([{ body: 'Never mind' }]);
});

test("a sent photo's stored file is deleted", async () => {
  await attachPhoto();
  expect(outboxDirectory.list()).toEqual([]);
});

test('signing out deletes the stored files', async () => {
  await setOnline(false);
  await attachPhoto();
  expect(outboxDirectory.list()).toHaveLength(1);
  await act(signOut);
  expect(outboxDirectory.exists).toBe(false);
});
