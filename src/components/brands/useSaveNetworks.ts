import {
  useCreateChannelMutation,
  useLazyListChannelsQuery,
  useRemoveChannelMutation,
} from '../../lib/api/generatedApi';
import type {Network} from '../../types/domain';

/** Returns a function that gives a brand one channel per network. It is safe to repeat after a failure. */
export const useSaveNetworks = (): ((
  brandId: string,
  networks: Network[],
) => Promise<void>) => {
  const [listChannels] = useLazyListChannelsQuery();
  const [createChannel] = useCreateChannelMutation();
  const [removeChannel] = useRemoveChannelMutation();

  return async (brandId, networks) => {
    const {results} = await listChannels().unwrap();
    const channels = results.filter(channel => channel.brandId === brandId);
    for (const channel of channels) {
      if (
        channel.status === 'disconnected' &&
        !networks.includes(channel.network)
      ) {
        await removeChannel({channelId: channel.id}).unwrap();
      }
    }
    for (const network of networks) {
      if (!channels.some(channel => channel.network === network)) {
        await createChannel({newChannelRequest: {brandId, network}}).unwrap();
      }
    }
  };
};
