import {useMemo} from 'react';
import {useListChannelsQuery, type Channel} from '../api/generatedApi';
import {selectData} from '../api/querySelectors';

interface Channels {
  channels: Channel[];
  /** Searches the channels of every brand. */
  findChannel: (channelId: string | null | undefined) => Channel | undefined;
}

/** Returns the channels of `brandId`, or of all brands. They load before any route renders. */
export const useChannels = (brandId?: string | null): Channels => {
  const {data} = useListChannelsQuery(undefined, {
    selectFromResult: selectData,
  });
  return useMemo(() => {
    const allChannels = data?.results ?? [];
    return {
      channels: allChannels.filter(
        channel => !brandId || channel.brandId === brandId,
      ),
      findChannel: channelId =>
        allChannels.find(channel => channel.id === channelId),
    };
  }, [data, brandId]);
};
