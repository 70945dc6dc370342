import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n';
import { colors, spacing } from '@/lib/theme';
import { MessageCard } from './MessageCard';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <View style={styles.page}>
        <MessageCard
          icon="alert-triangle"
          title={t('common.crashTitle')}
          message={t('common.crashHint')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ hasFailed: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: spacing.gutter, backgroundColor: colors.page },
});
