import { selectSelf } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Avatar, Column, IconButton, Row } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useDeviceToggle } from '@/hooks/useDeviceToggle';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import type { DeviceKind } from '@/lib/media/adapters';
import { colors, radii, spacing } from '@/lib/theme';
import { cameraSwitched } from '@/store/devicesSlice';

const BUTTON_SIZE = 52;

function DeviceButton({ device }: { device: DeviceKind }): ReactElement {
  const { isEnabled, ...toggle } = useDeviceToggle(device);
  return <IconButton {...toggle} size={BUTTON_SIZE} variant={isEnabled ? 'callOverlay' : 'callOff'} />;
}

/** The camera preview of Pre-join with the device toggles. While `isJoining`, it frees the camera for the call. */
export function DevicePreview({ isJoining }: { isJoining: boolean }): ReactElement {
  const dispatch = useDispatch();
  const { CameraPreview } = useAdapters().media;
  const { enabled, cameraFacing } = useAppSelector((state) => state.devices);
  const displayName = useMeetingState((state) => selectSelf(state).displayName);
  return (
    <View style={styles.preview}>
      {enabled.camera && !isJoining ? (
        <CameraPreview facing={cameraFacing} />
      ) : (
        <Column isFlexible gap="medium" align="center" justify="center">
          <Avatar name={displayName} size={72} isSolid />
          {!enabled.camera && <AppText color="callSecondary">{t('devices.cameraIsOff')}</AppText>}
        </Column>
      )}
      <Row gap="medium" justify="center" style={styles.controls}>
        <DeviceButton device="microphone" />
        <DeviceButton device="camera" />
        <IconButton
          icon="refresh-cw"
          variant="callOverlay"
          size={BUTTON_SIZE}
          label={t('devices.switchCamera')}
          isDisabled={!enabled.camera}
          onPress={() => dispatch(cameraSwitched())}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    minHeight: 220,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.callTile,
  },
  controls: { padding: spacing.card },
});
