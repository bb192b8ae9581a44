import React, {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import BatchReportSheet from '../../components/approval/BatchReportSheet';
import {useBatchReview} from '../../components/approval/useBatchReview';
import StackScreen from '../../components/layout/StackScreen';
import Button from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import {useGetReviewQueueQuery} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {StackRouteProps} from '../../types/navigation';
import ReviewFooter from './ReviewFooter';
import ReviewStep from './ReviewStep';
import ReviewSummary from './ReviewSummary';
import {useReviewProgress} from './useReviewProgress';

const ReviewFlowScreen: React.FC<StackRouteProps<'ReviewFlow'>> = ({
  route,
  navigation,
}) => {
  const {t} = useTranslation('approval');
  const {brandId} = useBrandFilter();
  const canWrite = useCanWrite();
  const action = useWorkspace().canApprove ? 'approve' : 'submit';
  const query = useGetReviewQueueQuery({
    weekStart: route.params.weekStart,
    brandId,
  });
  const progress = useReviewProgress(query.currentData?.results ?? []);
  const batch = useBatchReview(({results}) => progress.completePosts(results));
  const [isConfirming, setIsConfirming] = useState(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(() =>
    setIsConfirming(false),
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const {remainingPosts} = progress;
  const post = remainingPosts.at(0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [post?.id]);

  const runBatch = () =>
    batch.runAction(
      action,
      remainingPosts.map(remainingPost => ({
        ...remainingPost,
        excerpt: remainingPost.text,
      })),
    );

  return (
    <StackScreen
      title={t('flow.title')}
      scrollViewRef={scrollViewRef}
      headerRight={
        remainingPosts.length > 1 && (
          <Button
            variant="link"
            isCompact
            label={t(`flow.all.${action}`)}
            isDisabled={!canWrite}
            isLoading={batch.pendingAction !== null}
            onPress={() => setIsConfirming(true)}
            className="pr-3"
          />
        )
      }
      footer={
        post && (
          <ReviewFooter
            post={post}
            action={action}
            isDisabled={!canWrite || batch.pendingAction !== null}
            onComplete={() => progress.completePosts([post])}
            onSkip={() => progress.skipPost(post)}
          />
        )
      }>
      <QueryView query={query} skeleton={<Skeleton count={1} />}>
        {() =>
          post ? (
            <ReviewStep
              key={post.id}
              post={post}
              position={progress.position}
              totalCount={progress.totalCount}
              onChangesRequested={() => progress.completePosts([post])}
            />
          ) : (
            <ReviewSummary
              skippedCount={progress.skippedCount}
              onReviewSkipped={progress.restoreSkippedPosts}
              onClose={navigation.goBack}
            />
          )
        }
      </QueryView>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`flow.confirmTitle.${action}`, {count: remainingPosts.length})}
        message={t(`flow.confirmMessage.${action}`)}
        confirmLabel={t(`flow.all.${action}`)}
        onConfirm={() => closeAndRun(runBatch)}
        onCancel={() => setIsConfirming(false)}
        onHidden={handleHidden}
      />
      {batch.report && (
        <BatchReportSheet report={batch.report} onClosed={batch.closeReport} />
      )}
    </StackScreen>
  );
};

export default ReviewFlowScreen;
