import {useEffect} from 'react';
import {
  useGetWeekOverviewQuery,
  useListPostsQuery,
  type PostList,
  type PostSummary,
  type WeekOverview,
} from '../../lib/api/generatedApi';
import {selectQueryState} from '../../lib/api/querySelectors';
import {addDays} from '../../lib/helpers/dates';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useFallbackPollingInterval} from '../../lib/hooks/useConnectivity';

const IDLE_POLLING_INTERVAL_MS = 30_000;
const JOB_POLLING_INTERVAL_MS = 1000;
// A worker that dies sends no live event, so a running job is polled even with an open socket.
const LIVE_JOB_POLLING_INTERVAL_MS = 10_000;

export interface WeekData {
  overview: WeekOverview;
  posts: PostSummary[];
}

interface WeekQuery {
  currentData?: WeekData;
  error?: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** One list of posts serves every brand filter, so offline it can be stored without this filter's overview. */
const buildFallbackOverview = (
  weekStart: string,
  posts: readonly PostSummary[],
): WeekOverview => ({
  weekStart,
  channelCount: new Set(posts.map(post => post.channelId)).size,
  freeSlots: [],
  unavailableDays: [],
  job: null,
});

/** Loads the week for the brands in the filter. The result suits `QueryView`. */
export const useWeekData = (weekStart: string): WeekQuery => {
  const {brandId} = useBrandFilter();
  const pollingInterval = useFallbackPollingInterval(IDLE_POLLING_INTERVAL_MS);
  const overviewQuery = useGetWeekOverviewQuery(
    {weekStart, brandId},
    {pollingInterval, selectFromResult: selectQueryState<WeekOverview>},
  );
  const postsQuery = useListPostsQuery(
    {startDate: weekStart, endDate: addDays(weekStart, 6)},
    {pollingInterval, selectFromResult: selectQueryState<PostList>},
  );

  const overview = overviewQuery.currentData;
  const isPolling = pollingInterval > 0;
  // The shortest interval among a query's subscriptions applies.
  useGetWeekOverviewQuery(
    {weekStart, brandId},
    {
      selectFromResult: selectQueryState<WeekOverview>,
      skip: overview?.job?.status !== 'running',
      pollingInterval: isPolling
        ? JOB_POLLING_INTERVAL_MS
        : LIVE_JOB_POLLING_INTERVAL_MS,
    },
  );

  const createdCount = overview?.job?.createdCount ?? 0;
  const {refetch: refetchPosts} = postsQuery;
  useEffect(() => {
    if (isPolling && createdCount > 0) {
      refetchPosts();
    }
  }, [createdCount, isPolling, refetchPosts]);

  const posts = postsQuery.currentData?.results.filter(
    post => brandId === undefined || post.brandId === brandId,
  );
  const fallbackOverview =
    overviewQuery.error && posts?.length
      ? buildFallbackOverview(weekStart, posts)
      : undefined;
  const shownOverview = overview ?? fallbackOverview;
  return {
    currentData: shownOverview && posts && {overview: shownOverview, posts},
    error: overviewQuery.error ?? postsQuery.error,
    isFetching: overviewQuery.isFetching || postsQuery.isFetching,
    refetch: () => Promise.all([overviewQuery.refetch(), refetchPosts()]),
  };
};
