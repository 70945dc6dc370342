import { buildMeetingState, buildParticipant } from '../../../../../test/support/builders';
import { VideoDemandReporter } from './VideoDemandReporter';

const TILE = { participantId: 'b', size: 200, isSpeaker: false, hasWeakLink: false };

let reporter, reportedIds, unregisterTile;

jest.useFakeTimers();

beforeEach(() => {
  const participants = ['a', 'b', 'c'].map((id) => buildParticipant({ id, videoOn: true }));
  const sendRequest = async (_name, { cameras }) =>
    reportedIds.push(cameras.map(({ participantId }) => participantId));
  reportedIds = [];
  reporter = new VideoDemandReporter({
    getState: () => buildMeetingState({ participants }),
    socket: { connectionId: 1, sendRequest },
  });
  unregisterTile = reporter.registerTile(TILE);
  jest.advanceTimersByTime(0);
});

it('keeps a camera whose tile moves to another view', () => {
  unregisterTile();
  jest.advanceTimersByTime(200);
  reporter.refreshReport();

  reporter.registerTile({ ...TILE });
  jest.runAllTimers();

  expect(reportedIds).toEqual([['b']]);
});

it('drops a camera that no view shows for half a second', () => {
  unregisterTile();

  jest.advanceTimersByTime(501);

  expect(reportedIds).toEqual([['b'], []]);
});

it('drops a camera at once when another tile replaces it', () => {
  unregisterTile();

  reporter.registerTile({ ...TILE, participantId: 'c' });
  jest.advanceTimersByTime(0);

  expect(reportedIds).toEqual([['b'], ['c']]);
});
