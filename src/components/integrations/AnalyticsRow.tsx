import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useConnectAnalyticsMutation,
  useDisconnectAnalyticsMutation,
  useListAnalyticsPropertiesMutation,
  useStartAnalyticsAuthorizationMutation,
  type AnalyticsConnection,
  type Brand,
} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import ConnectionMenu from './ConnectionMenu';
import {useTargetChoice} from './useTargetChoice';

interface AnalyticsRowProps {
  brand: Brand;
  connection: AnalyticsConnection | undefined;
}

const AnalyticsRow: React.FC<AnalyticsRowProps> = ({
  brand: {id: brandId, name: brandName, websiteUrl},
  connection,
}) => {
  const {t} = useTranslation(['stats', 'common']);
  const navigation = useAppNavigation();
  const {canManage} = useWorkspace();
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const [startAuthorization] = useStartAnalyticsAuthorizationMutation();
  const [listProperties] = useListAnalyticsPropertiesMutation();
  const [connectAnalytics] = useConnectAnalyticsMutation();
  const [disconnectAnalytics] = useDisconnectAnalyticsMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {isConnecting, startConnection, choiceSheet} = useTargetChoice({
    title: t('analytics.chooseProperty'),
    emptyMessage: t('analytics.noProperties'),
    startAuthorization: () => startAuthorization().unwrap(),
    listTargets: async resultId => {
      const {results} = await listProperties({
        authorizationResultRequest: {resultId},
      }).unwrap();
      return results.map(({id, name, accountName}) => ({
        value: id,
        label: name,
        description: accountName,
      }));
    },
  });

  const handleConnect = () =>
    startConnection((resultId, propertyId) =>
      connectAnalytics({
        brandId,
        analyticsChoiceRequest: {resultId, propertyId},
      }).unwrap(),
    );

  const describeProblem = ({status}: AnalyticsConnection) => {
    if (status !== 'connected') {
      return t(`analytics.problems.${status}`);
    }
    return websiteUrl ? null : t('analytics.problems.noWebsite');
  };

  const problem = connection && describeProblem(connection);
  return (
    <>
      {connection ? (
        <ListRow
          icon={faChartLine}
          title={brandName}
          subtitle={problem ?? connection.propertyName}
          subtitleColor={problem ? 'danger' : 'textMuted'}
          trailing={
            problem ? undefined : (
              <Badge
                tone="success"
                label={t('common:channelStatus.connected')}
              />
            )
          }
          onPress={canManage ? () => setIsMenuOpen(true) : undefined}
        />
      ) : (
        <ListRow
          icon={faChartLine}
          title={brandName}
          subtitle={t(
            canManage
              ? 'analytics.purpose'
              : 'common:channelStatus.disconnected',
          )}
          trailing={
            canManage && (
              <Button
                variant="link"
                isCompact
                label={t('connection.connect')}
                accessibilityLabel={t('analytics.connectBrand', {brandName})}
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
        title={`Google Analytics · ${brandName}`}
        actions={[
          {
            label: t('analytics.editWebsite'),
            icon: faGlobe,
            onPress: () => navigation.navigate('BrandForm', {brandId}),
          },
        ]}
        disconnectMessage={t('analytics.disconnectMessage')}
        onReconnect={handleConnect}
        onDisconnect={() =>
          disconnectAnalytics({brandId}).unwrap().catch(showError)
        }
        onClose={() => setIsMenuOpen(false)}
      />
      {choiceSheet}
    </>
  );
};

export default AnalyticsRow;
