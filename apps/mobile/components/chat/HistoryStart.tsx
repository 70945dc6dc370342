import { selectSelf } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Column, ErrorBanner, IconDisc, Spinner } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useMeetingState } from '@/hooks/useMeetingState';
import { selectRoomName } from '@/lib/breakouts/roomName';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

interface HistoryStartProps {
  hasOlderMessages: boolean;
  isEmpty: boolean;
  /** Why the older messages could not be loaded. */
  error: Error | null;
  onRetry: () => void;
}

function EmptyState(): ReactElement {
  const { isShort } = useFormFactor();
  if (isShort) {
    return <AppText>{t('chat.emptyTitle')}</AppText>;
  }
  return (
    <Column gap="small" align="center" style={styles.emptyState}>
      <IconDisc name="message-square" size={64} />
      <AppText variant="section">{t('chat.emptyTitle')}</AppText>
      <AppText isCentered>{t('chat.emptyHint')}</AppText>
    </Column>
  );
}

/** What is above the oldest message loaded. */
export function HistoryStart({ hasOlderMessages, isEmpty, error, onRetry }: HistoryStartProps): ReactElement {
  const roomName = useMeetingState((state) => selectRoomName(state, selectSelf(state).roomId));
  if (hasOlderMessages) {
    return error ? <ErrorBanner error={error} onRetry={onRetry} /> : <Spinner />;
  }
  return (
    <Column gap="small" align="center" style={styles.start}>
      <Badge label={roomName} />
      {isEmpty && <EmptyState />}
    </Column>
  );
}

const styles = StyleSheet.create({
  start: { paddingVertical: spacing.tiny },
  emptyState: { padding: spacing.section },
});
