import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisconnectSourceMutation} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';

interface DisconnectSourceButtonProps {
  sourceId: string;
  /** Called once the confirmation has closed. */
  onDisconnected: () => void;
}

const DisconnectSourceButton: React.FC<DisconnectSourceButtonProps> = ({
  sourceId,
  onDisconnected,
}) => {
  const {t} = useTranslation('connections');
  const isOnline = useIsOnline();
  const {showError} = useToast();
  const [disconnectSource, {isLoading}] = useDisconnectSourceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(closeDialog);

  const handleConfirm = () =>
    disconnectSource({sourceId})
      .unwrap()
      .then(() => closeAndRun(onDisconnected), showError);

  return (
    <>
      <Button
        label={t('actions.disconnect')}
        variant="dangerLink"
        isCompact
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('disconnect.title')}
        message={t('disconnect.message')}
        confirmLabel={t('actions.disconnect')}
        isDestructive
        isLoading={isLoading}
        onConfirm={handleConfirm}
        onCancel={closeDialog}
        onHidden={handleHidden}
      />
    </>
  );
};

export default DisconnectSourceButton;
