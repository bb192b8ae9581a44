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
    (post.missingMedia !== null && !isApproved(post)),
};
