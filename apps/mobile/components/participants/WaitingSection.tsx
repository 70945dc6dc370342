import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Button, Column, Row } from '@/components/ui';
import { useServerClock } from '@/hooks/useClock';
import { useCommand } from '@/hooks/useCommand';
import { useParticipant } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { getToneStyle, radii, spacing } from '@/lib/theme';
import { MINUTE_MS } from '@/lib/time';
import { AdmitButton } from './AdmitButton';

// The header, the rows and the footer are separate cells of a virtualized list. Together they draw one card.

export function WaitingHeader({ waitingIds }: { waitingIds: string[] }): ReactElement {
  const admit = useCommand('participant.admit');
  return (
    <Row justify="space-between" style={[styles.cell, styles.header]}>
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
  );
}

export const WaitingRow = memo(function WaitingRow({
  participantId,
}: {
  participantId: string;
}): ReactElement | null {
  const participant = useParticipant(participantId);
  const nowMs = useServerClock(MINUTE_MS / 4);
  const deny = useCommand('participant.deny');
  if (!participant) {
    return null;
  }
  const name = participant.displayName;
  const waitedMinutes = Math.floor((nowMs - Date.parse(participant.joinedAt)) / MINUTE_MS);
  const waitedTime = waitedMinutes < 1 ? t('common.justNow') : t('common.minutes', { count: waitedMinutes });
  return (
    <Row gap="small" role="group" aria-label={name} style={[styles.cell, styles.row]}>
      <Avatar name={name} size={36} />
      <Column isFlexible>
        <AppText variant="row" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption">{participant.connected ? waitedTime : t('participants.offline')}</AppText>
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
      <AdmitButton participant={participant} />
    </Row>
  );
});

export function WaitingFooter(): ReactElement {
  return <View style={[styles.cell, styles.footer]} />;
}

const styles = StyleSheet.create({
  cell: {
    ...getToneStyle('warning'),
    paddingHorizontal: spacing.medium,
    borderTopWidth: 0,
    borderBottomWidth: 0,
  },
  header: {
    marginTop: spacing.medium,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.input,
    borderTopRightRadius: radii.input,
  },
  row: { paddingVertical: spacing.tiny },
  footer: {
    height: radii.input,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.input,
    borderBottomRightRadius: radii.input,
  },
  textButton: { paddingHorizontal: spacing.tiny },
});
