import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Column, IconDisc, TextBox } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { nameQueryChanged } from '@/store/callSlice';

export function NameSearch(): ReactElement {
  const dispatch = useDispatch();
  const query = useAppSelector(({ call }) => call.nameQuery);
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
      onChangeText={(text) => dispatch(nameQueryChanged(text))}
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
