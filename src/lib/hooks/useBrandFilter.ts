import {useMemo} from 'react';
import type {Brand} from '../api/generatedApi';
import {brandFilterSelected} from '../store/preferencesSlice';
import {useBrands} from './useBrands';
import {useDevice} from './useDevice';
import {useAppDispatch, useAppSelector} from './useStore';

interface BrandFilter {
  /** Undefined selects all brands. */
  brandId: string | undefined;
  filteredBrands: Brand[];
  /** The zone that defines "today": the first filtered brand's, or else the device's. */
  timeZone: string;
  selectBrand: (brandId: string | undefined) => void;
}

/** The filter is shared by the tabs and survives a restart. */
export const useBrandFilter = (): BrandFilter => {
  const dispatch = useAppDispatch();
  const {localization} = useDevice();
  const {brands} = useBrands();
  const storedBrandId = useAppSelector(
    state => state.preferences.filteredBrandId,
  );

  return useMemo(() => {
    const selectedBrand = brands.find(brand => brand.id === storedBrandId);
    const filteredBrands = selectedBrand ? [selectedBrand] : brands;
    return {
      brandId: selectedBrand?.id,
      filteredBrands,
      timeZone: filteredBrands[0]?.timezone ?? localization.getTimeZone(),
      selectBrand: brandId => dispatch(brandFilterSelected(brandId ?? null)),
    };
  }, [brands, dispatch, localization, storedBrandId]);
};
