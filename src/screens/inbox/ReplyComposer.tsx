import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faReply} from '@fortawesome/free-solid-svg-icons/faReply';
import {faUserCheck} from '@fortawesome/free-solid-svg-icons/faUserCheck';
import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Footnote from '../../components/ui/Footnote';
import Icon from '../../components/ui/Icon';
import Notice from '../../components/ui/Notice';
import TextField from '../../components/ui/TextField';
import {hasErrorCode} from '../../lib/api/apiError';
import type {InboxComment} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import UnconfirmedNotice from './UnconfirmedNotice';
import {useCommentActions} from './useCommentActions';
import {useReplyDraft, type TypedReplies} from './useReplyDraft';

interface ReplyComposerProps {
  comment: InboxComment;
  authorName: string;
  typedReplies: TypedReplies;
  onFocus: () => void;
}

const ReplyComposer: React.FC<ReplyComposerProps> = ({
  comment,
  authorName,
  typedReplies,
  onFocus,
}) => {
  const {t} = useTranslation('inbox');
  const {canApprove} = useWorkspace();
  const canWrite = useCanWrite();
  const getErrorMessage = useErrorMessage();
  const {isSending, sendError, sendText, dismissComment, requestSuggestion} =
    useCommentActions(comment);
  const {text, saveError, setText, saveText} = useReplyDraft(
    comment,
    typedReplies,
    canWrite && !isSending,
  );

  const draftState =
    text === comment.suggestedReply ? comment.draftState : 'edited';
  const isFromAi = draftState === 'pending' || draftState === 'suggested';
  const canSuggest = draftState === 'missing' || draftState === 'failed';
  const error = hasErrorCode(sendError, 'reply_outcome_unknown')
    ? undefined
    : (sendError ?? saveError);

  return (
    <>
      <View className="gap-0.5 rounded-control bg-surface-muted px-3 py-2.5">
        <View className="flex-row items-center gap-1.5">
          <Icon
            icon={isFromAi ? faWandMagicSparkles : faReply}
            size={11}
            color="primary"
          />
          <AppText variant="captionStrong" color="primary" className="flex-1">
            {t(`draftStates.${draftState}`)}
          </AppText>
          {canSuggest && (
            <Button
              variant="link"
              isCompact
              label={t('suggest')}
              isDisabled={!canWrite}
              onPress={requestSuggestion}
              className="-my-3.5"
            />
          )}
        </View>
        <TextField
          variant="plain"
          label={t('replyTo', {authorName})}
          placeholder={t('placeholder')}
          multiline
          scrollEnabled={false}
          maxLength={LIMITS.ReplyDraftRequest.text.maxLength}
          editable={!isSending}
          value={text}
          onChangeText={setText}
          onFocus={onFocus}
          onBlur={saveText}
        />
      </View>
      {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
      {comment.isUnconfirmed && <UnconfirmedNotice postUrl={comment.postUrl} />}
      {!canApprove && <Footnote icon={faUserCheck}>{t('editorNote')}</Footnote>}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          isCompact
          label={t('dismiss')}
          isDisabled={!canWrite || isSending}
          onPress={dismissComment}
          className="flex-1"
        />
        {canApprove && (
          <Button
            isCompact
            icon={faPaperPlane}
            label={t(comment.isUnconfirmed ? 'sendAgain' : 'send')}
            isDisabled={!canWrite || text.trim() === ''}
            isLoading={isSending}
            onPress={() => sendText(text)}
            className="flex-1"
          />
        )}
      </View>
    </>
  );
};

export default ReplyComposer;
