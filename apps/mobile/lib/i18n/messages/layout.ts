import { defineMessages } from '../defineMessages';

export const layoutMessages = defineMessages({
  edit: { en: 'Edit layout', zh: '编辑布局' },
  editHint: { en: 'Drag tiles to change their order', zh: '拖动画面调整顺序' },
  setByHost: { en: 'The host has set the order for everyone', zh: '主持人已同步布局' },
  unavailableWhileSharing: { en: 'Available when sharing stops', zh: '共享结束后可用' },
  dragHint: {
    en: 'Drag or tap a tile to move it. Hold it at the edge to turn the page.',
    zh: '拖动或点击画面调整顺序，拖至边缘可翻页。',
  },
  destinationHint: { en: 'Now tap its new position, on any page.', zh: '请点击新的位置，可翻页选择。' },
  position: { en: '%{name}, position %{position}', zh: '%{name}，第 %{position} 位' },
  saveOwn: { en: 'Only for me', zh: '仅自己使用' },
  resetOwn: { en: 'Reset my order', zh: '恢复默认顺序' },
  resetOwnHint: { en: 'Speakers come first again', zh: '发言者将自动显示在第一页' },
  deploy: { en: 'Deploy layout', zh: '同步布局' },
  deployHint: { en: 'Show everyone your order of tiles', zh: '让所有人看到您的画面顺序' },
  deployed: { en: 'Everyone now sees this order', zh: '布局已同步给所有人' },
  release: { en: 'Release layout', zh: '取消同步布局' },
  releaseHint: { en: 'Everyone now sees the same order', zh: '当前所有人的画面顺序相同' },
  clearSpotlight: { en: 'Clear spotlight', zh: '清除焦点视频' },
  spotlightHint: { en: 'Hold a tile to spotlight it', zh: '长按画面可设为焦点视频' },
  spotlightCount: { en: '%{count} in the spotlight', zh: '已设置 %{count} 个焦点视频' },
});

export const layoutErrorMessages = defineMessages({
  pin_limit_exceeded: { en: 'Up to %{maxCount}', zh: '最多固定 %{maxCount} 人' },
  pinning_not_allowed: { en: 'The host has not allowed pinning', zh: '主持人未允许固定画面' },
  spotlight_limit_exceeded: { en: 'Up to %{maxCount}', zh: '最多设置 %{maxCount} 个焦点视频' },
});
