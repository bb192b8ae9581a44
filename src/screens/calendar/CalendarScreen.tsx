import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BrandFilter from '../../components/channels/BrandFilter';
import PeriodPager from '../../components/layout/PeriodPager';
import TabScreen from '../../components/layout/TabScreen';
import SectionHeader from '../../components/ui/SectionHeader';
import SegmentedControl from '../../components/ui/SegmentedControl';
import {useGetCalendarQuery} from '../../lib/api/generatedApi';
import {
  addDays,
  getToday,
  getWeekStart,
  parseDate,
} from '../../lib/helpers/dates';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {TabRouteProps} from '../../types/navigation';
import {getMonthRange, shiftDate, type CalendarUnit} from './calendarDays';
import CalendarGrid from './CalendarGrid';
import DayList from './DayList';

const UNITS: CalendarUnit[] = ['month', 'week'];

const CalendarScreen: React.FC<TabRouteProps<'Calendar'>> = ({
  route,
  navigation,
}) => {
  const {t} = useTranslation(['calendar', 'week']);
  const {formatDate, formatDateRange} = useFormatters();
  const {brandId, timeZone} = useBrandFilter();
  const [unit, setUnit] = useState<CalendarUnit>('month');

  const today = getToday(timeZone);
  const date = parseDate(route.params?.date) ?? today;
  const weekStart = getWeekStart(date);
  const query = useGetCalendarQuery({...getMonthRange(date), brandId});

  const selectDate = (selectedDate: string | undefined) =>
    navigation.setParams({date: selectedDate});
  const todayAction = {
    label: t('week:today'),
    onPress: () => selectDate(undefined),
  };

  return (
    <TabScreen
      title={t('title')}
      isScrollable={false}
      subtitle={
        <PeriodPager
          label={
            unit === 'month'
              ? formatDate(date, 'month')
              : formatDateRange(weekStart, addDays(weekStart, 6))
          }
          previousLabel={t(`units.${unit}.previous`)}
          nextLabel={t(`units.${unit}.next`)}
          onPrevious={() => selectDate(shiftDate(date, -1, unit))}
          onNext={() => selectDate(shiftDate(date, 1, unit))}
        />
      }>
      <DayList
        date={date}
        isPast={date < today}
        query={query}
        header={
          <>
            <SegmentedControl
              label={t('view')}
              options={UNITS.map(value => ({
                value,
                label: t(`units.${value}.name`),
              }))}
              value={unit}
              onChange={setUnit}
            />
            <BrandFilter />
            <CalendarGrid
              unit={unit}
              period={query.currentData}
              selectedDate={date}
              today={today}
              onSelectDate={selectDate}
            />
            <View className="pt-1.5">
              <SectionHeader
                title={formatDate(date, 'weekdayLong')}
                action={date === today ? undefined : todayAction}
              />
            </View>
          </>
        }
      />
    </TabScreen>
  );
};

export default CalendarScreen;
