import { navigationRef } from '@/navigation/actions';
import { chatRoutes } from '@crewfolk/contract/chat';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { buildMessage, renderThread, setUpThread } from './support/chat';
import { getOverlays, pressBack } from './support/device';
import { server } from './support/memoryServer';
import { buildPerson, buildSample } from './support/records';
import { renderScreen } from './support/renderApp';
import { players } from './support/videoPlayer';

const person = buildPerson();
const image = { width: 1280, height: 720, thumbHash: '1QcSHQRnh493V4dIh4eXh1h4kJUI', backgroundColor: null };
const upload = { userId: person.id, url: '/media/1', preview: null };
const audio = buildSample({ ...upload, kind: 'file', file: { name: 'take.m4a', mime: 'audio/mp4' } });
const video = buildSample({
  ...upload,
  kind: 'video',
  file: { name: 'clip.webm', mime: 'video/webm' },
  thumbnailUrl: '/media/2/tile',
  image,
});

const setPlayerStatus = (status) => act(async () => players.at(-1).setStatus(status, 185));

async function renderViewer(...samples) {
  server.setResponse(profileRoutes.getProfile, { ...person, samples });
  await renderScreen('SampleViewer', { userId: person.id, sampleId: samples[0].id });
  await screen.findByLabelText(/^Sample 1:/);
}

async function renderVideoTile() {
  server.setResponse(profileRoutes.getProfile, { ...person, samples: [video] });
  await renderScreen('Profile', { userId: person.id });
  return screen.findByLabelText('Video');
}

async function openAudioAttachment() {
  const attachment = { ...audio.file, url: '/media/1', sizeBytes: 2048, thumbnailUrl: null, posterUrl: null };
  server.setItems(chatRoutes.listMessages, [buildMessage({ attachment })]);
  await renderThread();
  fireEvent.press(await screen.findByLabelText('Open take.m4a'));
}

setUpThread();
beforeEach(() => {
  players.length = 0;
});

describe('an audio sample', () => {
  beforeEach(async () => {
    await renderViewer(audio, video);
    await setPlayerStatus('readyToPlay');
  });

  test('shows its position and duration', () => {
    act(() => players[0].events.emit('timeUpdate', { currentTime: 62.4 }));
    expect(screen.getByText('1:02')).toBeOnTheScreen();
    expect(screen.getByText('3:05')).toBeOnTheScreen();
  });

  test('seeks when the slider is released', () => {
    fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 90);
    expect(players[0].currentTime).toBe(90);
  });

  test('seeks when a screen reader adjusts the slider', () => {
    fireEvent(screen.getByLabelText('Position'), 'valueChange', 20);
    expect(players[0].currentTime).toBe(20);
  });

  test('stays paused after buffering', async () => {
    fireEvent.press(screen.getByLabelText('Pause'));
    await setPlayerStatus('loading');
    await setPlayerStatus('readyToPlay');
    expect(players[0].playing).toBe(false);
  });

  test('rewinds at its end', () => {
    players[0].currentTime = 185;
    act(() => players[0].events.emit('playToEnd'));
    expect(players[0]).toMatchObject({ currentTime: 0, playing: false });
  });

  test('is the only page with a player', () => {
    expect(players).toHaveLength(1);
  });

  test('is unmounted when another screen opens', async () => {
    await act(async () => navigationRef.navigate('Notifications'));
    expect(screen.queryByLabelText('Pause', { includeHiddenElements: true })).toBeNull();
  });
});

test.each([audio, video])('an unplayable $file.mime file can be opened in another app', async (sample) => {
  Linking.openURL.mockClear();
  await renderViewer(sample);
  await setPlayerStatus('error');
  await act(async () => fireEvent.press(screen.getByText('Open in another app')));
  expect(Linking.openURL).toHaveBeenCalledWith('https://api.crewfolk.test/media/1');
});

test('playback can be retried after an error', async () => {
  await renderViewer(video);
  await setPlayerStatus('error');
  fireEvent.press(screen.getByText('Try again'));
  await setPlayerStatus('readyToPlay');
  expect(players[1].playing).toBe(true);
});

test("a muted tile mixes with other apps' audio", async () => {
  fireEvent.press(await renderVideoTile());
  expect(players[0]).toMatchObject({ muted: true, audioMixingMode: 'auto' });
});

test('an unplayable tile says so', async () => {
  fireEvent.press(await renderVideoTile());
  await setPlayerStatus('error');
  expect(screen.getByText("This video can't be played here.")).toBeOnTheScreen();
});

test('a tile has its ThumbHash as the placeholder', async () => {
  const tile = await renderVideoTile();
  expect(tile.findByType(Image).props.placeholder).toEqual({ thumbhash: image.thumbHash });
});

test('a video bubble shows its poster', async () => {
  const attachment = {
    ...video.file,
    url: '/media/1',
    thumbnailUrl: null,
    posterUrl: '/media/2/thumbnail',
    image,
  };
  server.setItems(chatRoutes.listMessages, [buildMessage({ attachment })]);
  await renderThread();
  const bubble = await screen.findByLabelText('Open clip.webm');
  expect(bubble.findByType(Image).props.source.uri).toBe('https://api.crewfolk.test/media/2/thumbnail');
});

test('an audio attachment plays in the app', async () => {
  await openAudioAttachment();
  await setPlayerStatus('readyToPlay');
  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});

test('the back button closes the attachment viewer', async () => {
  await openAudioAttachment();
  await pressBack();
  expect(screen.getByLabelText('Open take.m4a')).toBeOnTheScreen();
  expect(getOverlays()).toEqual([]);
});
