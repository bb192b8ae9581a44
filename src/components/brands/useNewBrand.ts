import {useState} from 'react';
import {
  useCreateBrandMutation,
  useGetBrandOptionsQuery,
  useUpdateBrandMutation,
  type Brand,
} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useDevice} from '../../lib/hooks/useDevice';
import {useLanguage} from '../../lib/hooks/useLanguage';
import {
  buildDefaultValues,
  buildNewBrandRequest,
  convertToFormValues,
  type BrandFormValues,
} from './brandForm';

export interface NewBrand {
  /** Undefined before the first save. */
  brand: Brand | undefined;
  defaultValues: BrandFormValues;
  /** The first call creates the brand. Later calls update it, so that a retry makes no duplicate. */
  saveBrand: (values: BrandFormValues) => Promise<Brand>;
}

export const useNewBrand = (): NewBrand => {
  const language = useLanguage();
  const {localization} = useDevice();
  const {brands} = useBrands();
  const {data: options} = useGetBrandOptionsQuery();
  const [createBrand] = useCreateBrandMutation();
  const [updateBrand] = useUpdateBrandMutation();
  const [brand, setBrand] = useState<Brand>();

  const saveBrand = async (values: BrandFormValues) => {
    const request = {
      ...buildNewBrandRequest(values),
      holidayCountry: options?.timeZones.find(
        zone => zone.name === values.timezone,
      )?.holidayCountry,
    };
    const result = brand
      ? updateBrand({brandId: brand.id, patchedBrandSettingsRequest: request})
      : createBrand({newBrandRequest: request});
    const savedBrand = await result.unwrap();
    setBrand(savedBrand);
    return savedBrand;
  };

  return {
    brand,
    defaultValues: brand
      ? convertToFormValues(brand)
      : buildDefaultValues(language, localization.getTimeZone(), brands.length),
    saveBrand,
  };
};
