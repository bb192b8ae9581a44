import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import PeriodPager from '../../components/layout/PeriodPager';
import TabScreen from '../../components/layout/TabScreen';
import Skeleton from '../../components/ui/Skeleton';
import {
  useGetOpeningWeekQuery,
  useGetTravelNoticesQuery,
} from '../../lib/api/generatedApi';
import {selectData} from '../../lib/api/querySelectors';
import {
  addDays,
  getToday,
  getWeekStart,
  parseDate,
} from '../../lib/helpers/dates';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {TabRouteProps} from '../../types/navigation';
import {useWeekPrefetch} from './useWeekPrefetch';
import WeekPlan from './WeekPlan';

/** Shows the week that the server chooses, until the user pages to another one. */
const WeekScreen: React.FC<TabRouteProps<'Week'>> = ({route, navigation}) => {
  const {t} = useTranslation('week');
  const {formatDateRange} = useFormatters();
  const {brandId, timeZone} = useBrandFilter();
  const openingQuery = useGetOpeningWeekQuery(
    {brandId},
    {selectFromResult: ({data, error}) => ({data, error})},
  );

  const today = getToday(timeZone);
  const currentWeekStart = getWeekStart(today);
  const fallbackWeekStart = openingQuery.error ? currentWeekStart : undefined;
  const pagedDate = parseDate(route.params?.weekStart);
  const weekStart = pagedDate
    ? getWeekStart(pagedDate)
    : (openingQuery.data?.weekStart ?? fallbackWeekStart);
  const showWeek = (date: string | undefined) =>
    navigation.setParams({weekStart: date});

  // The server opens one of these two weeks. With them and the cards' notices requested at once,
  // the screen waits for one round of requests instead of three.
  useWeekPrefetch(currentWeekStart, weekStart === undefined);
  useWeekPrefetch(addDays(currentWeekStart, 7), weekStart === undefined);
  useGetTravelNoticesQuery(undefined, {selectFromResult: selectData});

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          navigation.setParams({weekStart: undefined});
        }
      }),
    [navigation],
  );

  return (
    <TabScreen
      title={t('title')}
      isScrollable={false}
      subtitle={
        weekStart && (
          <PeriodPager
            label={formatDateRange(weekStart, addDays(weekStart, 6))}
            previousLabel={t('previousWeek')}
            nextLabel={t('nextWeek')}
            onPrevious={() => showWeek(addDays(weekStart, -7))}
            onNext={() => showWeek(addDays(weekStart, 7))}
          />
        )
      }>
      {weekStart ? (
        <WeekPlan
          key={weekStart}
          weekStart={weekStart}
          today={today}
          isOpeningWeek={weekStart === openingQuery.data?.weekStart}
          onShowWeek={showWeek}
        />
      ) : (
        <View className="px-4">
          <Skeleton />
        </View>
      )}
    </TabScreen>
  );
};

export default WeekScreen;
