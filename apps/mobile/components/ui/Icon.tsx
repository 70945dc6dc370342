import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type ColorName } from '@/lib/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon that shows a state which no neighbouring text names. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'primary', label }: IconProps): ReactElement {
  const glyph = <Feather name={name} size={size} color={colors[color]} aria-hidden />;
  return label ? (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  ) : (
    glyph
  );
}

interface IconDiscProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

export function IconDisc({
  name,
  size = sizes.touchTarget,
  color,
  fill = 'tint',
}: IconDiscProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={name} size={Math.round(size * 0.45)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
