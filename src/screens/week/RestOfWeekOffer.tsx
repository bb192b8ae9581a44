import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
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
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Button
        variant="link"
        isCompact
        icon={faCalendarPlus}
        label={t('restOfWeek.action')}
        isDisabled={generateAction.isDisabled}
        onPress={handlePress}
      />
      <AppText variant="caption" color="textMuted">
        {t('restOfWeek.slotCount', {count: slotCount})}
      </AppText>
    </View>
  );
};

export default RestOfWeekOffer;
