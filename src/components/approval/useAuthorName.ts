import {useTranslation} from 'react-i18next';
import type {HistoryEntry} from '../../lib/api/generatedApi';

/** A client who gave no name is shown as `brandName`. */
export const useAuthorName = (
  brandName: string,
): ((entry: HistoryEntry) => string) => {
  const {t} = useTranslation('approval');
  return entry =>
    entry.authorName ||
    (entry.isByClient ? brandName : t('thread.formerMember'));
};
