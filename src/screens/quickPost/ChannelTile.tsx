import {faBuilding} from '@fortawesome/free-solid-svg-icons/faBuilding';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import React from 'react';
import {Pressable, View} from 'react-native';
import NetworkIcon from '../../components/channels/NetworkIcon';
import AppText from '../../components/ui/AppText';
import Icon from '../../components/ui/Icon';
import type {Channel} from '../../lib/api/generatedApi';
import {joinClasses} from '../../lib/helpers/classNames';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';

interface ChannelTileProps {
  channel: Channel;
  isSelected: boolean;
  onPress: () => void;
}

const ChannelTile: React.FC<ChannelTileProps> = ({
  channel,
  isSelected,
  onPress,
}) => {
  const {getChannelName, getChannelLabel} = useChannelLabels();
  return (
    <Pressable
      role="checkbox"
      aria-label={getChannelLabel(channel)}
      aria-checked={isSelected}
      onPress={onPress}
      className={joinClasses(
        'grow items-center gap-1.5 rounded-control border px-1 py-2.5 active:opacity-70',
        isSelected
          ? 'border-primary bg-primary-subtle'
          : 'border-border bg-surface',
      )}>
      <View>
        <NetworkIcon network={channel.network} size={28} />
        {/* A LinkedIn profile and page have the same logo, and often the same name. */}
        {channel.network === 'linkedin_page' && (
          <View className="absolute -bottom-1 -right-1.5 h-4 w-4 items-center justify-center rounded-full bg-surface">
            <Icon icon={faBuilding} size={9} />
          </View>
        )}
      </View>
      <AppText
        variant="captionStrong"
        // At a larger scale, a name breaks within a word.
        maxFontSizeMultiplier={1.1}
        numberOfLines={2}
        className="max-w-full text-center">
        {getChannelName(channel)}
      </AppText>
      {isSelected && (
        <View className="absolute right-1 top-1">
          <Icon icon={faCircleCheck} size={13} color="primary" />
        </View>
      )}
    </Pressable>
  );
};

export default ChannelTile;
