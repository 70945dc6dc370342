import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DownloadProgress } from '@/components/recordings/ProgressRow';
import { RecordingPlayback } from '@/components/recordings/RecordingPlayback';
import { AppText, Card, Column, IconButton, Row } from '@/components/ui';
import { useRecordingShare } from '@/hooks/useRecordingShare';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { formatDurationAndSize } from '@/lib/recordings/recordingText';
import { colors, sizes, spacing } from '@/lib/theme';
import { formatDayAndTime } from '@/lib/time';

export function RecordingPlayerScreen({ route, navigation }: ScreenProps<'RecordingPlayer'>): ReactElement {
  const { recording } = route.params;
  const share = useRecordingShare(recording.id);
  // An invitation link can open a call over this screen, and the recording must not play into it.
  const isFocused = useIsFocused();
  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Row gap="medium" style={styles.header}>
        <IconButton
          icon="arrow-left"
          variant="call"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Column isFlexible>
          <AppText variant="label" color="callText" role="heading" numberOfLines={1}>
            {recording.meetingTitle}
          </AppText>
          <AppText variant="caption" color="callSecondary" isTabular numberOfLines={1}>
            {formatDayAndTime(recording.startedAt)} · {formatDurationAndSize(recording)}
          </AppText>
        </Column>
        <IconButton
          icon="share-2"
          variant="call"
          label={t('recordings.share')}
          isLoading={share.progress !== null}
          onPress={share.startShare}
        />
      </Row>
      {share.progress !== null && (
        <Column style={styles.download}>
          <Card hasRows>
            <DownloadProgress share={share} />
          </Card>
        </Column>
      )}
      {isFocused && <RecordingPlayback recordingId={recording.id} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.callBackground },
  header: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
  download: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    paddingHorizontal: spacing.medium,
    paddingBottom: spacing.small,
  },
});
