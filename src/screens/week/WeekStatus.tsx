import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import FreeSlotsRow from './FreeSlotsRow';
import GenerationFailure from './GenerationFailure';
import {isApproved} from './postFilters';
import ProgressCard from './ProgressCard';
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

  const approvedCount = posts.filter(isApproved).length;
  const openCount = posts.length - approvedCount;
  const failedPostCount = posts.filter(post => post.status === 'failed').length;
  const hasFreeSlots = freeSlots.length > 0;
  const failedJob = job && job.failedCount > 0 && hasFreeSlots ? job : null;
  const reviewAction = {
    label: t('summary.review'),
    onPress: () => navigation.navigate('ReviewFlow', {weekStart}),
  };

  return (
    <>
      {failedJob && <GenerationFailure job={failedJob} />}
      {posts.length > 0 && (
        <ProgressCard
          title={
            openCount > 0
              ? t('summary.open', {count: openCount})
              : t('summary.done')
          }
          caption={t('summary.progress', {
            approvedCount,
            postCount: posts.length,
          })}
          progress={approvedCount / posts.length}
          action={openCount > 0 ? reviewAction : undefined}>
          {failedPostCount > 0 && (
            <FailedPostsRow
              postCount={failedPostCount}
              onShow={onShowFailedPosts}
            />
          )}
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
