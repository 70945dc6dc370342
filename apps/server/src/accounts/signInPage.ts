import type { Language } from '@xinglin/protocol';
import { createPageRenderer } from '../pages/renderPage';

const ENGLISH_TEXT = {
  title: 'Sign in',
  introduction: 'Sign in to schedule and host consultations.',
  email: 'Work email',
  password: 'Password',
  help: 'No account, or forgot your password? Ask your hospital’s IT staff.',
  invalid_credentials: 'The email or password is incorrect.',
  too_many_attempts: 'Too many attempts. Try again in 10 minutes.',
};
type SignInText = typeof ENGLISH_TEXT;

const TEXT: Record<Language, SignInText> = {
  en: ENGLISH_TEXT,
  zh: {
    title: '登录',
    introduction: '登录后即可预约并主持会诊。',
    email: '工作邮箱',
    password: '密码',
    help: '没有账号或忘记密码？请联系医院信息科。',
    invalid_credentials: '邮箱或密码不正确。',
    too_many_attempts: '尝试次数过多，请 10 分钟后再试。',
  },
};

export interface SignInFailure {
  email: string;
  code: 'invalid_credentials' | 'too_many_attempts';
}

const renderPage = createPageRenderer<{ text: SignInText; email?: string; error?: string }>(
  new URL('signIn.hbs', import.meta.url),
);

export function renderSignInPage(language: Language, failure?: SignInFailure): string {
  const text = TEXT[language];
  return renderPage(language, text.title, {
    text,
    email: failure?.email,
    error: failure && text[failure.code],
  });
}
