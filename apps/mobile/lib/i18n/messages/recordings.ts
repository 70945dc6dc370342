import { defineMessages } from '../defineMessages';

export const recordingMessages = defineMessages({
  title: { en: 'Recordings', zh: '录制' },
});

export const recordingErrorMessages = defineMessages({});
