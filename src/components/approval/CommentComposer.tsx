import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAddReviewCommentMutation} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import DiscardGuard from '../layout/DiscardGuard';
import Checkbox from '../ui/Checkbox';
import IconButton from '../ui/IconButton';
import TextField from '../ui/TextField';

interface CommentComposerProps {
  postId: string;
}

const CommentComposer: React.FC<CommentComposerProps> = ({postId}) => {
  const {t} = useTranslation('approval');
  const {canApprove, isReadOnly} = useWorkspace();
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const [addComment, {isLoading}] = useAddReviewCommentMutation();
  const [text, setText] = useState('');
  const [isShared, setIsShared] = useState(false);
  const hasText = text.trim() !== '';
  const label = t(
    isShared ? 'thread.sharedPlaceholder' : 'thread.internalPlaceholder',
  );

  const handleSend = async () => {
    try {
      await addComment({
        postId,
        newReviewCommentRequest: {text, isInternal: !isShared},
      }).unwrap();
      setText(currentText => (currentText === text ? '' : currentText));
      setIsShared(false);
    } catch (error) {
      showError(error);
    }
  };

  return (
    <View>
      <View className="flex-row items-end gap-2 rounded-card border border-border bg-surface p-1 pl-3.5">
        <TextField
          variant="plain"
          label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
          editable={!isReadOnly}
          maxLength={LIMITS.NewReviewCommentRequest.text.maxLength}
          multiline
          className="flex-1"
          inputClassName="py-3"
        />
        <IconButton
          icon={faArrowUp}
          variant="subtle"
          label={t('thread.send')}
          isDisabled={!canWrite || !hasText || isLoading}
          onPress={handleSend}
        />
      </View>
      {canApprove && (hasText || isShared) && (
        <Checkbox
          label={t('thread.showToClient')}
          isChecked={isShared}
          onChange={setIsShared}
        />
      )}
      {hasText && <DiscardGuard hasChanges />}
    </View>
  );
};

export default CommentComposer;
