import { defineMessages } from '../defineMessages';

export const backgroundMessages = defineMessages({
  title: { en: 'Background', zh: '虚拟背景' },
});
