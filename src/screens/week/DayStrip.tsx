import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import DayButton from '../../components/calendar/DayButton';
import {listWeekDates} from '../../lib/helpers/dates';
import type {WeekData} from './useWeekData';

interface DayStripProps {
  weekStart: string;
  week?: WeekData;
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

const DayStrip: React.FC<DayStripProps> = ({
  weekStart,
  week,
  today,
  selectedDate,
  onSelect,
}) => {
  const {t} = useTranslation('week');
  return (
    <View
      role="radiogroup"
      aria-label={t('title')}
      className="flex-row px-1.5 pb-2 min-[360px]:px-3">
      {listWeekDates(weekStart).map(date => (
        <DayButton
          key={date}
          date={date}
          posts={week?.posts.filter(post => post.localDate === date) ?? []}
          unavailableKind={
            week?.overview.unavailableDays.find(day => day.localDate === date)
              ?.kind
          }
          isToday={date === today}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
    </View>
  );
};

export default DayStrip;
