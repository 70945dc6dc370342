import { defineMessages } from '../defineMessages';

export const hostControlMessages = defineMessages({
  title: { en: 'Host Controls', zh: '主持人控制' },
  waitingRoom: { en: 'Waiting room', zh: '等候室' },
  waitingRoomHint: { en: 'A host admits each person', zh: '参会者需经主持人准入' },
  locked: { en: 'Lock meeting', zh: '锁定会议' },
  lockedHint: { en: 'Nobody new can join', zh: '新成员将无法加入' },
  allowOwnLayout: { en: 'Allow participants’ own layout', zh: '允许成员自定义布局' },
  allowOwnLayoutHint: { en: 'They can rearrange their gallery', zh: '可自行调整画面顺序' },
  allowPinning: { en: 'Allow pinning for all', zh: '允许所有人固定画面' },
  allowPinningHint: { en: 'Up to 9, on their own screen', zh: '最多 9 个，仅自己可见' },
});
