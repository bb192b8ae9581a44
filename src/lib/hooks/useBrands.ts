import {useMemo} from 'react';
import {useListBrandsQuery, type Brand} from '../api/generatedApi';
import {selectData} from '../api/querySelectors';

interface Brands {
  /** The brands that are not archived. */
  brands: Brand[];
  archivedBrands: Brand[];
  /** Also finds an archived brand. */
  findBrand: (brandId: string | null | undefined) => Brand | undefined;
}

/** Every route renders after the brands have loaded. */
export const useBrands = (): Brands => {
  const {data} = useListBrandsQuery(undefined, {
    selectFromResult: selectData,
  });
  return useMemo(() => {
    const allBrands = data?.results ?? [];
    return {
      brands: allBrands.filter(brand => !brand.isArchived),
      archivedBrands: allBrands.filter(brand => brand.isArchived),
      findBrand: brandId => allBrands.find(brand => brand.id === brandId),
    };
  }, [data]);
};
