import { defineMessages } from '../defineMessages';

export const deviceMessages = defineMessages({
  mute: { en: 'Mute', zh: '静音' },
  unmute: { en: 'Unmute', zh: '解除静音' },
  camera: { en: 'Camera', zh: '摄像头' },
  turnCameraOn: { en: 'Turn camera on', zh: '开启摄像头' },
  turnCameraOff: { en: 'Turn camera off', zh: '关闭摄像头' },
  cameraIsOff: { en: 'Your camera is off', zh: '摄像头已关闭' },
  switchCamera: { en: 'Switch camera', zh: '切换摄像头' },
  originalAudio: { en: 'Original audio', zh: '原声模式' },
  originalAudioHint: { en: 'Turns off noise suppression', zh: '关闭降噪，保留心肺音' },
  originalAudioOnHint: { en: 'Best with earphones', zh: '已关闭降噪，建议佩戴耳机' },
  testSpeaker: { en: 'Test speaker', zh: '测试扬声器' },
  testingSpeaker: { en: 'Testing speaker…', zh: '正在测试扬声器…' },
  audioRoute: { en: 'Audio output', zh: '声音输出' },
  currentAudioRoute: { en: 'Audio output: %{route}', zh: '声音输出：%{route}' },
  routeInUse: { en: '%{route} (in use)', zh: '%{route}（使用中）' },
  speaker: { en: 'Speaker', zh: '扬声器' },
  earpiece: { en: 'Earpiece', zh: '听筒' },
  headphones: { en: 'Headphones', zh: '有线耳机' },
  bluetooth: { en: 'Bluetooth', zh: '蓝牙设备' },
  audioRouteFailed: { en: 'The audio output could not be changed.', zh: '无法切换声音输出。' },
  stayMuted: { en: 'Stay muted', zh: '保持静音' },
  interrupted: {
    en: 'You are muted until your other call ends.',
    zh: '您正在接听电话，通话期间麦克风已静音。',
  },
  cameraDenied: {
    en: 'Camera access is off, so others cannot see you.',
    zh: '未开启摄像头权限，对方看不到您。',
  },
  microphoneDenied: {
    en: 'Microphone access is off, so others cannot hear you.',
    zh: '未开启麦克风权限，对方听不到您。',
  },
  bothDenied: { en: 'Camera and microphone access are off.', zh: '未开启摄像头和麦克风权限。' },
  openSettings: { en: 'Open settings', zh: '去设置' },
  cameraFailed: {
    en: 'The camera could not start. Another app may be using it.',
    zh: '摄像头无法启动，可能正被其他应用占用。',
  },
  microphoneFailed: {
    en: 'The microphone could not start. Another app may be using it.',
    zh: '麦克风无法启动，可能正被其他应用占用。',
  },
  mutedBy: { en: '%{name} muted you', zh: '%{name}已将您静音' },
});
