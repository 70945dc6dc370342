import moment from 'moment';
import 'moment/locale/zh-cn';
import { language, t } from './i18n';

export const MINUTE_MS = 60_000;

type Timestamp = string | number | Date;

moment.locale(language === 'zh' ? 'zh-cn' : 'en');

export function formatTime(timestamp: Timestamp): string {
  return moment(timestamp).format('HH:mm');
}

export function formatDay(timestamp: Timestamp): string {
  const day = moment(timestamp).startOf('day');
  switch (day.diff(moment().startOf('day'), 'days')) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return day.format(t(day.isSame(moment(), 'year') ? 'common.dayFormat' : 'common.dayWithYearFormat'));
  }
}

export function formatDayAndTime(timestamp: Timestamp): string {
  return t('common.dayAndTime', { day: formatDay(timestamp), time: formatTime(timestamp) });
}

/** For text that is read on another day or in another time zone. */
export function formatAbsoluteTime(timestamp: Timestamp): string {
  const day = moment(timestamp).format(t('common.dayWithYearFormat'));
  return t('common.dayAndTime', { day, time: moment(timestamp).format('HH:mm ([GMT]Z)') });
}

/** `mm:ss`, or `h:mm:ss` from one hour on. */
export function formatDuration(durationMs: number): string {
  const duration = moment.duration(Math.max(durationMs, 0));
  const hours = Math.floor(duration.asHours());
  const minutesAndSeconds = moment.utc(duration.asMilliseconds()).format('mm:ss');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
