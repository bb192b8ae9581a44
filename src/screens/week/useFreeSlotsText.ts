import {useTranslation} from 'react-i18next';
import type {FreeSlot} from '../../lib/api/generatedApi';
import {getWeekday, WEEKDAYS} from '../../lib/helpers/dates';
import {useFormatters} from '../../lib/hooks/useFormatters';

/** "6 free slots on Monday, Wednesday and Friday." */
export const useFreeSlotsText = (slots: readonly FreeSlot[]): string => {
  const {t} = useTranslation('week');
  const {formatList, formatWeekday} = useFormatters();
  const freeWeekdays = new Set(slots.map(slot => getWeekday(slot.localDate)));
  const names = WEEKDAYS.filter(weekday => freeWeekdays.has(weekday)).map(
    weekday => formatWeekday(weekday),
  );
  return t('freeSlots', {count: slots.length, days: formatList(names)});
};
