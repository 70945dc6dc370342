import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton, Row } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectBackground } from '@/lib/backgrounds/selectBackground';
import { t } from '@/lib/i18n';
import { allowsBackground } from '@/lib/media/capture/constraints';
import { spacing } from '@/lib/theme';
import { cameraSwitched } from '@/store/devicesSlice';
import { DeviceIconButton } from './DeviceIconButton';
import { PreviewFrame } from './PreviewFrame';
import { SessionPreview } from './SessionPreview';
import { SpeakerTestButton } from './SpeakerTestButton';

const BUTTON_SIZE = 52;

/**
 * The camera preview of Pre-join with the device toggles. While `isJoining`, the media session takes the camera
 * over, so that it is already open on admission.
 */
export function DevicePreview({ isJoining }: { isJoining: boolean }): ReactElement {
  const dispatch = useDispatch();
  const { CameraPreview } = useAdapters().media;
  const { enabled, cameraFacing } = useAppSelector((state) => state.devices);
  const background = useAppSelector(selectBackground);
  const hasBackground = background.kind !== 'none' && allowsBackground(cameraFacing);
  return (
    <PreviewFrame
      style={styles.preview}
      video={hasBackground || isJoining ? <SessionPreview /> : <CameraPreview facing={cameraFacing} />}
    >
      <SpeakerTestButton style={styles.speakerTest} />
      <Row gap="medium" justify="center" style={styles.controls}>
        <DeviceIconButton device="microphone" variant="callOverlay" size={BUTTON_SIZE} />
        <DeviceIconButton device="camera" variant="callOverlay" size={BUTTON_SIZE} />
        <IconButton
          icon="refresh-cw"
          variant="callOverlay"
          size={BUTTON_SIZE}
          label={t('devices.switchCamera')}
          isDisabled={!enabled.camera}
          onPress={() => dispatch(cameraSwitched())}
        />
      </Row>
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, minHeight: 220 },
  speakerTest: { position: 'absolute', top: spacing.medium, right: spacing.medium },
  controls: { padding: spacing.card },
});
