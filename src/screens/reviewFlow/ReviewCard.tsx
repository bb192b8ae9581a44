import React from 'react';
import {View} from 'react-native';
import NetworkIcon from '../../components/channels/NetworkIcon';
import StatusChip from '../../components/posts/StatusChip';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import type {ReviewQueueItem} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';
import ReviewMedia from './ReviewMedia';

interface ReviewCardProps {
  post: ReviewQueueItem;
}

const ReviewCard: React.FC<ReviewCardProps> = ({post}) => {
  const {formatDateTime} = useFormatters();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <NetworkIcon network={post.network} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{post.brandName}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatDateTime(post.scheduledAt, post.timezone)}
          </AppText>
        </View>
        <StatusChip status={post.status} />
      </View>
      {post.title ? <AppText variant="heading">{post.title}</AppText> : null}
      {post.text ? <AppText>{post.text}</AppText> : null}
      {post.media.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {post.media.map(media => (
            <ReviewMedia
              key={media.id}
              media={media}
              isFullWidth={post.media.length === 1}
            />
          ))}
        </View>
      )}
    </Card>
  );
};

export default ReviewCard;
