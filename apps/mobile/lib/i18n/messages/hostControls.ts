import { defineMessages } from '../defineMessages';

export const hostControlMessages = defineMessages({
  title: { en: 'Host Controls', zh: '主持人控制' },
  waitingRoom: { en: 'Waiting room', zh: '等候室' },
  waitingRoomHint: { en: 'Hosts admit people', zh: '参会者需经主持人准入' },
  locked: { en: 'Lock meeting', zh: '锁定会议' },
  lockedHint: { en: 'Nobody new can join', zh: '其他人将无法再加入' },
  allowOwnLayout: { en: 'Allow participants’ own layout', zh: '允许自定义布局' },
  allowOwnLayoutHint: { en: 'They can reorder tiles', zh: '参会者可调整画面顺序' },
  allowPinning: { en: 'Allow pinning for all', zh: '允许所有人固定画面' },
  allowPinningHint: { en: 'Up to 9 pins each', zh: '最多 9 个，仅自己可见' },
});
