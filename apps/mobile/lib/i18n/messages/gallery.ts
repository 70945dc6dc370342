import { defineMessages } from '../defineMessages';

export const galleryMessages = defineMessages({
  galleryView: { en: 'Gallery view', zh: '宫格视图' },
  speakerView: { en: 'Speaker view', zh: '演讲者视图' },
  page: { en: 'Page %{page} of %{pageCount}', zh: '第 %{page} 页，共 %{pageCount} 页' },
  nextPage: { en: 'Next page', zh: '下一页' },
  previousPage: { en: 'Previous page', zh: '上一页' },
  tileOptions: { en: 'Video options', zh: '画面选项' },
  pin: { en: 'Pin', zh: '固定画面' },
  unpin: { en: 'Unpin', zh: '取消固定' },
  unpinAll: { en: 'Unpin all', zh: '取消所有固定' },
  pinned: { en: 'Pinned', zh: '已固定' },
  pinnedWhileDeployed: {
    en: 'Pinned. The tile moves forward once the layout is released.',
    zh: '已固定，取消同步布局后该画面将排在前面。',
  },
  spotlight: { en: 'Spotlight', zh: '设为焦点视频' },
  removeSpotlight: { en: 'Remove spotlight', zh: '取消焦点视频' },
  spotlighted: { en: 'In the spotlight', zh: '焦点视频' },
  alone: { en: 'You are the only one here', zh: '目前只有您一人' },
});
