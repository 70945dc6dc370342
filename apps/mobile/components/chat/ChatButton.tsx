import type { ReactElement } from 'react';
import { PanelButton } from '@/components/call/ToolbarButton';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useChatHistory } from '@/hooks/queries/chat';
import { useAppSelector } from '@/hooks/useStore';
import { countUnreadMessages } from '@/lib/chat/history';
import { t } from '@/lib/i18n';
import { getRoomKey } from '@/store/chatSlice';

export function ChatButton(): ReactElement {
  const { grant } = useActiveMeeting();
  const history = useChatHistory();
  const lastReadAt = useAppSelector(({ chat }) => chat.lastReadAtByRoom[getRoomKey(history.roomId)]);
  const unreadCount = countUnreadMessages(history, grant.participantId, lastReadAt);
  const caption = t('chat.title');
  return (
    <PanelButton
      panel="chat"
      icon="message-square"
      caption={caption}
      label={unreadCount > 0 ? `${caption}, ${t('chat.unread', { count: unreadCount })}` : caption}
      badgeCount={unreadCount}
    />
  );
}
