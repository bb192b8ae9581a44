import {useGetInboxSummaryQuery} from '../../lib/api/generatedApi';
import {useFallbackPollingInterval} from '../../lib/hooks/useConnectivity';

export const INBOX_POLLING_INTERVAL_MS = 60_000;

/** Counts every brand, so that the brand filter cannot hide a new comment. */
export const useNewCommentCount = (): number => {
  const pollingInterval = useFallbackPollingInterval(INBOX_POLLING_INTERVAL_MS);
  const {newCount} = useGetInboxSummaryQuery(
    {},
    {
      pollingInterval,
      selectFromResult: ({data}) => ({newCount: data?.newCount ?? 0}),
    },
  );
  return newCount;
};
