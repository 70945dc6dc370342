import { defineMessages } from '../defineMessages';

export const recordingMessages = defineMessages({
  title: { en: 'Recordings', zh: '录制' },
});

export const recordingErrorMessages = defineMessages({
  recording_in_progress: { en: 'Stop the recording first.', zh: '请先结束录制。' },
});
