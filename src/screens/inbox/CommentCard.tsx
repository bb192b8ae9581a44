import React from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import NetworkIcon from '../../components/channels/NetworkIcon';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import type {InboxComment} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useChannels} from '../../lib/hooks/useChannels';
import {useFormatters} from '../../lib/hooks/useFormatters';
import ClosedCommentFooter from './ClosedCommentFooter';
import ReplyComposer from './ReplyComposer';
import type {TypedReplies} from './useReplyDraft';

interface CommentCardProps {
  comment: InboxComment;
  typedReplies: TypedReplies;
  onFocusReply: (commentId: string) => void;
}

const CommentCard: React.FC<CommentCardProps> = ({
  comment,
  typedReplies,
  onFocusReply,
}) => {
  const {t} = useTranslation('inbox');
  const navigation = useAppNavigation();
  const {formatRelativeTime} = useFormatters();
  const {getServiceName} = useChannelLabels();
  const {filteredBrands} = useBrandFilter();
  const channel = useChannels().findChannel(comment.channelId);
  const brand = filteredBrands.find(({id}) => id === channel?.brandId);
  const authorName =
    comment.author ||
    t('unnamedAuthor', {service: getServiceName(comment.network)});
  const context = [
    formatRelativeTime(comment.receivedAt),
    comment.postOpeningLine && t('quotedPost', {text: comment.postOpeningLine}),
  ];

  return (
    <Card role="article" className="gap-2.5">
      {brand && filteredBrands.length > 1 && (
        <AppText variant="captionStrong" color="textMuted" numberOfLines={1}>
          {brand.name}
        </AppText>
      )}
      <Pressable
        role="button"
        accessibilityHint={t('openPost')}
        onPress={() =>
          navigation.navigate('PostEditor', {postId: comment.postId})
        }
        className="-my-1 min-h-11 flex-row items-center gap-2.5 active:opacity-60">
        <NetworkIcon network={comment.network} />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {authorName}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {context.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Pressable>
      <AppText selectable>{comment.text}</AppText>
      {comment.status === 'new' ? (
        <ReplyComposer
          comment={comment}
          authorName={authorName}
          typedReplies={typedReplies}
          onFocus={() => onFocusReply(comment.id)}
        />
      ) : (
        <ClosedCommentFooter comment={comment} />
      )}
    </Card>
  );
};

export default React.memo(
  CommentCard,
  (previous, next) =>
    // A new comment shifts the pages, after which equal comments are no longer the same objects.
    shallowEqual({...previous, comment: null}, {...next, comment: null}) &&
    shallowEqual(previous.comment, next.comment),
);
