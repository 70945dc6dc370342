import { defineMessages } from '../defineMessages';

export const connectionMessages = defineMessages({
  reconnecting: { en: 'Reconnecting…', zh: '正在重新连接…' },
  participantReconnecting: { en: 'Reconnecting', zh: '正在重连' },
  disconnected: { en: 'Disconnected', zh: '连接已断开' },
  rejoin: { en: 'Rejoin', zh: '重新入会' },
});

export const mediaErrorMessages = defineMessages({
  media_unavailable: { en: 'Audio and video cannot connect.', zh: '音视频无法连接。' },
  media_session_closed: { en: 'Audio and video were interrupted.', zh: '音视频连接已中断。' },
});
