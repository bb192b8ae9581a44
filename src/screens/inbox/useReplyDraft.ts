import {useCallback, useEffect, useState} from 'react';
import {hasErrorCode} from '../../lib/api/apiError';
import {
  useSaveReplyDraftMutation,
  type InboxComment,
} from '../../lib/api/generatedApi';

const AUTOSAVE_DELAY_MS = 1500;

/** Typed replies by comment id. They outlive their cards, which the list unmounts while scrolling. */
export type TypedReplies = Map<string, string>;

interface ReplyDraft {
  text: string;
  /** Set while the typed text could not be saved. */
  saveError: unknown;
  setText: (text: string) => void;
  saveText: () => void;
}

/** Shows the server's draft until the user types, and again once the server has that text. */
export const useReplyDraft = (
  {id: commentId, suggestedReply}: InboxComment,
  typedReplies: TypedReplies,
  canSave: boolean,
): ReplyDraft => {
  const [saveReplyDraft, {error}] = useSaveReplyDraftMutation();
  const [typedText, setTypedText] = useState(typedReplies.get(commentId));
  const text = typedText ?? suggestedReply;
  const isUnsaved = text !== suggestedReply;

  useEffect(() => {
    if (typedReplies.get(commentId) === suggestedReply) {
      typedReplies.delete(commentId);
      setTypedText(undefined);
    }
  }, [commentId, suggestedReply, typedReplies]);

  const saveText = useCallback(() => {
    if (isUnsaved && canSave) {
      saveReplyDraft({commentId, replyDraftRequest: {text}});
    }
  }, [canSave, commentId, isUnsaved, saveReplyDraft, text]);

  useEffect(() => {
    const timer = setTimeout(saveText, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveText]);

  const isSuperseded = hasErrorCode(
    error,
    'reply_in_progress',
    'comment_closed',
  );
  return {
    text,
    saveError: isUnsaved && !isSuperseded ? error : undefined,
    saveText,
    setText: newText => {
      typedReplies.set(commentId, newText);
      setTypedText(newText);
    },
  };
};
