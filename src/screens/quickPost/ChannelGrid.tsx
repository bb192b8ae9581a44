import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Channel} from '../../lib/api/generatedApi';
import ChannelTile from './ChannelTile';

interface ChannelGridProps {
  channels: Channel[];
  selectedChannels: Channel[];
  onToggle: (channelId: string) => void;
}

const ChannelGrid: React.FC<ChannelGridProps> = ({
  channels,
  selectedChannels,
  onToggle,
}) => {
  const {t} = useTranslation('media');
  return (
    <View
      role="group"
      aria-label={t('quickPost.channels')}
      className="-m-1 flex-row flex-wrap">
      {channels.map(channel => (
        <View key={channel.id} className="w-1/4 p-1">
          <ChannelTile
            channel={channel}
            isSelected={selectedChannels.includes(channel)}
            onPress={() => onToggle(channel.id)}
          />
        </View>
      ))}
    </View>
  );
};

export default React.memo(ChannelGrid);
