import { defineMessages } from '../defineMessages';

export const breakoutMessages = defineMessages({
  title: { en: 'Breakout rooms', zh: '分组讨论' },
  mainRoom: { en: 'Main room', zh: '主会场' },
  roomName: { en: 'Room %{name}', zh: '分组 %{name}' },
});

export const breakoutErrorMessages = defineMessages({
  breakout_already_open: { en: 'The rooms are already open', zh: '分组讨论已开始' },
  breakout_not_open: { en: 'The rooms are not open', zh: '分组讨论未开始或已结束' },
  breakout_room_not_found: { en: 'That room no longer exists', zh: '该分组已不存在' },
});
