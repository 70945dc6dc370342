import type { ChatMessage } from '@xinglin/protocol';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Column, IconButton } from '@/components/ui';
import { useChatHistory, useLoadOlderMessages } from '@/hooks/queries/chat';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { shadows, spacing } from '@/lib/theme';
import { messagesRead, type QueuedMessage } from '@/store/chatSlice';
import { DeliveredMessageRow } from './DeliveredMessageRow';
import { HistoryStart } from './HistoryStart';
import { QueuedMessageRow } from './QueuedMessageRow';

/** Within this distance of the newest message the list follows new ones; beyond it the reader keeps their position. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

type Entry = ChatMessage | QueuedMessage;

/** Newest first. A delivered message stays in the queue until it is acknowledged, and is listed once. */
function listEntries(messages: ChatMessage[], queue: QueuedMessage[]): Entry[] {
  const undelivered = queue.filter((queued) => !messages.some(({ id }) => id === queued.id));
  return [...messages, ...undelivered].reverse();
}

function renderEntry({ item }: { item: Entry }): ReactElement {
  return 'sentAt' in item ? <DeliveredMessageRow message={item} /> : <QueuedMessageRow message={item} />;
}

export function MessageList(): ReactElement {
  const dispatch = useDispatch();
  const listRef = useRef<FlatList<Entry>>(null);
  const [isScrolledBack, setScrolledBack] = useState(false);
  const { messages, nextCursor } = useChatHistory();
  const loadOlder = useLoadOlderMessages();
  const queue = useAppSelector(({ chat }) => chat.queue);
  const entries = useMemo(() => listEntries(messages, queue), [messages, queue]);
  const newestMessage = messages.at(-1);
  const newestQueuedId = queue.at(-1)?.id;

  // Before paint, so that the toolbar's badge does not flash beside an open side panel.
  useLayoutEffect(() => {
    if (newestMessage) {
      dispatch(messagesRead(newestMessage));
    }
  }, [dispatch, newestMessage]);

  useEffect(() => {
    if (newestQueuedId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [newestQueuedId]);

  function loadOlderMessages(): void {
    if (nextCursor && !loadOlder.isPending) {
      loadOlder.mutate(nextCursor);
    }
  }

  return (
    <Column isFlexible>
      <FlatList
        ref={listRef}
        inverted
        data={entries}
        renderItem={renderEntry}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        onEndReachedThreshold={1}
        onEndReached={loadOlder.isError ? undefined : loadOlderMessages}
        ListFooterComponent={
          <HistoryStart
            hasOlderMessages={nextCursor !== null}
            isEmpty={entries.length === 0}
            error={loadOlder.error}
            onRetry={loadOlderMessages}
          />
        }
      />
      {isScrolledBack && (
        <IconButton
          variant="outline"
          icon="chevrons-down"
          label={t('chat.showLatest')}
          style={styles.latestButton}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` puts a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.gutter },
  latestButton: {
    position: 'absolute',
    bottom: spacing.small,
    right: spacing.gutter,
    boxShadow: shadows.raised,
  },
});
