import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '@/hooks/useFormFactor';
import { colors, sizes, spacing } from '@/lib/theme';
import { Column } from './Stack';

// Keeps the focused field's error in view above the keyboard.
const KEYBOARD_MARGIN = 64;

interface FormBodyProps {
  children: ReactNode;
  /** At the bottom of a phone's screen, or after the content when that is taller. */
  footer?: ReactNode;
  /** Keeps `footer` in view above the keyboard of an upright phone. An iPhone's number pad has no return key. */
  hasStickyFooter?: boolean;
}

/** One centred, scrolling column that stays usable with the keyboard open. */
export function FormBody({ children, footer, hasStickyFooter }: FormBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet, isLandscape } = useFormFactor();
  const [footerHeight, setFooterHeight] = useState(0);
  const isSticky = hasStickyFooter && !isTablet && !isLandscape;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  function handleFooterLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A footer grows when it shows an error, which may be below the visible part of the form.
    if (!isSticky && footerHeight > 0 && layout.height > footerHeight + spacing.medium) {
      scrollViewRef.current?.scrollToEnd();
    }
    setFooterHeight(layout.height);
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_MARGIN + (isSticky ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <Column
          gap="section"
          justify={isTablet ? 'flex-start' : 'space-between'}
          style={[styles.column, !isSticky && { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          <Column gap="gutter">{children}</Column>
          {!isSticky && (
            <Column gap="medium" onLayout={handleFooterLayout}>
              {footer}
            </Column>
          )}
        </Column>
      </KeyboardAwareScrollView>
      {isSticky && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ paddingBottom: insets.bottom }}>
          <Column gap="medium" style={styles.stickyFooter} onLayout={handleFooterLayout}>
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    padding: spacing.gutter,
  },
  stickyFooter: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
    paddingBottom: spacing.gutter,
    backgroundColor: colors.page,
  },
});
