import React, {useState} from 'react';
import {View} from 'react-native';
import {CalendarProvider, WeekCalendar} from 'react-native-calendars';
import {moment} from '../../lib/helpers/moment';
import {GRID_PROPS, type DateGridProps} from './gridProps';

/** Fits a DayButton at its largest font scale. */
const ROW_HEIGHT = 52;

const WeekGrid: React.FC<DateGridProps> = ({selectedDate, onSelectDate}) => {
  const [width, setWidth] = useState(0);
  // The library keeps its first width, and can jump only 50 weeks from its first date.
  const calendarKey = `${width} ${moment.utc(selectedDate).format('YYYY-Q')}`;

  return (
    <View
      style={{height: ROW_HEIGHT}}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <CalendarProvider
          key={calendarKey}
          date={selectedDate}
          onDateChanged={onSelectDate}>
          <WeekCalendar
            {...GRID_PROPS}
            calendarWidth={width}
            calendarHeight={ROW_HEIGHT}
            allowShadow={false}
            hideDayNames
          />
        </CalendarProvider>
      )}
    </View>
  );
};

export default WeekGrid;
