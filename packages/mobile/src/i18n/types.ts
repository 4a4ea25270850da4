import type { Language } from '../platform';

export type { Language };

export const LANGUAGES: readonly Language[] = ['en', 'es'];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

/** The keys of an English namespace with any string values: a missing or extra key fails tsc. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
