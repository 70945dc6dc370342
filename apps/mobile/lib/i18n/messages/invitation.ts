import { defineMessages } from '../defineMessages';

export const invitationMessages = defineMessages({
  invite: { en: 'Invite', zh: '邀请' },
  text: {
    en: '%{hostName} invites you to a consultation on Xinglin.\n\n%{title}\n%{startTime}\nMeeting number: %{number}\n\nJoin: %{url}',
    zh: '%{hostName}邀请您参加杏林会诊\n\n会议主题：%{title}\n开始时间：%{startTime}\n会议号：%{number}\n\n点击链接入会：%{url}',
  },
});
