import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { AppText, Column, IconButton, Row, Sheet } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useIsKeyboardCompact } from '@/hooks/useIsKeyboardCompact';
import { useIsModerator } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { t } from '@/lib/i18n';
import { colors, radii, shadows, sizes, spacing } from '@/lib/theme';
import { panelBackPressed, panelClosed } from '@/store/callSlice';
import { PANELS, type PanelDefinition } from './panels';

/** The open panel, if it belongs at `placement`. A tablet or a phone held sideways has it beside the stage. */
function useOpenPanel(placement: 'side' | 'sheet'): PanelDefinition | null {
  const { isTablet, isLandscape } = useFormFactor();
  const isModerator = useIsModerator();
  const name = useAppSelector((state) => state.call.openPanel);
  if (!name || (PANELS[name].isForModerators && !isModerator)) {
    return null;
  }
  return (isTablet || isLandscape ? 'side' : 'sheet') === placement ? PANELS[name] : null;
}

function Panel({ titleKey, Content }: PanelDefinition): ReactElement {
  const dispatch = useDispatch();
  const closePanel = (): void => void dispatch(panelClosed());
  const isKeyboardCompact = useIsKeyboardCompact();
  useBackButton(() => dispatch(panelBackPressed()));
  return (
    <Column role="region" aria-label={t(titleKey)} style={styles.panel} onAccessibilityEscape={closePanel}>
      {!isKeyboardCompact && (
        <Row gap="medium" justify="space-between" style={styles.header}>
          <AppText variant="sheetTitle" numberOfLines={1}>
            {t(titleKey)}
          </AppText>
          <IconButton icon="x" label={t('common.close')} onPress={closePanel} />
        </Row>
      )}
      <Content />
    </Column>
  );
}

/** Not a `Pressable`, through which Android would pass the touch to the stage's gestures, such as the pen. */
function PopoverBackdrop(): ReactElement {
  const dispatch = useDispatch();
  const gesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(() => dispatch(panelClosed()));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export function SidePanelHost(): ReactElement | null {
  const panel = useOpenPanel('side');
  return (
    panel && (
      <>
        {panel.isPopover && <PopoverBackdrop />}
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          style={[styles.sidePanel, panel.isPopover && styles.popover]}
        >
          <Panel {...panel} />
        </KeyboardAvoidingView>
      </>
    )
  );
}

/** Not a `KeyboardAvoidingView`, which would measure its position while the sheet is still sliding in. */
function SheetBottomInset(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // This is a translation, and so negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(bottom, -keyboardOffset.value) }));
  return <Animated.View style={style} />;
}

/** The sheet covers `children`, which screen readers cannot reach while it is open. */
export function SheetPanelHost({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useDispatch();
  const panel = useOpenPanel('sheet');
  return (
    <Column isFlexible>
      {/* Not collapsable, so that a change of `aria-hidden` does not reparent the video views. */}
      <Column isFlexible collapsable={false} aria-hidden={panel !== null}>
        {children}
      </Column>
      {panel && (
        <Sheet key={panel.titleKey} height={panel.height} onClose={() => dispatch(panelClosed())}>
          <Panel {...panel} />
          <SheetBottomInset />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Content that does not fit above the keyboard overflows at the top, which keeps the chat field in view.
  panel: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  sidePanel: {
    width: sizes.sidePanel,
    marginRight: TILE_GAP,
    marginBottom: TILE_GAP,
    paddingTop: spacing.medium,
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.page,
  },
  popover: { position: 'absolute', right: 0, bottom: 0, maxHeight: '100%', boxShadow: shadows.floating },
});
