import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Avatar, Button, Column, Row } from '@/components/ui';
import { useServerClock } from '@/hooks/useClock';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState, useParticipant } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { selectParticipantIds } from '@/lib/participants/roster';
import { getToneStyle, radii, spacing } from '@/lib/theme';
import { MINUTE_MS } from '@/lib/time';

function WaitingRow({ participantId }: { participantId: string }): ReactElement | null {
  const participant = useParticipant(participantId);
  const nowMs = useServerClock(MINUTE_MS / 4);
  const admit = useCommand('participant.admit');
  const deny = useCommand('participant.deny');
  if (!participant) {
    return null;
  }
  const name = participant.displayName;
  const waitedMinutes = Math.floor((nowMs - Date.parse(participant.joinedAt)) / MINUTE_MS);
  return (
    <Row gap="small">
      <Avatar name={name} size={40} />
      <Column isFlexible>
        <AppText variant="row" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption">
          {waitedMinutes < 1 ? t('common.justNow') : t('common.minutes', { count: waitedMinutes })}
        </AppText>
      </Column>
      <Button
        size="small"
        variant="dangerText"
        label={t('participants.deny')}
        accessibilityLabel={t('participants.denyName', { name })}
        isDisabled={deny.isPending}
        style={styles.textButton}
        onPress={() => deny.mutate({ participantId })}
      />
      <Button
        size="small"
        label={t('participants.admit')}
        accessibilityLabel={t('participants.admitName', { name })}
        isDisabled={admit.isPending}
        onPress={() => admit.mutate({ participantIds: [participantId] })}
      />
    </Row>
  );
}

/** Empty for a guest, whom the server does not tell who is waiting. */
export function WaitingSection(): ReactElement | null {
  const waitingIds = useMeetingState((state) => selectParticipantIds(state, 'waiting'));
  const admit = useCommand('participant.admit');
  if (waitingIds.length === 0) {
    return null;
  }
  return (
    <Column gap="small" style={styles.section}>
      <Row justify="space-between">
        <AppText variant="overline" color="warningText" role="heading">
          {t('participants.waitingSection', { count: waitingIds.length })}
        </AppText>
        <Button
          size="small"
          variant="text"
          label={t('participants.admitAll')}
          isLoading={admit.isPending}
          style={styles.textButton}
          onPress={() => admit.mutate({ participantIds: waitingIds })}
        />
      </Row>
      {waitingIds.map((participantId) => (
        <WaitingRow key={participantId} participantId={participantId} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { ...getToneStyle('warning'), padding: spacing.medium, paddingTop: 0, borderRadius: radii.card },
  textButton: { paddingHorizontal: spacing.tiny },
});
