import type {PostSummary} from '../../lib/api/generatedApi';

export const POST_FILTER_NAMES = [
  'all',
  'waitingForMe',
  'withClient',
  'needsAttention',
] as const;

export type PostFilterName = (typeof POST_FILTER_NAMES)[number];

export const isApproved = ({status}: PostSummary): boolean =>
  ['approved', 'scheduled', 'published', 'failed'].includes(status);

/** True for the posts that the review flow steps through. */
export const needsDecision = (post: PostSummary): boolean =>
  post.status === 'draft' ||
  post.status === 'changes_requested' ||
  (post.isWaitingForMe && !post.needsReviewLink);

export const POST_FILTERS: Record<
  PostFilterName,
  (post: PostSummary) => boolean
> = {
  all: () => true,
  waitingForMe: post => post.isWaitingForMe,
  withClient: post => post.isWithClient,
  needsAttention: post =>
    post.status === 'failed' ||
    post.status === 'changes_requested' ||
    post.needsReviewLink ||
    (post.missingMedia !== null && !isApproved(post)),
};
