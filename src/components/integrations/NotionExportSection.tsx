import {faTableList} from '@fortawesome/free-solid-svg-icons/faTableList';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useConnectNotionExportMutation,
  useDisconnectNotionExportMutation,
  useGetNotionExportQuery,
  useListNotionPagesMutation,
  useStartNotionExportAuthorizationMutation,
  type NotionExport,
} from '../../lib/api/generatedApi';
import {
  useCanWrite,
  useFallbackPollingInterval,
} from '../../lib/hooks/useConnectivity';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import ConnectionMenu from './ConnectionMenu';
import NotionExportActions from './NotionExportActions';
import {useTargetChoice} from './useTargetChoice';

const POLLING_INTERVAL_MS = 5000;

const NotionExportSection: React.FC = () => {
  const {t} = useTranslation(['reports', 'stats', 'common']);
  const {canManage} = useWorkspace();
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const {formatRelativeTime} = useFormatters();
  const pollingInterval = useFallbackPollingInterval(POLLING_INTERVAL_MS);
  const {data} = useGetNotionExportQuery(undefined, {pollingInterval});
  const [startAuthorization] = useStartNotionExportAuthorizationMutation();
  const [listPages] = useListNotionPagesMutation();
  const [connectExport] = useConnectNotionExportMutation();
  const [disconnectExport] = useDisconnectNotionExportMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {isConnecting, startConnection, choiceSheet} = useTargetChoice({
    title: t('notion.choosePage'),
    emptyMessage: t('notion.noPages'),
    startAuthorization: () => startAuthorization().unwrap(),
    listTargets: async resultId => {
      const {results} = await listPages({
        authorizationResultRequest: {resultId},
      }).unwrap();
      return results.map(({id, title}) => ({
        value: id,
        label: title || t('notion.untitledPage'),
      }));
    },
  });
  if (!data?.isAvailable) {
    return null;
  }

  const {connection} = data;
  const handleConnect = () =>
    startConnection((resultId, pageId) =>
      connectExport({notionPageChoiceRequest: {resultId, pageId}}).unwrap(),
    );
  const describeExport = ({status, exportedAt, rowCount}: NotionExport) => {
    if (status === 'running' || status === 'waiting') {
      return t(`notion.${status}`);
    }
    return exportedAt
      ? t('notion.exported', {
          count: rowCount,
          time: formatRelativeTime(exportedAt),
        })
      : t('notion.neverExported');
  };

  return (
    <ListSection title={t('notion.title')} footnote={t('notion.footnote')}>
      {connection ? (
        <>
          <ListRow
            icon={faTableList}
            title={t('notion.calendar')}
            subtitle={describeExport(connection)}
            onPress={canManage ? () => setIsMenuOpen(true) : undefined}
          />
          <NotionExportActions
            connection={connection}
            onReconnect={handleConnect}
          />
        </>
      ) : (
        <ListRow
          icon={faTableList}
          title={t('notion.calendar')}
          subtitle={t(
            canManage ? 'notion.purpose' : 'common:channelStatus.disconnected',
          )}
          trailing={
            canManage && (
              <Button
                variant="link"
                isCompact
                label={t('stats:connection.connect')}
                accessibilityLabel={t('notion.connect')}
                isDisabled={!canWrite}
                isLoading={isConnecting}
                onPress={handleConnect}
              />
            )
          }
        />
      )}
      <ConnectionMenu
        isVisible={isMenuOpen}
        title={connection?.pageTitle || t('notion.title')}
        disconnectMessage={t('notion.disconnectMessage')}
        onReconnect={handleConnect}
        onDisconnect={() => disconnectExport().unwrap().catch(showError)}
        onClose={() => setIsMenuOpen(false)}
      />
      {choiceSheet}
    </ListSection>
  );
};

export default NotionExportSection;
