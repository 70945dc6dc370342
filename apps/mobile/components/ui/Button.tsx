import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, sizes, spacing, type ColorName } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'transparent', text: 'onPrimary' },
  tonal: { fill: 'tint', border: 'transparent', text: 'primaryText' },
  outline: { fill: 'card', border: 'cardBorder', text: 'primaryText' },
  text: { fill: 'transparent', border: 'transparent', text: 'primaryText' },
  danger: { fill: 'danger', border: 'transparent', text: 'onPrimary' },
  dangerOutline: { fill: 'card', border: 'errorBorder', text: 'danger' },
  dangerText: { fill: 'transparent', border: 'transparent', text: 'dangerText' },
  onDeep: { fill: 'onDeepFill', border: 'transparent', text: 'onPrimary' },
  call: { fill: 'callTile', border: 'transparent', text: 'callText' },
  callText: { fill: 'transparent', border: 'transparent', text: 'callText' },
  callDangerText: { fill: 'transparent', border: 'transparent', text: 'callMuted' },
  callOverlay: { fill: 'callOverlay', border: 'transparent', text: 'callText' },
  callOff: { fill: 'callText', border: 'transparent', text: 'danger' },
} as const satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

export type ButtonVariant = keyof typeof VARIANTS;

interface CommonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends CommonProps {
  icon?: IconName;
  size?: 'large' | 'small';
  /** Replaces `label` for a screen reader, where the label alone does not name the target. */
  accessibilityLabel?: string;
}

function getVariantStyle(variant: ButtonVariant): ViewStyle {
  return { backgroundColor: colors[VARIANTS[variant].fill], borderColor: colors[VARIANTS[variant].border] };
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const color = VARIANTS[variant].text;
  const isRaised = variant === 'primary' && size === 'large';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[size], getVariantStyle(variant), isRaised && styles.raised, style]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={size === 'large' ? 20 : 17} color={color} />
      )}
      <AppText variant={size === 'large' ? 'section' : 'label'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends CommonProps {
  icon: IconName;
  size?: number;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'tonal',
  size = sizes.touchTarget,
  isDisabled,
  isLoading,
  style,
}: IconButtonProps): ReactElement {
  const color = VARIANTS[variant].text;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, { width: size, height: size }, getVariantStyle(variant), style]}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.card, paddingVertical: spacing.small },
  small: { paddingHorizontal: spacing.card, paddingVertical: spacing.tiny },
  raised: { boxShadow: shadows.raised },
});
