import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { QualityIndicator } from '@/components/connection/QualityIndicator';
import { AudioRouteButton } from '@/components/devices/AudioRouteButton';
import { DeviceIconButton } from '@/components/devices/DeviceIconButton';
import { RecordingIndicator } from '@/components/recordings/RecordingIndicator';
import { HeaderShareBar } from '@/components/share/ShareBar';
import { AppText, Button, Icon, Row, Touchable } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useServerClock } from '@/hooks/useClock';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useIsFullScreen, useIsToolbarHidden } from '@/hooks/useIsFullScreen';
import { useLeavePrompt } from '@/hooks/useLeavePrompt';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { formatDuration } from '@/lib/time';
import { panelOpened } from '@/store/callSlice';
import { fullScreenShareChanged } from '@/store/shareSlice';

function ElapsedTime(): ReactElement {
  const startedAt = useMeetingState(({ meeting }) => meeting.startedAt ?? meeting.startAt);
  const nowMs = useServerClock(1000);
  return (
    <AppText variant="caption" color="callSecondary" isTabular maxFontSizeMultiplier={1.3}>
      {formatDuration(nowMs - Date.parse(startedAt))}
    </AppText>
  );
}

export function CallHeader(): ReactElement {
  const dispatch = useDispatch();
  const { isShort } = useFormFactor();
  const title = useMeetingState((state) => state.meeting.title);
  const { showPrompt, isEnding } = useLeavePrompt();
  const isFullScreen = useIsFullScreen();
  const isToolbarHidden = useIsToolbarHidden();
  useBackButton(isFullScreen ? () => dispatch(fullScreenShareChanged(null)) : showPrompt);
  return (
    <Row gap="medium" style={styles.header}>
      <AudioRouteButton />
      {isToolbarHidden && <DeviceIconButton device="microphone" variant="call" />}
      <Touchable
        label={`${title}, ${t('call.details')}`}
        style={styles.title}
        onPress={() => dispatch(panelOpened('details'))}
      >
        <Row gap="tiny">
          <AppText variant="label" color="callText" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <Icon name="chevron-down" size={16} color="callSecondary" />
        </Row>
        <Row gap="small">
          <ElapsedTime />
          <RecordingIndicator />
          <QualityIndicator />
        </Row>
      </Touchable>
      {isShort && <HeaderShareBar />}
      <Button
        size="small"
        variant="danger"
        label={t('call.leave')}
        isLoading={isEnding}
        onPress={showPrompt}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.medium, paddingTop: spacing.small, paddingBottom: spacing.tiny },
  title: { flex: 1 },
});
