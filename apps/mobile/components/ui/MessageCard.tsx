import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormFactor } from '@/hooks/useFormFactor';
import { radii, sizes, spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Stack';

interface MessageCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, error or offline state. On a phone held sideways it is one row, so that `action` stays in view. */
export function MessageCard({ icon, title, message, action }: MessageCardProps): ReactElement {
  const { isShort } = useFormFactor();
  return (
    <Card gap="card" align="center" style={[styles.card, isShort ? styles.rowCard : styles.columnCard]}>
      <IconDisc name={icon} size={isShort ? 56 : 72} />
      <Column gap={isShort ? 'tiny' : 'small'} isFlexible={isShort}>
        <AppText variant="cardTitle" isCentered={!isShort}>
          {title}
        </AppText>
        <AppText isCentered={!isShort}>{message}</AppText>
      </Column>
      {action && <Button size="small" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', borderWidth: 2, borderRadius: radii.dialog },
  columnCard: { maxWidth: sizes.formWidth, padding: spacing.section },
  rowCard: { flexDirection: 'row', padding: spacing.gutter },
  action: { minWidth: 132 },
});
