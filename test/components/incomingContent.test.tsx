import { navigationRef } from '@/navigation/actions';
import { subscribeToShares } from '@/services/shareInbox';
import { act, screen, waitFor } from '@testing-library/react-native';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import { renderApp } from './support/renderApp';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const PAYLOADS = [{ shareType: 'text', value: 'https://www.instagram.com/reel/Abcdef/?igsh=1' }];

beforeEach(() => {
  getSharedPayloads.mockReturnValue([]);
  clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
  Linking.addEventListener.mockClear();
});

async function renderAndOpenUrl(url, payloads = []) {
  renderApp({ services: { subscribeToShares } });
  await screen.findByRole('searchbox');
  getSharedPayloads.mockReturnValue(payloads);
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

test('a share that launches the app is offered', async () => {
  getSharedPayloads.mockReturnValue(PAYLOADS);
  renderApp({ services: { subscribeToShares } });
  expect(await screen.findByText('Add to my work')).toBeOnTheScreen();
});

test('a share to the running app is offered', async () => {
  await renderAndOpenUrl('crewfolk://expo-sharing', PAYLOADS);
  expect(await screen.findByText('Find who made it')).toBeOnTheScreen();
});

test('a universal link opens its handle', async () => {
  await renderAndOpenUrl('https://api.crewfolk.test/@mitali?igsh=1');
  await waitFor(() => expect(navigationRef.getCurrentRoute().params).toEqual({ handle: 'mitali' }));
});

test('a failure to read shares is reported, and the app starts', async () => {
  const reportError = jest.fn();
  getSharedPayloads.mockImplementation(() => {
    throw new Error('No app group');
  });
  renderApp({ services: { subscribeToShares, reportError } });
  await screen.findByRole('searchbox');
  expect(reportError).toHaveBeenCalledWith(new Error('No app group'));
});
