import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '@/lib/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a labelled target of at least 44 points, with pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
