import type { Language } from '@xinglin/protocol';
import { I18n } from 'i18n-js';
import { catalog } from './catalog';
import type { Message } from './defineMessages';

type Catalog = typeof catalog;
export type MessageKey = {
  [Section in keyof Catalog]: `${Section}.${keyof Catalog[Section] & string}`;
}[keyof Catalog];
export type MessageValues = Record<string, string | number>;
export type Translator = (key: MessageKey, values?: MessageValues) => string;

function selectTranslations(
  messages: Record<string, Message>,
  language: Language,
): Record<string, Message[Language]> {
  return Object.fromEntries(Object.entries(messages).map(([key, message]) => [key, message[language]]));
}

export function createTranslator(language: Language): Translator {
  const translations = Object.fromEntries(
    Object.entries(catalog).map(([section, messages]) => [section, selectTranslations(messages, language)]),
  );
  const i18n = new I18n({ [language]: translations }, { locale: language });
  // The default replaces one placeholder after another, and so would expand `%{…}` inside a user's text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));
  return (key, values) => i18n.t(key, values);
}
