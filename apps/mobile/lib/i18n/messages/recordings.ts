import { defineMessages } from '../defineMessages';

export const recordingMessages = defineMessages({
  title: { en: 'Recordings', zh: '录制' },
  indicator: { en: 'REC', zh: '录制中' },
  notice: { en: 'This meeting is being recorded.', zh: '本次会议正在录制。' },
  autoNotice: { en: 'This meeting is set to be recorded automatically.', zh: '本次会议已开启自动录制。' },
  mainRoomNotice: {
    en: 'The main room is being recorded. This room is not.',
    zh: '主会场正在录制，分组讨论不会被录制。',
  },
  stoppedNotice: { en: 'Recording has stopped.', zh: '录制已结束。' },

  start: { en: 'Start recording', zh: '开始录制' },
  startHint: { en: 'Main room only. All are notified', zh: '仅录制主会场，并告知所有人' },
  stop: { en: 'Stop recording', zh: '结束录制' },
  stopHint: { en: 'The main room is being recorded', zh: '主会场正在录制' },
  stopTitle: { en: 'Stop recording?', zh: '结束录制？' },
  stopMessage: {
    en: 'The host will find the video under Recordings once it is processed.',
    zh: '视频生成后，主持人可在“录制”中查看。',
  },
  failureTitle: { en: 'Recording failed', zh: '录制失败' },
  failureMessage: {
    en: '%{reason} What was captured is kept, and the host can try again under Recordings.',
    zh: '%{reason}已录制的内容仍会保留，主持人可在“录制”中重试。',
  },
  storage_full: { en: 'The server is out of storage space.', zh: '服务器存储空间不足。' },
  storage_unavailable: { en: 'The server could not write to its storage.', zh: '服务器无法写入存储。' },
  processing_failed: { en: 'The video could not be created.', zh: '视频生成失败。' },

  starting: { en: 'Starting', zh: '正在开启' },
  recording: { en: 'Recording', zh: '正在录制' },
  processing: { en: 'Processing', zh: '生成中' },
  ready: { en: 'Ready', zh: '已完成' },
  failed: { en: 'Failed', zh: '失败' },

  empty: { en: 'No recordings yet', zh: '暂无录制' },
  emptyHint: {
    en: 'Record from Host Controls, or turn on auto-record when you schedule a meeting.',
    zh: '可在会议中开始录制，或在预约会议时开启自动录制。',
  },
  schedule: { en: 'Schedule a meeting', zh: '预约会议' },
  name: { en: '%{title} (%{time})', zh: '%{title}（%{time}）' },
  startedAt: { en: 'Started %{time}', zh: '%{time} 开始' },
  creatingVideo: { en: 'Creating the video', zh: '正在生成视频' },
  seconds: { en: '%{seconds} s', zh: '%{seconds} 秒' },
  minutesAndSeconds: { en: '%{minutes} min %{seconds} s', zh: '%{minutes} 分 %{seconds} 秒' },
  hoursAndMinutes: { en: '%{hours} h %{minutes} min', zh: '%{hours} 小时 %{minutes} 分' },
  megabytes: { en: '%{size}\u00A0MB', zh: '%{size}\u00A0MB' },
  actions: { en: 'Actions for recording %{name}', zh: '录制“%{name}”的更多操作' },
  play: { en: 'Play', zh: '播放' },
  playLabel: { en: 'Play %{name}', zh: '播放%{name}' },
  playbackFailed: { en: 'Could not play the recording', zh: '播放失败' },
  playbackFailedHint: {
    en: 'Check your connection, then continue where you left off.',
    zh: '请检查网络后继续播放。',
  },
  share: { en: 'Share', zh: '分享' },
  downloading: { en: 'Downloading', zh: '正在下载' },
  cancelDownload: { en: 'Cancel download', zh: '取消下载' },
  shareFailed: {
    en: 'Could not download the recording. Check your connection and free space.',
    zh: '录制文件下载失败，请检查网络和剩余存储空间。',
  },
  deleteTitle: { en: 'Delete this recording?', zh: '删除该录制？' },
  deleteMessage: {
    en: '“%{name}” will be deleted for good. Copies that you have shared are not affected.',
    zh: '“%{name}”将被永久删除，已分享的文件不受影响。',
  },
  deleted: { en: 'Recording deleted', zh: '录制已删除' },
});

export const recordingErrorMessages = defineMessages({
  recording_in_progress: { en: 'Stop the recording first.', zh: '请先结束录制。' },
});
