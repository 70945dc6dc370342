import { selectLanguage, type Language } from '@xinglin/protocol';
import { getLocales } from 'expo-localization';
import { createTranslator } from './createTranslator';

export type { MessageKey } from './createTranslator';

/** Read once, at launch. */
export const language: Language = selectLanguage(getLocales()[0].languageTag);

export const t = createTranslator(language);
