import type {CalendarPeriod, UnavailableDate} from '../../lib/api/generatedApi';
import {addDays, DATE_FORMAT, getWeekStart} from '../../lib/helpers/dates';
import {moment} from '../../lib/helpers/moment';

export type CalendarUnit = 'month' | 'week';

export const shiftDate = (
  date: string,
  count: number,
  unit: CalendarUnit,
): string => moment.utc(date).add(count, unit).format(DATE_FORMAT);

/** Returns the whole weeks of the month of `date`, so that both grids share one request. */
export const getMonthRange = (
  date: string,
): {startDate: string; endDate: string} => {
  const firstDate = moment.utc(date).startOf('month').format(DATE_FORMAT);
  const lastDate = moment.utc(date).endOf('month').format(DATE_FORMAT);
  return {
    startDate: getWeekStart(firstDate),
    endDate: addDays(getWeekStart(lastDate), 6),
  };
};

export const selectDay = (
  period: CalendarPeriod,
  date: string,
): CalendarPeriod => ({
  posts: period.posts.filter(post => post.localDate === date),
  holidays: period.holidays.filter(day => day.date === date),
  blockedDays: period.blockedDays.filter(day => day.date === date),
  travelDays: period.travelDays.filter(day => day.date === date),
  rejections: period.rejections.filter(({startDate}) => startDate === date),
});

/** A grid cell has room for one marker. */
export const getMarkerKind = (
  day: CalendarPeriod,
): UnavailableDate['kind'] | undefined => {
  if (day.travelDays.length > 0) {
    return 'travel';
  }
  if (day.blockedDays.length > 0) {
    return 'blocked';
  }
  return day.holidays.length > 0 ? 'holiday' : undefined;
};
