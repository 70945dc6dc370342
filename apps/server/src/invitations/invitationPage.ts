import { APP_URL_SCHEME, formatMeetingNumber, type Language } from '@xinglin/protocol';
import { createPageRenderer } from '../pages/renderPage';

const ENGLISH_TEXT = {
  title: 'You are invited to a consultation',
  introduction: 'Join from the Xinglin app on your phone or tablet. You do not need an account.',
  number: 'Meeting number',
  openApp: 'Open Xinglin',
  weChatHint: 'WeChat cannot open other apps. Tap ··· at the top right, then open this page in your browser.',
  help: 'Nothing happens? Ask your hospital’s IT staff for the Xinglin app, then open this link again.',
  incompleteTitle: 'This link is incomplete',
  incompleteHint: 'Ask for the invitation again, or open Xinglin and enter the meeting number.',
};
type InvitationText = typeof ENGLISH_TEXT;

const TEXT: Record<Language, InvitationText> = {
  en: ENGLISH_TEXT,
  zh: {
    title: '邀请您参加远程会诊',
    introduction: '请用手机或平板上的杏林会诊入会，无需账号。',
    number: '会议号',
    openApp: '打开杏林会诊',
    weChatHint: '微信内无法打开其他应用。请点击右上角“···”，选择在浏览器中打开。',
    help: '点击后没有反应？请联系医院信息科安装杏林会诊，然后重新打开此链接。',
    incompleteTitle: '链接不完整',
    incompleteHint: '请对方重发邀请，或在应用中输入会议号。',
  },
};

interface PageValues {
  text: InvitationText;
  appUrl: string;
  invitation?: { formattedNumber: string; isWeChat: boolean };
}

const renderPage = createPageRenderer<PageValues>(new URL('invitation.hbs', import.meta.url));

export function renderInvitationPage(language: Language, number: string, isWeChat: boolean): string {
  const text = TEXT[language];
  return renderPage(language, text.title, {
    text,
    appUrl: `${APP_URL_SCHEME}://join/${number}`,
    invitation: { formattedNumber: formatMeetingNumber(number), isWeChat },
  });
}

export function renderIncompleteLinkPage(language: Language): string {
  const text = TEXT[language];
  return renderPage(language, text.incompleteTitle, { text, appUrl: `${APP_URL_SCHEME}://` });
}
