import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, type ToneName } from '@/lib/theme';
import { Banner } from './Banner';
import type { IconName } from './Icon';

const TOAST_DURATION_MS = 4000;
// Toasts appear under a screen's header, so that Back and Leave stay within reach.
const HEADER_HEIGHT = 68;

interface Appearance {
  tone: ToneName;
  icon: IconName;
}

const DEFAULT_APPEARANCE: Appearance = { tone: 'notice', icon: 'info' };
const APPEARANCES: Record<string, Appearance> = {
  success: { tone: 'solid', icon: 'check-circle' },
  danger: { tone: 'error', icon: 'alert-circle' },
};

function Toast({ message }: MessageComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toast, { paddingTop: insets.top + HEADER_HEIGHT }]}>
      <Banner
        {...(APPEARANCES[message.type ?? 'info'] ?? DEFAULT_APPEARANCE)}
        message={message.message}
        isSilent
      />
    </View>
  );
}

/** A toast takes no touches, so it never blocks the control under it. */
export function ToastHost(): ReactElement {
  return (
    <View style={styles.host}>
      <FlashMessage
        position="top"
        duration={TOAST_DURATION_MS}
        hideOnPress={false}
        MessageComponent={Toast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: { alignSelf: 'center', width: '100%', maxWidth: sizes.formWidth, paddingHorizontal: spacing.gutter },
});
