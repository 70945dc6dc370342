import type { ChatMessage, RosterState } from '@xinglin/protocol';
import { setStringAsync } from 'expo-clipboard';
import { messageDequeued, messageRetried, recipientChosen, type QueuedMessage } from '@/store/chatSlice';
import type { AppStore } from '@/store/store';
import { showMenu, type MenuAction } from '../dialogs';
import { t } from '../i18n';
import { isInViewerRoom } from '../participants/roster';
import { showErrorToast, showSuccessToast } from '../toasts';

function buildCopyAction(text: string): MenuAction {
  return {
    label: t('chat.copy'),
    icon: 'copy',
    onPress: () => void setStringAsync(text).then(() => showSuccessToast(t('chat.copied')), showErrorToast),
  };
}

export function showDeliveredMessageMenu(store: AppStore, state: RosterState, message: ChatMessage): void {
  const { senderId, senderName, text } = message;
  const canReply = senderId !== state.selfId && isInViewerRoom(state, senderId);
  showMenu({
    title: text,
    actions: [
      canReply && {
        label: t('chat.replyPrivately'),
        icon: 'lock',
        onPress: () => store.dispatch(recipientChosen({ id: senderId, displayName: senderName })),
      },
      buildCopyAction(text),
    ],
  });
}

export function showQueuedMessageMenu(store: AppStore, { id, text, failureCode }: QueuedMessage): void {
  showMenu({
    title: text,
    actions: [
      failureCode !== null && {
        label: t('common.retry'),
        icon: 'refresh-cw',
        onPress: () => store.dispatch(messageRetried({ id, queuedAtMs: Date.now() })),
      },
      buildCopyAction(text),
      {
        label: t('chat.discard'),
        icon: 'trash-2',
        isDestructive: true,
        onPress: () => store.dispatch(messageDequeued(id)),
      },
    ],
  });
}
