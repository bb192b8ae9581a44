import {skipToken} from '@reduxjs/toolkit/query';
import React, {useMemo} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {BrandFieldProps} from '../../components/brands/brandForm';
import SelectField from '../../components/ui/SelectField';
import {
  useGetBrandOptionsQuery,
  useListHolidayRegionsQuery,
  type Region,
} from '../../lib/api/generatedApi';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useLanguage} from '../../lib/hooks/useLanguage';

const useSortedOptions = (regions: Region[] | undefined) => {
  const language = useLanguage();
  return useMemo(() => {
    const {compare} = new Intl.Collator(language);
    return (regions ?? [])
      .map(({code, name}) => ({value: code, label: name}))
      .sort((first, second) => compare(first.label, second.label));
  }, [language, regions]);
};

const HolidayFields: React.FC<BrandFieldProps> = ({control, isDisabled}) => {
  const {t} = useTranslation('brands');
  const getErrorMessage = useErrorMessage();
  const {field: country} = useController({control, name: 'holidayCountry'});
  const {field: region} = useController({control, name: 'holidayRegion'});
  const {data: brandOptions} = useGetBrandOptionsQuery();
  const regionsQuery = useListHolidayRegionsQuery(
    country.value ? {country: country.value} : skipToken,
  );
  const countryOptions = useSortedOptions(brandOptions?.holidayCountries);
  const regionOptions = useSortedOptions(regionsQuery.currentData?.results);

  const handleChangeCountry = (code: string) => {
    if (code !== country.value) {
      country.onChange(code);
      region.onChange('');
    }
  };

  return (
    <>
      <SelectField
        label={t('fields.holidayCountry')}
        options={[
          {value: '', label: t('fields.noHolidays')},
          ...countryOptions,
        ]}
        value={country.value}
        placeholder={country.value}
        hint={
          regionsQuery.error
            ? getErrorMessage(regionsQuery.error)
            : t('fields.holidayCountryHint')
        }
        onChange={handleChangeCountry}
        isDisabled={isDisabled}
      />
      {regionOptions.length > 0 && (
        <SelectField
          label={t('fields.holidayRegion')}
          options={[
            {value: '', label: t('fields.nationalHolidays')},
            ...regionOptions,
          ]}
          value={region.value}
          onChange={region.onChange}
          isDisabled={isDisabled}
        />
      )}
    </>
  );
};

export default HolidayFields;
