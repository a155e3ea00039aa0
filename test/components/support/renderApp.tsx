import { createApp } from '@/App';
import { navigationRef } from '@/navigation/actions';
import { deviceServices } from '@/services/deviceServices';
import { clearSession } from '@/store/sessionStore';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';
import { server } from './memoryServer';
import { buildPerson } from './records';

export const currentUser = buildPerson({ handle: 'rhea', displayName: 'Rhea Kulkarni' });

configure({ asyncUtilTimeout: 5000 });
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(async () => {
  await act(clearSession);
  await act(async () => jest.runOnlyPendingTimers());
  server.reset();
});

/** Renders the whole app against the in-memory server, signed in as `user` unless that is `null`. */
export function renderApp({ user = currentUser, services } = {}) {
  server.setResponse(profileRoutes.getMe, user);
  const App = createApp({
    ...deviceServices,
    apiUrl: 'https://api.crewfolk.test',
    tokenStore: { loadToken: async () => user && 'token', saveToken: jest.fn(), deleteToken: jest.fn() },
    reportError: (error) => console.error(error),
    subscribeToShares: jest.fn(),
    ...services,
  });
  render(<App />);
}

export async function renderScreen(name, params, options) {
  renderApp(options);
  await screen.findByRole('searchbox');
  await act(async () => navigationRef.navigate(name, params));
}
