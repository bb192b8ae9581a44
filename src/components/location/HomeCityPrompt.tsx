import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetLocationSettingsQuery} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import Notice from '../ui/Notice';
import HomeCitySheet from './HomeCitySheet';

/** Asks for the home city, without which no travel is inferred. Renders nothing once it is set. */
const HomeCityPrompt: React.FC = () => {
  const {t} = useTranslation('calendar');
  const canWrite = useCanWrite();
  const {data: settings} = useGetLocationSettingsQuery();
  const [isChoosing, setIsChoosing] = useState(false);

  if (settings === undefined || settings.homeCity) {
    return null;
  }
  return (
    <>
      <Notice
        tone="travel"
        icon={faHouse}
        title={t('home.question')}
        message={t('home.reason')}
        action={{
          label: t('home.choose'),
          isDisabled: !canWrite,
          onPress: () => setIsChoosing(true),
        }}
      />
      <HomeCitySheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

export default HomeCityPrompt;
