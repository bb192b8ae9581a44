import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '../../components/ui/Chip';
import type {PostFilterName} from './postFilters';

interface ActiveFilterProps {
  filterName: PostFilterName;
  onRemove: () => void;
}

const ActiveFilter: React.FC<ActiveFilterProps> = ({filterName, onRemove}) => {
  const {t} = useTranslation('week');
  const label = t(`filters.${filterName}`);
  return (
    <View className="items-start">
      <Chip
        isSelected
        label={label}
        accessibilityLabel={t('filters.remove', {filterName: label})}
        trailingIcon={faXmark}
        onPress={onRemove}
      />
    </View>
  );
};

export default ActiveFilter;
