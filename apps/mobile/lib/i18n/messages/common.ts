import { defineMessages } from '../defineMessages';

export const commonMessages = defineMessages({
  appName: { en: 'Xinglin', zh: '杏林会诊' },
  back: { en: 'Back', zh: '返回' },
  cancel: { en: 'Cancel', zh: '取消' },
  close: { en: 'Close', zh: '关闭' },
  delete: { en: 'Delete', zh: '删除' },
  done: { en: 'Done', zh: '完成' },
  retry: { en: 'Try again', zh: '重试' },
  loading: { en: 'Loading', zh: '正在加载' },
  loadFailed: { en: 'Could not load', zh: '加载失败' },
  offlineTitle: { en: 'You are offline', zh: '网络未连接' },
  offlineHint: { en: 'This list will update when you are back online.', zh: '网络恢复后，列表将自动更新。' },
  crashTitle: { en: 'Something went wrong', zh: '页面出现问题' },
  crashHint: {
    en: 'This screen could not be shown. A call in progress is still connected.',
    zh: '当前页面无法显示，进行中的会议不受影响。',
  },
  today: { en: 'Today', zh: '今天' },
  tomorrow: { en: 'Tomorrow', zh: '明天' },
  yesterday: { en: 'Yesterday', zh: '昨天' },
  dayFormat: { en: 'ddd D MMMM', zh: 'M月D日 ddd' },
  dayWithYearFormat: { en: 'D MMMM YYYY', zh: 'YYYY年M月D日' },
  dayAndTime: { en: '%{day}, %{time}', zh: '%{day} %{time}' },
  justNow: { en: 'Just now', zh: '刚刚' },
  minutes: { en: '%{count} min', zh: '%{count} 分钟' },
});

export const commonErrorMessages = defineMessages({
  invalid_request: {
    en: 'That could not be accepted. Check it and try again.',
    zh: '提交的内容有误，请检查后重试。',
  },
  payload_too_large: { en: 'That is too large to send.', zh: '内容过大，无法发送。' },
  unauthorized: { en: 'Your session has expired.', zh: '身份验证已过期。' },
  forbidden: { en: 'You do not have permission to do that.', zh: '您没有权限进行此操作。' },
  not_found: { en: 'That is no longer available.', zh: '该内容已不存在。' },
  too_many_attempts: {
    en: 'Too many attempts. Try again in 10 minutes.',
    zh: '尝试次数过多，请 10 分钟后再试。',
  },
  rate_limited: { en: 'That was too fast. Wait a moment and try again.', zh: '操作过于频繁，请稍后再试。' },
  internal_error: { en: 'Something went wrong. Try again.', zh: '操作失败，请重试。' },
  timeout: { en: 'The server took too long to answer.', zh: '服务器响应超时。' },
  network_unavailable: {
    en: 'Cannot reach the server. Check your connection.',
    zh: '无法连接服务器，请检查网络。',
  },
});
