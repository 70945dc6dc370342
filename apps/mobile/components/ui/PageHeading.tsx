import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormFactor } from '@/hooks/useFormFactor';
import { t } from '@/lib/i18n';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Stack';

/** The back button and the title of a stack screen. */
export function PageHeading({ title, hint }: { title: string; hint?: string }): ReactElement {
  const navigation = useNavigation();
  const { isShort } = useFormFactor();
  const Container = isShort ? Row : Column;
  return (
    <Container gap="card">
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Column gap="tiny" isFlexible={isShort}>
        <AppText variant="hero">{title}</AppText>
        {hint !== undefined && <AppText>{hint}</AppText>}
      </Column>
    </Container>
  );
}
