// The app's translations by key path, so that one catalog drives both languages.
import * as en from '../../packages/mobile/src/i18n/en';
import * as es from '../../packages/mobile/src/i18n/es';
import type { Language } from '../../packages/mobile/src/platform/common';

type KeyPath<Resource> = {
  [Key in keyof Resource & string]: Resource[Key] extends string
    ? Key
    : `${Key}.${KeyPath<Resource[Key]>}`;
}[keyof Resource & string];

export type TextKey = KeyPath<typeof en>;

export const PLACEHOLDER = /{{.*?}}/g;

function listTexts(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

export const TEXTS = {
  en: Object.fromEntries(listTexts(en)),
  es: Object.fromEntries(listTexts(es)),
} as Record<Language, Record<TextKey, string>>;

/** Returns the source of a regular expression that matches the text with any placeholder values. */
export function getTextPattern(language: Language, key: TextKey): string {
  return TEXTS[language][key]
    .split(PLACEHOLDER)
    .map(part => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))
    .join('.+');
}
