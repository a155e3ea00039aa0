import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function setAppState(state) {
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export function emitConnectivity(isConnected) {
  return act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
}

/** The open dialogs and sheets, the topmost last. */
export function getOverlays() {
  return screen.root.findAll((node) => typeof node.type === 'string' && node.props.role === 'dialog');
}

/** Presses Android's back button. On iOS, which has none, makes VoiceOver's escape gesture in the top overlay. */
export function pressBack() {
  return act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else fireEvent(getOverlays().at(-1), 'accessibilityEscape');
  });
}
