import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import Notice from '../ui/Notice';

const OfflineBanner: React.FC = () => {
  const {t} = useTranslation();
  return useIsOnline() ? null : (
    <Notice
      tone="warning"
      icon={faWifi}
      message={t('banners.offline')}
      className="mx-4 mb-2"
    />
  );
};

export default OfflineBanner;
