import type { MeetingFieldErrorCode } from '@xinglin/protocol';
import { defineMessages } from '../defineMessages';

export const joinMessages = defineMessages({
  title: { en: 'Join a meeting', zh: '加入会议' },
  hint: { en: 'No account needed.', zh: '无需账号，即可入会。' },
  signedInHint: { en: 'Type the number, or paste the invitation.', zh: '输入会议号，或粘贴会议邀请。' },
  number: { en: 'Meeting number', zh: '会议号' },
  numberPlaceholder: { en: 'Number or invitation', zh: '输入会议号或粘贴邀请' },
  name: { en: 'Your name', zh: '您的姓名' },
  namePlaceholder: { en: 'As others will see it', zh: '会议中显示的姓名' },
  passcode: { en: 'Passcode', zh: '会议密码' },
  passcodePlaceholder: { en: 'If the host set one', zh: '未设置密码可不填' },
  passcodeNotNeeded: { en: 'Not needed with this invitation', zh: '通过邀请入会，无需密码' },
  submit: { en: 'Join', zh: '加入' },
  notOpen: {
    en: 'This meeting is not open for joining. Scheduled start: %{startTime}.',
    zh: '会议暂未开放加入，预定开始时间：%{startTime}。',
  },
  expired: { en: 'You were away too long. Join the meeting again.', zh: '离开时间过长，请重新加入会议。' },
  hostedBy: { en: 'Hosted by %{name}', zh: '主持人：%{name}' },
  enter: { en: 'Join meeting', zh: '进入会议' },
  waiting: { en: 'Waiting for the host to let you in', zh: '请稍候，主持人即将邀请您入会' },
  microphoneOnEntry: { en: 'Enter with microphone on', zh: '入会时开启麦克风' },
  cameraOnEntry: { en: 'Enter with camera on', zh: '入会时开启摄像头' },
  hostAbsent: { en: 'The host has not joined yet', zh: '主持人尚未入会' },
  startTime: { en: 'Start time', zh: '开始时间' },
  leaveFirst: { en: 'Leave this meeting before joining another.', zh: '请先离开当前会议，再加入其他会议。' },
});

export const meetingErrorMessages = defineMessages({
  meeting_not_found: { en: 'Meeting not found', zh: '会议不存在' },
  wrong_passcode: { en: 'Wrong passcode', zh: '会议密码错误' },
  invitation_revoked: {
    en: 'This invitation is out of date. Enter the passcode.',
    zh: '邀请已失效，请输入会议密码。',
  },
  meeting_ended: { en: 'Meeting has ended', zh: '会议已结束' },
  meeting_not_open: { en: 'This meeting is not open for joining', zh: '会议暂未开放加入' },
  meeting_locked: { en: 'The host has locked this meeting', zh: '主持人已锁定会议' },
  meeting_full: { en: 'This meeting is full (100 people)', zh: '会议人数已满（100 人）' },
  meeting_live: { en: 'End the meeting before deleting it', zh: '请先结束会议，再删除' },
  participant_removed: { en: 'The host removed you from this meeting', zh: '您已被主持人移出会议' },
});

export const fieldErrorMessages = defineMessages<
  MeetingFieldErrorCode | 'past_start_time' | 'invalid_broadcast'
>({
  invalid_meeting_number: { en: 'Enter 9–11 digits', zh: '请输入 9–11 位数字' },
  invalid_display_name: { en: 'Enter a name of 1–32 characters', zh: '请输入 1–32 个字符的姓名' },
  invalid_passcode: { en: 'A passcode has 4–10 digits', zh: '会议密码为 4–10 位数字' },
  invalid_title: { en: 'Enter a title of 1–80 characters', zh: '请输入 1–80 个字符的主题' },
  invalid_start_time: { en: 'Choose a valid start time', zh: '请选择有效的开始时间' },
  past_start_time: { en: 'This time has already passed', zh: '开始时间不能早于当前时间' },
  invalid_broadcast: { en: 'Enter a message of 1–200 characters', zh: '请输入 1–200 个字符的消息' },
});
