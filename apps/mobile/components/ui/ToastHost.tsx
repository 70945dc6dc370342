import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '@/hooks/useFormFactor';
import { radii, shadows, spacing, type ToneName } from '@/lib/theme';
import { Banner } from './Banner';
import type { IconName } from './Icon';

const TOAST_DURATION_MS = 4000;
const MAX_WIDTH = 400;
// A toast must not hide Back, Leave or a sheet's Close. On a wide screen it fits between them.
const WIDE_SCREEN_OFFSET = spacing.small;
const NARROW_SCREEN_OFFSET = 134;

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
  const offset = useFormFactor().isWide ? WIDE_SCREEN_OFFSET : NARROW_SCREEN_OFFSET;
  return (
    <View style={[styles.frame, { paddingTop: insets.top + offset }]}>
      <View style={styles.toast}>
        <Banner
          {...(APPEARANCES[message.type ?? 'info'] ?? DEFAULT_APPEARANCE)}
          message={message.message}
          isSilent
        />
      </View>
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
  toast: { borderRadius: radii.input, boxShadow: shadows.floating },
  frame: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH, paddingHorizontal: spacing.gutter },
});
