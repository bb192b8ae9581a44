import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, View} from 'react-native';
import type {Media} from '../../lib/api/generatedApi';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

const formatDuration = (durationSeconds: number): string => {
  const seconds = Math.round(durationSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

interface MediaTileProps {
  item: Media;
  /** Counts from 1. */
  position: number;
  onPress: () => void;
}

const MediaTile: React.FC<MediaTileProps> = ({item, position, onPress}) => {
  const {t} = useTranslation('media');
  const name = t(`item.name.${item.kind}`, {position});
  return (
    <Pressable
      role="button"
      aria-label={item.altText ? `${name}: ${item.altText}` : name}
      onPress={onPress}
      className="h-[72px] w-[72px] overflow-hidden rounded-control bg-surface-muted active:opacity-70">
      <Image source={{uri: item.thumbnailUrl}} className="h-full w-full" />
      {item.kind === 'video' && (
        <View className="absolute bottom-1 left-1 flex-row items-center gap-1 rounded-full bg-surface px-1.5 py-0.5">
          <Icon icon={faPlay} size={8} />
          <AppText variant="tab">
            {formatDuration(item.durationSeconds ?? 0)}
          </AppText>
        </View>
      )}
    </Pressable>
  );
};

export default MediaTile;
