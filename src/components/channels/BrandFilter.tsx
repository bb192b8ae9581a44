import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useBrands} from '../../lib/hooks/useBrands';
import Chip from '../ui/Chip';
import FilterChips from '../ui/FilterChips';
import OptionSheet from '../ui/OptionSheet';

// More brands would need several swipes, and the selected one could be off screen.
const MAX_CHIP_BRAND_COUNT = 3;

/** The control for `useBrandFilter`. A workspace with one brand shows none. */
const BrandFilter: React.FC = () => {
  const {t} = useTranslation();
  const {brands, findBrand} = useBrands();
  const {brandId, selectBrand} = useBrandFilter();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('brandFilter.label');
  const options = [
    {value: undefined, label: t('brandFilter.all')},
    ...brands.map(brand => ({value: brand.id, label: brand.name})),
  ];

  if (brands.length < 2) {
    return null;
  }
  if (brands.length <= MAX_CHIP_BRAND_COUNT) {
    return (
      <FilterChips
        label={label}
        options={options}
        value={brandId}
        onChange={selectBrand}
      />
    );
  }
  const selectedName = findBrand(brandId)?.name ?? t('brandFilter.all');
  return (
    <View className="items-start">
      <Chip
        label={selectedName}
        accessibilityLabel={`${label}: ${selectedName}`}
        isSelected={brandId !== undefined}
        trailingIcon={faChevronDown}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={label}
        options={options}
        value={brandId}
        onSelect={selectBrand}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
};

export default React.memo(BrandFilter);
