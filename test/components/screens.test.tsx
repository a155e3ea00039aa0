import { Icon } from '@/components/Icon';
import { authRoutes } from '@crewfolk/contract/auth';
import { blockRoutes, connectionRoutes } from '@crewfolk/contract/connections';
import { ApiError } from '@crewfolk/contract/errors';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { pushRoutes } from '@crewfolk/contract/push';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { server } from './support/memoryServer';
import { buildPerson, buildRelationship, buildSample, TIMESTAMP } from './support/records';
import { currentUser, renderApp, renderScreen } from './support/renderApp';

const sample = buildSample();
const person = buildPerson({
  samples: [sample],
  relationship: buildRelationship({ connection: 'received' }),
});

test.each([
  ['Profile', { userId: person.id }, '3 followers'],
  ['EditProfile', undefined, 'How people find you'],
  ['Portfolio', undefined, /Reel by @studio.ochre/],
  ['AddInstagramPosts', undefined, 'Paste from clipboard'],
  ['EditSample', { sampleId: sample.id }, 'Try the preview again'],
  ['SampleViewer', { userId: person.id, sampleId: sample.id }, 'Rooftop cypher'],
  ['ShareProfile', { userId: person.id }, 'api.crewfolk.test/@kabir'],
  ['TitlesAndCovers', undefined, 'Choose a cover'],
  ['Connections', undefined, 'Found you under Director'],
  ['Notifications', undefined, /started following you/],
  ['BlockedUsers', undefined, 'Unblock'],
])('%s renders its data', async (name, params, expectedText) => {
  server.setResponse(profileRoutes.getProfile, person);
  server.setItems(connectionRoutes.listReceived, [
    { ...person, foundUnder: 'Director', samples: [], requestedAt: TIMESTAMP },
  ]);
  server.setItems(notificationRoutes.list, [
    { id: person.id, type: 'follow', actor: person, read: true, createdAt: TIMESTAMP },
  ]);
  server.setItems(blockRoutes.listBlocked, [person]);

  await renderScreen(name, params);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['support_reply', 'help-buoy-outline'],
  ['event_cancelled', 'calendar-outline'],
])("a notification of type %s shows its own icon, not a deleted user's", async (type, expectedIcon) => {
  server.setItems(notificationRoutes.list, [
    { id: person.id, type, actor: null, read: true, createdAt: TIMESTAMP },
  ]);

  await renderScreen('Notifications');

  const row = await screen.findByRole('button', { name: /replied|cancelled/ });
  const [avatarIcon] = within(row).UNSAFE_getAllByType(Icon.type);
  expect(avatarIcon.props.name).toBe(expectedIcon);
});

test('sign-in saves the token in the token store', async () => {
  const tokenStore = { loadToken: async () => null, saveToken: jest.fn(), deleteToken: jest.fn() };
  server.setResponse(authRoutes.requestCode, { delivery: 'sent', codeLength: 6, expiresInMinutes: 10 });
  server.setResponse(authRoutes.verifyCode, { token: 'new-token', user: null });
  renderApp({ user: null, services: { tokenStore } });

  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'rhea@example.test');
  fireEvent.press(screen.getByText('Send code'));
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');

  await screen.findByText('Step 1 of 5');
  expect(tokenStore.saveToken).toHaveBeenCalledWith('new-token');
});

test('without an SMS gateway, sign-in offers e-mail only', async () => {
  server.setResponse(authRoutes.getMethods, { email: true, phone: false });
  renderApp({ user: null });
  await screen.findByText('Send code');
  expect(screen.queryByText('Use phone instead')).toBeNull();
});

test('a row fills in when its preview arrives', async () => {
  server.setResponse(profileRoutes.getProfile, {
    ...currentUser,
    samples: [{ ...sample, preview: { status: 'pending', kind: 'reel' } }],
  });
  await renderScreen('Portfolio');
  await screen.findByText('Getting the preview…');

  server.setResponse(profileRoutes.getProfile, { ...currentUser, samples: [sample] });
  await act(async () => server.emitEvent('profile:changed'));

  expect(await screen.findByText('Rooftop cypher')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  server.setResponse(profileRoutes.getProfile, new ApiError(500, 'internal_error', 'Something went wrong.'));
  await renderScreen('Profile', { userId: person.id });
  const retryButton = await screen.findByText('Retry');

  server.setResponse(profileRoutes.getProfile, person);
  fireEvent.press(retryButton);

  expect(await screen.findByText('Kabir Deshmukh')).toBeOnTheScreen();
});

describe('push', () => {
  test.each([
    ['a granted permission registers the token', 'device-token', [{ token: 'device-token' }]],
    ['a denied permission registers nothing', null, []],
  ])('%s', async (_description, token, expectedInputs) => {
    server.setResponse(pushRoutes.registerToken, {});
    const push = { register: async () => token, onReceive: () => jest.fn() };
    await renderScreen('Notifications', undefined, { services: { push } });
    expect(server.getInputs(pushRoutes.registerToken)).toMatchObject(expectedInputs);
  });
});
