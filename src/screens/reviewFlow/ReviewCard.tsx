import React from 'react';
import {View} from 'react-native';
import PostHeader from '../../components/posts/PostHeader';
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
      <PostHeader
        post={post}
        brandName={post.brandName}
        caption={formatDateTime(post.scheduledAt, post.timezone)}
      />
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
