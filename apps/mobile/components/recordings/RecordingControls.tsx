import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionRow, Banner, Card, Column } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import { showDialog } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { getFailureMessage } from '@/lib/recordings/recordingText';
import { spacing } from '@/lib/theme';

export function RecordingControls(): ReactElement {
  const recording = useMeetingState((state) => state.recording);
  const failure = useMeetingState((state) => state.recordingFailure);
  const start = useCommand('recording.start');
  const stop = useCommand('recording.stop');

  function confirmStop(recordingId: string): void {
    showDialog({
      title: t('recordings.stopTitle'),
      message: t('recordings.stopMessage'),
      actions: [
        { label: t('recordings.stop'), variant: 'danger', onPress: () => stop.mutate({ recordingId }) },
      ],
    });
  }

  return (
    <Card hasRows>
      {recording ? (
        <ActionRow
          icon="stop-circle"
          title={t('recordings.stop')}
          hint={t(recording.status === 'starting' ? 'recordings.starting' : 'recordings.stopHint')}
          isDestructive
          isLoading={stop.isPending}
          onPress={() => confirmStop(recording.id)}
        />
      ) : (
        <ActionRow
          icon="disc"
          title={t('recordings.start')}
          hint={t('recordings.startHint')}
          isLoading={start.isPending}
          onPress={() => start.mutate({})}
        />
      )}
      {failure && (
        <Column style={styles.failure}>
          <Banner tone="error" icon="alert-circle" message={getFailureMessage(failure.reason)} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ failure: { paddingBottom: spacing.medium } });
