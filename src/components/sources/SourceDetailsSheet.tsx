import {faRotate} from '@fortawesome/free-solid-svg-icons/faRotate';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSyncSourceMutation, type Source} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import DisconnectSourceButton from './DisconnectSourceButton';
import SourceBrands from './SourceBrands';
import SourceStatusBadge from './SourceStatusBadge';
import StoredEvents from './StoredEvents';
import {useSourceLabels} from './useSourceLabels';

interface SourceDetailsSheetProps {
  source: Source;
  /** Called once the sheet has closed. */
  onReconnect: () => void;
  /** The sheet opens when it is mounted. Unmount it here. */
  onHidden: () => void;
}

const SourceDetailsSheet: React.FC<SourceDetailsSheetProps> = ({
  source,
  onReconnect,
  onHidden,
}) => {
  const {t} = useTranslation('connections');
  const {syncSummary} = useSourceLabels(source);
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const [syncSource, {isLoading}] = useSyncSourceMutation();
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(closeSheet);
  const isExpired = source.status === 'expired';

  const reconnectButton = source.isOwn && (
    <Button
      label={t('actions.reconnect')}
      variant={isExpired ? 'primary' : 'link'}
      isCompact={!isExpired}
      isDisabled={!canWrite}
      onPress={() => closeAndRun(onReconnect)}
    />
  );
  const footer = source.canManage && (
    <>
      {isExpired ? (
        reconnectButton
      ) : (
        <Button
          label={t('actions.syncNow')}
          icon={faRotate}
          isDisabled={!canWrite}
          isLoading={isLoading || source.isSyncing}
          onPress={() =>
            syncSource({sourceId: source.id}).unwrap().catch(showError)
          }
        />
      )}
      <View className="flex-row flex-wrap justify-evenly gap-x-4">
        {!isExpired && reconnectButton}
        <DisconnectSourceButton
          sourceId={source.id}
          onDisconnected={closeSheet}
        />
      </View>
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`providers.${source.provider}`)}
      footer={footer}
      onClose={closeSheet}
      onHidden={() => {
        onHidden();
        handleHidden();
      }}>
      <Card className="gap-2">
        <AppText variant="bodyStrong">{source.accountName}</AppText>
        <View className="flex-row flex-wrap items-center gap-2">
          <SourceStatusBadge source={source} />
          <AppText variant="caption" color="textMuted">
            {syncSummary}
          </AppText>
        </View>
        {!source.isOwn && (
          <AppText variant="caption" color="textMuted">
            {t('details.connectedBy', {name: source.connectedBy})}
          </AppText>
        )}
      </Card>
      {source.failureReason && (
        <Notice
          tone={source.status === 'connected' ? 'warning' : 'danger'}
          title={t('details.syncFailed')}
          message={t(`reasons.${source.failureReason}`)}
        />
      )}
      {source.isPartial && <Notice message={t('details.partial')} />}
      <SourceBrands source={source} />
      {source.isOwn && source.lastSyncAt !== null && (
        <StoredEvents source={source} />
      )}
    </BottomSheet>
  );
};

export default SourceDetailsSheet;
