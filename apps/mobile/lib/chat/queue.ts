import { AppError, hasErrorCode, selectSelf } from '@xinglin/protocol';
import { messageDequeued, messageFailed, type QueuedMessage } from '@/store/chatSlice';
import type { AppStore } from '@/store/store';
import { isTransientError } from '../errorMessages';
import type { MeetingChannel } from '../meeting/MeetingChannel';
import { MINUTE_MS } from '../time';
import type { Unsubscribe } from '../ValueStore';

const RETRY_DELAY_MS = 1000;
/** Older clinical advice may no longer hold, so the user decides whether it is still sent. */
const MAX_AUTOMATIC_SEND_AGE_MS = 30 * MINUTE_MS;
const MAX_STORAGE_AGE_MS = 24 * 60 * MINUTE_MS;

/** Deletes what is left of a meeting whose end the app did not see, because it was not running. */
export function deleteAbandonedMessages(store: AppStore): void {
  for (const { id, queuedAtMs } of store.getState().chat.queue) {
    if (Date.now() - queuedAtMs > MAX_STORAGE_AGE_MS) {
      store.dispatch(messageDequeued(id));
    }
  }
}

async function sendMessage({ socket }: MeetingChannel, message: QueuedMessage): Promise<void> {
  const { id, roomId, recipient, text, queuedAtMs } = message;
  if (Date.now() - queuedAtMs > MAX_AUTOMATIC_SEND_AGE_MS) {
    throw new AppError('chat_message_expired', `Message ${id} is older than ${MAX_AUTOMATIC_SEND_AGE_MS} ms`);
  }
  await socket.sendCommand('chat.send', { id, roomId, recipientId: recipient?.id ?? null, text });
}

/** Sends the queued messages one at a time, in order, whenever the participant is connected and admitted. */
export function startQueueSender(meeting: MeetingChannel, store: AppStore): Unsubscribe[] {
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function finishAttempt(): void {
    isSending = false;
    sendNextMessage();
  }

  async function attemptDelivery(message: QueuedMessage): Promise<void> {
    try {
      await sendMessage(meeting, message);
      store.dispatch(messageDequeued(message.id));
    } catch (error) {
      if (isTransientError(error) || hasErrorCode(error, 'connection_replaced')) {
        retryTimer = setTimeout(finishAttempt, RETRY_DELAY_MS);
        return;
      }
      const failureCode = error instanceof AppError ? error.code : 'internal_error';
      store.dispatch(messageFailed({ id: message.id, failureCode }));
    }
    finishAttempt();
  }

  function sendNextMessage(): void {
    const message = store.getState().chat.queue.find(({ failureCode }) => failureCode === null);
    const canSend = meeting.socket.isConnected && selectSelf(meeting.getState()).state === 'admitted';
    if (message && canSend && !isSending) {
      isSending = true;
      void attemptDelivery(message);
    }
  }

  return [
    store.subscribe(sendNextMessage),
    meeting.onStateChange(sendNextMessage),
    meeting.socket.onConnect(sendNextMessage),
    () => clearTimeout(retryTimer),
  ];
}
