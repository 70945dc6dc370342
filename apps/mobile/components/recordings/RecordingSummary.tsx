import type { Recording, RecordingStatus } from '@xinglin/protocol';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Column, Icon, IconDisc, Row, type IconName } from '@/components/ui';
import { t } from '@/lib/i18n';
import { formatDurationAndSize } from '@/lib/recordings/recordingText';
import { colors, radii, tones, type ToneName } from '@/lib/theme';
import { formatTime } from '@/lib/time';

const STATUS_STYLES: Record<RecordingStatus, { tone: ToneName; icon: IconName }> = {
  starting: { tone: 'warning', icon: 'disc' },
  recording: { tone: 'warning', icon: 'disc' },
  processing: { tone: 'notice', icon: 'film' },
  ready: { tone: 'success', icon: 'play' },
  failed: { tone: 'error', icon: 'alert-triangle' },
};

function Thumbnail({ recording }: { recording: Recording }): ReactElement {
  const { tone, icon } = STATUS_STYLES[recording.status];
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors[tones[tone].fill] }]}>
      {recording.thumbnailUrl ? (
        <>
          {/* The picture may show a patient's scan, so it is not cached on disk. */}
          <Image source={recording.thumbnailUrl} cachePolicy="memory" style={StyleSheet.absoluteFill} />
          <IconDisc name={icon} size={34} color="callText" fill="callOverlay" />
        </>
      ) : (
        <Icon name={icon} size={24} color={tones[tone].text} />
      )}
    </View>
  );
}

export function RecordingSummary({ recording }: { recording: Recording }): ReactElement {
  return (
    <Row gap="medium">
      <Thumbnail recording={recording} />
      <Column isFlexible gap="tiny" align="flex-start">
        <AppText variant="row" isTabular>
          {t('recordings.startedAt', { time: formatTime(recording.startedAt) })}
        </AppText>
        <AppText variant="caption" isTabular>
          {formatDurationAndSize(recording)}
        </AppText>
        <Badge tone={STATUS_STYLES[recording.status].tone} label={t(`recordings.${recording.status}`)} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 120,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
});
