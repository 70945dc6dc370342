import { isActiveRecordingStatus, type Recording, type RecordingFailureReason } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Column, Row, Touchable } from '@/components/ui';
import { useRetryRecording } from '@/hooks/queries/recordings';
import { useRecordingShare } from '@/hooks/useRecordingShare';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { formatDurationAndSize, getRecordingName } from '@/lib/recordings/recordingText';
import { spacing } from '@/lib/theme';
import { showErrorToast } from '@/lib/toasts';
import { DownloadProgress, ProgressRow } from './ProgressRow';
import { RecordingMenuButton } from './RecordingMenuButton';
import { RecordingSummary } from './RecordingSummary';

function RetryRow({
  recordingId,
  reason,
}: {
  recordingId: string;
  reason: RecordingFailureReason;
}): ReactElement {
  const retry = useRetryRecording(recordingId);
  return (
    <Row gap="medium" justify="space-between">
      <AppText variant="caption" color="errorText">
        {t(`recordings.${reason}`)}
      </AppText>
      <Button
        size="small"
        variant="tonal"
        icon="refresh-cw"
        label={t('common.retry')}
        isLoading={retry.isPending}
        onPress={() => retry.mutate(undefined, { onError: showErrorToast })}
      />
    </Row>
  );
}

export function RecordingCard({ recording }: { recording: Recording }): ReactElement {
  const { id, status, progress, failureReason } = recording;
  const share = useRecordingShare(id);
  const name = getRecordingName(recording);
  const openPlayer = (): void => navigationRef.navigate('RecordingPlayer', { recording });
  const summary = <RecordingSummary recording={recording} />;
  return (
    <Card gap="medium" role="group" aria-label={name} style={styles.card}>
      <Row style={styles.summaryRow}>
        <Column isFlexible>
          {status === 'ready' ? (
            <Touchable
              label={t('recordings.playLabel', { name })}
              accessibilityHint={formatDurationAndSize(recording)}
              onPress={openPlayer}
            >
              {summary}
            </Touchable>
          ) : (
            summary
          )}
        </Column>
        {!isActiveRecordingStatus(status) && (
          <RecordingMenuButton recording={recording} share={share} onPlay={openPlayer} />
        )}
      </Row>
      {status === 'processing' && <ProgressRow fraction={progress} label={t('recordings.creatingVideo')} />}
      {failureReason && <RetryRow recordingId={id} reason={failureReason} />}
      <DownloadProgress share={share} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.medium },
  summaryRow: { marginRight: -spacing.small },
});
