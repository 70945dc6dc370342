import { MAX_FILE_MEGABYTES, MAX_IMAGE_MEGAPIXELS, MAX_PAGE_COUNT } from '@xinglin/protocol';
import { defineMessages } from '../defineMessages';

export const fileMessages = defineMessages({});

export const fileErrorMessages = defineMessages({
  file_too_large: {
    en: `This file is larger than ${MAX_FILE_MEGABYTES} MB.`,
    zh: `文件超过 ${MAX_FILE_MEGABYTES} MB，无法共享。`,
  },
  file_type_unsupported: { en: 'Only PDFs and photos can be shared.', zh: '仅支持共享 PDF 和图片。' },
  file_damaged: { en: 'This file is damaged and cannot be opened.', zh: '文件已损坏，无法打开。' },
  file_password_protected: {
    en: 'This PDF is password-protected. Share a copy without the password.',
    zh: '该 PDF 已加密，请去除密码后再共享。',
  },
  file_page_limit_exceeded: {
    en: `This has more than ${MAX_PAGE_COUNT} pages. Share a shorter part.`,
    zh: `页数超过 ${MAX_PAGE_COUNT} 页，请拆分后再共享。`,
  },
  file_pixel_limit_exceeded: {
    en: `This picture has more than ${MAX_IMAGE_MEGAPIXELS} megapixels. Share a smaller copy.`,
    zh: `图片超过 ${MAX_IMAGE_MEGAPIXELS / 100} 亿像素，请缩小后再共享。`,
  },
  file_processing_failed: {
    en: 'The server could not prepare this file. Try again.',
    zh: '文件处理失败，请重试。',
  },
  upload_interrupted: { en: 'The upload was interrupted.', zh: '上传已中断。' },
  upload_quota_exceeded: {
    en: 'You have reached the upload limit for this meeting.',
    zh: '您在本次会议中上传的文件已达上限。',
  },
  storage_full: {
    en: 'The server is out of storage. Tell your administrator, or share your screen instead.',
    zh: '服务器存储空间不足，请联系管理员，或改用共享屏幕。',
  },
});
