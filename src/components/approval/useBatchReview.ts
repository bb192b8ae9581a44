import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useApprovePostsMutation,
  useCreateReviewLinkMutation,
  useSubmitPostsMutation,
  type CreatedReviewLink,
  type PostSummary,
  type ReviewBatch,
} from '../../lib/api/generatedApi';
import {useToast} from '../../lib/hooks/useToast';
import {useShareReviewLink} from './useShareReviewLink';

export type BatchPost = Pick<
  PostSummary,
  'id' | 'revision' | 'brandId' | 'network' | 'excerpt'
>;
export type BatchAction = 'approve' | 'submit' | 'send_review_link';

export interface BatchReport
  extends ReviewBatch, Partial<Pick<CreatedReviewLink, 'link'>> {
  action: BatchAction;
  posts: readonly BatchPost[];
}

interface BatchReview {
  pendingAction: BatchAction | null;
  /** Set when a post was refused or moved. BatchReportSheet shows it and calls `closeReport`. */
  report: BatchReport | null;
  runAction: (
    action: BatchAction,
    posts: readonly BatchPost[],
  ) => Promise<void>;
  closeReport: () => void;
}

/** `onDone` is called once the user has seen the outcome. */
export const useBatchReview = (
  onDone?: (report: BatchReport) => void,
): BatchReview => {
  const {t} = useTranslation('approval');
  const {showToast, showError} = useToast();
  const shareReviewLink = useShareReviewLink();
  const [pendingAction, setPendingAction] = useState<BatchAction | null>(null);
  const [report, setReport] = useState<BatchReport | null>(null);
  const [approvePosts] = useApprovePostsMutation();
  const [submitPosts] = useSubmitPostsMutation();
  const [createReviewLink] = useCreateReviewLinkMutation();
  const mutations = {
    approve: approvePosts,
    submit: submitPosts,
    send_review_link: createReviewLink,
  };

  const presentReport = async (newReport: BatchReport) => {
    const {action, posts, results, refusals, link} = newReport;
    if (refusals.length > 0 || results.some(result => result.isMoved)) {
      setReport(newReport);
      return;
    }
    if (link) {
      await shareReviewLink({
        url: link.url,
        brandId: posts[0].brandId,
        postCount: results.length,
      });
    } else {
      showToast(t(`batch.done.${action}`, {count: results.length}));
    }
    onDone?.(newReport);
  };

  return {
    pendingAction,
    report,
    runAction: async (action, posts) => {
      setPendingAction(action);
      try {
        const references = posts.map(({id, revision}) => ({id, revision}));
        const batch = await mutations[action]({
          revisionReferenceListRequest: {posts: references},
        }).unwrap();
        await presentReport({...batch, action, posts});
      } catch (error) {
        showError(error);
      } finally {
        setPendingAction(null);
      }
    },
    closeReport: () => {
      setReport(null);
      if (report) {
        onDone?.(report);
      }
    },
  };
};
