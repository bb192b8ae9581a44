import {useTranslation} from 'react-i18next';
import {
  useDismissInboxCommentMutation,
  useRestoreInboxCommentMutation,
  useSendReplyMutation,
  useSuggestReplyMutation,
  type InboxComment,
} from '../../lib/api/generatedApi';
import {useToast} from '../../lib/hooks/useToast';

interface CommentActions {
  /** Stays true after a successful send, until the refetched list drops the card. */
  isSending: boolean;
  sendError: unknown;
  sendText: (text: string) => void;
  dismissComment: () => void;
  requestSuggestion: () => void;
}

export const useCommentActions = ({
  id: commentId,
  isUnconfirmed,
}: InboxComment): CommentActions => {
  const {t} = useTranslation('inbox');
  const {showError, showToast} = useToast();
  const [sendReply, {isLoading, isSuccess, error}] = useSendReplyMutation();
  const [dismissComment] = useDismissInboxCommentMutation();
  const [restoreComment] = useRestoreInboxCommentMutation();
  const [suggestReply] = useSuggestReplyMutation();

  const handleUndo = () =>
    restoreComment({commentId}).unwrap().catch(showError);

  return {
    isSending: isLoading || isSuccess,
    sendError: error,
    sendText: async text => {
      const result = await sendReply({
        commentId,
        replyRequest: {text, isResendConfirmed: isUnconfirmed},
      });
      if (!result.error) {
        showToast(t('sent'));
      }
    },
    dismissComment: () =>
      dismissComment({commentId})
        .unwrap()
        .then(() => showToast(t('dismissed'), {onUndo: handleUndo}), showError),
    requestSuggestion: () =>
      suggestReply({commentId}).unwrap().catch(showError),
  };
};
