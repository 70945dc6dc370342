import { defineMessages } from '../defineMessages';

export const galleryMessages = defineMessages({
  galleryView: { en: 'Gallery view', zh: '宫格视图' },
  speakerView: { en: 'Speaker view', zh: '演讲者视图' },
  page: { en: 'Page %{page} of %{pageCount}', zh: '第 %{page} 页，共 %{pageCount} 页' },
  nextPage: { en: 'Next page', zh: '下一页' },
  alone: { en: 'You are the only one here', zh: '目前只有您一人' },
});
