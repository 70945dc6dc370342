import { defineMessages } from '../defineMessages';

export const chatMessages = defineMessages({
  title: { en: 'Chat', zh: '聊天' },
  unread: { en: '%{count} unread', zh: '%{count} 条未读' },
  emptyTitle: { en: 'No messages yet', zh: '暂无消息' },
  emptyHint: {
    en: 'Write to everyone in this room, or privately to one person.',
    zh: '可发给本会场所有人，也可私聊。',
  },
  to: { en: 'To', zh: '发送给' },
  sendTo: { en: 'Send to %{name}', zh: '发送给%{name}' },
  everyone: { en: 'Everyone', zh: '所有人' },
  everyoneInRoom: { en: 'Everyone in %{roomName}', zh: '所有人（%{roomName}）' },
  private: { en: 'Private', zh: '私聊' },
  message: { en: 'Message', zh: '输入消息' },
  send: { en: 'Send', zh: '发送' },
  tooLong: { en: 'Shorten this to %{maxLength} characters.', zh: '消息最多 %{maxLength} 字，请删减后发送。' },
  recipientLeft: {
    en: 'They have left. Choose another recipient.',
    zh: '对方已离开，请重新选择发送对象。',
  },
  you: { en: 'You', zh: '我' },
  onlyToYou: { en: 'Only to you', zh: '私聊给我' },
  onlyTo: { en: 'Only to %{name}', zh: '私聊给%{name}' },
  sending: { en: 'Sending…', zh: '发送中…' },
  unsent: { en: 'Not sent yet', zh: '未发送' },
  unsentWarning: {
    en: {
      one: 'Your unsent chat message will be deleted.',
      other: 'Your %{count} unsent chat messages will be deleted.',
    },
    zh: '%{count} 条未发送的消息将被删除。',
  },
  failed: { en: 'Could not send. %{reason}', zh: '发送失败：%{reason}' },
  copy: { en: 'Copy', zh: '复制' },
  copied: { en: 'Message copied', zh: '已复制' },
  replyPrivately: { en: 'Reply privately', zh: '私聊回复' },
  discard: { en: 'Discard', zh: '删除' },
  showLatest: { en: 'Latest messages', zh: '回到最新消息' },
});

export const chatErrorMessages = defineMessages({
  chat_room_left: { en: 'It was written for a room that you have left.', zh: '您已离开该消息所属的会场。' },
  chat_message_expired: {
    en: 'It waited too long. Tap it to try again.',
    zh: '等待时间过长，可点击消息重试。',
  },
  chat_recipient_left: { en: 'The recipient is no longer in this room.', zh: '对方已不在本会场。' },
});
