import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import PostSource from '../../components/posts/PostSource';
import Button from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import {
  useDismissPostMaterialMutation,
  type Post,
} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useToast} from '../../lib/hooks/useToast';

interface SourceRowProps {
  post: Post;
  isDisabled: boolean;
  onDeleted: () => void;
}

const SourceRow: React.FC<SourceRowProps> = ({post, isDisabled, onDeleted}) => {
  const {t} = useTranslation('editor');
  const {showError} = useToast();
  const [dismissPostMaterial, {isLoading}] = useDismissPostMaterialMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(closeDialog);
  const isDismissable =
    post.isEditable && (post.sourceIdeaId ?? post.sourceEventId) !== null;

  if (post.materialKind === 'manual') {
    return null;
  }

  const handleDismiss = () =>
    dismissPostMaterial({postId: post.id}).unwrap().then(onDeleted, showError);

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <PostSource post={post} numberOfLines={3} />
      </View>
      {isDismissable && (
        <Button
          isCompact
          variant="link"
          label={t('source.dismiss')}
          isDisabled={isDisabled}
          isLoading={isLoading}
          onPress={() => setIsDialogVisible(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('source.dismissTitle')}
        message={t('source.dismissMessage')}
        confirmLabel={t('source.dismiss')}
        isDestructive
        onConfirm={() => closeAndRun(handleDismiss)}
        onCancel={closeDialog}
        onHidden={handleHidden}
      />
    </View>
  );
};

export default SourceRow;
