import type {
  PostSummary,
  UnavailableDate,
  WeekOverview,
} from '../../lib/api/generatedApi';
import {listWeekDates} from '../../lib/helpers/dates';
import {POST_FILTERS, type PostFilterName} from './postFilters';
import type {WeekData} from './useWeekData';

export type WeekRow = {key: string; date: string} & (
  | {type: 'heading'}
  | {type: 'unavailable'; day: UnavailableDate}
  | {type: 'post'; post: PostSummary}
  | {type: 'pending'}
);

/** Lists each day that has content: its heading, why it is unavailable, its posts, and the drafts being written. */
const buildDayRows = (
  overview: WeekOverview,
  posts: readonly PostSummary[],
): WeekRow[] =>
  listWeekDates(overview.weekStart).flatMap((date): WeekRow[] => {
    const isOnDate = ({localDate}: {localDate: string}) => localDate === date;
    const dayPosts = posts.filter(isOnDate);
    // A draft can arrive before the job that reports it.
    const pendingSlots = (overview.job?.pendingSlots ?? []).filter(
      slot =>
        isOnDate(slot) &&
        !dayPosts.some(post => post.channelId === slot.channelId),
    );
    const rows: WeekRow[] = [
      ...overview.unavailableDays.filter(isOnDate).map((day): WeekRow => ({
        type: 'unavailable',
        key: `${date}:${day.kind}:${day.name}`,
        date,
        day,
      })),
      ...dayPosts.map((post): WeekRow => ({
        type: 'post',
        key: post.id,
        date,
        post,
      })),
      ...pendingSlots.map((slot): WeekRow => ({
        type: 'pending',
        key: `${date}:${slot.channelId}`,
        date,
      })),
    ];
    return rows.length > 0 ? [{type: 'heading', key: date, date}, ...rows] : [];
  });

/** A week with only holidays has no rows, so that it shows its empty state. */
export const buildWeekRows = (
  {overview, posts}: WeekData,
  filterName: PostFilterName,
): WeekRow[] => {
  if (filterName !== 'all') {
    return buildDayRows(
      {...overview, job: null, unavailableDays: []},
      posts.filter(POST_FILTERS[filterName]),
    );
  }
  const isEmpty = posts.length === 0 && overview.job?.status !== 'running';
  return isEmpty ? [] : buildDayRows(overview, posts);
};
