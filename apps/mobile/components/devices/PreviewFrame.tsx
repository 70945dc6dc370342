import { selectSelf } from '@xinglin/protocol';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Avatar, Column } from '@/components/ui';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { colors, radii } from '@/lib/theme';

// Android cannot clip a video surface, so there the corners are painted over.
const CAN_CLIP_VIDEO = Platform.OS !== 'android';

interface PreviewFrameProps {
  /** Shown while the camera is on. */
  video: ReactNode;
  style: StyleProp<ViewStyle>;
  /** Controls over the video. */
  children?: ReactNode;
}

/** The rounded box in which users see themselves. */
export function PreviewFrame({ video, style, children }: PreviewFrameProps): ReactElement {
  const isCameraOn = useAppSelector((state) => state.devices.enabled.camera);
  const displayName = useMeetingState((state) => selectSelf(state).displayName);
  return (
    <View style={[styles.frame, CAN_CLIP_VIDEO && styles.clipped, style]}>
      <Column isFlexible gap="small" align="center" justify="center">
        <Avatar name={displayName} size={72} isSolid />
        {!isCameraOn && <AppText color="callSecondary">{t('devices.cameraIsOff')}</AppText>}
      </Column>
      {isCameraOn && video}
      {!CAN_CLIP_VIDEO && (
        <View style={[StyleSheet.absoluteFill, styles.clipped]}>
          <View style={styles.cornerMask} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.dialog, backgroundColor: colors.callTile },
  clipped: { overflow: 'hidden' },
  cornerMask: {
    flex: 1,
    margin: -radii.dialog,
    borderWidth: radii.dialog,
    borderRadius: radii.dialog * 2,
    borderColor: colors.page,
  },
});
