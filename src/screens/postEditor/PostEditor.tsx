import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ApprovalBar from '../../components/approval/ApprovalBar';
import ChangeRequestNotice from '../../components/approval/ChangeRequestNotice';
import ReviewThread from '../../components/approval/ReviewThread';
import DiscardGuard from '../../components/layout/DiscardGuard';
import StackScreen from '../../components/layout/StackScreen';
import MaskedSourceNote from '../../components/masking/MaskedSourceNote';
import MediaStrip from '../../components/media/MediaStrip';
import PublishStatus from '../../components/publishing/PublishStatus';
import Card from '../../components/ui/Card';
import Footnote from '../../components/ui/Footnote';
import IconButton from '../../components/ui/IconButton';
import {
  useUndoPostRevisionMutation,
  type Post,
} from '../../lib/api/generatedApi';
import {useMediaEditor} from '../../lib/hooks/useMediaEditor';
import {
  useAutosaveState,
  usePostAutosave,
} from '../../lib/hooks/usePostAutosave';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import ChannelHeader from './ChannelHeader';
import ConflictChoice from './ConflictChoice';
import OpeningLinePicker from './OpeningLinePicker';
import PostChecks from './PostChecks';
import PostMenu from './PostMenu';
import PostOptions from './PostOptions';
import PostTextInput from './PostTextInput';
import RewriteBar from './RewriteBar';
import SaveErrorNotice from './SaveErrorNotice';
import SourceRow from './SourceRow';
import TextCounter from './TextCounter';
import TimeRow from './TimeRow';
import TimeSheet from './TimeSheet';
import {usePostActions} from './usePostActions';

interface PostEditorProps {
  post: Post;
}

const PostEditor: React.FC<PostEditorProps> = ({post}) => {
  const {t} = useTranslation(['editor', 'common']);
  const {showToast} = useToast();
  const {isReadOnly} = useWorkspace();
  const autosave = usePostAutosave(post);
  const actions = usePostActions(post, autosave);
  const mediaEditor = useMediaEditor({
    media: useAutosaveState(autosave, state => state.media),
    onChange: media => autosave.editContent({media}),
    files: useAutosaveState(autosave, state => state.files),
    onFilesChange: autosave.setFiles,
    brandId: post.brandId,
    text: post.text,
  });
  const [undoPostRevision] = useUndoPostRevisionMutation();
  const [isTimeSheetVisible, setIsTimeSheetVisible] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const isContentLocked = !post.isEditable || isReadOnly || actions.isBusy;

  const openTimeSheet = () => setIsTimeSheetVisible(true);

  const handleDeleted = () => {
    autosave.discardEdits();
    setIsDeleted(true);
  };

  const handleUndo = () =>
    actions.changePost(({id, revision}) =>
      undoPostRevision({
        postId: id,
        baseRevisionRequest: {baseRevision: revision},
      }),
    );

  const prepareReviewAction = async () => {
    if (actions.isBusy || mediaEditor.isBusy) {
      showToast(t('stillChanging'));
      return null;
    }
    return actions.prepareAction();
  };

  return (
    <StackScreen
      title={post.isEditable ? t('title') : t('publishedTitle')}
      headerRight={
        <>
          {post.isEditable && (
            <IconButton
              icon={faRotateLeft}
              label={t('common:actions.undo')}
              isDisabled={actions.isDisabled || !post.canUndo}
              onPress={handleUndo}
            />
          )}
          <PostMenu
            post={post}
            autosave={autosave}
            actions={actions}
            onDeleted={handleDeleted}
          />
        </>
      }
      footer={
        post.allowedActions.length > 0 && (
          <ApprovalBar post={post} onBeforeAction={prepareReviewAction} />
        )
      }>
      <PublishStatus
        post={post}
        onBeforeAction={prepareReviewAction}
        onReschedule={openTimeSheet}
      />
      <ChangeRequestNotice post={post} />
      <Card className="gap-2 pb-2.5">
        <ChannelHeader post={post} actions={actions} />
        <PostTextInput autosave={autosave} isEditable={!isContentLocked} />
        <MediaStrip
          editor={mediaEditor}
          isCompact
          isDisabled={isContentLocked}
          trailing={
            post.isEditable && (
              <TextCounter autosave={autosave} maxLength={post.maxTextLength} />
            )
          }
        />
      </Card>
      <SaveErrorNotice autosave={autosave} />
      <ConflictChoice autosave={autosave} />
      {post.isEditable && (
        <>
          {post.status !== 'draft' && (
            <Footnote icon={faCircleInfo}>{t('editResetsApproval')}</Footnote>
          )}
          <PostChecks post={post} actions={actions} mediaEditor={mediaEditor} />
          <RewriteBar actions={actions} />
          <PostOptions
            post={post}
            autosave={autosave}
            isDisabled={isContentLocked}
          />
          <OpeningLinePicker post={post} actions={actions} />
        </>
      )}
      <TimeRow
        post={post}
        onPress={actions.isDisabled ? undefined : openTimeSheet}
      />
      <SourceRow
        post={post}
        isDisabled={actions.isDisabled}
        onDeleted={handleDeleted}
      />
      <MaskedSourceNote post={post} />
      <ReviewThread post={post} />
      <TimeSheet
        isVisible={isTimeSheetVisible}
        post={post}
        actions={actions}
        onClose={() => setIsTimeSheetVisible(false)}
      />
      <DiscardGuard
        hasChanges={mediaEditor.isCreatingTextCard}
        isFinished={isDeleted}
      />
    </StackScreen>
  );
};

export default PostEditor;
