import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Brand, ChannelConnection} from '../../lib/api/generatedApi';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import {needsReconnect} from './channelState';

interface BrandChannelGroupProps {
  brand: Brand;
  channels: readonly ChannelConnection[];
  renderChannel: (channel: ChannelConnection) => React.ReactNode;
}

/** Collapsed by default, unless one of `channels` must be reconnected. */
const BrandChannelGroup: React.FC<BrandChannelGroupProps> = ({
  brand,
  channels,
  renderChannel,
}) => {
  const {t} = useTranslation('publishing');
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const hasBrokenChannel = channels.some(channel => needsReconnect(channel));
  const isExpanded = isExpandedByUser ?? hasBrokenChannel;
  const connectedChannels = channels.filter(
    channel => channel.status === 'connected',
  );

  if (channels.length === 0) {
    return null;
  }
  return (
    <Card hasPadding={false}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        className="flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-70">
        <Avatar name={brand.name} color={brand.color} />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {brand.name}
          </AppText>
          <AppText
            variant="caption"
            color={hasBrokenChannel ? 'warning' : 'textMuted'}>
            {t('channels.connectedCount', {
              connectedCount: connectedChannels.length,
              channelCount: channels.length,
            })}
          </AppText>
        </View>
        <Icon
          icon={isExpanded ? faChevronUp : faChevronDown}
          size={12}
          color="textMuted"
        />
      </Pressable>
      {isExpanded && (
        <View className="border-t border-border py-1.5">
          {channels.map(renderChannel)}
        </View>
      )}
    </Card>
  );
};

export default BrandChannelGroup;
