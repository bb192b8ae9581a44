import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import React from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';
import {useGetWeekOverviewQuery} from '../../lib/api/generatedApi';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useGenerateAction} from './useGenerateAction';

interface RestOfWeekOfferProps {
  currentWeekStart: string;
  onShowWeek: (weekStart: string) => void;
}

const RestOfWeekOffer: React.FC<RestOfWeekOfferProps> = ({
  currentWeekStart,
  onShowWeek,
}) => {
  const {t} = useTranslation('week');
  const {brandId} = useBrandFilter();
  const {currentData: overview} = useGetWeekOverviewQuery({
    weekStart: currentWeekStart,
    brandId,
  });
  const generateAction = useGenerateAction(currentWeekStart);

  const slotCount = overview?.freeSlots.length ?? 0;
  if (slotCount === 0) {
    return null;
  }
  const handlePress = () => {
    generateAction.onPress();
    onShowWeek(currentWeekStart);
  };
  return (
    <Notice
      tone="neutral"
      icon={faCalendarPlus}
      message={t('restOfWeek.message', {count: slotCount})}
      action={{
        label: t('restOfWeek.action'),
        isDisabled: generateAction.isDisabled,
        onPress: handlePress,
      }}
    />
  );
};

export default RestOfWeekOffer;
