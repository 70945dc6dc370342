import type { Size } from '@xinglin/protocol';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, IconButton, MeasuredView } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { colors, radii, sizes, spacing } from '@/lib/theme';

/** Beside the content, the controls wrap after four buttons. The extra pixel allows for rounding. */
const WRAPPED_CONTROLS_WIDTH = 4 * sizes.touchTarget + 2 * spacing.tiny + 1;

interface ContentFrameProps {
  controls: ReactNode;
  /** Floats over the top of the content. */
  notices?: ReactNode;
  children: (viewSize: Size) => ReactNode;
}

/** The controls never cover content that is shown whole. Zoomed content extends beneath them. */
export function ContentFrame({ controls, notices, children }: ContentFrameProps): ReactElement {
  const { isShort } = useFormFactor();
  return (
    <View style={[styles.frame, isShort && styles.shortFrame]}>
      <MeasuredView style={styles.content}>{children}</MeasuredView>
      <View style={isShort && styles.controlColumn}>
        <View style={[styles.controls, isShort && styles.shortControls]}>{controls}</View>
      </View>
      <View style={[styles.notices, isShort && styles.shortNotices]}>{notices}</View>
    </View>
  );
}

export function ControlButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton variant="callText" {...props} />;
}

interface ContentMessageProps {
  figure: ReactNode;
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** A loading, error or status message where the content would be. */
export function ContentMessage({ figure, title, hint, children }: ContentMessageProps): ReactElement {
  return (
    <Column isFlexible gap="medium" align="center" justify="center" style={styles.message}>
      {figure}
      <AppText variant="section" color="callText" isCentered maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="callSecondary" isCentered maxFontSizeMultiplier={1.4}>
          {hint}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  shortFrame: { flexDirection: 'row-reverse' },
  content: { flex: 1 },
  controls: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.small,
    padding: spacing.tiny,
    borderRadius: radii.sheet,
    backgroundColor: colors.callTile,
  },
  controlColumn: { justifyContent: 'flex-end', width: WRAPPED_CONTROLS_WIDTH + 2 * spacing.small },
  shortControls: { alignSelf: 'flex-start', flexWrap: 'wrap', maxWidth: WRAPPED_CONTROLS_WIDTH },
  notices: {
    position: 'absolute',
    top: spacing.small,
    left: spacing.small,
    right: spacing.small,
    alignItems: 'center',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  shortNotices: { alignItems: 'flex-start' },
  message: { alignSelf: 'center', maxWidth: 420, paddingHorizontal: spacing.section },
});
