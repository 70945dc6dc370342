import { defineMessages } from '../defineMessages';

export const layoutMessages = defineMessages({
  title: { en: 'Layout', zh: '布局' },
});

export const layoutErrorMessages = defineMessages({});
