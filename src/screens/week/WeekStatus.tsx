import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import DuePostsRow from './DuePostsRow';
import FailedPostsRow from './FailedPostsRow';
import FreeSlotsRow from './FreeSlotsRow';
import GenerationFailure from './GenerationFailure';
import MissingImagesRow from './MissingImagesRow';
import {isApproved, needsDecision} from './postFilters';
import ProgressCard from './ProgressCard';
import UnsentPostsRow from './UnsentPostsRow';
import {useGenerateAction} from './useGenerateAction';
import type {WeekData} from './useWeekData';

interface WeekStatusProps {
  week: WeekData;
  onShowFailedPosts: () => void;
}

/** The card above the list, which says what the week needs next. */
const WeekStatus: React.FC<WeekStatusProps> = ({
  week: {overview, posts},
  onShowFailedPosts,
}) => {
  const {t} = useTranslation('week');
  const navigation = useAppNavigation();
  const {weekStart, job, freeSlots} = overview;
  const generateAction = useGenerateAction(weekStart);

  if (job?.status === 'running') {
    const {createdCount, failedCount, pendingSlots} = job;
    const count = createdCount + failedCount + pendingSlots.length;
    return (
      <ProgressCard
        title={t('generation.running')}
        caption={t('generation.progress', {count, createdCount})}
        progress={(createdCount + failedCount) / count}
      />
    );
  }

  const openPosts = posts.filter(post => !isApproved(post));
  const unsentPosts = openPosts.filter(post => post.needsReviewLink);
  const approvedCount = posts.length - openPosts.length;
  const decisionCount = openPosts.filter(needsDecision).length;
  const failedPostCount = posts.filter(post => post.status === 'failed').length;
  const hasFreeSlots = freeSlots.length > 0;
  const failedJob = job && job.failedCount > 0 && hasFreeSlots ? job : null;
  const reviewAction = {
    label: t('summary.review'),
    onPress: () => navigation.navigate('ReviewFlow', {weekStart}),
  };

  const getTitle = () => {
    if (decisionCount > 0) {
      return t('summary.open', {count: decisionCount});
    }
    return openPosts.length > 0
      ? t('summary.waiting', {count: openPosts.length})
      : t('summary.done');
  };

  return (
    <>
      {failedJob && <GenerationFailure job={failedJob} />}
      {posts.length > 0 && (
        <ProgressCard
          title={getTitle()}
          caption={t('summary.progress', {
            approvedCount,
            postCount: posts.length,
          })}
          progress={approvedCount / posts.length}
          action={decisionCount > 0 ? reviewAction : undefined}>
          {failedPostCount > 0 && (
            <FailedPostsRow
              postCount={failedPostCount}
              onShow={onShowFailedPosts}
            />
          )}
          <DuePostsRow posts={posts} />
          <MissingImagesRow
            posts={openPosts.filter(post => post.missingMedia === 'image')}
          />
          {unsentPosts.length > 0 && <UnsentPostsRow posts={unsentPosts} />}
          {hasFreeSlots && !failedJob && (
            <View className="border-t border-surface">
              <FreeSlotsRow
                slotCount={freeSlots.length}
                action={generateAction}
              />
            </View>
          )}
        </ProgressCard>
      )}
    </>
  );
};

export default WeekStatus;
