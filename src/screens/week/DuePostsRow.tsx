import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import React from 'react';
import {useTranslation} from 'react-i18next';
import OfferRow from '../../components/posts/OfferRow';
import Button from '../../components/ui/Button';
import type {PostSummary} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useChannels} from '../../lib/hooks/useChannels';

interface DuePostsRowProps {
  posts: readonly PostSummary[];
}

/** Leads to the approved posts that are due on a channel without a connection. */
const DuePostsRow: React.FC<DuePostsRowProps> = ({posts}) => {
  const {t} = useTranslation('week');
  const navigation = useAppNavigation();
  const {findChannel} = useChannels();
  const duePosts = posts.filter(
    post =>
      post.status === 'approved' &&
      Date.parse(post.scheduledAt) <= Date.now() &&
      findChannel(post.channelId)?.status === 'disconnected',
  );

  if (duePosts.length === 0) {
    return null;
  }
  return (
    <OfferRow
      icon={faBell}
      message={t('summary.due', {count: duePosts.length})}
      borderClass="border-surface">
      <Button
        variant="link"
        isCompact
        label={t('summary.openDue')}
        onPress={() =>
          navigation.navigate('PostEditor', {postId: duePosts[0].id})
        }
      />
    </OfferRow>
  );
};

export default DuePostsRow;
