import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import ConfirmDialog from '../ui/ConfirmDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Once true, the screen closes without a question. Set it after a successful save. */
  isFinished?: boolean;
  onDiscard?: () => void;
}

/** Asks before the back button, Android back or an iOS swipe discards unsaved input. */
const DiscardGuard: React.FC<DiscardGuardProps> = ({
  hasChanges,
  isFinished = false,
  onDiscard,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const closeDialog = () => setBlockedAction(null);
  const {closeAndRun, handleHidden} = useActionAfterClose(closeDialog);

  usePreventRemove(hasChanges && !isFinished, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const discardChanges = () => {
    if (blockedAction) {
      onDiscard?.();
      navigation.dispatch(blockedAction);
    }
  };

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discard.keepEditing')}
      isDestructive
      onConfirm={() => closeAndRun(discardChanges)}
      onCancel={closeDialog}
      onHidden={handleHidden}
    />
  );
};

export default DiscardGuard;
