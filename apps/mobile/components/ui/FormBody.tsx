import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '@/hooks/useFormFactor';
import { sizes, spacing } from '@/lib/theme';
import { Column } from './Stack';

// Keeps the focused field's error in view above the keyboard.
const KEYBOARD_MARGIN = 64;

interface FormBodyProps {
  children: ReactNode;
  /** At the bottom of a phone's screen, or after the content when that is taller. */
  footer?: ReactNode;
}

/** One centred, scrolling column that stays usable with the keyboard open. */
export function FormBody({ children, footer }: FormBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet } = useFormFactor();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <Column
        gap="section"
        justify={isTablet ? 'flex-start' : 'space-between'}
        style={[styles.column, { paddingBottom: insets.bottom + spacing.gutter }]}
      >
        <Column gap="gutter">{children}</Column>
        <Column gap="medium">{footer}</Column>
      </Column>
    </KeyboardAwareScrollView>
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
});
