import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useAutosaveState} from '../../lib/hooks/usePostAutosave';
import type {PostAutosave} from '../../lib/services/PostAutosave';

interface LeaveGuardProps {
  autosave: PostAutosave;
  isUploading: boolean;
  /** Once true, the screen closes without saving. */
  isPostDeleted: boolean;
}

/** Saves before the screen closes, and asks only when that is not possible. */
const LeaveGuard: React.FC<LeaveGuardProps> = ({
  autosave,
  isUploading,
  isPostDeleted,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSaved = useAutosaveState(autosave, state => state.isSaved);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const closeDialog = () => setBlockedAction(null);
  const {closeAndRun, handleHidden} = useActionAfterClose(closeDialog);

  usePreventRemove(
    (!isSaved || isUploading) && !isPostDeleted,
    async ({data}) => {
      if (!isUploading && (await autosave.saveEdits())) {
        navigation.dispatch(data.action);
      } else {
        setBlockedAction(data.action);
      }
    },
  );

  useEffect(() => {
    if (isPostDeleted) {
      navigation.goBack();
    }
  }, [isPostDeleted, navigation]);

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discard.keepEditing')}
      isDestructive
      onConfirm={() =>
        closeAndRun(() => blockedAction && navigation.dispatch(blockedAction))
      }
      onCancel={closeDialog}
      onHidden={handleHidden}
    />
  );
};

export default LeaveGuard;
