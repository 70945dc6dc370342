import { defineMessages } from '../defineMessages';

export const chatMessages = defineMessages({
  title: { en: 'Chat', zh: '聊天' },
});

export const chatErrorMessages = defineMessages({});
