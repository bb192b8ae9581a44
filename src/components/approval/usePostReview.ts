import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../lib/api/apiError';
import {
  api,
  useApprovePostMutation,
  useAttachTextCardMutation,
  useRequestChangesMutation,
  useSubmitPostMutation,
  useWithdrawPostMutation,
  type ReviewQueueItem,
  type ReviewResult,
} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';

type ReviewedPost = Pick<
  ReviewQueueItem,
  'id' | 'revision' | 'brandId' | 'timezone'
>;
type PostOperation =
  'approve' | 'submit' | 'request_changes' | 'withdraw' | 'add_text_card';

interface PostReview {
  pendingOperation: PostOperation | null;
  approvePost: (post: ReviewedPost) => Promise<boolean>;
  submitPost: (post: ReviewedPost) => Promise<boolean>;
  requestChanges: (post: ReviewedPost, comment: string) => Promise<boolean>;
  withdrawPost: (post: ReviewedPost) => Promise<boolean>;
  addTextCard: (post: ReviewedPost) => Promise<boolean>;
}

/** Each function reports its outcome in a toast and resolves to whether it succeeded. */
export const usePostReview = (): PostReview => {
  const {t} = useTranslation('approval');
  const dispatch = useAppDispatch();
  const {showToast, showError} = useToast();
  const {formatDateTime} = useFormatters();
  const {findBrand} = useBrands();
  const [pendingOperation, setPendingOperation] =
    useState<PostOperation | null>(null);
  const [approvePost] = useApprovePostMutation();
  const [submitPost] = useSubmitPostMutation();
  const [requestChanges] = useRequestChangesMutation();
  const [withdrawPost] = useWithdrawPostMutation();
  const [attachTextCard] = useAttachTextCardMutation();

  const runOperation = async (
    operation: PostOperation,
    sendRequest: () => Promise<unknown>,
  ) => {
    setPendingOperation(operation);
    try {
      await sendRequest();
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'revision_conflict')) {
        showToast(t('refusals.revision_conflict'), {isError: true});
      } else {
        showError(error);
      }
      return false;
    } finally {
      setPendingOperation(null);
    }
  };

  const describeApproval = (
    post: ReviewedPost,
    result: ReviewResult,
  ): string => {
    if (result.status === 'approved_1') {
      const needsClient = findBrand(post.brandId)?.requiresClientApproval;
      return t(
        needsClient ? 'toasts.needsClient' : 'toasts.needsSecondApproval',
      );
    }
    const time = formatDateTime(result.scheduledAt, post.timezone);
    return t(result.isMoved ? 'toasts.approvedAndMoved' : 'toasts.approved', {
      time,
    });
  };

  return {
    pendingOperation,
    approvePost: post =>
      runOperation('approve', async () => {
        const result = await approvePost({
          postId: post.id,
          reviewedRevisionRequest: {revision: post.revision},
        }).unwrap();
        showToast(describeApproval(post, result));
      }),
    submitPost: ({id, revision}) =>
      runOperation('submit', async () => {
        await submitPost({
          postId: id,
          reviewedRevisionRequest: {revision},
        }).unwrap();
        showToast(t('toasts.submitted'));
      }),
    requestChanges: ({id, revision}, comment) =>
      runOperation('request_changes', async () => {
        await requestChanges({
          postId: id,
          changeRequestRequest: {revision, comment},
        }).unwrap();
        showToast(t('toasts.changesRequested'));
      }),
    withdrawPost: ({id, revision}) =>
      runOperation('withdraw', async () => {
        await withdrawPost({
          postId: id,
          reviewedRevisionRequest: {revision},
        }).unwrap();
        showToast(t('toasts.withdrawn'));
      }),
    addTextCard: ({id, revision}) =>
      runOperation('add_text_card', async () => {
        await attachTextCard({
          postId: id,
          postTextCardRequest: {revision},
        }).unwrap();
        // Stays pending until the refetched post shows the card, so it cannot be added twice.
        await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
      }),
  };
};
