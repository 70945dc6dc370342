import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage, isTransientError } from '@/lib/errorMessages';
import { t } from '@/lib/i18n';
import { getToneStyle, radii, sizes, spacing, tones, type ToneName } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: ToneName;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Keeps a screen reader from announcing `message`, as for a countdown that changes every second. */
  isSilent?: boolean;
  /** Further controls, after the message. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  message,
  action,
  onDismiss,
  isSilent,
  children,
}: BannerProps): ReactElement {
  const color = tones[tone].text;
  return (
    <Row style={[styles.banner, getToneStyle(tone)]}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        role="alert"
        aria-live={isSilent ? 'off' : 'polite'}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.control}>
          <AppText variant="captionStrong" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {children}
      {onDismiss && (
        <Touchable label={t('common.close')} onPress={() => onDismiss()} style={styles.control}>
          <Icon name="x" size={18} color={color} />
        </Touchable>
      )}
    </Row>
  );
}

/** Offers `onRetry` only for an error that a second attempt could fix. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const action = isTransientError(error) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Banner tone="error" icon="alert-circle" message={getErrorMessage(error)} action={action} />;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.medium,
    paddingRight: spacing.tiny,
    borderRadius: radii.input,
  },
  message: { flex: 1, padding: spacing.small },
  control: { alignItems: 'center', maxWidth: '45%', paddingHorizontal: spacing.small },
  actionLabel: { fontWeight: '800', textDecorationLine: 'underline' },
});
