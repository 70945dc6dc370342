import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Avatar, Badge, Column, Icon, Row } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useParticipant } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { formatParticipantName } from '@/lib/participants/roster';
import { spacing } from '@/lib/theme';

export const ParticipantRow = memo(function ParticipantRow({
  participantId,
}: {
  participantId: string;
}): ReactElement | null {
  const { grant } = useActiveMeeting();
  const participant = useParticipant(participantId);
  if (!participant) {
    return null;
  }
  const { displayName, role, audioMuted, videoOn } = participant;
  return (
    <Row gap="medium" role="group" aria-label={displayName} style={styles.row}>
      <Avatar name={displayName} />
      <Column isFlexible align="flex-start">
        <AppText variant="row" numberOfLines={1}>
          {formatParticipantName(participant, grant.participantId)}
        </AppText>
        {role === 'guest' ? (
          <AppText variant="caption">{t('participants.guest')}</AppText>
        ) : (
          <Badge tone={role === 'host' ? 'success' : 'notice'} label={t(`participants.${role}`)} />
        )}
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
    </Row>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: spacing.medium } });
