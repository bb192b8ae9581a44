import React from 'react';
import {Image, View} from 'react-native';
import type {Media} from '../../lib/api/generatedApi';

interface MediaPreviewProps {
  item: Media;
  maxHeight: number;
}

/** The whole image, or a video's first frame. */
const MediaPreview: React.FC<MediaPreviewProps> = ({item, maxHeight}) => {
  const aspectRatio = item.width / item.height;
  return (
    <View
      className="w-full self-center overflow-hidden rounded-control bg-surface-muted"
      style={{maxWidth: maxHeight * aspectRatio}}>
      <Image
        source={{uri: item.kind === 'image' ? item.url : item.thumbnailUrl}}
        alt={item.altText}
        className="w-full"
        style={{aspectRatio}}
      />
    </View>
  );
};

export default MediaPreview;
