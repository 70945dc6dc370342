import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormFactor } from '@/hooks/useFormFactor';
import { sizes, spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ActionCardProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** One of several equally wide actions. Their row must wrap, for large text. */
export function ActionCard({ icon, label, onPress, isDisabled, isLoading }: ActionCardProps): ReactElement {
  const { hasLargeText } = useFormFactor();
  return (
    <Touchable
      label={label}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={hasLargeText ? styles.largeTextAction : styles.action}
    >
      <Card gap="small" align="center" style={styles.card}>
        <Column justify="center" style={styles.icon}>
          {isLoading ? <Spinner /> : <IconDisc name={icon} />}
        </Column>
        <AppText variant="captionStrong" isCentered>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  largeTextAction: { flexGrow: 1, flexBasis: 150 },
  card: { flexGrow: 1, paddingHorizontal: spacing.tiny, paddingVertical: 14 },
  icon: { height: sizes.touchTarget },
});
