import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSetHomeCityMutation, type City} from '../../lib/api/generatedApi';
import {useToast} from '../../lib/hooks/useToast';
import CitySheet from './CitySheet';
import {useSavedToast} from './useSavedToast';

interface HomeCitySheetProps {
  isVisible: boolean;
  onClose: () => void;
}

const HomeCitySheet: React.FC<HomeCitySheetProps> = props => {
  const {t} = useTranslation('calendar');
  const {showError} = useToast();
  const showSavedToast = useSavedToast();
  const [setHomeCity] = useSetHomeCityMutation();

  const handleSelect = (city: City) =>
    setHomeCity({homeCityRequest: {cityId: city.id}})
      .unwrap()
      .then(showSavedToast, showError);

  return (
    <CitySheet title={t('home.question')} onSelect={handleSelect} {...props} />
  );
};

export default HomeCitySheet;
