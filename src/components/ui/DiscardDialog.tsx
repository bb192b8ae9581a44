import React from 'react';
import {useTranslation} from 'react-i18next';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import ConfirmDialog from './ConfirmDialog';

interface DiscardDialogProps {
  isVisible: boolean;
  /** Called once the dialog has closed. */
  onDiscard: () => void;
  onClose: () => void;
}

const DiscardDialog: React.FC<DiscardDialogProps> = ({
  isVisible,
  onDiscard,
  onClose,
}) => {
  const {t} = useTranslation();
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discard.keepEditing')}
      isDestructive
      onConfirm={() => closeAndRun(onDiscard)}
      onCancel={onClose}
      onHidden={handleHidden}
    />
  );
};

export default DiscardDialog;
