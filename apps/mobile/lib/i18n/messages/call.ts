import { defineMessages } from '../defineMessages';

export const callMessages = defineMessages({
  leave: { en: 'Leave', zh: '离开' },
  leaveMeeting: { en: 'Leave meeting', zh: '离开会议' },
  leaveTitle: { en: 'Leave this meeting?', zh: '离开会议？' },
  leaveMessage: { en: 'You can join again with the meeting number.', zh: '离开后，可通过会议号再次加入。' },
  hostLeaveMessage: {
    en: 'If you leave, the meeting goes on without you. If you end it, nobody can join again.',
    zh: '离开后会议将继续进行；结束后所有人都将退出，且无法再次加入。',
  },
  endMeeting: { en: 'End meeting for all', zh: '结束会议' },
  details: { en: 'Meeting details', zh: '会议详情' },
  more: { en: 'More', zh: '更多' },
});
