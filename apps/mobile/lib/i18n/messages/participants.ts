import { defineMessages } from '../defineMessages';

export const participantMessages = defineMessages({
  title: { en: 'Participants', zh: '参会者' },
  toolbarLabel: { en: 'People', zh: '参会者' },
  self: { en: '%{name} (you)', zh: '%{name}（我）' },
  host: { en: 'Host', zh: '主持人' },
  cohost: { en: 'Co-host', zh: '联席主持人' },
  guest: { en: 'Guest', zh: '参会者' },
  waitingSection: { en: 'Waiting · %{count}', zh: '等候中 · %{count}' },
  admittedSection: { en: 'In the meeting · %{count}', zh: '会议中 · %{count}' },
  admit: { en: 'Admit', zh: '准入' },
  admitName: { en: 'Admit %{name}', zh: '准入%{name}' },
  admitAll: { en: 'Admit all', zh: '全部准入' },
  deny: { en: 'Deny', zh: '拒绝' },
  denyName: { en: 'Deny %{name}', zh: '拒绝%{name}' },
  muted: { en: 'Muted', zh: '已静音' },
  unmuted: { en: 'Microphone on', zh: '麦克风已开启' },
  speaking: { en: 'Speaking', zh: '正在发言' },
  cameraOn: { en: 'Camera on', zh: '摄像头已开启' },
  cameraOff: { en: 'Camera off', zh: '摄像头已关闭' },
  muteAll: { en: 'Mute all', zh: '全体静音' },
  muteAllTitle: { en: 'Mute everyone else?', zh: '将其他人全部静音？' },
  muteAllMessage: {
    en: 'This applies to the room you are in. People can unmute themselves.',
    zh: '仅对您所在的会场生效，参会者可自行解除静音。',
  },
  mutedAll: { en: 'Everyone else is muted', zh: '已全体静音' },
});

export const participantErrorMessages = defineMessages({
  participant_not_found: { en: 'That person is no longer here', zh: '该参会者已离开' },
  participant_denied: { en: 'The host did not admit you', zh: '主持人未允许您入会' },
  connection_replaced: { en: 'You joined this meeting from somewhere else', zh: '您已在别处加入该会议' },
});
