import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import React from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/ui/Card';
import {useGetWeekOverviewQuery} from '../../lib/api/generatedApi';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import FreeSlotsRow from './FreeSlotsRow';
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
    <Card hasPadding={false}>
      <FreeSlotsRow
        slotCount={slotCount}
        action={{
          ...generateAction,
          icon: faCalendarPlus,
          label: t('fillRestOfWeek'),
          onPress: handlePress,
        }}
      />
    </Card>
  );
};

export default RestOfWeekOffer;
