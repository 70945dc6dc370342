import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';

interface MessageCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, error or offline state. */
export function MessageCard({ icon, title, message, action }: MessageCardProps): ReactElement {
  return (
    <Card gap="medium" align="center" style={styles.card}>
      <IconDisc name={icon} size={72} />
      <AppText variant="cardTitle" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {action && <Button size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    padding: spacing.section,
    borderWidth: 2,
    borderRadius: radii.dialog,
  },
});
