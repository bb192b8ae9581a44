import React from 'react';
import {View} from 'react-native';
import type {PostSummary} from '../../lib/api/generatedApi';
import NetworkIcon from '../channels/NetworkIcon';
import AppText from '../ui/AppText';
import StatusChip from './StatusChip';

// A longer name would be cut off beside the status chip, so it gets a line of its own.
const MAX_INLINE_NAME_LENGTH = 12;

interface PostHeaderProps {
  post: Pick<PostSummary, 'network' | 'status'>;
  brandName: string;
  caption: string;
  leading?: React.ReactNode;
}

const PostHeader: React.FC<PostHeaderProps> = ({
  post: {network, status},
  brandName,
  caption,
  leading,
}) => {
  const isNameLong = brandName.length > MAX_INLINE_NAME_LENGTH;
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
