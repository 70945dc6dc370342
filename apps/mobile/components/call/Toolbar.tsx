import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatButton } from '@/components/chat/ChatButton';
import { ParticipantsButton } from '@/components/participants/ParticipantsButton';
import { ReactionsButton } from '@/components/reactions/ReactionsButton';
import { ShareButton } from '@/components/share/ShareButton';
import { Row } from '@/components/ui';
import { useDeviceToggle } from '@/hooks/useDeviceToggle';
import { useIsToolbarHidden } from '@/hooks/useIsFullScreen';
import { t } from '@/lib/i18n';
import type { DeviceKind } from '@/lib/media/adapters';
import { colors, spacing } from '@/lib/theme';
import { PanelButton, ToolbarButton } from './ToolbarButton';

function DeviceButton({ device, caption }: { device: DeviceKind; caption?: string }): ReactElement {
  const { isEnabled, isPaused, ...toggle } = useDeviceToggle(device);
  return (
    <ToolbarButton
      {...toggle}
      caption={caption ?? (isPaused ? t('participants.muted') : toggle.label)}
      appearance={isEnabled && !isPaused ? 'default' : 'off'}
    />
  );
}

export function Toolbar(): ReactElement {
  const insets = useSafeAreaInsets();
  const isHidden = useIsToolbarHidden();
  if (isHidden) {
    return <View style={{ height: insets.bottom }} />;
  }
  return (
    <Row
      role="toolbar"
      justify="center"
      style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.small) }]}
    >
      <DeviceButton device="microphone" />
      <DeviceButton device="camera" caption={t('devices.camera')} />
      <ShareButton />
      <ChatButton />
      <ParticipantsButton />
      <ReactionsButton />
      <PanelButton panel="more" icon="more-horizontal" caption={t('call.more')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingTop: spacing.small,
    paddingHorizontal: spacing.tiny,
    backgroundColor: colors.callToolbar,
  },
});
