import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { t } from '@/lib/i18n';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column } from './Stack';

/** The back button and the title of a stack screen. */
export function PageHeading({ title, hint }: { title: string; hint?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Column gap="card">
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Column gap="tiny">
        <AppText variant="hero">{title}</AppText>
        {hint !== undefined && <AppText>{hint}</AppText>}
      </Column>
    </Column>
  );
}
