import { randomUUID } from 'node:crypto';
import { compressVideo } from '@/services/videoCompressor';
import { mediaRoutes } from '@crewfolk/contract/media';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { server } from './memoryServer';
import { buildSample } from './records';
import { currentUser, renderScreen } from './renderApp';
import { players } from './videoPlayer';

export const imageContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };
export const services = {
  compressVideo,
  createFormPart: jest.fn(async (file) => file.name),
  openSettings: jest.fn(async () => {}),
  reportError: jest.fn(),
};

export const getSentFiles = () => services.createFormPart.mock.calls.map(([file]) => file);
export const getSentNames = () => getSentFiles().map((file) => file.name);
export const buildUploadResult = () => ({ url: `/media/${randomUUID()}`, name: 'file' });

export function buildPhotoAsset(fileName, overrides) {
  const details = { mimeType: 'image/png', width: 800, height: 600, fileSize: 50_000 };
  return { type: 'image', uri: `file:///cache/${fileName}`, fileName, ...details, ...overrides };
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function pickFromGallery(...assets) {
  for (const { uri } of assets) new File(uri).create({ intermediates: true, overwrite: true });
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  await pressButton(/Photo or video|Add a photo/);
}

export async function pickDocument(asset) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  await pressButton('PDF or audio');
}

export const renderPortfolio = () => renderScreen('Portfolio', undefined, { services });

/** In each test of the calling file, the pickers are cancelled and every upload succeeds by default. */
export function setUpUploads() {
  beforeEach(() => {
    jest.clearAllMocks();
    players.length = 0;
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    ImageManipulator.manipulate.mockReturnValue(imageContext);
    imageContext.renderAsync.mockResolvedValue({
      saveAsync: async ({ format }) => ({ uri: `file:///cache/encoded.${format}` }),
      release: jest.fn(),
    });
    server.setResponse(profileRoutes.getProfile, currentUser);
    server.setResponse(mediaRoutes.upload, buildUploadResult);
    server.setResponse(sampleRoutes.addUpload, () => buildSample());
  });
}
