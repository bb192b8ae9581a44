import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useDisconnectChannelMutation,
  useRemoveChannelMutation,
  type ChannelConnection,
} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useCanWrite, useIsOnline} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import NetworkIcon from '../channels/NetworkIcon';
import BottomSheet from '../ui/BottomSheet';
import ConfirmDialog from '../ui/ConfirmDialog';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import Notice from '../ui/Notice';
import {useChannelSummary} from './useChannelSummary';

type Removal = 'disconnect' | 'remove';

interface ChannelDetailsSheetProps {
  isVisible: boolean;
  channel: ChannelConnection;
  canConnect: boolean;
  onConnect: () => void;
  onClose: () => void;
}

const ChannelDetailsSheet: React.FC<ChannelDetailsSheetProps> = ({
  isVisible,
  channel,
  canConnect,
  onConnect,
  onClose,
}) => {
  const {t} = useTranslation('publishing');
  const {showToast, showError} = useToast();
  const {canManage} = useWorkspace();
  const isOnline = useIsOnline();
  const canWrite = useCanWrite();
  const {getChannelName, getNetworkLabel} = useChannelLabels();
  const summary = useChannelSummary(channel);
  const [disconnectChannel] = useDisconnectChannelMutation();
  const [removeChannel] = useRemoveChannelMutation();
  const [removal, setRemoval] = useState<Removal>('disconnect');
  const [isConfirming, setIsConfirming] = useState(false);
  const sheet = useActionAfterClose(onClose);
  const dialog = useActionAfterClose(() => setIsConfirming(false));
  const name = getChannelName(channel);
  const isDisconnected = channel.status === 'disconnected';

  const confirmRemoval = (nextRemoval: Removal) =>
    sheet.closeAndRun(() => {
      setRemoval(nextRemoval);
      setIsConfirming(true);
    });

  const applyRemoval = () => {
    const sendRequest =
      removal === 'remove' ? removeChannel : disconnectChannel;
    sendRequest({channelId: channel.id})
      .unwrap()
      .then(() => showToast(t(`${removal}.done`)), showError);
  };

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={`${channel.brandName} · ${getNetworkLabel(channel.network)}`}
        onClose={onClose}
        onHidden={sheet.handleHidden}>
        <ListSection footnote={t(`channels.explanations.${channel.status}`)}>
          <ListRow
            title={name}
            subtitle={summary.text}
            subtitleColor={summary.color}
            leading={<NetworkIcon network={channel.network} />}
          />
        </ListSection>
        {canManage ? (
          <ListSection>
            {canConnect && (
              <ListRow
                title={t(
                  isDisconnected ? 'actions.connect' : 'actions.reconnect',
                )}
                icon={isDisconnected ? faLink : faArrowsRotate}
                trailing={null}
                isDisabled={!canWrite}
                onPress={() => sheet.closeAndRun(onConnect)}
              />
            )}
            {!isDisconnected && (
              <ListRow
                title={t('disconnect.action')}
                icon={faLinkSlash}
                trailing={null}
                isDisabled={!isOnline}
                onPress={() => confirmRemoval('disconnect')}
              />
            )}
            <ListRow
              title={t('remove.action')}
              icon={faTrashCan}
              trailing={null}
              isDestructive
              isDisabled={!canWrite}
              onPress={() => confirmRemoval('remove')}
            />
          </ListSection>
        ) : (
          <Notice message={t('channels.managersOnly')} />
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`${removal}.title`, {name})}
        message={t(`${removal}.message`)}
        confirmLabel={t(`${removal}.action`)}
        isDestructive
        onConfirm={() => dialog.closeAndRun(applyRemoval)}
        onCancel={() => setIsConfirming(false)}
        onHidden={dialog.handleHidden}
      />
    </>
  );
};

export default ChannelDetailsSheet;
