import { MAX_FILE_MEGABYTES, MAX_IMAGE_MEGAPIXELS, MAX_PAGE_COUNT } from '@xinglin/protocol';
import { defineMessages } from '../defineMessages';

export const fileMessages = defineMessages({
  document: { en: 'PDF', zh: 'PDF' },
  library: { en: 'Photos', zh: '相册' },
  camera: { en: 'Take a photo', zh: '拍照' },
  limitsHint: {
    en: 'Up to %{megabytes} MB a file. Photos taken here are not saved to this device.',
    zh: '单个文件限 %{megabytes} MB，拍摄的照片不会存入相册。',
  },
  cameraDeniedTitle: { en: 'Camera access is off', zh: '未开启相机权限' },
  cameraDeniedMessage: {
    en: 'Allow the camera in system settings to take a photo.',
    zh: '请在系统设置中允许使用相机后再拍照。',
  },
  photoStatus: {
    en: 'Photo %{number} of %{total} · %{description}',
    zh: '第 %{number}/%{total} 张 · %{description}',
  },
  queued: { en: 'Waiting to upload', zh: '等待上传' },
  uploading: { en: 'Uploading %{percent}%', zh: '正在上传 %{percent}%' },
  reconnecting: { en: 'Waiting for the network at %{percent}%', zh: '已上传 %{percent}%，等待网络恢复' },
  processing: { en: 'Preparing…', zh: '正在处理…' },
  paused: {
    en: 'Paused because sharing stopped or you changed rooms.',
    zh: '由于共享已停止或您切换了会场，文件上传已暂停。',
  },
  resume: { en: 'Resume', zh: '继续' },
  retry: { en: 'Retry', zh: '重试' },
  skip: { en: 'Skip', zh: '跳过' },
  cancelUpload: { en: 'Cancel uploading %{title}', zh: '取消上传%{title}' },
  dismissUpload: { en: 'Dismiss %{title}', zh: '忽略%{title}' },
  pageLoading: { en: 'Loading the page…', zh: '正在加载页面…' },
  pageFailed: { en: 'This page could not be shown', zh: '无法显示此页' },
  readerPageFailed: { en: 'Could not load. Tap to try again.', zh: '加载失败，点击重试' },
  readerDetailFailed: { en: 'Low resolution. Tap to try again.', zh: '当前为低清图，点击重试' },
  detailLoading: { en: 'Loading full detail…', zh: '正在加载高清图…' },
  detailFailed: { en: 'Low resolution. Retrying…', zh: '当前为低清图，正在重试…' },
  photoTitle: { en: { one: 'Photo', other: 'Photos' }, zh: '照片' },
  photoCount: { en: { one: 'Photo', other: '%{count} photos' }, zh: '%{count} 张照片' },
});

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
