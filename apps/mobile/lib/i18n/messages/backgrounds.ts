import { defineMessages } from '../defineMessages';

export const backgroundMessages = defineMessages({
  title: { en: 'Background', zh: '虚拟背景' },
  choose: { en: 'Choose a background', zh: '选择背景' },
  none: { en: 'None', zh: '无' },
  blur: { en: 'Blur', zh: '虚化' },
  office: { en: 'Consulting room', zh: '诊室' },
  lake: { en: 'Mountain lake', zh: '湖光山色' },
  grove: { en: 'Apricot grove', zh: '杏林' },
  dawn: { en: 'Dawn', zh: '晨曦' },
  mint: { en: 'Green', zh: '青绿' },
  upload: { en: 'My image %{number}', zh: '我的图片 %{number}' },
  add: { en: 'Add image', zh: '添加图片' },
  remove: { en: 'Remove image', zh: '移除图片' },
  confirmRemove: { en: 'Remove', zh: '移除' },
  removeTitle: { en: 'Remove this background?', zh: '移除这张背景图片？' },
  removeMessage: {
    en: 'Your background changes to blur. The original stays in your photo library.',
    zh: '背景将改为虚化，相册中的原图不受影响。',
  },
  rearCameraNote: {
    en: 'Backgrounds are off on the rear camera, so that nothing you show is hidden.',
    zh: '后置摄像头不使用虚拟背景，以免遮挡拍摄内容。',
  },
  tooSlow: {
    en: 'This device is too slow for a virtual background, so it has been turned off.',
    zh: '设备性能不足，已关闭虚拟背景。',
  },
  failed: {
    en: 'The virtual background is not working, so it has been turned off.',
    zh: '虚拟背景暂时无法使用，已关闭。',
  },
  tooLarge: { en: 'Choose an image of up to %{megabytes} MB.', zh: '请选择不超过 %{megabytes} MB 的图片。' },
  tooMany: {
    en: 'You can keep up to %{count} images. Remove one first.',
    zh: '最多可添加 %{count} 张图片，请先移除一张。',
  },
  unreadable: { en: 'That image could not be added. Choose another.', zh: '无法添加这张图片，请换一张。' },
});
