import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionSheet from '../../components/ui/ActionSheet';
import BottomSheet from '../../components/ui/BottomSheet';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import IconButton from '../../components/ui/IconButton';
import {
  useDeletePostMutation,
  useDuplicatePostMutation,
  type Post,
} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useChannels} from '../../lib/hooks/useChannels';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useDevice} from '../../lib/hooks/useDevice';
import {useToast} from '../../lib/hooks/useToast';
import type {PostAutosave} from '../../lib/services/PostAutosave';
import ChannelSheet from './ChannelSheet';
import FoldPreview from './FoldPreview';
import type {PostActions} from './usePostActions';

interface PostMenuProps {
  post: Post;
  autosave: PostAutosave;
  actions: PostActions;
  onDeleted: () => void;
}

const PostMenu: React.FC<PostMenuProps> = ({
  post,
  autosave,
  actions,
  onDeleted,
}) => {
  const {t} = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const {clipboard} = useDevice();
  const {showError, showToast} = useToast();
  const canWrite = useCanWrite();
  const {channels} = useChannels(post.brandId);
  const [deletePost] = useDeletePostMutation();
  const [duplicatePost] = useDuplicatePostMutation();
  const [overlay, setOverlay] = useState<
    'menu' | 'preview' | 'duplicate' | 'delete' | null
  >(null);
  const closeOverlay = () => setOverlay(null);
  const {closeAndRun, handleHidden} = useActionAfterClose(closeOverlay);
  const otherChannels = channels.filter(
    channel => channel.id !== post.channelId,
  );

  const handleOpen = () => {
    autosave.flushEdits();
    setOverlay('menu');
  };

  const handleCopy = () => {
    clipboard.copyText(autosave.getState().text);
    showToast(t('menu.copied'));
  };

  const handleDuplicate = async (channelId: string) => {
    if ((await actions.prepareAction()) === null) {
      return;
    }
    try {
      const duplicate = await duplicatePost({
        postId: post.id,
        duplicateRequest: {channelId},
      }).unwrap();
      showToast(t('menu.duplicated'));
      navigation.replace('PostEditor', {postId: duplicate.id});
    } catch (error) {
      showError(error);
    }
  };

  const handleDelete = () =>
    deletePost({postId: post.id}).unwrap().then(onDeleted, showError);

  return (
    <>
      <IconButton
        icon={faEllipsis}
        label={t('common:actions.more')}
        isDisabled={actions.isBusy}
        onPress={handleOpen}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={t('common:actions.more')}
        onClose={closeOverlay}
        actions={[
          {
            label: t('preview.title'),
            icon: faEye,
            onPress: () => setOverlay('preview'),
          },
          {label: t('menu.copy'), icon: faCopy, onPress: handleCopy},
          {
            label: t('menu.duplicate'),
            description:
              otherChannels.length === 0 ? t('menu.noOtherChannel') : undefined,
            icon: faClone,
            isDisabled: !canWrite || otherChannels.length === 0,
            onPress: () => setOverlay('duplicate'),
          },
          {
            label: t('menu.delete'),
            icon: faTrashCan,
            isDestructive: true,
            isDisabled: !canWrite,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <BottomSheet
        isVisible={overlay === 'preview'}
        title={t('preview.title')}
        onClose={closeOverlay}>
        <FoldPreview post={post} />
      </BottomSheet>
      <ChannelSheet
        isVisible={overlay === 'duplicate'}
        title={t('menu.duplicate')}
        channels={otherChannels}
        onSelect={handleDuplicate}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        title={t('deletion.title')}
        message={
          post.status === 'published'
            ? t('deletion.publishedMessage')
            : t('deletion.message')
        }
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={() => closeAndRun(handleDelete)}
        onCancel={closeOverlay}
        onHidden={handleHidden}
      />
    </>
  );
};

export default PostMenu;
