import {skipToken} from '@reduxjs/toolkit/query';
import type {
  ChannelCheck,
  QuickPostContentRequest,
} from '../../lib/api/generatedApi';
import {useGetQuickPostCheckQuery} from '../../lib/api/mediaApi';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useDebouncedValue} from '../../lib/hooks/useDebouncedValue';

const CHECK_DELAY_MS = 250;

/** Returns the server's latest verdict on each target of `content`. A target may have none yet. */
export const useChannelChecks = (
  content: QuickPostContentRequest,
): ChannelCheck[] => {
  const isOnline = useIsOnline();
  const checkedContent = useDebouncedValue(content, CHECK_DELAY_MS);
  const {data, isError} = useGetQuickPostCheckQuery(
    isOnline && checkedContent.targets.length > 0 ? checkedContent : skipToken,
  );
  // An outdated verdict must not block the post; sending checks it again.
  if (!data || isError || !isOnline) {
    return [];
  }
  return data.channels.filter(check =>
    content.targets.some(target => target.channelId === check.channelId),
  );
};
