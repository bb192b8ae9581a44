import React from 'react';
import {View} from 'react-native';
import {useChannelLabels} from '../../../lib/hooks/useChannelLabels';
import type {Network} from '../../../types/domain';
import AppText from '../../ui/AppText';
import Card from '../../ui/Card';
import NetworkIcon from '../NetworkIcon';
import TikTokOptions from './TikTokOptions';
import YouTubeOptions from './YouTubeOptions';
import type {NetworkOptionsProps} from './optionsProps';

const OPTIONS_COMPONENTS: Partial<
  Record<Network, React.FC<NetworkOptionsProps>>
> = {
  tiktok: TikTokOptions,
  youtube: YouTubeOptions,
};

/** Renders nothing for a network without options. */
const NetworkOptionsFields: React.FC<NetworkOptionsProps> = props => {
  const {getChannelLabel} = useChannelLabels();
  const {channel} = props;
  const Options = OPTIONS_COMPONENTS[channel.network];
  if (!Options) {
    return null;
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <NetworkIcon network={channel.network} size={24} />
        <AppText role="heading" variant="bodyStrong" className="flex-1">
          {getChannelLabel(channel)}
        </AppText>
      </View>
      <Options {...props} />
    </Card>
  );
};

export default NetworkOptionsFields;
