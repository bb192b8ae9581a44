import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faVideo} from '@fortawesome/free-solid-svg-icons/faVideo';
import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {PostSummary} from '../../lib/api/generatedApi';
import {joinClasses} from '../../lib/helpers/classNames';
import {useBrands} from '../../lib/hooks/useBrands';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useAppSelector} from '../../lib/hooks/useStore';
import {selectPostEdit} from '../../lib/store/offlineSlice';
import TravelFootnotes from '../location/TravelFootnotes';
import QueueItemStatus from '../offline/QueueItemStatus';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Footnote from '../ui/Footnote';
import Icon from '../ui/Icon';
import PostHeader from './PostHeader';
import PostSource from './PostSource';
import TextCardOffer from './TextCardOffer';

/** Adds a separator after a line that ends without punctuation. */
const joinLines = (text: string): string =>
  text
    .trim()
    .replace(/([^\s.,:;!?…])\s*\n/g, '$1 · ')
    .replace(/\s+/g, ' ');

interface PostCardProps {
  post: PostSummary;
  /** Makes the card a checkbox. Leave it undefined outside multi-select. */
  isSelected?: boolean;
  onPress: (postId: string) => void;
  onLongPress?: (postId: string) => void;
}

const PostCard: React.FC<PostCardProps> = ({
  post,
  isSelected,
  onPress,
  onLongPress,
}) => {
  const {t} = useTranslation('week');
  const {formatTime} = useFormatters();
  const {getNetworkLabel} = useChannelLabels();
  const brand = useBrands().findBrand(post.brandId);
  const queuedEdit = useAppSelector(state => selectPostEdit(state, post.id));
  if (brand === undefined) {
    return null;
  }

  const isSelectable = isSelected !== undefined;
  const time = formatTime(post.scheduledAt, brand.timezone);
  const waitingText = queuedEdit?.error ? undefined : queuedEdit?.edits?.text;
  const excerpt = joinLines(waitingText ?? post.excerpt);
  const missingMediaText =
    post.missingMedia && t(`card.missingMedia.${post.missingMedia}`);
  const details = [
    time,
    // A page and a profile have the same logo.
    post.network === 'linkedin_page' && t('card.page'),
    post.timeReason === 'best_hour' && t('card.bestTime'),
  ];
  const labelParts = [
    brand.name,
    getNetworkLabel(post.network),
    time,
    t(`statuses.${post.status}`),
    missingMediaText,
    excerpt,
  ];

  return (
    <Card hasPadding={false} isSelected={isSelected}>
      <Pressable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(post.id)}
        onLongPress={onLongPress && (() => onLongPress(post.id))}
        className="gap-2 p-3.5 active:opacity-70">
        <PostHeader
          post={post}
          brandName={brand.name}
          caption={details.filter(Boolean).join(' · ')}
          leading={
            isSelectable && (
              <View
                className={joinClasses(
                  'h-[22px] w-[22px] items-center justify-center rounded-full border-2',
                  isSelected
                    ? 'border-primary bg-primary'
                    : 'border-text-muted',
                )}>
                {isSelected && (
                  <Icon icon={faCheck} size={11} color="onPrimary" />
                )}
              </View>
            )
          }
        />
        <View className="flex-row gap-3">
          <AppText
            numberOfLines={post.thumbnailUrl ? 3 : 2}
            color={excerpt ? 'text' : 'textMuted'}
            className="flex-1">
            {excerpt || t('card.noText')}
          </AppText>
          {post.thumbnailUrl ? (
            <Image
              source={{uri: post.thumbnailUrl}}
              className="h-[52px] w-[52px] rounded-xl bg-surface-muted"
            />
          ) : null}
        </View>
        {queuedEdit && <QueueItemStatus item={queuedEdit} />}
        <PostSource post={post} />
        <TravelFootnotes postId={post.id} timeZone={brand.timezone} />
        {post.isWithClient && (
          <Footnote icon={faLink}>{t('filters.withClient')}</Footnote>
        )}
        {post.needsReviewLink && (
          <Footnote icon={faLink} color="warning">
            {t('card.needsReviewLink')}
          </Footnote>
        )}
        {post.missingMedia === 'video' && (
          <Footnote icon={faVideo} color="warning">
            {missingMediaText}
          </Footnote>
        )}
      </Pressable>
      {post.missingMedia === 'image' && <TextCardOffer post={post} />}
    </Card>
  );
};

/** A refetch can return an unchanged post as a new object, so its fields are compared. */
const arePropsEqual = (
  {post: previousPost, ...previousProps}: PostCardProps,
  {post, ...props}: PostCardProps,
): boolean =>
  shallowEqual(previousPost, post) && shallowEqual(previousProps, props);

export default memo(PostCard, arePropsEqual);
