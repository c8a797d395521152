import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { NOW } from './sampleIds';

jest.mock('@/global.css', () => ({}));
jest.mock('@mdi/font/fonts/materialdesignicons-webfont.ttf', () => 1);
jest.mock('@/lib/fonts', () => ({ useAppFonts: () => true }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
}));
jest.mock('expo-linking', () => {
  const getLinkingURL = jest.fn();
  return {
    createURL: () => 'jianglin://',
    getLinkingURL,
    clearInitialURL: () => void getLinkingURL.mockReturnValue(null),
    openURL: jest.fn(),
    openSettings: jest.fn(),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual<object>('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

// @gorhom/bottom-sheet logs these for every sheet that the test renderer mounts.
const BOTTOM_SHEET_WARNINGS = /scrollable node handle|Dependencies should only be used on the web/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!BOTTOM_SHEET_WARNINGS.test(message)) logWarning(message, ...details);
};

// React records a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// Timers are fake, so this is simulated time.
configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(NOW));
});
