import React, {useMemo} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useGetBrandOptionsQuery} from '../../lib/api/generatedApi';
import {getTimeZoneCity} from '../../lib/helpers/dates';
import {moment} from '../../lib/helpers/moment';
import {useDevice} from '../../lib/hooks/useDevice';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import SelectField from '../ui/SelectField';
import type {BrandFieldProps} from './brandForm';

// Omits legacy names such as EST5EDT, and Etc/GMT+1, whose sign is inverted.
const LISTED_ZONE_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;

const TimeZoneField: React.FC<BrandFieldProps> = ({control, isDisabled}) => {
  const {t} = useTranslation('brands');
  const getErrorMessage = useErrorMessage();
  const deviceTimeZone = useDevice().localization.getTimeZone();
  const {data, error} = useGetBrandOptionsQuery();
  const {field} = useController({control, name: 'timezone'});

  const options = useMemo(() => {
    // A zone has to be known to both the server and the app's bundled zone data.
    const bundledNames = new Set(moment.tz.names());
    const listedNames = (data?.timeZones ?? [])
      .map(zone => zone.name)
      .filter(name => LISTED_ZONE_PATTERN.test(name) && bundledNames.has(name));
    const countryNames = new Map(
      data?.holidayCountries.map(({code, name}) => [code, name]),
    );
    const countryNamesByZone = new Map(
      data?.timeZones.map(({name, holidayCountry}) => [
        name,
        countryNames.get(holidayCountry),
      ]),
    );
    return [...new Set([field.value, deviceTimeZone, ...listedNames])].map(
      name => ({
        value: name,
        label: getTimeZoneCity(name),
        description: [countryNamesByZone.get(name), name]
          .filter(Boolean)
          .join(' · '),
      }),
    );
  }, [data, deviceTimeZone, field.value]);

  return (
    <SelectField
      label={t('fields.timezone')}
      options={options}
      value={field.value}
      onChange={field.onChange}
      hint={error && !data ? getErrorMessage(error) : undefined}
      isDisabled={isDisabled}
    />
  );
};

export default TimeZoneField;
