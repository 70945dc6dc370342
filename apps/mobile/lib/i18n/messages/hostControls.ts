import { defineMessages } from '../defineMessages';

export const hostControlMessages = defineMessages({
  title: { en: 'Host Controls', zh: '主持人控制' },
});
