import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createStore } from '@/store/store';
import { createTestFileAdapters } from '../../../../test/app/createTestFileAdapters';
import { buildFileItem, buildShare, buildSharingState } from '../../../../test/app/sharing';
import { createApiClient } from '../api';
import { startPageController } from './pageController';

let meeting;

beforeEach(() => {
  const store = createStore();
  meeting = {
    api: createApiClient('https://xinglin.test', () => 'token'),
    grant: { participantToken: 'token' },
    socket: { onConnect: jest.fn() },
    getState: () => buildSharingState(buildShare('other', buildFileItem())),
    onStateChange: jest.fn(),
  };
  startPageController(meeting, { store, adapters: { files: createTestFileAdapters() } });
});

function emitStateChange() {
  const [listener] = meeting.onStateChange.mock.lastCall;
  listener();
}

describe('isDownloadingPage', () => {
  it('is true while a shared page downloads', () => {
    emitStateChange();

    expect(meeting.isDownloadingPage).toBe(true);
  });

  it('is false once every page has arrived', async () => {
    emitStateChange();

    await waitForNextTurn();

    expect(meeting.isDownloadingPage).toBe(false);
  });
});
