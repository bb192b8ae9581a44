import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import React from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useChannels} from '../../lib/hooks/useChannels';

const NoResults: React.FC = () => {
  const {t} = useTranslation('stats');
  const navigation = useAppNavigation();
  const {channels} = useChannels();

  return channels.some(channel => channel.status === 'connected') ? (
    <EmptyState
      icon={faChartLine}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.planWeek'),
        onPress: () =>
          navigation.navigate('Tabs', {screen: 'Week'}, {pop: true}),
      }}
    />
  ) : (
    <EmptyState
      icon={faChartLine}
      title={t('empty.unconnectedTitle')}
      message={t('empty.unconnectedMessage')}
      action={{
        label: t('empty.connect'),
        onPress: () => navigation.navigate('Connections'),
      }}
    />
  );
};

export default NoResults;
