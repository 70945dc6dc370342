import { defineMessages } from '../defineMessages';

export const shareMessages = defineMessages({
  title: { en: 'Share', zh: '共享' },
});

export const shareErrorMessages = defineMessages({});
