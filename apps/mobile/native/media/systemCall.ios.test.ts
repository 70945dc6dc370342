import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { changeAppState } from '../../../../test/app/appState';
import { flushPromises, mockSystemCall, mockWebRtc } from '../../../../test/app/nativeModuleMocks';
import { iosSystemCall } from './iosSystemCall';

jest.mock('expo-keep-awake');

const listener = { onAudioRoutesChange: jest.fn(), onInterruptionChange: jest.fn() };
let endCall;

beforeEach(() => {
  mockSystemCall.getAudioPorts.mockReturnValue({ availableInputs: [], currentOutputs: ['Speaker'] });
  endCall = iosSystemCall.startCall(listener);
});
afterEach(() => endCall());

it('keeps the screen awake until the call ends', () => {
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('call');

  endCall();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('call');
});

it.each([
  ['MicrophoneBuiltIn', 'Receiver', { available: ['speaker', 'earpiece'], selected: 'earpiece' }],
  ['BluetoothHFP', 'Speaker', { available: ['speaker', 'earpiece', 'bluetooth'], selected: 'speaker' }],
  [
    'BluetoothHFP',
    'BluetoothHFP',
    { available: ['speaker', 'earpiece', 'bluetooth'], selected: 'bluetooth' },
  ],
  ['MicrophoneBuiltIn', 'Headphones', { available: ['speaker', 'headphones'], selected: 'headphones' }],
])('derives the routes from the input %s and the output %s', (input, output, expectedRoutes) => {
  mockSystemCall.getAudioPorts.mockReturnValue({ availableInputs: [input], currentOutputs: [output] });

  mockSystemCall.emitEvent('onAudioRouteChange');

  expect(listener.onAudioRoutesChange).toHaveBeenLastCalledWith(expectedRoutes);
});

it.each([
  ['speaker', [false, true, ['MicrophoneBuiltIn']]],
  ['earpiece', [true, false, ['MicrophoneBuiltIn']]],
  ['bluetooth', [false, false, ['BluetoothHFP', 'CarAudio']]],
])('routes audio to the %s', async (route, expectedArguments) => {
  await iosSystemCall.selectAudioRoute(route);

  expect(mockSystemCall.routeAudio).toHaveBeenCalledWith(...expectedArguments);
});

it('keeps the earpiece when the binding restarts its audio engine', async () => {
  await iosSystemCall.selectAudioRoute('earpiece');

  expect(mockWebRtc.audioDeviceModuleSetAutomaticAudioSessionConfiguration.mock.lastCall).toMatchObject([
    { recording: { audioMode: 'voiceChat' }, playout: { audioMode: 'voiceChat' } },
  ]);
});

it('ends an unannounced interruption when the app can take the audio session again', async () => {
  mockSystemCall.emitEvent('onInterruptionChange', { isInterrupted: true });

  changeAppState('active');
  await flushPromises();

  expect(listener.onInterruptionChange.mock.calls).toEqual([[true], [false]]);
});

it('stays interrupted when the app is opened during the phone call', async () => {
  mockSystemCall.emitEvent('onInterruptionChange', { isInterrupted: true });
  mockSystemCall.activateAudioSession.mockRejectedValueOnce(new Error('insufficientPriority'));

  changeAppState('active');
  await flushPromises();

  expect(listener.onInterruptionChange.mock.calls).toEqual([[true]]);
});
