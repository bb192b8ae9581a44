import {LANGUAGES, type Language} from '../../types/domain';

/** Each language is named in itself, so that a reader finds it from any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  hu: 'Magyar',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

const isLanguage = (code: string): code is Language => code in LANGUAGE_NAMES;

export const findSupportedLanguage = (
  languageTags: readonly string[],
): Language =>
  languageTags.map(tag => tag.split('-')[0]).find(isLanguage) ?? 'en';
