import {useState} from 'react';
import type {Channel} from '../api/generatedApi';
import {useBrandFilter} from './useBrandFilter';
import {useChannels} from './useChannels';

interface ChannelFilter {
  brandId: string | undefined;
  /** The channels of the brands in the brand filter. */
  channels: Channel[];
  /** False while the brand filter holds several brands, whose channels would be too many. */
  canSelectChannel: boolean;
  /** Undefined selects all `channels`. */
  channelId: string | undefined;
  selectChannel: (channelId: string | undefined) => void;
}

/** Narrows the shared brand filter to one channel, for the calling screen only. */
export const useChannelFilter = (): ChannelFilter => {
  const {brandId, filteredBrands} = useBrandFilter();
  const {channels} = useChannels(brandId);
  const [selectedId, selectChannel] = useState<string>();
  const canSelectChannel = filteredBrands.length === 1;
  const isSelectionValid =
    canSelectChannel && channels.some(channel => channel.id === selectedId);

  return {
    brandId,
    channels,
    canSelectChannel,
    channelId: isSelectionValid ? selectedId : undefined,
    selectChannel,
  };
};
