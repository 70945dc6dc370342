import { defineMessages } from '../defineMessages';

export const breakoutMessages = defineMessages({
  title: { en: 'Breakout rooms', zh: '分组讨论' },
  mainRoom: { en: 'Main room', zh: '主会场' },
  roomName: { en: 'Room %{name}', zh: '分组 %{name}' },
  roomCount: { en: 'Rooms', zh: '分组数量' },
  fewerRooms: { en: 'Remove a room', zh: '减少分组' },
  moreRooms: { en: 'Add a room', zh: '增加分组' },
  automatic: { en: 'Automatic', zh: '自动分配' },
  manual: { en: 'Manual', zh: '手动分配' },
  emptyTitle: { en: 'No rooms yet', zh: '暂无分组' },
  emptyHint: {
    en: 'Split the meeting into groups, each with its own call, chat and sharing.',
    zh: '将参会者分成小组，各组的音视频、聊天和共享互不干扰。',
  },
  create: { en: 'Create rooms', zh: '创建分组' },
  open: { en: 'Open rooms', zh: '开始分组讨论' },
  close: { en: 'Close rooms', zh: '结束分组讨论' },
  closeTitle: { en: 'Close all rooms?', zh: '结束分组讨论？' },
  closeMessage: {
    en: 'Everyone returns to the main room in 60 seconds. The chat and shared items of each room are then no longer shown.',
    zh: '所有人将在 60 秒后返回主会场，届时各分组的聊天记录和共享内容将不再显示。',
  },
  closing: { en: 'Rooms are closing', zh: '分组讨论即将结束' },
  unassigned: { en: 'Not assigned', zh: '未分配' },
  emptyRoom: { en: 'Nobody here', zh: '暂无参会者' },
  absent: { en: 'Not joined', zh: '未加入' },
  moveHint: {
    en: 'Hold and drag a name to move it, or tap it.',
    zh: '点击或长按拖动姓名，即可调整分组。',
  },
  moveTitle: { en: 'Move %{name} to', zh: '将%{name}移至' },
  visit: { en: 'Join', zh: '加入' },
  currentRoom: { en: 'You are here', zh: '当前所在' },
  roomsOpen: { en: 'Breakout rooms are open', zh: '分组讨论已开始' },
  awaitingAssignment: {
    en: 'Breakout rooms are open. The host can add you to one.',
    zh: '分组讨论进行中，请等待主持人分配分组。',
  },
  manage: { en: 'Manage', zh: '管理' },
  joinRoom: { en: 'Join room %{name}', zh: '加入分组 %{name}' },
  returnToMain: { en: 'Return to main room', zh: '返回主会场' },
  inRoom: { en: 'You are in %{room}', zh: '您当前在%{room}' },
  closed: {
    en: 'The rooms have closed. You are back in the main room.',
    zh: '分组讨论已结束，您已返回主会场。',
  },
  broadcast: { en: 'Broadcast message', zh: '广播消息' },
  broadcastPlaceholder: { en: 'Type a message', zh: '输入广播内容' },
  sendBroadcast: { en: 'Send to all rooms', zh: '发送至所有分组' },
  broadcastFrom: { en: '%{name} to all rooms: %{text}', zh: '%{name}的广播：%{text}' },
});

export const breakoutErrorMessages = defineMessages({
  breakout_already_open: { en: 'The rooms are already open', zh: '分组讨论已开始' },
  breakout_not_open: { en: 'The rooms are not open', zh: '分组讨论未开始或已结束' },
  breakout_room_not_found: { en: 'That room no longer exists', zh: '该分组已不存在' },
});
