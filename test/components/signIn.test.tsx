import { clearPendingSignIn, setPendingSignIn } from '@/queries/session/pendingSignIn';
import { authRoutes } from '@crewfolk/contract/auth';
import { createValidationError } from '@crewfolk/contract/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { version } from '../../mobile/package.json';
import { pressBack } from './support/device';
import { server } from './support/memoryServer';
import { renderApp, renderScreen } from './support/renderApp';

// Metro bundles this build, which uses the global `URL` where the Node build uses Node's own.
jest.mock('joi', () => {
  globalThis.self = globalThis;
  return jest.requireActual('joi/dist/joi-browser.min.js');
});

const RECEIPT = { delivery: 'sent', codeLength: 6, expiresInMinutes: 10 };

afterEach(() => act(clearPendingSignIn));

async function requestCode(receipt, email = 'rhea@example.test') {
  server.setResponse(authRoutes.requestCode, { ...RECEIPT, ...receipt });
  server.setResponse(authRoutes.verifyCode, createValidationError({ code: 'Wrong code' }));
  renderApp({ user: null });
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByText('Send code'));
  return screen.findByLabelText('Code');
}

test.each([6, 8])('a code of %i digits is submitted once, on its last digit', async (codeLength) => {
  const field = await requestCode({ codeLength });
  for (let length = 1; length <= codeLength; length += 1) fireEvent.changeText(field, '7'.repeat(length));
  await screen.findByText('Wrong code');
  expect(server.getInputs(authRoutes.verifyCode)).toMatchObject([{ code: '7'.repeat(codeLength) }]);
});

test('the code field has the autofill hint for a code sent by mail', async () => {
  const field = await requestCode();
  expect(field.props.autoComplete).toBe(Platform.select({ android: 'email-otp', ios: 'one-time-code' }));
});

test("an international domain passes under Expo's URL polyfill", async () => {
  await requestCode({}, 'x@müller.de');
  expect(server.getInputs(authRoutes.requestCode)).toMatchObject([{ email: 'x@müller.de' }]);
});

test('when SMS are kept for existing users, newcomers are pointed to e-mail', async () => {
  await requestCode({ delivery: 'existing_users_only', formattedPhone: '+91 98765 43210' });
  expect(screen.getByText(/To join, go back and use e-mail/)).toBeOnTheScreen();
});

test('when an e-mail alias is throttled, newcomers are pointed to another network', async () => {
  await requestCode({ delivery: 'existing_users_only' });
  expect(screen.getByText(/To join, switch to another network/)).toBeOnTheScreen();
});

test('a resend that is answered after Back does not reopen the code step', async () => {
  await requestCode();
  let respond;
  server.setResponse(authRoutes.requestCode, () => new Promise((resolve) => (respond = resolve)));
  await act(async () => fireEvent.press(screen.getByText('Send a new code')));
  fireEvent.press(screen.getByLabelText('Back'));
  await act(async () => respond(RECEIPT));
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('rhea@example.test');
});

test('a code that expired while the app was closed is not asked for', async () => {
  setPendingSignIn({ ...RECEIPT, address: { email: 'rhea@example.test' }, expiresAt: Date.now() - 1 });
  renderApp({ user: null });
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back closes the community rules at sign-in', async () => {
    renderApp({ user: null });
    fireEvent.press(await screen.findByText('Community rules'));
    await pressBack();
    expect(screen.getByText('Send code')).toBeOnTheScreen();
  });
}

test("Settings shows the sign-in address and the app's version", async () => {
  server.setResponse(authRoutes.getAddress, { address: '+91 98765 43210' });
  await renderScreen('Settings');
  expect(await screen.findByText('+91 98765 43210')).toBeOnTheScreen();
  expect(screen.getByText(`Crewfolk version ${version}`)).toBeOnTheScreen();
});

test.each([
  ['Community rules', 'Keep teenagers safe'],
  ['Privacy terms', 'Who sees it'],
])('Settings opens %s', async (title, heading) => {
  await renderScreen('Settings');
  fireEvent.press(screen.getByText(title));
  expect(await screen.findByText(heading)).toBeOnTheScreen();
});
