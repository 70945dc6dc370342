import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, IconDisc, TextBox } from '@/components/ui';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

interface NameSearchProps {
  query: string;
  onChange: (query: string) => void;
}

export function NameSearch({ query, onChange }: NameSearchProps): ReactElement {
  return (
    <TextBox
      icon="search"
      label={t('participants.search')}
      placeholder={t('participants.search')}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="always"
      enterKeyHint="search"
      disableFullscreenUI
      value={query}
      onChangeText={onChange}
    />
  );
}

export function NoMatches(): ReactElement {
  return (
    <Column gap="small" align="center" style={styles.noMatches}>
      <IconDisc name="users" />
      <AppText variant="section">{t('participants.noMatches')}</AppText>
      <AppText isCentered>{t('participants.noMatchesHint')}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ noMatches: { paddingVertical: spacing.medium } });
