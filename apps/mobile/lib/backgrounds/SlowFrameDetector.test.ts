import { SlowFrameDetector } from './SlowFrameDetector';

const FAST = { processingMs: 66, maskAgeMs: 300, hasFailed: false };
const SLOW = { ...FAST, processingMs: 67 };

/** When the detector first fires, given ten frames a second for a minute. */
function findDetectionTimeMs(getReport) {
  const detector = new SlowFrameDetector();
  const frameTimesMs = Array.from({ length: 600 }, (_, index) => index * 100);
  return frameTimesMs.find((timeMs) => detector.recordFrame(getReport(timeMs), timeMs));
}

it('accepts frames at both limits', () => {
  expect(findDetectionTimeMs(() => FAST)).toBeUndefined();
});

it('fires after 5 s of slow processing', () => {
  expect(findDetectionTimeMs(() => SLOW)).toBe(5000);
});

it('fires after 5 s of stale masks', () => {
  expect(findDetectionTimeMs(() => ({ ...FAST, maskAgeMs: 301 }))).toBe(5000);
});

it('tolerates a model that takes 3 s to load', () => {
  expect(findDetectionTimeMs((timeMs) => (timeMs < 3000 ? SLOW : FAST))).toBeUndefined();
});

it('fires although one frame a second is fast', () => {
  expect(findDetectionTimeMs((timeMs) => (timeMs % 1000 === 0 ? FAST : SLOW))).toBe(5000);
});

it('fires when a device slows down later in the call', () => {
  expect(findDetectionTimeMs((timeMs) => (timeMs < 30_000 ? FAST : SLOW))).toBe(35_600);
});
