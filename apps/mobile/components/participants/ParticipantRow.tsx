import type { Participant } from '@xinglin/protocol';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Avatar, Badge, Column, Icon, Row } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useIsModerator, useMeetingState, useParticipant } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { formatParticipantName } from '@/lib/participants/roster';
import { selectStatusHints } from '@/lib/participants/statusHints';
import { spacing } from '@/lib/theme';
import { ParticipantMenuButton } from './ParticipantMenuButton';

function ParticipantStatus({ participant }: { participant: Participant }): ReactElement {
  const { role } = participant;
  const hints = useMeetingState((state) => selectStatusHints(state, participant));
  return (
    <Row style={styles.status}>
      {role !== 'guest' && (
        <Badge tone={role === 'host' ? 'success' : 'notice'} label={t(`participants.${role}`)} />
      )}
      {hints.length > 0 && <AppText variant="caption">{hints.join(' · ')}</AppText>}
    </Row>
  );
}

export const ParticipantRow = memo(function ParticipantRow({
  participantId,
}: {
  participantId: string;
}): ReactElement | null {
  const { grant } = useActiveMeeting();
  const isModerator = useIsModerator();
  const participant = useParticipant(participantId);
  if (!participant) {
    return null;
  }
  const { displayName, audioMuted, videoOn } = participant;
  return (
    <Row gap="medium" role="group" aria-label={displayName} style={styles.row}>
      <Avatar name={displayName} />
      <Column isFlexible>
        <AppText variant="row" numberOfLines={2}>
          {formatParticipantName(participant, grant.participantId)}
        </AppText>
        <ParticipantStatus participant={participant} />
      </Column>
      <Icon
        name={audioMuted ? 'mic-off' : 'mic'}
        color={audioMuted ? 'danger' : 'primary'}
        label={t(audioMuted ? 'participants.muted' : 'participants.unmuted')}
      />
      <Icon
        name={videoOn ? 'video' : 'video-off'}
        color="body"
        label={t(videoOn ? 'participants.cameraOn' : 'participants.cameraOff')}
      />
      {isModerator && <ParticipantMenuButton participant={participant} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.medium },
  status: { flexWrap: 'wrap', columnGap: spacing.small },
});
