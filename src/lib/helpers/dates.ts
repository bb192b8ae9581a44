/**
 * An instant is an ISO 8601 timestamp with an offset, as the API sends it. A date is
 * `YYYY-MM-DD` and has no time zone. Weekday 0 is Monday.
 */
import {moment} from './moment';

export const DATE_FORMAT = 'YYYY-MM-DD';
export const LOCAL_DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Returns `text` if it is a date. A route parameter can come from a deep link, so it may be any text. */
export const parseDate = (text = ''): string | undefined =>
  moment.utc(text, DATE_FORMAT, true).isValid() ? text : undefined;

export const getToday = (timeZone: string): string =>
  moment.tz(timeZone).format(DATE_FORMAT);

export const getLocalDate = (instant: string, timeZone: string): string =>
  moment.tz(instant, timeZone).format(DATE_FORMAT);

export const addDays = (date: string, dayCount: number): string =>
  moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);

export const getWeekday = (date: string): number =>
  moment.utc(date).isoWeekday() - 1;

export const getWeekStart = (date: string): string =>
  addDays(date, -getWeekday(date));

export const listWeekDates = (weekStart: string): string[] =>
  WEEKDAYS.map(weekday => addDays(weekStart, weekday));

export const convertToLocalDateTime = (
  instant: string,
  timeZone: string,
): string => moment.tz(instant, timeZone).format(LOCAL_DATE_TIME_FORMAT);

/** A time skipped by a DST change moves forward; a repeated time is its first occurrence. */
export const convertToInstant = (
  localDateTime: string,
  timeZone: string,
): string => moment.tz(localDateTime, timeZone).toISOString();

/** Returns "New York" for `America/New_York`. */
export const getTimeZoneCity = (timeZone: string): string =>
  timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
