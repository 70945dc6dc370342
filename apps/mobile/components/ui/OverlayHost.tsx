import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/useBackButton';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useStoreValue } from '@/hooks/useStore';
import {
  dismissOverlay,
  overlayStore,
  type DialogRequest,
  type MenuRequest,
  type Overlay,
} from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ActionRow } from './ListRow';
import { Column, Row } from './Stack';

function runAction(action: { onPress: () => void }): void {
  // Dismissing first lets the action open another overlay.
  dismissOverlay();
  action.onPress();
}

function DialogContent({ title, message, actions }: DialogRequest): ReactElement {
  return (
    <>
      <AppText variant="cardTitle">{title}</AppText>
      <AppText style={styles.message}>{message}</AppText>
      {actions.map((action) => (
        <Button key={action.label} {...action} onPress={() => runAction(action)} />
      ))}
    </>
  );
}

function MenuContent({ title, actions }: MenuRequest): ReactElement {
  const { isShort } = useFormFactor();
  return (
    <>
      <AppText variant="cardTitle" numberOfLines={2}>
        {title}
      </AppText>
      <Row style={styles.menuActions}>
        {actions
          .filter((action) => action !== false)
          .map(({ label, ...action }, index) => (
            <Column key={index} style={isShort ? styles.halfRow : styles.fullRow}>
              <ActionRow title={label} {...action} onPress={() => runAction(action)} />
            </Column>
          ))}
      </Row>
    </>
  );
}

function OverlayCard({ overlay }: { overlay: Overlay }): ReactElement {
  const { isTablet, isShort } = useFormFactor();
  const dismissLabel = overlay.kind === 'dialog' ? overlay.dismissLabel : undefined;
  useBackButton(dismissOverlay);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Animated.View entering={FadeIn.duration(140)} style={styles.scrim}>
      <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={dismissOverlay} />
      <SafeAreaView style={[styles.frame, overlay.kind === 'menu' && !isTablet && styles.bottomFrame]}>
        <Column
          role="dialog"
          aria-modal
          aria-label={overlay.title}
          onAccessibilityEscape={dismissOverlay}
          style={[styles.card, isShort && styles.wideCard]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {overlay.kind === 'dialog' ? <DialogContent {...overlay} /> : <MenuContent {...overlay} />}
            <Button variant="tonal" label={dismissLabel ?? t('common.cancel')} onPress={dismissOverlay} />
          </ScrollView>
        </Column>
      </SafeAreaView>
    </Animated.View>
  );
}

/** Not a `Modal`, because iOS cannot present a picker or the share sheet while one is closing. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlay = useStoreValue(overlayStore, (value) => value);
  return (
    <>
      {/* Not collapsable, so that a change of `aria-hidden` does not reparent the native screens. */}
      <View collapsable={false} aria-hidden={overlay !== null} style={styles.screens}>
        {children}
      </View>
      {overlay && <OverlayCard overlay={overlay} />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.card,
    pointerEvents: 'box-none',
  },
  bottomFrame: { justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  wideCard: { maxWidth: sizes.formWidth },
  menuActions: { flexWrap: 'wrap' },
  fullRow: { width: '100%' },
  halfRow: { width: '50%', paddingRight: spacing.small },
  content: { gap: spacing.small, padding: spacing.gutter },
  message: { marginBottom: spacing.medium },
});
