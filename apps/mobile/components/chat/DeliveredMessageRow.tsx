import type { ChatMessage } from '@xinglin/protocol';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
import { showDeliveredMessageMenu } from '@/lib/chat/messageMenus';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { formatTime } from '@/lib/time';
import { MessageBubble, PrivateNote } from './MessageBubble';

export const DeliveredMessageRow = memo(function DeliveredMessageRow({
  message,
}: {
  message: ChatMessage;
}): ReactElement {
  const { store } = useServices();
  const meeting = useActiveMeeting();
  const { senderId, senderName, recipientName, text, sentAt } = message;
  const isOwn = senderId === meeting.grant.participantId;
  const publicAppearance = isOwn ? 'sent' : 'received';
  return (
    <MessageBubble
      text={text}
      appearance={recipientName === null ? publicAppearance : 'private'}
      isOwn={isOwn}
      header={
        <Row justify={isOwn ? 'flex-end' : 'flex-start'} style={styles.header}>
          <AppText variant="caption">{`${isOwn ? t('chat.you') : senderName} · ${formatTime(sentAt)}`}</AppText>
          {recipientName !== null && <PrivateNote recipientName={isOwn ? recipientName : null} />}
        </Row>
      }
      onShowMenu={() => showDeliveredMessageMenu(store, meeting.getState(), message)}
    />
  );
});

const styles = StyleSheet.create({
  header: { alignSelf: 'stretch', flexWrap: 'wrap', columnGap: spacing.small },
});
