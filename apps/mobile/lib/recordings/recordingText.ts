import type { Recording, RecordingFailureReason } from '@xinglin/protocol';
import moment from 'moment';
import { t } from '../i18n';
import { formatDayAndTime } from '../time';

const BYTES_PER_MEGABYTE = 1024 * 1024;
// A file name has at most 255 bytes, and a code point takes up to 4.
const MAX_FILE_TITLE_LENGTH = 50;
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N}()（）_-]+/gu;

export function getRecordingName({ meetingTitle, startedAt }: Recording): string {
  return t('recordings.name', { title: meetingTitle, time: formatDayAndTime(startedAt) });
}

function formatSize(byteCount: number): string {
  const megabytes = Math.max(0.1, byteCount / BYTES_PER_MEGABYTE);
  return t('recordings.megabytes', { size: megabytes.toFixed(megabytes < 10 ? 1 : 0) });
}

/** Beside the start time, `12:34` would read as a time of day. */
function formatDurationWithUnits(durationSec: number): string {
  const parts = {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
  if (parts.hours > 0) {
    return t('recordings.hoursAndMinutes', parts);
  }
  return t(parts.minutes > 0 ? 'recordings.minutesAndSeconds' : 'recordings.seconds', parts);
}

export function formatDurationAndSize({ durationSec, byteCount }: Recording): string {
  const duration = formatDurationWithUnits(durationSec);
  return byteCount === null ? duration : `${duration} · ${formatSize(byteCount)}`;
}

export function getFailureMessage(reason: RecordingFailureReason): string {
  return t('recordings.failureMessage', { reason: t(`recordings.${reason}`) });
}

export function getVideoFileName({
  meetingTitle,
  startedAt,
}: Pick<Recording, 'meetingTitle' | 'startedAt'>): string {
  const title = [...meetingTitle.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ')]
    .slice(0, MAX_FILE_TITLE_LENGTH)
    .join('');
  return `${title.trim()} ${moment(startedAt).format('YYYY-MM-DD HH.mm')}.mp4`.trim();
}
