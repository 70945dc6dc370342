import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { changeAppState } from '../../../../test/app/appState';
import { flushPromises, mockInCallManager, mockSystemCall } from '../../../../test/app/nativeModuleMocks';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { androidSystemCall } = require('./androidSystemCall');
const [taskName, getTask] = registerHeadlessTask.mock.lastCall;

const listener = { onAudioRoutesChange: jest.fn(), onInterruptionChange: jest.fn() };
let endCall;

beforeEach(() => {
  endCall = androidSystemCall.startCall(listener);
});
afterEach(() => endCall());

it('starts the foreground service with the registered task', () => {
  expect(mockSystemCall.startCallService.mock.calls).toEqual([[taskName]]);
});

it('runs the headless task until the call ends', async () => {
  const onTaskFinished = jest.fn();
  getTask()().then(onTaskFinished);
  await flushPromises();
  expect(onTaskFinished).not.toHaveBeenCalled();

  endCall();
  await flushPromises();

  expect(onTaskFinished).toHaveBeenCalled();
});

it('gives up the audio when the call ends', () => {
  endCall();

  expect(mockInCallManager.stop).toHaveBeenCalled();
});

it('restarts the service on return, for a microphone permission granted meanwhile', () => {
  changeAppState('active');

  expect(mockSystemCall.startCallService).toHaveBeenCalledTimes(2);
});

it('reports the audio routes', () => {
  DeviceEventEmitter.emit('onAudioDeviceChanged', {
    availableAudioDeviceList: '["BLUETOOTH","EARPIECE","SPEAKER_PHONE"]',
    selectedAudioDevice: 'BLUETOOTH',
  });

  expect(listener.onAudioRoutesChange).toHaveBeenCalledWith({
    available: ['speaker', 'earpiece', 'bluetooth'],
    selected: 'bluetooth',
  });
});

it('selects an audio route by its device name', async () => {
  await androidSystemCall.selectAudioRoute('speaker');

  expect(mockInCallManager.chooseAudioRoute).toHaveBeenCalledWith('SPEAKER_PHONE');
});

it.each([
  ['AUDIOFOCUS_LOSS_TRANSIENT', true],
  ['AUDIOFOCUS_GAIN', false],
  ['AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK', false],
  ['AUDIOFOCUS_LOSS', false],
])('maps %s to isInterrupted %s', (eventText, isInterrupted) => {
  DeviceEventEmitter.emit('onAudioFocusChange', { eventText });

  expect(listener.onInterruptionChange.mock.calls).toEqual([[isInterrupted]]);
});

it('leaves the audio focus with the other call when the app is opened during it', () => {
  DeviceEventEmitter.emit('onAudioFocusChange', { eventText: 'AUDIOFOCUS_LOSS_TRANSIENT' });

  changeAppState('active');

  expect(mockInCallManager.start).toHaveBeenCalledTimes(1);
});
