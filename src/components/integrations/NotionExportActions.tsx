import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useRunNotionExportMutation,
  type NotionExport,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useDevice} from '../../lib/hooks/useDevice';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

interface NotionExportActionsProps {
  connection: NotionExport;
  onReconnect: () => void;
}

const NotionExportActions: React.FC<NotionExportActionsProps> = ({
  connection: {status, failureReason, databaseUrl},
  onReconnect,
}) => {
  const {t} = useTranslation(['reports', 'stats']);
  const {links} = useDevice();
  const {canManage} = useWorkspace();
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const [runExport, {isLoading}] = useRunNotionExportMutation();
  const needsConsent =
    failureReason === 'access_expired' || failureReason === 'page_missing';
  const reconnectAction = {
    label: t('stats:connection.reconnect'),
    isDisabled: !canWrite,
    onPress: onReconnect,
  };

  return (
    <View className="gap-2 px-3.5 pb-2 pt-1">
      {failureReason ? (
        <Notice
          tone="danger"
          message={t(`notion.failures.${failureReason}`)}
          action={needsConsent && canManage ? reconnectAction : undefined}
        />
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {databaseUrl ? (
          <Button
            variant="secondary"
            isCompact
            label={t('notion.open')}
            onPress={() => links.openUrl(databaseUrl).catch(showError)}
            className="grow"
          />
        ) : null}
        <Button
          variant="secondary"
          isCompact
          label={t('notion.export')}
          isDisabled={!canWrite}
          isLoading={isLoading || status === 'running' || status === 'waiting'}
          onPress={() => runExport().unwrap().catch(showError)}
          className="grow"
        />
      </View>
    </View>
  );
};

export default NotionExportActions;
