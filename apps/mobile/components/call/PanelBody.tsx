import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row } from '@/components/ui';
import { spacing } from '@/lib/theme';

/** The scrolling content of a panel. A panel with a virtualized list gives the list `panelStyles.content`. */
export function PanelBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[panelStyles.content, panelStyles.body]}
    >
      {children}
    </ScrollView>
  );
}

/** The buttons that stay under a panel's content. Give each `panelStyles.footerButton`. */
export function PanelFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="medium" style={panelStyles.footer}>
      {children}
    </Row>
  );
}

export const panelStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.tiny, paddingBottom: spacing.card },
  body: { gap: spacing.medium },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.small, paddingBottom: spacing.medium },
  footerButton: { flex: 1 },
});
