// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import {de} from '../../locales/de';
import {en} from '../../locales/en';
import {hu} from '../../locales/hu';
import type {Language} from '../../types/domain';
import {isApiError} from '../api/apiError';

const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

export const createI18n = (language: Language): I18n => {
  const i18n = createInstance();
  i18n.init({
    resources: {en, de, hu},
    lng: language,
    fallbackLng: 'en',
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
};

/** Translates `errors.<code>` from whichever namespace has it, with the error's `details`. */
export const translateError = (i18n: I18n, error: unknown): string => {
  const defaultValue = i18n.t('errors.unexpected');
  if (!isApiError(error)) {
    return defaultValue;
  }
  return i18n.t(`errors.${error.code}`, {
    ...error.details,
    ns: NAMESPACES,
    defaultValue,
  });
};
