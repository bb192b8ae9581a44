import {useMemo} from 'react';
import {createFormatters, type Formatters} from '../helpers/formatters';
import {useDevice} from './useDevice';
import {useLanguage} from './useLanguage';

export const useFormatters = (): Formatters => {
  const language = useLanguage();
  const deviceTimeZone = useDevice().localization.getTimeZone();
  return useMemo(
    () => createFormatters(language, deviceTimeZone),
    [language, deviceTimeZone],
  );
};
