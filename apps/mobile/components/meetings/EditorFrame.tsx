import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, Column, IconButton, Row } from '@/components/ui';
import { t } from '@/lib/i18n';
import { colors, radii, sizes, spacing } from '@/lib/theme';

interface EditorFrameProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function EditorFrame({ title, onClose, children }: EditorFrameProps): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
      <StatusBar style="light" />
      <Row gap="medium" style={styles.header}>
        <Column isFlexible>
          <AppText variant="overline" color="onDeepAccent">
            {t('meetings.title')}
          </AppText>
          <AppText variant="hero" color="onPrimary">
            {title}
          </AppText>
        </Column>
        <IconButton icon="x" variant="onDeep" label={t('common.close')} onPress={onClose} />
      </Row>
      <Column isFlexible style={styles.body}>
        {children}
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.deep },
  header: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.card,
  },
  body: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
});
