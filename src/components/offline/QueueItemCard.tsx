import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useDevice} from '../../lib/hooks/useDevice';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {QueueItem} from '../../lib/store/offlineRecords';
import {recordRemoved, recordSaved} from '../../lib/store/offlineSlice';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ConfirmDialog from '../ui/ConfirmDialog';
import Footnote from '../ui/Footnote';
import QueueItemStatus from './QueueItemStatus';

// More than four lines hold. An idea can have 200,000 characters, which are slow to lay out.
const EXCERPT_LENGTH = 400;

const getText = (item: QueueItem): string =>
  item.kind === 'postEdit' ? (item.edits?.text ?? item.base.text) : item.text;

interface QueueItemCardProps {
  item: QueueItem;
  /** Called for an edit with a conflict, which only the editor can resolve. */
  onOpenPost?: (item: QueueItem) => void;
}

const QueueItemCard: React.FC<QueueItemCardProps> = ({item, onOpenPost}) => {
  const {t} = useTranslation(['offline', 'common']);
  const dispatch = useAppDispatch();
  const {clipboard} = useDevice();
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const {workspace: openWorkspace} = useWorkspace();
  const {workspaces} = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(closeDialog);

  const text = getText(item);
  const fileCount = item.kind === 'idea' ? 0 : item.files.length;
  const hasConflict = item.error?.code === 'revision_conflict';
  const otherWorkspace = workspaces.find(
    ({id}) => id === item.workspaceId && id !== openWorkspace.id,
  );

  const handleCopy = () => {
    clipboard.copyText(text);
    showToast(t('copied'));
  };

  return (
    <Card className="gap-1.5 pb-1">
      <QueueItemStatus item={item} workspaceName={otherWorkspace?.name} />
      {text !== '' && (
        <AppText numberOfLines={4}>{text.slice(0, EXCERPT_LENGTH)}</AppText>
      )}
      {fileCount > 0 && (
        <Footnote icon={faImage}>{t('fileCount', {count: fileCount})}</Footnote>
      )}
      {item.error && (
        <AppText variant="note" color="textMuted">
          {hasConflict ? t('conflictReason') : getErrorMessage(item.error)}
        </AppText>
      )}
      <View className="flex-row flex-wrap items-center gap-x-5">
        {hasConflict && (
          <Button
            isCompact
            variant="link"
            label={t('compareTexts')}
            onPress={() => onOpenPost?.(item)}
          />
        )}
        {item.error && !hasConflict && (
          <Button
            isCompact
            variant="link"
            label={t('common:actions.retry')}
            onPress={() => dispatch(recordSaved({...item, error: null}))}
          />
        )}
        {text !== '' && (
          <Button
            isCompact
            variant="link"
            label={t('copy')}
            onPress={handleCopy}
          />
        )}
        <Button
          isCompact
          variant="dangerLink"
          label={t('common:actions.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('discarding.title')}
        message={t('discarding.message')}
        confirmLabel={t('common:actions.discard')}
        isDestructive
        onConfirm={() => closeAndRun(() => dispatch(recordRemoved(item.id)))}
        onCancel={closeDialog}
        onHidden={handleHidden}
      />
    </Card>
  );
};

export default React.memo(QueueItemCard);
