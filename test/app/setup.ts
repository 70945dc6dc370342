import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });
// React captures a stack for each element in development, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-audio', () => {
  const mockPlayer = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  return {
    mockPlayer,
    useAudioPlayer: () => mockPlayer,
    useAudioPlayerStatus: () => ({ playing: false }),
    setAudioModeAsync: jest.fn(),
    getRecordingPermissionsAsync: jest.fn(),
    requestRecordingPermissionsAsync: jest.fn(),
  };
});

// Jest has no layout engine, so no view would ever learn its size.
jest.mock('@/components/ui/MeasuredView', () => ({
  MeasuredView: ({ children }) => children({ width: 390, height: 640 }),
}));

// Updates arrive from real sockets at any time, so they cannot be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
