import { defineMessages } from '../defineMessages';

export const connectionMessages = defineMessages({
  reconnecting: { en: 'Reconnecting…', zh: '正在重连…' },
  participantReconnecting: { en: 'Reconnecting', zh: '正在重连' },
  disconnected: { en: 'Disconnected', zh: '连接已断开' },
  rejoin: { en: 'Rejoin', zh: '重新入会' },
  good: { en: 'Good network', zh: '网络良好' },
  weak: { en: 'Weak network', zh: '网络不佳' },
  poor: { en: 'Poor network', zh: '网络很差' },
  unavailable: { en: 'No audio or video', zh: '音视频未连接' },
  offline: { en: 'Offline', zh: '网络已断开' },
  videoPaused: { en: 'Video paused', zh: '视频已暂停' },
  videoPausedNotice: {
    en: 'Poor network. Video is paused to keep the audio clear.',
    zh: '网络很差，已暂停视频以保证声音流畅。',
  },
  screenPausedNotice: {
    en: 'Poor network. The shared screen is paused to keep the audio clear.',
    zh: '网络很差，已暂停接收共享屏幕以保证声音流畅。',
  },
  ownCameraPausedNotice: {
    en: 'Poor network. Your video is paused so that others can hear you.',
    zh: '网络很差，已暂停发送您的视频以保证声音流畅。',
  },
  unavailableNotice: {
    en: 'Audio and video cannot connect. Chat and shared files still work. Try another network.',
    zh: '音视频无法连接，聊天和共享文件仍可使用。请尝试切换网络。',
  },
  audioOnly: { en: 'Audio-only mode', zh: '纯音频模式' },
  audioOnlyHint: {
    en: 'Turns off all video. Shared content stays',
    zh: '关闭自己和他人的视频，仍可查看共享内容',
  },
  showVideo: { en: 'Show video', zh: '恢复视频' },
  returnTitle: { en: 'You were in a meeting', zh: '您有一场会议尚未退出' },
  returnAction: { en: 'Return to meeting', zh: '返回会议' },
  dismissReturn: { en: 'Dismiss', zh: '忽略' },
});

export const mediaErrorMessages = defineMessages({
  media_unavailable: { en: 'Audio and video cannot connect.', zh: '音视频无法连接。' },
  media_session_closed: { en: 'Audio and video were interrupted.', zh: '音视频连接已中断。' },
});
