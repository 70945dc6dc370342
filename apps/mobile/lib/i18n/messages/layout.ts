import { defineMessages } from '../defineMessages';

export const layoutMessages = defineMessages({
  title: { en: 'Layout', zh: '布局' },
});

export const layoutErrorMessages = defineMessages({
  pin_limit_exceeded: { en: 'Up to %{maxCount}', zh: '最多固定 %{maxCount} 人' },
  pinning_not_allowed: { en: 'The host has not allowed pinning', zh: '主持人未允许固定画面' },
  spotlight_limit_exceeded: { en: 'Up to %{maxCount}', zh: '最多设置 %{maxCount} 个焦点画面' },
});
