import { Spinner as GluestackSpinner } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { t } from '@/lib/i18n';
import { colors, type ColorName } from '@/lib/theme';

export function Spinner({
  color = 'primary',
  size = 'small',
}: {
  color?: ColorName;
  size?: 'small' | 'large';
}): ReactElement {
  const label = t('common.loading');
  // `ActivityIndicator` reads only `accessibilityLabel`; `aria-label` replaces gluestack's English default.
  return <GluestackSpinner color={colors[color]} size={size} accessibilityLabel={label} aria-label={label} />;
}
