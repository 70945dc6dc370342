import { getVideoFileName } from './recordingText';

const startedAt = new Date(2026, 2, 9, 14, 5).toISOString();

it.each([
  ['脑卒中远程会诊', '脑卒中远程会诊 2026-03-09 14.05.mp4'],
  ['../CT: 50% "stenosis" #2?', 'CT 50 stenosis 2 2026-03-09 14.05.mp4'],
  ['👍', '2026-03-09 14.05.mp4'],
])('names the file of %s', (meetingTitle, expected) => {
  expect(getVideoFileName({ meetingTitle, startedAt })).toBe(expected);
});

it('keeps the file name of the longest title within 255 bytes', () => {
  expect(
    Buffer.byteLength(getVideoFileName({ meetingTitle: '𠮷'.repeat(80), startedAt })),
  ).toBeLessThanOrEqual(255);
});
