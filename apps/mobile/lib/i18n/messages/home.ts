import { defineMessages } from '../defineMessages';

export const homeMessages = defineMessages({
  tab: { en: 'Home', zh: '首页' },
  morning: { en: 'Good morning', zh: '上午好' },
  afternoon: { en: 'Good afternoon', zh: '下午好' },
  evening: { en: 'Good evening', zh: '晚上好' },
  guestTitle: { en: 'Consult a specialist', zh: '远程会诊，专家连线' },
  guestHint: {
    en: 'Talk and read scans together. All you need is the meeting number.',
    zh: '视频沟通，同屏阅片，凭会议号入会。',
  },
  hostTitle: { en: 'Hosting?', zh: '需要主持会诊？' },
  hostHint: { en: 'Schedule and record meetings', zh: '登录后可预约和录制会议' },
  meetingsHint: { en: 'Upcoming and past consultations', zh: '查看待参加和已结束的会诊' },
  preparationTitle: { en: 'Before you join', zh: '会前准备' },
  invitationTip: { en: 'Copy the invitation', zh: '复制会议邀请' },
  invitationTipHint: { en: 'Paste it to fill in the number', zh: '粘贴后自动填写会议号' },
  filesTip: { en: 'Have scans and reports ready', zh: '备好影像和报告' },
  filesTipHint: { en: 'Share photos or PDFs up to 50 MB', zh: '可共享 50 MB 以内的图片或 PDF' },
  meetNow: { en: 'Meet now', zh: '快速会议' },
  meetNowTitle: { en: '%{name}’s consultation', zh: '%{name}的会诊' },
  schedule: { en: 'Schedule', zh: '预约会议' },
  upNext: { en: 'Up next', zh: '近期会议' },
  seeAll: { en: 'See all', zh: '查看全部' },
  nothingScheduled: { en: 'Nothing scheduled', zh: '暂无会议安排' },
  nothingScheduledHint: { en: 'Your next meetings appear here.', zh: '您预约的会议将显示在这里。' },
});
