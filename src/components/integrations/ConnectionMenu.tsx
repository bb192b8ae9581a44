import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faRotate} from '@fortawesome/free-solid-svg-icons/faRotate';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useCanWrite, useIsOnline} from '../../lib/hooks/useConnectivity';
import ActionSheet, {type SheetAction} from '../ui/ActionSheet';
import ConfirmDialog from '../ui/ConfirmDialog';

interface ConnectionMenuProps {
  isVisible: boolean;
  title: string;
  /** Listed before Reconnect and Disconnect. */
  actions?: readonly SheetAction[];
  disconnectMessage: string;
  onReconnect: () => void;
  onDisconnect: () => void;
  onClose: () => void;
}

const ConnectionMenu: React.FC<ConnectionMenuProps> = ({
  actions = [],
  disconnectMessage,
  onReconnect,
  onDisconnect,
  ...sheetProps
}) => {
  const {t} = useTranslation('stats');
  const canWrite = useCanWrite();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(() =>
    setIsConfirming(false),
  );

  return (
    <>
      <ActionSheet
        {...sheetProps}
        actions={[
          ...actions,
          {
            label: t('connection.reconnect'),
            icon: faRotate,
            isDisabled: !canWrite,
            onPress: onReconnect,
          },
          {
            label: t('connection.disconnect'),
            icon: faLinkSlash,
            isDestructive: true,
            isDisabled: !isOnline,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('connection.confirmDisconnect')}
        message={disconnectMessage}
        confirmLabel={t('connection.disconnect')}
        isDestructive
        onConfirm={() => closeAndRun(onDisconnect)}
        onCancel={() => setIsConfirming(false)}
        onHidden={handleHidden}
      />
    </>
  );
};

export default ConnectionMenu;
