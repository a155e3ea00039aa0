import './support/mockMediaModules';
import { UNEXPECTED_ERROR_MESSAGE } from '@crewfolk/contract/errors';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { getOverlays, pressBack } from './support/device';
import {
  buildPhotoAsset,
  getSentFiles,
  getSentNames,
  imageContext,
  pickDocument,
  pickFromGallery,
  pressButton,
  renderPortfolio,
  services,
  setUpUploads,
} from './support/uploads';

setUpUploads();
beforeEach(renderPortfolio);

describe('the photo picker', () => {
  test.each(['png', 'webp', 'gif'])('a %s is sent unchanged, with its alpha and frames', async (format) => {
    const asset = buildPhotoAsset(`logo.${format}`, {
      mimeType: `image/${format}`,
      width: 3000,
      height: 3000,
    });
    await pickFromGallery(asset);
    expect(getSentFiles()).toMatchObject([{ uri: asset.uri, mime: asset.mimeType }]);
  });

  test('a HEIC photo is converted to JPEG', async () => {
    await pickFromGallery(buildPhotoAsset('IMG_0042.HEIC', { mimeType: 'image/heic' }));
    expect(getSentFiles()).toEqual([
      { uri: 'file:///cache/encoded.jpeg', name: 'IMG_0042.jpeg', mime: 'image/jpeg' },
    ]);
  });

  test.each([
    ['strip', 800, 10_000],
    ['panorama', 10_000, 1500],
  ])('a JPEG %s within the pixel budget is not resized', async (_shape, width, height) => {
    await pickFromGallery(buildPhotoAsset('a.jpg', { mimeType: 'image/jpeg', width, height }));
    expect(getSentNames()).toEqual(['a.jpeg']);
    expect(imageContext.resize).not.toHaveBeenCalled();
  });

  test('a 48-megapixel photo is resized to the pixel budget', async () => {
    await pickFromGallery(buildPhotoAsset('a.jpg', { mimeType: 'image/jpeg', width: 8000, height: 6000 }));
    expect(imageContext.resize).toHaveBeenCalledWith({ width: 2880 });
  });

  test.each([
    ['image/png', 'image/png'],
    ['image/tiff', 'image/png'],
    ['image/webp', 'image/webp'],
    ['image/avif', 'image/webp'],
  ])('a very large %s is resized as %s, which has alpha', async (mimeType, expectedMime) => {
    await pickFromGallery(buildPhotoAsset('poster', { mimeType, width: 8000, height: 6000 }));
    expect(getSentFiles()).toMatchObject([{ uri: expect.stringContaining('encoded'), mime: expectedMime }]);
  });

  test('an image that the device cannot decode is sent unchanged', async () => {
    imageContext.renderAsync.mockRejectedValue(new Error('Could not load the image'));
    const asset = buildPhotoAsset('scan.tiff', { mimeType: 'image/tiff', width: -1, height: -1 });
    await pickFromGallery(asset);
    expect(getSentFiles()).toMatchObject([{ uri: asset.uri }]);
  });

  test('an asset without a name, type or size is uploaded', async () => {
    await pickFromGallery({
      type: null,
      uri: 'content://media/picker/12',
      width: 0,
      height: 0,
      fileName: null,
    });
    expect(getSentNames()).toEqual(['photo.jpeg']);
  });

  test('a cancelled picker leaves no upload', async () => {
    await pressButton('Photo or video');
    expect(launchImageLibraryAsync).toHaveBeenCalled();
    expect(screen.queryByText(/Preparing|Uploading/)).toBeNull();
  });

  test('"Preparing" shows while the picker exports the selection', async () => {
    let resolvePicker;
    launchImageLibraryAsync.mockReturnValue(new Promise((resolve) => (resolvePicker = resolve)));
    await pressButton('Photo or video');
    expect(screen.getByText('Preparing your selection')).toBeOnTheScreen();
    await act(async () => resolvePicker({ canceled: true, assets: null }));
  });

  test('a picker error is shown', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked video'));
    await pressButton('Photo or video');
    expect(screen.getByText(UNEXPECTED_ERROR_MESSAGE)).toBeOnTheScreen();
  });
});

describe('with photo access denied', () => {
  beforeEach(async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    await pickFromGallery(buildPhotoAsset('a.png'));
  });

  test('"Open Settings" opens the system settings', async () => {
    await pressButton('Open Settings');
    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });

  test('"Choose anyway" opens the picker and uploads', async () => {
    await pressButton('Choose anyway');
    expect(getSentNames()).toEqual(['a.png']);
  });

  test('the back button closes the dialog without opening the picker', async () => {
    await pressBack();
    expect(getOverlays()).toEqual([]);
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('the dialog is not repeated after "Choose anyway"', async () => {
    await pressButton('Choose anyway');
    await pickFromGallery(buildPhotoAsset('b.png'));
    expect(getSentNames()).toEqual(['a.png', 'b.png']);
  });
});

describe('the document picker', () => {
  const asset = { uri: 'file:///cache/1.caf', name: 'टेक 1.caf', size: 6492, mimeType: 'audio/x-caf' };

  test('a file is sent unchanged under its own name', async () => {
    await pickDocument(asset);
    expect(getSentFiles()).toEqual([
      { uri: asset.uri, name: asset.name, mime: 'audio/x-caf', sizeBytes: 6492 },
    ]);
  });

  test('a file without a type or size is uploaded', async () => {
    await pickDocument({ ...asset, mimeType: null, size: null });
    expect(getSentFiles()).toMatchObject([{ mime: 'application/octet-stream' }]);
  });

  test('a cancelled picker uploads nothing', async () => {
    await pressButton('PDF or audio');
    expect(getDocumentAsync).toHaveBeenCalled();
    expect(getSentFiles()).toEqual([]);
  });

  test('a picker error is shown', async () => {
    getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));
    await pressButton('PDF or audio');
    expect(screen.getByText(UNEXPECTED_ERROR_MESSAGE)).toBeOnTheScreen();
  });
});
