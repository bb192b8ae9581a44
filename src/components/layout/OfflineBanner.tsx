import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useKeyboardHeight} from '../../lib/hooks/useKeyboardHeight';
import Notice from '../ui/Notice';

const OfflineBanner: React.FC = () => {
  const {t} = useTranslation();
  // On a small phone, the banner and the keyboard together leave no room for the field.
  const isKeyboardVisible = useKeyboardHeight() > 0;
  return useIsOnline() || isKeyboardVisible ? null : (
    <Notice
      tone="warning"
      icon={faWifi}
      message={t('banners.offline')}
      className="mx-4 mb-2"
    />
  );
};

export default OfflineBanner;
