import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import React from 'react';
import {useTranslation} from 'react-i18next';
import WeekReviewLinkButton from '../../components/approval/WeekReviewLinkButton';
import OfferRow from '../../components/posts/OfferRow';
import type {PostSummary} from '../../lib/api/generatedApi';

interface UnsentPostsRowProps {
  /** The posts that need a review link. */
  posts: readonly PostSummary[];
}

const UnsentPostsRow: React.FC<UnsentPostsRowProps> = ({posts}) => {
  const {t} = useTranslation('week');
  return (
    <OfferRow
      icon={faLink}
      message={t('summary.unsent', {count: posts.length})}
      borderClass="border-surface">
      <WeekReviewLinkButton posts={posts} isInline />
    </OfferRow>
  );
};

export default UnsentPostsRow;
