import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import React from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useChannels} from '../../lib/hooks/useChannels';
import {useWorkspace} from '../../lib/hooks/useWorkspace';

const UnconnectedChannelsNotice: React.FC = () => {
  const {t} = useTranslation(['approval', 'publishing']);
  const navigation = useAppNavigation();
  const {canManage} = useWorkspace();
  const {channels} = useChannels(useBrandFilter().brandId);
  const count = channels.filter(({status}) => status === 'disconnected').length;

  if (!canManage || count === 0) {
    return null;
  }
  return (
    <Notice
      icon={faBell}
      message={t('flow.unconnected', {count})}
      action={{
        label: t('publishing:actions.connect'),
        onPress: () => navigation.navigate('Connections'),
      }}
    />
  );
};

export default UnconnectedChannelsNotice;
