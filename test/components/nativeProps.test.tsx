// Props that only iOS and Android read, so that no browser test would notice their loss.
import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Platform } from 'react-native';
import { renderThread, setUpThread } from './support/chat';

setUpThread();
beforeEach(async () => {
  await renderThread();
  await screen.findByText('First take');
});

test('a tap in the message list reaches its target while the keyboard is open', () => {
  expect(screen.UNSAFE_getByType(FlatList).props.keyboardShouldPersistTaps).toBe('handled');
});

test('dragging the message list dismisses the keyboard', () => {
  const expectedMode = Platform.OS === 'ios' ? 'interactive' : 'on-drag';
  expect(screen.UNSAFE_getByType(FlatList).props.keyboardDismissMode).toBe(expectedMode);
});

test('the view that a dialog hides is not collapsable', () => {
  fireEvent.press(screen.getByLabelText('Attach'));
  const [outermostHiddenView] = screen.UNSAFE_getAllByProps({ 'aria-hidden': true });
  expect(outermostHiddenView.props.collapsable).toBe(false);
});
