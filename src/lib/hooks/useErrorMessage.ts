import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '../services/i18n';

/** Returns a function that turns any caught value into a translated sentence. */
export const useErrorMessage = (): ((error: unknown) => string) => {
  const {i18n} = useTranslation();
  return useCallback(error => translateError(i18n, error), [i18n]);
};
