import { defineMessages } from '../defineMessages';

export const breakoutMessages = defineMessages({
  title: { en: 'Breakout rooms', zh: '分组讨论' },
});

export const breakoutErrorMessages = defineMessages({});
