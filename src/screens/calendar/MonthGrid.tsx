import React, {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Calendar, LocaleConfig} from 'react-native-calendars';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {moment} from '../../lib/helpers/moment';
import {shiftDate} from './calendarDays';
import {GRID_PROPS, type DateGridProps} from './gridProps';

const MIN_SWIPE_DISTANCE = 30;
const MAX_SWIPE_VERTICAL_DISTANCE = 20;

const EmptyHeader: React.FC = () => null;

const MonthGrid: React.FC<DateGridProps> = ({selectedDate, onSelectDate}) => {
  const {language} = useTranslation().i18n;

  // The library announces each new month to screen readers in its own locale.
  useLayoutEffect(() => {
    LocaleConfig.locales[language] = {
      ...LocaleConfig.locales[''],
      monthNames: moment.localeData(language).months(),
    };
    LocaleConfig.defaultLocale = language;
  }, [language]);

  // The library's `enableSwipeMonths` also captures vertical drags, which have to scroll the list.
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    failOffsetY: [-MAX_SWIPE_VERTICAL_DISTANCE, MAX_SWIPE_VERTICAL_DISTANCE],
    onDeactivate: ({translationX}) =>
      onSelectDate(shiftDate(selectedDate, -Math.sign(translationX), 'month')),
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Calendar
          {...GRID_PROPS}
          initialDate={`${selectedDate.slice(0, 7)}-01`}
          customHeader={EmptyHeader}
          hideExtraDays
        />
      </View>
    </GestureDetector>
  );
};

export default MonthGrid;
