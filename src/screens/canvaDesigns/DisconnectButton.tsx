import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import IconButton from '../../components/ui/IconButton';
import {useDisconnectDesignToolMutation} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';

const DisconnectButton: React.FC = () => {
  const {t} = useTranslation('media');
  const isOnline = useIsOnline();
  const {showError} = useToast();
  const [disconnectDesignTool, {isLoading}] = useDisconnectDesignToolMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(() =>
    setIsConfirming(false),
  );

  return (
    <>
      <IconButton
        icon={faLinkSlash}
        label={t('canva.disconnect.label')}
        isDisabled={!isOnline || isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('canva.disconnect.title')}
        message={t('canva.disconnect.message')}
        confirmLabel={t('canva.disconnect.confirm')}
        isDestructive
        onConfirm={() =>
          closeAndRun(() => disconnectDesignTool().unwrap().catch(showError))
        }
        onCancel={() => setIsConfirming(false)}
        onHidden={handleHidden}
      />
    </>
  );
};

export default DisconnectButton;
