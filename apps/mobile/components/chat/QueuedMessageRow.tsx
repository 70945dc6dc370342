import { AppError, type ErrorCode } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { showQueuedMessageMenu } from '@/lib/chat/messageMenus';
import { getErrorMessage } from '@/lib/errorMessages';
import { t } from '@/lib/i18n';
import type { QueuedMessage } from '@/store/chatSlice';
import { MessageBubble, MessageNote, PrivateNote } from './MessageBubble';

function DeliveryStatus({ failureCode }: { failureCode: ErrorCode | null }): ReactElement {
  const isConnected = useAppSelector(({ connection }) => connection.status === 'connected');
  if (failureCode) {
    const reason = getErrorMessage(new AppError(failureCode, 'chat.send was refused'));
    return <MessageNote icon="alert-circle" color="dangerText" text={t('chat.failed', { reason })} />;
  }
  return isConnected ? (
    <MessageNote icon="clock" color="body" text={t('chat.sending')} />
  ) : (
    <MessageNote icon="clock" color="warningText" text={t('chat.unsent')} />
  );
}

export function QueuedMessageRow({ message }: { message: QueuedMessage }): ReactElement {
  const { store } = useServices();
  const { recipient, text, failureCode } = message;
  return (
    <MessageBubble
      isOwn
      text={text}
      appearance={failureCode ? 'failed' : 'unsent'}
      header={recipient && <PrivateNote recipientName={recipient.displayName} />}
      footer={<DeliveryStatus failureCode={failureCode} />}
      onShowMenu={() => showQueuedMessageMenu(store, message)}
    />
  );
}
