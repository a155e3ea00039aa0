import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync, hasStringAsync } from 'expo-clipboard';
import { renderScreen } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), hasStringAsync: jest.fn() }));

test.each([
  ['a denied paste prompt', '', true, /^Pasting wasn't allowed/],
  ['an empty clipboard', '', false, /^Nothing to paste/],
  ['a clipboard with only spaces', '  ', true, /^Nothing to paste/],
])('%s gets its own message', async (_case, text, hasText, expectedMessage) => {
  getStringAsync.mockResolvedValue(text);
  hasStringAsync.mockResolvedValue(hasText);
  await renderScreen('AddInstagramPosts');

  fireEvent.press(await screen.findByText('Paste from clipboard'));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
