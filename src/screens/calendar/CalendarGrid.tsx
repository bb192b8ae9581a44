import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import {WEEKDAYS} from '../../lib/helpers/dates';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {CalendarUnit} from './calendarDays';
import {GridContext, type GridState} from './GridDay';
import MonthGrid from './MonthGrid';
import WeekGrid from './WeekGrid';

interface CalendarGridProps extends GridState {
  unit: CalendarUnit;
}

const CalendarGrid: React.FC<CalendarGridProps> = ({unit, ...state}) => {
  const {t} = useTranslation('calendar');
  const {formatWeekday} = useFormatters();
  const Grid = unit === 'month' ? MonthGrid : WeekGrid;

  return (
    // Seven 44-point targets need part of the screen's padding on the narrowest phones.
    <Card
      hasPadding={false}
      className="-mx-3 pb-1.5 pt-2.5 min-[360px]:mx-0 min-[360px]:px-1">
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            className="flex-1 text-center">
            {formatWeekday(weekday, 'short')}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('days')}>
        <GridContext value={state}>
          <Grid
            selectedDate={state.selectedDate}
            onSelectDate={state.onSelectDate}
          />
        </GridContext>
      </View>
    </Card>
  );
};

export default CalendarGrid;
