import React, {createContext, useContext} from 'react';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import DayButton from '../../components/calendar/DayButton';
import type {CalendarPeriod} from '../../lib/api/generatedApi';
import {getMarkerKind, selectDay} from './calendarDays';

export interface GridState {
  period: CalendarPeriod | undefined;
  selectedDate: string;
  today: string;
  onSelectDate: (date: string) => void;
}

/** The library memoizes its cells and passes them no props of ours. */
export const GridContext = createContext<GridState | null>(null);

interface GridDayProps {
  date?: DateData;
}

const GridDay: React.FC<GridDayProps> = ({date: dateData}) => {
  const grid = useContext(GridContext);
  if (grid === null || dateData === undefined) {
    return null;
  }
  const date = dateData.dateString;
  const day = grid.period && selectDay(grid.period, date);

  return (
    <View className="flex-row self-stretch">
      <DayButton
        date={date}
        posts={day?.posts ?? []}
        unavailableKind={day && getMarkerKind(day)}
        hasWeekday={false}
        isToday={date === grid.today}
        isSelected={date === grid.selectedDate}
        onPress={() => grid.onSelectDate(date)}
      />
    </View>
  );
};

export default GridDay;
