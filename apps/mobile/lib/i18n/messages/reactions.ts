import { defineMessages } from '../defineMessages';

export const reactionMessages = defineMessages({
  title: { en: 'Reactions', zh: '表情' },
});
