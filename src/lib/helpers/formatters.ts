import type {Language} from '../../types/domain';
import {getLocalDate, getTimeZoneCity} from './dates';
import {moment} from './moment';

const DATE_PATTERNS = {
  /** 11 Jan */
  short: {en: 'D MMM', de: 'D. MMM', hu: 'MMM D.'},
  /** 11 January */
  long: {en: 'D MMMM', de: 'D. MMMM', hu: 'MMMM D.'},
  /** 11 January 2027 */
  full: {en: 'D MMMM YYYY', de: 'D. MMMM YYYY', hu: 'YYYY. MMMM D.'},
  /** Mon, 11 Jan. The Hungarian abbreviation of Monday, "hét", also means "week". */
  weekdayShort: {en: 'ddd, D MMM', de: 'dd, D. MMM', hu: 'MMM D., dddd'},
  /** Monday, 11 January */
  weekdayLong: {en: 'dddd, D MMMM', de: 'dddd, D. MMMM', hu: 'MMMM D., dddd'},
  /** January 2027 */
  month: {en: 'MMMM YYYY', de: 'MMMM YYYY', hu: 'YYYY. MMMM'},
};
const SAME_MONTH_RANGE_PATTERNS = {
  en: ['D', 'D MMMM'],
  de: ['D.', 'D. MMMM'],
  hu: ['MMMM D', 'D.'],
};
const SHORT_WEEKDAY_NAMES = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  de: ['Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa', 'So'],
  hu: ['H', 'K', 'Sze', 'Cs', 'P', 'Szo', 'V'],
};
// Hermes has no Intl.ListFormat.
const CONJUNCTIONS = {en: 'and', de: 'und', hu: 'és'};

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatters {
  formatDate: (date: string, style?: DateStyle) => string;
  /** "11–17 January" */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** "08:00", or "08:00 (Berlin)" when the device's clock shows another time at `instant`. */
  formatTime: (instant: string, timeZone: string) => string;
  /** "Fri, 15 Jan · 08:00", with the zone as in `formatTime`. */
  formatDateTime: (instant: string, timeZone: string) => string;
  /** "2 h ago" */
  formatRelativeTime: (instant: string) => string;
  formatWeekday: (weekday: number, style?: 'short' | 'long') => string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** "8.4%" for a `ratio` of 0.084. */
  formatPercent: (ratio: number, maximumFractionDigits?: number) => string;
  /** "Monday, Wednesday and Friday" */
  formatList: (items: readonly string[]) => string;
}

export const createFormatters = (
  language: Language,
  deviceTimeZone: string,
): Formatters => {
  const parseDate = (date: string) => moment.utc(date).locale(language);

  const formatDate: Formatters['formatDate'] = (date, style = 'weekdayShort') =>
    parseDate(date).format(DATE_PATTERNS[style][language]);

  const formatTime: Formatters['formatTime'] = (instant, timeZone) => {
    const localTime = moment.tz(instant, timeZone);
    const time = localTime.format('HH:mm');
    return localTime.utcOffset() ===
      moment.tz(instant, deviceTimeZone).utcOffset()
      ? time
      : `${time} (${getTimeZoneCity(timeZone)})`;
  };

  return {
    formatDate,
    formatTime,
    formatDateRange: (startDate, endDate) => {
      if (startDate === endDate) {
        return formatDate(startDate, 'long');
      }
      const [start, end] = [parseDate(startDate), parseDate(endDate)];
      if (!start.isSame(end, 'month')) {
        return `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`;
      }
      const [startPattern, endPattern] = SAME_MONTH_RANGE_PATTERNS[language];
      return `${start.format(startPattern)}–${end.format(endPattern)}`;
    },
    formatDateTime: (instant, timeZone) =>
      `${formatDate(getLocalDate(instant, timeZone))} · ${formatTime(instant, timeZone)}`,
    formatRelativeTime: instant => moment(instant).locale(language).fromNow(),
    formatWeekday: (weekday, style = 'long') =>
      style === 'short'
        ? SHORT_WEEKDAY_NAMES[language][weekday]
        : moment()
            .locale(language)
            .isoWeekday(weekday + 1)
            .format('dddd'),
    formatNumber: (value, options) => value.toLocaleString(language, options),
    formatPercent: (ratio, maximumFractionDigits = 1) =>
      ratio.toLocaleString(language, {style: 'percent', maximumFractionDigits}),
    formatList: items =>
      items.length < 2
        ? items.join('')
        : `${items.slice(0, -1).join(', ')} ${CONJUNCTIONS[language]} ${items.at(-1)}`,
  };
};
