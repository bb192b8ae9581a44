import {useTranslation} from 'react-i18next';
import type {Post} from '../../lib/api/generatedApi';
import {useBlockerText} from '../../lib/hooks/useBlockerText';
import {useRuntime} from '../../lib/hooks/useRuntime';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {PendingApproval} from '../../lib/store/phoneSlice';
import {usePostReview} from '../approval/usePostReview';

/** Returns a function that approves an unchanged post once the user has confirmed their identity. */
export const useBiometricApproval = (): ((
  approval: PendingApproval,
) => Promise<void>) => {
  const {t} = useTranslation(['phone', 'common']);
  const {apiClient, device} = useRuntime();
  const {isReadOnly} = useWorkspace();
  const {showToast, showError} = useToast();
  const {approvePost} = usePostReview();
  const getBlockerText = useBlockerText();

  const findRefusal = (post: Post, expectedRevision: number): string | null => {
    if (isReadOnly) {
      return t('common:errors.plan_expired');
    }
    if (post.revision !== expectedRevision) {
      return t('approval.edited');
    }
    if (post.blockers.length > 0) {
      return getBlockerText(post.blockers[0], post.network);
    }
    return post.allowedActions.includes('approve')
      ? null
      : t('approval.notNeeded');
  };

  return async ({postId, revision}) => {
    // Bypasses the cache, which can hold an older revision.
    const {data: post, error} = await apiClient.sendRequest<Post>({
      url: `/posts/${postId}`,
    });
    if (error) {
      showError(error);
      return;
    }
    const refusal = findRefusal(post, revision);
    if (refusal !== null) {
      showToast(refusal, {isError: true});
      return;
    }
    const outcome = await device.biometrics.confirmIdentity({
      prompt: t('approval.prompt', {brand: post.brandName}),
      cancel: t('common:actions.cancel'),
      usePasscode: t('approval.usePasscode'),
    });
    if (outcome === 'confirmed') {
      await approvePost(post);
    } else if (outcome !== 'cancelled') {
      showToast(t(`approval.${outcome}`), {isError: true});
    }
  };
};
