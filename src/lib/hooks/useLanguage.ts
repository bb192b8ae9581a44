import {useTranslation} from 'react-i18next';
import type {Language} from '../../types/domain';
import {findSupportedLanguage} from '../helpers/languages';

/** Returns the interface language. */
export const useLanguage = (): Language =>
  findSupportedLanguage([useTranslation().i18n.language]);
