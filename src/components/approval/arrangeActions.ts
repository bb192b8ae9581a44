import type {Member, Post} from '../../lib/api/generatedApi';

type AllowedAction = Post['allowedActions'][number];
export type BarAction = AllowedAction | 'add_text_card' | 'withdraw';

const PRIMARY_ORDER: AllowedAction[] = ['approve', 'submit'];
const SECONDARY_ORDER: AllowedAction[] = [
  'request_changes',
  'send_review_link',
  'submit',
];

/** A text card shows the opening line, so it needs a text. */
export const canAddTextCard = ({
  blockers,
  text,
}: Pick<Post, 'blockers' | 'text'>): boolean =>
  text.trim() !== '' && blockers.some(({code}) => code === 'needs_image');

/**
 * Orders the actions that the server allows. A sole approver has nobody to submit to, and a sole
 * member nobody to request changes from.
 */
export const arrangeActions = (
  post: Pick<Post, 'allowedActions' | 'blockers' | 'status' | 'text'>,
  memberRoles: readonly Member['role'][],
): {primaryAction?: BarAction; otherActions: BarAction[]} => {
  const approverCount = memberRoles.filter(role => role !== 'editor').length;
  const isSubmitRedundant =
    approverCount <= 1 &&
    post.status === 'draft' &&
    post.allowedActions.includes('approve');
  const isOffered = (action: AllowedAction) =>
    post.allowedActions.includes(action) &&
    !(action === 'submit' && isSubmitRedundant) &&
    !(action === 'send_review_link' && canAddTextCard(post));
  const primaryAction = canAddTextCard(post)
    ? 'add_text_card'
    : PRIMARY_ORDER.find(isOffered);
  return {
    primaryAction,
    otherActions: SECONDARY_ORDER.filter(
      action => isOffered(action) && action !== primaryAction,
    ).map(action =>
      action === 'request_changes' && memberRoles.length === 1
        ? 'withdraw'
        : action,
    ),
  };
};
