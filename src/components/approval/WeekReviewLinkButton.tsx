import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PostSummary} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import ActionSheet from '../ui/ActionSheet';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import {ACTION_ICONS} from './actionIcons';
import BatchReportSheet from './BatchReportSheet';
import {useBatchReview} from './useBatchReview';

// A post with an open change request reaches the client only when somebody picks that post.
const OMITTED_STATUSES: PostSummary['status'][] = [
  'changes_requested',
  'published',
  'failed',
];

interface WeekReviewLinkButtonProps {
  posts: readonly PostSummary[];
  /** Shows a short link button, for use inside a card. */
  isInline?: boolean;
}

/** Sends one brand's week to its client, and asks which brand when the week has several. */
const WeekReviewLinkButton: React.FC<WeekReviewLinkButtonProps> = ({
  posts,
  isInline = false,
}) => {
  const {t} = useTranslation('approval');
  const {brands} = useBrands();
  const {canApprove} = useWorkspace();
  const canWrite = useCanWrite();
  const {pendingAction, report, runAction, closeReport} = useBatchReview();
  const [isChoosingBrand, setIsChoosingBrand] = useState(false);

  const brandActions = brands.flatMap(brand => {
    const brandPosts = posts.filter(
      post =>
        post.brandId === brand.id && !OMITTED_STATUSES.includes(post.status),
    );
    if (brandPosts.length === 0) {
      return [];
    }
    return {
      label: brand.name,
      description: t('links.postCount', {count: brandPosts.length}),
      leading: <Avatar name={brand.name} color={brand.color} />,
      onPress: () => runAction('send_review_link', brandPosts),
    };
  });

  if (!canApprove || brandActions.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant={isInline ? 'link' : 'secondary'}
        isCompact={isInline}
        icon={isInline ? undefined : ACTION_ICONS.send_review_link}
        label={t(isInline ? 'actions.send_review_link' : 'links.sendWeek')}
        isDisabled={!canWrite}
        isLoading={pendingAction !== null}
        onPress={
          brandActions.length === 1
            ? brandActions[0].onPress
            : () => setIsChoosingBrand(true)
        }
      />
      <ActionSheet
        isVisible={isChoosingBrand}
        title={t('links.chooseBrand')}
        actions={brandActions}
        onClose={() => setIsChoosingBrand(false)}
      />
      {report && <BatchReportSheet report={report} onClosed={closeReport} />}
    </>
  );
};

export default WeekReviewLinkButton;
