import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playHaptic } from '@/lib/haptics';
import { colors, radii, spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          style={[styles.segment, option.value === value && styles.selected]}
          onPress={() => {
            playHaptic('controlToggled');
            onChange(option.value);
          }}
        >
          <AppText variant="label" color={option.value === value ? 'onPrimary' : 'primaryText'} isCentered>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round, backgroundColor: colors.tint },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.gutter, borderRadius: radii.round },
  selected: { backgroundColor: colors.primary },
});
