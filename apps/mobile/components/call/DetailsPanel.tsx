import { formatMeetingNumber } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { AppText, Button, Card, DetailRow, Divider } from '@/components/ui';
import { useInvite } from '@/hooks/useInvite';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { copyMeetingNumber } from '@/lib/invitations';
import { formatDayAndTime } from '@/lib/time';
import { PanelBody } from './PanelBody';

export function DetailsPanel(): ReactElement {
  const meeting = useMeetingState((state) => state.meeting);
  const sendInvitation = useInvite();
  return (
    <PanelBody>
      <AppText variant="section">{meeting.title}</AppText>
      <Card hasRows>
        <DetailRow label={t('join.number')} value={formatMeetingNumber(meeting.number)} />
        <Divider />
        <DetailRow label={t('participants.host')} value={meeting.hostName} />
        <Divider />
        <DetailRow
          label={t('join.startTime')}
          value={formatDayAndTime(meeting.startedAt ?? meeting.startAt)}
        />
      </Card>
      <Button icon="user-plus" label={t('invitation.invite')} onPress={sendInvitation} />
      <Button
        variant="tonal"
        icon="copy"
        label={t('meetings.copyNumber')}
        onPress={() => copyMeetingNumber(meeting)}
      />
    </PanelBody>
  );
}
