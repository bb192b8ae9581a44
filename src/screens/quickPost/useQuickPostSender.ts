import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../lib/api/apiError';
import {
  useSendQuickPostMutation,
  type QuickPostRequest,
  type SentPost,
} from '../../lib/api/generatedApi';
import {useDevice} from '../../lib/hooks/useDevice';
import {useToast} from '../../lib/hooks/useToast';
import {useDeliveryWarning} from './useDeliveryWarning';
import type {QuickPostDraft} from './useQuickPostDraft';

export type Schedule = Pick<QuickPostRequest, 'timing' | 'scheduledAt'>;

interface QuickPostSender {
  isSending: boolean;
  /** Resolves to the confirmation to show, or to null after it has shown an error. */
  sendPost: (schedule: Schedule) => Promise<string | null>;
}

export const useQuickPostSender = ({
  content,
  selectedChannels,
  idempotencyKey,
  updateValues,
}: QuickPostDraft): QuickPostSender => {
  const {t} = useTranslation('media');
  const {generateId} = useDevice();
  const {showError} = useToast();
  const getDeliveryWarning = useDeliveryWarning();
  const [sendQuickPost, {isLoading}] = useSendQuickPostMutation();

  const getOutcome = (posts: SentPost[]) => {
    if (posts.some(post => post.status === 'in_review')) {
      return 'submitted';
    }
    if (posts.some(post => post.status === 'approved_1')) {
      return 'needsSecondApproval';
    }
    if (selectedChannels.some(getDeliveryWarning)) {
      return 'approved';
    }
    return posts[0].timeReason === 'immediate' ? 'publishing' : 'scheduled';
  };

  return {
    isSending: isLoading,
    sendPost: async schedule => {
      try {
        const {results} = await sendQuickPost({
          quickPostRequest: {...content, ...schedule, idempotencyKey},
        }).unwrap();
        return t(`quickPost.outcomes.${getOutcome(results)}`);
      } catch (error) {
        if (hasErrorCode(error, 'quick_post_already_sent')) {
          updateValues({idempotencyKey: generateId()});
        }
        showError(error);
        return null;
      }
    },
  };
};
