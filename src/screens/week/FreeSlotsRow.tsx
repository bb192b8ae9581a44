import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button, {type ButtonProps} from '../../components/ui/Button';

interface FreeSlotsRowProps {
  slotCount: number;
  action: ButtonProps;
}

const FreeSlotsRow: React.FC<FreeSlotsRowProps> = ({slotCount, action}) => {
  const {t} = useTranslation('week');
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-3.5">
      <Button {...action} variant="link" isCompact />
      <AppText variant="caption" color="textMuted">
        {t('freeSlotCount', {count: slotCount})}
      </AppText>
    </View>
  );
};

export default FreeSlotsRow;
