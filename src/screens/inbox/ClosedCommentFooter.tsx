import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Footnote from '../../components/ui/Footnote';
import {
  useRestoreInboxCommentMutation,
  type InboxComment,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';

interface ClosedCommentFooterProps {
  comment: InboxComment;
}

const ClosedCommentFooter: React.FC<ClosedCommentFooterProps> = ({comment}) => {
  const {t} = useTranslation('inbox');
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const [restoreComment, {isLoading}] = useRestoreInboxCommentMutation();

  return comment.status === 'replied' ? (
    <View className="gap-0.5 rounded-control bg-surface-muted px-3 py-2.5">
      <Footnote icon={faCheck} color="success">
        {t('sent')}
      </Footnote>
      <AppText selectable>{comment.suggestedReply}</AppText>
    </View>
  ) : (
    <Button
      variant="secondary"
      isCompact
      label={t('restore')}
      isDisabled={!canWrite}
      isLoading={isLoading}
      onPress={() =>
        restoreComment({commentId: comment.id}).unwrap().catch(showError)
      }
    />
  );
};

export default ClosedCommentFooter;
