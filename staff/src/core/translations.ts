import { type Language, languageSchema } from '@ochava/contract';

export type Translations<Text> = Partial<Record<Language, Text>>;

export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'es' : 'en';
}

export function listLanguages(translations: Translations<unknown>): Language[] {
  return languageSchema.options.filter((language) => language in translations);
}

/**
 * Returns the translations that a form edits. A record does not store the language of its own text,
 * so a stored record without a translation offers every language.
 */
export function getEditableTranslations<Text>(
  translations: Translations<Text> | undefined,
  blankText: Text,
  editorLanguage: Language,
): Translations<Text> {
  if (!translations) return { [getOtherLanguage(editorLanguage)]: structuredClone(blankText) };
  if (listLanguages(translations).length > 0) return translations;
  return { en: structuredClone(blankText), es: structuredClone(blankText) };
}

/** Returns the language of a record's own text, which is known if it has exactly one translation. */
export function findOriginalLanguage(translations: Translations<unknown>): Language | undefined {
  const [language, ...others] = listLanguages(translations);
  return language && others.length === 0 ? getOtherLanguage(language) : undefined;
}

function isBlank(value: unknown): boolean {
  return value instanceof Object
    ? Object.values(value).every(isBlank)
    : String(value ?? '').trim() === '';
}

export function omitBlankTranslations<Text>(translations: Translations<Text>): Translations<Text> {
  return Object.fromEntries(Object.entries(translations).filter(([, text]) => !isBlank(text)));
}
