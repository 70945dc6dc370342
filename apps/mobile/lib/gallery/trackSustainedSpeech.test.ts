import { ValueStore } from '../ValueStore';
import { trackSustainedSpeech } from './trackSustainedSpeech';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Plays `[speakingIds, durationMs]` steps and returns every report. */
function listReports(...steps) {
  const speakingIds = new ValueStore([]);
  const reports = [];
  trackSustainedSpeech(speakingIds, (speakerIds) => reports.push(speakerIds));
  for (const [ids, durationMs] of steps) {
    speakingIds.setValue(ids);
    jest.advanceTimersByTime(durationMs);
  }
  return reports;
}

it('ignores speech shorter than 1 s', () => {
  expect(listReports([['a'], 999], [[], 5000])).toEqual([]);
});

it('reports a speaker after 1 s', () => {
  expect(listReports([['a'], 1000])).toEqual([['a']]);
});

it('times overlapping speakers separately', () => {
  expect(listReports([['a'], 500], [['a', 'b'], 1000], [['b'], 0])).toEqual([['a'], ['a', 'b'], ['b']]);
});
