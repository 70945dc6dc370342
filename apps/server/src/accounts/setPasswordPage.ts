import { APP_URL_SCHEME, type Language, type User } from '@xinglin/protocol';
import { createPageRenderer } from '../pages/renderPage';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  PASSWORD_LINK_LIFETIME_HOURS,
  type PasswordErrorCode,
} from './passwordLinks';

const ENGLISH_TEXT = {
  formTitle: 'Set your password',
  formMessage: 'You will use it to sign in and host consultations.',
  password: 'New password',
  passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters, and not only digits.`,
  confirmation: 'Confirm password',
  submit: 'Save password',
  signOutNote: 'Saving signs this account out on every device.',
  invalid_length: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
  too_simple: 'This password is too easy to guess. Avoid digits alone or a few repeated characters.',
  mismatch: 'The two passwords do not match. Enter both again.',
  savedTitle: 'Password saved',
  savedMessage: 'Open the app and sign in with this email and your new password.',
  openApp: 'Open Xinglin',
  expiredTitle: 'This link has expired',
  expiredMessage: `A link works once, within ${PASSWORD_LINK_LIFETIME_HOURS} hours. If you have already set your password, sign in with it. Otherwise ask your hospital’s IT staff for a new link.`,
};
type PasswordText = typeof ENGLISH_TEXT;

const TEXT: Record<Language, PasswordText> = {
  en: ENGLISH_TEXT,
  zh: {
    formTitle: '设置密码',
    formMessage: '请设置登录密码，登录后即可主持会诊。',
    password: '新密码',
    passwordHint: `至少 ${MIN_PASSWORD_LENGTH} 位，不能为纯数字。`,
    confirmation: '确认密码',
    submit: '保存密码',
    signOutNote: '保存后，该账号将在所有设备上退出登录。',
    invalid_length: `密码长度应为 ${MIN_PASSWORD_LENGTH}–${MAX_PASSWORD_LENGTH} 位。`,
    too_simple: '密码过于简单，请勿使用纯数字或重复字符。',
    mismatch: '两次输入的密码不一致，请重新输入。',
    savedTitle: '密码设置成功',
    savedMessage: '请打开应用，使用以下邮箱和新密码登录。',
    openApp: '打开杏林会诊',
    expiredTitle: '链接已失效',
    expiredMessage: `链接 ${PASSWORD_LINK_LIFETIME_HOURS} 小时内有效，且只能使用一次。如已设置密码，请直接登录；否则请联系医院信息科重新获取。`,
  },
};

const APP_URL = `${APP_URL_SCHEME}://`;

type Account = Pick<User, 'displayName' | 'email'>;

const renderPage = createPageRenderer<{
  text: PasswordText;
  message: string;
  account?: Account;
  form?: { hasError: boolean; passwordError?: string; confirmationError?: string };
  appUrl?: string;
}>(new URL('setPassword.hbs', import.meta.url));

export function renderPasswordFormPage(
  language: Language,
  account: Account,
  errorCode?: PasswordErrorCode,
): string {
  const text = TEXT[language];
  const error = errorCode && text[errorCode];
  const fieldErrors = errorCode === 'mismatch' ? { confirmationError: error } : { passwordError: error };
  const form = { ...fieldErrors, hasError: errorCode !== undefined };
  return renderPage(language, text.formTitle, { text, message: text.formMessage, account, form });
}

export function renderPasswordSavedPage(language: Language, account: Account): string {
  const text = TEXT[language];
  return renderPage(language, text.savedTitle, {
    text,
    message: text.savedMessage,
    account,
    appUrl: APP_URL,
  });
}

export function renderExpiredLinkPage(language: Language): string {
  const text = TEXT[language];
  return renderPage(language, text.expiredTitle, { text, message: text.expiredMessage, appUrl: APP_URL });
}
