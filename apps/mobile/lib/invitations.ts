import { buildInvitationUrl, formatMeetingNumber, type Meeting } from '@xinglin/protocol';
import { setStringAsync } from 'expo-clipboard';
import type { Adapters } from './adapters';
import { t } from './i18n';
import { formatAbsoluteTime } from './time';
import { showErrorToast, showSuccessToast } from './toasts';

export function copyMeetingNumber({ number }: Meeting): void {
  setStringAsync(number).then(() => showSuccessToast(t('meetings.numberCopied')), showErrorToast);
}

export function shareInvitation(
  { serverUrl, shareText }: Adapters,
  meeting: Meeting,
  invitationToken: string,
): void {
  const text = t('invitation.text', {
    hostName: meeting.hostName,
    title: meeting.title,
    startTime: formatAbsoluteTime(meeting.startedAt ?? meeting.startAt),
    number: formatMeetingNumber(meeting.number),
    url: buildInvitationUrl(serverUrl, meeting.number, invitationToken),
  });
  shareText(text).catch(showErrorToast);
}
