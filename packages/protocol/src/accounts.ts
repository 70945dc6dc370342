import { object, string, type InferType } from 'yup';

export type AccountErrorCode = 'invalid_credentials' | 'invalid_authorization_code';

export type Language = 'en' | 'zh';

export const APP_URL_SCHEME = 'xinglin';
export const SIGN_IN_REDIRECT_PATH = 'signed-in';

export interface User {
  id: string;
  displayName: string;
  email: string;
  hospital: string | null;
  createdAt: string;
}

export interface SessionGrant {
  sessionToken: string;
  user: User;
}

export const sessionRequestSchema = object({
  code: string().strict().required().max(128),
  // RFC 7636, section 4.1.
  codeVerifier: string()
    .strict()
    .required()
    .matches(/^[\w.~-]{43,128}$/),
});
export type SessionRequest = InferType<typeof sessionRequestSchema>;

export function selectLanguage(firstLocale: string | undefined): Language {
  return firstLocale?.toLowerCase().startsWith('zh') ? 'zh' : 'en';
}
