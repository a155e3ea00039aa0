import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';

// The native modules of @react-native-community/datetimepicker on Android.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn().mockResolvedValue({ action: 'dismissedAction' }) };
}

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  // The library's own mock lacks this hook.
  useBottomSheetScrollableCreator: () => undefined,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn().mockResolvedValue(), ImpactFeedbackStyle: {} }));
jest.mock('expo-video', () => jest.requireActual('./videoPlayer').expoVideo);
jest.mock('socket.io-client', () => ({
  io: (_url, options) => jest.requireActual('./memoryServer').server.createSocket(options),
}));

// FlashList's own Jest setup is broken; it renders rows once it has these measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 250 }),
}));
