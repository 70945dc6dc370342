import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, MessageCard, Spinner } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useRecordingForPlayback } from '@/hooks/queries/recordings';
import { getErrorMessage } from '@/lib/errorMessages';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

export function RecordingPlayback({ recordingId }: { recordingId: string }): ReactElement {
  const { VideoPlayer } = useAdapters().recordings;
  const { data: recording, error, isFetching, refetch } = useRecordingForPlayback(recordingId);
  const [startSeconds, setStartSeconds] = useState(0);
  const [hasPlayerError, setHasPlayerError] = useState(false);

  function handlePlayerError(positionSeconds: number): void {
    setStartSeconds(positionSeconds);
    setHasPlayerError(true);
  }

  // Loads the recording again, because an expired URL is one cause of the error.
  function retryPlayback(): void {
    void refetch().then(() => setHasPlayerError(false));
  }

  if (isFetching) {
    return (
      <Column isFlexible justify="center">
        <Spinner size="large" color="callText" />
      </Column>
    );
  }
  if (error || hasPlayerError || !recording?.fileUrl) {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <MessageCard
          icon="alert-circle"
          title={t('recordings.playbackFailed')}
          message={error ? getErrorMessage(error) : t('recordings.playbackFailedHint')}
          action={{ label: t('common.retry'), onPress: retryPlayback }}
        />
      </ScrollView>
    );
  }
  return <VideoPlayer url={recording.fileUrl} startSeconds={startSeconds} onError={handlePlayerError} />;
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
