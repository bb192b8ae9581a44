import {
  useGetWeekOverviewQuery,
  useListPostsQuery,
} from '../../lib/api/generatedApi';
import {addDays} from '../../lib/helpers/dates';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';

/** Sends the requests of `useWeekData` while `isEnabled`. */
export const useWeekPrefetch = (
  weekStart: string,
  isEnabled: boolean,
): void => {
  const {brandId} = useBrandFilter();
  const options = {skip: !isEnabled};
  useGetWeekOverviewQuery({weekStart, brandId}, options);
  useListPostsQuery(
    {startDate: weekStart, endDate: addDays(weekStart, 6)},
    options,
  );
};
