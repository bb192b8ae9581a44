import {useTranslation} from 'react-i18next';
import type {MovedPostCount} from '../../lib/api/generatedApi';
import {useToast} from '../../lib/hooks/useToast';

/** Returns a function that confirms a change and says how many posts it moved. */
export const useSavedToast = (): ((result: MovedPostCount) => void) => {
  const {t} = useTranslation('calendar');
  const {showToast} = useToast();
  return ({movedPostCount: count}) =>
    showToast(count > 0 ? t('savedWithMoves', {count}) : t('saved'));
};
