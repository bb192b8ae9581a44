import React from 'react';
import {useTranslation} from 'react-i18next';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useBrands} from '../../lib/hooks/useBrands';
import BrandPicker from './BrandPicker';

/** The control for `useBrandFilter`. A workspace with one brand shows none. */
const BrandFilter: React.FC = () => {
  const {t} = useTranslation();
  const {brands} = useBrands();
  const {brandId, selectBrand} = useBrandFilter();

  if (brands.length < 2) {
    return null;
  }
  return (
    <BrandPicker
      options={[
        {value: undefined, label: t('brandFilter.all')},
        ...brands.map(brand => ({value: brand.id, label: brand.name})),
      ]}
      value={brandId}
      onChange={selectBrand}
    />
  );
};

export default React.memo(BrandFilter);
