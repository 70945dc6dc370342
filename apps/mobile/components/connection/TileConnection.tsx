import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tileStyles } from '@/components/gallery/tileStyles';
import { AppText, Icon, MeasuredView } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useParticipant } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { selectTileStatus } from '@/lib/connection/tileStatus';
import { t } from '@/lib/i18n';
import { colors, spacing } from '@/lib/theme';
import { SignalBars } from './SignalBars';

// Clears the name label at its largest text size.
const NAME_LABEL_CLEARANCE = 38;
const MIN_WIDTH_FOR_ICON_AND_TEXT = 124;

const MESSAGE_KEYS = {
  weak: 'connection.weak',
  videoPaused: 'connection.videoPaused',
  reconnecting: 'connection.participantReconnecting',
} as const;

/** A label above the tile's name, while the participant's link or video is degraded. */
export function TileConnection({ participantId }: { participantId: string }): ReactElement | null {
  const selfId = useActiveMeeting().grant.participantId;
  const participant = useParticipant(participantId);
  const status = useAppSelector(({ connection }) =>
    participant ? selectTileStatus(connection, participant, selfId) : 'good',
  );
  if (status === 'good') {
    return null;
  }
  const scrim = <View style={[StyleSheet.absoluteFill, styles.scrim]} />;
  // The banner gives the reason, and the scrim keeps a last frame from passing for live video.
  if (status === 'unavailable') {
    return scrim;
  }
  const isWeak = status === 'weak';
  const iconName = status === 'reconnecting' ? 'refresh-cw' : 'video-off';
  return (
    <>
      {status === 'reconnecting' && scrim}
      <MeasuredView style={styles.area}>
        {({ width }) => (
          <View style={tileStyles.label}>
            {isWeak && <SignalBars level="weak" />}
            {!isWeak && width >= MIN_WIDTH_FOR_ICON_AND_TEXT && (
              <Icon name={iconName} size={13} color="callWarning" />
            )}
            {(!isWeak || width >= MIN_WIDTH_FOR_ICON_AND_TEXT) && (
              <AppText
                variant="toolbar"
                color="callText"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                aria-hidden={isWeak}
              >
                {t(MESSAGE_KEYS[status])}
              </AppText>
            )}
          </View>
        )}
      </MeasuredView>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, pointerEvents: 'none' },
  area: {
    position: 'absolute',
    top: 0,
    left: spacing.small,
    right: spacing.small,
    bottom: NAME_LABEL_CLEARANCE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
});
