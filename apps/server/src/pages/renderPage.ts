import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { selectLanguage, type Language } from '@xinglin/protocol';
import type { Request } from 'express';
import Handlebars from 'handlebars';

export const STATIC_DIRECTORY = fileURLToPath(new URL('static', import.meta.url));

const APP_NAMES: Record<Language, string> = { en: 'Xinglin', zh: '杏林会诊' };
const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', zh: 'zh-Hans' };

export type PageRenderer<Values> = (language: Language, title: string, values: Values) => string;

function compileTemplate(templateUrl: URL): Handlebars.TemplateDelegate {
  return Handlebars.compile(readFileSync(templateUrl, 'utf8'));
}

const renderLayout = compileTemplate(new URL('layout.hbs', import.meta.url));

/** Compiles a Handlebars template into a function that renders it inside the branded layout. */
export function createPageRenderer<Values>(templateUrl: URL): PageRenderer<Values> {
  const renderBody = compileTemplate(templateUrl);
  return (language, title, values) =>
    renderLayout({
      languageTag: LANGUAGE_TAGS[language],
      appName: APP_NAMES[language],
      title,
      body: renderBody(values),
    });
}

/** The `language` query parameter if the app sent one, otherwise the browser's first language. */
export function getPageLanguage(request: Request): Language {
  const { language } = request.query;
  return selectLanguage(typeof language === 'string' ? language : request.acceptsLanguages()[0]);
}
