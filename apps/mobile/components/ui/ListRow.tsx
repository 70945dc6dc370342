import { Switch } from '@gluestack-ui/themed';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { playHaptic } from '@/lib/haptics';
import { colors, sizes, spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  hint?: string;
  isDestructive?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function ListRow({ icon, title, hint, isDestructive, children }: ListRowProps): ReactElement {
  return (
    <Row gap="medium" style={styles.row}>
      <IconDisc
        name={icon}
        color={isDestructive ? 'dangerText' : 'primary'}
        fill={isDestructive ? 'errorFill' : 'tint'}
      />
      <Column isFlexible>
        <AppText variant="row" color={isDestructive ? 'dangerText' : 'heading'}>
          {title}
        </AppText>
        {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
      </Column>
      {children}
    </Row>
  );
}

interface ActionRowProps extends Omit<ListRowProps, 'children'> {
  onPress: () => void;
  /** Shows that the row opens another screen or panel. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function ActionRow({
  onPress,
  hasChevron,
  isDisabled,
  isLoading,
  ...props
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      label={props.title}
      accessibilityHint={props.hint}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
    >
      <ListRow {...props}>
        {isLoading ? <Spinner /> : hasChevron && <Icon name="chevron-right" color="placeholder" />}
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'hint'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  function handleChange(nextValue: boolean): void {
    playHaptic('controlToggled');
    onChange(nextValue);
  }

  return (
    <ListRow {...props}>
      <Switch
        // React Native's `Switch` ignores `aria-label`.
        accessibilityLabel={props.title}
        value={value}
        onValueChange={handleChange}
        hitSlop={spacing.medium}
        trackColor={{ false: colors.switchOff, true: colors.primary }}
        ios_backgroundColor={colors.switchOff}
        thumbColor={colors.card}
      />
    </ListRow>
  );
}

/** A read-only label and value. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row style={styles.detail}>
      <AppText>{label}</AppText>
      <AppText variant="label" isTabular style={styles.detailValue}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  detail: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.card,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.small,
  },
  detailValue: { flexGrow: 1, textAlign: 'right' },
});
