import React from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {PostSummary} from '../../lib/api/generatedApi';
import NetworkIcon from '../channels/NetworkIcon';
import AppText from '../ui/AppText';
import StatusChip from './StatusChip';

// Estimates in points. The reserved width covers the margins, the network icon and the status chip.
const CHARACTER_WIDTH = 8.5;
const RESERVED_WIDTH = 235;

interface PostHeaderProps {
  post: Pick<PostSummary, 'network' | 'status'>;
  brandName: string;
  caption: string;
  leading?: React.ReactNode;
}

/** Moves the status chip below a `brandName` that it would cut off. */
const PostHeader: React.FC<PostHeaderProps> = ({
  post: {network, status},
  brandName,
  caption,
  leading,
}) => {
  const {width, fontScale} = useWindowDimensions();
  const nameWidth = brandName.length * CHARACTER_WIDTH * fontScale;
  const isNameLong = nameWidth > width - RESERVED_WIDTH;
  return (
    <View className="flex-row items-center gap-2.5">
      {leading}
      <NetworkIcon network={network} />
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {brandName}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="caption" color="textMuted" className="shrink">
            {caption}
          </AppText>
          {isNameLong && <StatusChip status={status} className="mt-0.5" />}
        </View>
      </View>
      {!isNameLong && <StatusChip status={status} className="max-w-[48%]" />}
    </View>
  );
};

export default PostHeader;
