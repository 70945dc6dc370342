import { defineMessages } from '../defineMessages';

export const accountMessages = defineMessages({
  signIn: { en: 'Sign in', zh: '登录' },
  signInTitle: { en: 'Sign in to host', zh: '登录后主持会诊' },
  signInHint: {
    en: 'Your hospital’s sign-in page opens, then brings you back here.',
    zh: '即将打开医院的登录页面，登录后自动返回。',
  },
  signInContinue: { en: 'Continue to sign in', zh: '前往登录' },
  scheduleBenefit: { en: 'Schedule consultations', zh: '预约会诊' },
  scheduleBenefitHint: {
    en: 'Others join by number',
    zh: '自动生成会议号，对方凭号即可加入',
  },
  moderateBenefit: { en: 'Run the meeting', zh: '主持会议' },
  moderateBenefitHint: { en: 'Waiting room, spotlight, breakouts', zh: '等候室、焦点视频、分组讨论' },
  recordBenefit: { en: 'Keep a record', zh: '留存记录' },
  recordBenefitHint: {
    en: 'Recordings include shared scans',
    zh: '录制内容包含会上讨论的影像和报告',
  },
  noAccountHint: {
    en: 'Your hospital’s IT staff create accounts. You do not need one to join a meeting.',
    zh: '账号由医院信息科开通。加入会议无需账号。',
  },
  sessionExpired: { en: 'Your session has expired. Sign in again.', zh: '登录已过期，请重新登录。' },
  signOut: { en: 'Sign out', zh: '退出登录' },
  signOutTitle: { en: 'Sign out?', zh: '退出登录？' },
  signOutMessage: {
    en: 'Your meetings and recordings stay in your account.',
    zh: '您的会议和录制仍会保留在账号中。',
  },
  settings: { en: 'Settings', zh: '设置' },
  meetingDefaults: { en: 'Meeting defaults', zh: '会议默认设置' },
  language: { en: 'Language', zh: '语言' },
  languageName: { en: 'English', zh: '简体中文' },
  languageNote: {
    en: 'Follows system language; restart the app after changing it',
    zh: '跟随系统，重启应用后生效',
  },
  version: { en: 'Xinglin %{version}', zh: '杏林会诊 %{version}' },
});

export const accountErrorMessages = defineMessages({
  invalid_credentials: { en: 'The email or password is incorrect.', zh: '邮箱或密码不正确。' },
  invalid_authorization_code: {
    en: 'Sign-in did not finish in time. Try again.',
    zh: '登录未及时完成，请重试。',
  },
});
