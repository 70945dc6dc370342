import { setTimeout as sleep } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { App } from '@/app/App';
import type { Adapters } from '@/lib/adapters';
import { enableAllDevices } from '@/lib/devices/permissions';
import { dismissOverlay } from '@/lib/dialogs';
import { startParticipation } from '@/lib/meeting/openMeeting';
import { navigationRef } from '@/lib/navigation';
import * as servicesModule from '@/lib/services';
import { buildMeetingState, buildParticipant } from '../support/builders';
import { createTestAdapters } from './createTestAdapters';
import { FakeSocketServer } from './FakeSocketServer';

const USER = { id: 'user-1', displayName: 'Dr Chen Wei', email: 'chen@hospital.example', hospital: null };

export function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function getServices() {
  return servicesModule.createServices.mock.results.at(-1).value;
}

class TestApp {
  server: FakeSocketServer;
  adapters: Adapters;

  async launch() {
    render(<App adapters={this.adapters} />);
    await screen.findByRole('button', { name: 'Join a meeting' });
  }

  /** Stops the app as the system would: its socket closes, and it does not leave its meeting. */
  async kill() {
    screen.unmount();
    const { activeMeeting } = await getServices();
    activeMeeting.getValue()?.socket.disconnect();
  }

  async restart() {
    // redux-persist writes on a timer.
    await act(() => sleep(50));
    await this.kill();
    await this.launch();
  }

  async launchSignedIn() {
    await this.adapters.secureStorage.setItem(
      'session',
      JSON.stringify({ sessionToken: 'token', user: USER }),
    );
    await this.launch();
  }

  async submitJoinForm(number = '12345678901', name = 'Dr Lin') {
    await pressButton('Join a meeting');
    await fillField('Meeting number', number);
    await fillField('Your name', name);
    await pressButton('Join');
  }

  async openPrejoin(state = buildMeetingState()) {
    this.prepareGrant(state);
    await this.launch();
    await this.submitJoinForm();
    await screen.findByRole('button', { name: 'Join meeting' });
  }

  /** Launches the app and taps through Join and Pre-join. `state` is the snapshot that follows. */
  async joinMeetingByTaps(state = buildMeetingState()) {
    await this.openPrejoin(state);
    this.server.stateAfterJoin = state;
    await pressButton('Join meeting');
    await screen.findByRole('button', { name: 'Leave' });
  }

  /** Makes the calls of `joinMeetingByTaps` without rendering its two screens, which halves a test's time. */
  async joinMeeting(state = buildMeetingState()) {
    const grant = this.prepareGrant(state);
    this.server.stateAfterJoin = state;
    await this.launch();
    const services = await getServices();
    const meeting = startParticipation(services, grant, 'Dr Lin');
    meeting.socket.connect();
    await enableAllDevices(services);
    await meeting.join();
    act(() => navigationRef.navigate('Meeting'));
    await screen.findByRole('button', { name: 'Leave' });
  }

  private prepareGrant({ meeting, selfId }) {
    const grant = { participantId: selfId, participantToken: 'token', meeting };
    this.server.state = buildMeetingState({
      meeting,
      participants: [buildParticipant({ id: selfId, state: 'prejoin' })],
    });
    this.server.setResponse('POST /meetings/resolve', grant);
    return grant;
  }
}

/** Gives each test of the file a new installation on a phone, and a new fake server. */
export function setUpApp() {
  const app = new TestApp();
  const createServices = jest.spyOn(servicesModule, 'createServices');
  // An animation that ends after unmounting would start the toast's timer, and nothing would clear it.
  jest.spyOn(FlashMessage.prototype, 'isAnimated').mockReturnValue(false);

  beforeEach(async () => {
    await AsyncStorage.clear();
    setWindowSize(390, 844);
    app.server = new FakeSocketServer();
    await app.server.start();
    app.adapters = createTestAdapters(app.server.url);
  });

  // The services outlive the component tree, and would keep their sockets and timers.
  afterEach(async () => {
    for (const { value } of createServices.mock.results) {
      const { activeMeeting, queryClient } = await value;
      const meeting = activeMeeting.getValue();
      meeting?.leave();
      meeting?.socket.disconnect();
      queryClient.clear();
    }
    createServices.mockClear();
    dismissOverlay();
    await app.server.stop();
  });

  return app;
}
