// Import this before anything from native/, because the libraries read their native modules as they load.
import { EventEmitter } from 'node:events';
import { NativeModules, PermissionsAndroid } from 'react-native';
import { createWebRtcModuleMock } from './createWebRtcModuleMock';

function createExpoModuleMock(functionNames) {
  const emitter = new EventEmitter();
  return {
    ...Object.fromEntries(functionNames.map((name) => [name, jest.fn(async () => undefined)])),
    emitEvent: (name, payload?) => emitter.emit(name, payload),
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
}

export const mockWebRtc = createWebRtcModuleMock();
export const mockInCallManager = { start: jest.fn(), stop: jest.fn(), chooseAudioRoute: jest.fn() };
export const mockVirtualBackground = createExpoModuleMock(['setImage']);
export const mockSystemCall = createExpoModuleMock([
  'activateAudioSession',
  'getAudioPorts',
  'resetAudioRoute',
  'routeAudio',
  'setAudioCategory',
  'showBroadcastPicker',
  'startCallService',
]);

Object.assign(NativeModules, { WebRTCModule: mockWebRtc, InCallManager: mockInCallManager });
globalThis.navigator ??= {};
jest.mock('@/modules/system-call', () => ({ systemCallModule: mockSystemCall }));
jest.mock('@/modules/virtual-background', () => ({ virtualBackgroundModule: mockVirtualBackground }));
jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
// The binding logs each of its calls.
jest.spyOn(console, 'log').mockImplementation();

jest.useFakeTimers();
beforeEach(() => {
  jest.clearAllMocks();
});

/** Runs everything that waits only for other promises. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
