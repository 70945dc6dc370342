import { defineMessages } from '../defineMessages';

export const fileMessages = defineMessages({
  title: { en: 'Files', zh: '文件' },
});

export const fileErrorMessages = defineMessages({});
