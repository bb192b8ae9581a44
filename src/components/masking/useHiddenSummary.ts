import {useTranslation} from 'react-i18next';
import type {HiddenCount} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';

/** "2 names and 1 amount were hidden from the AI." */
export const useHiddenSummary = (
  hiddenCounts: readonly HiddenCount[],
): string => {
  const {t} = useTranslation('masking');
  const {formatList} = useFormatters();
  const totalCount = hiddenCounts.reduce((sum, {count}) => sum + count, 0);
  if (totalCount === 0) {
    return t('summary.nothing');
  }
  const items = hiddenCounts.map(({kind, count}) =>
    t(`counts.${kind}`, {count}),
  );
  return t('summary.hidden', {count: totalCount, items: formatList(items)});
};
