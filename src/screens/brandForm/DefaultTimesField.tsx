import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import React from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BRAND_LIMITS,
  type BrandFieldProps,
} from '../../components/brands/brandForm';
import Button from '../../components/ui/Button';
import Field from '../../components/ui/Field';
import IconButton from '../../components/ui/IconButton';
import {useDateTimePicker} from '../../lib/hooks/useDateTimePicker';

const SUGGESTED_TIME = '12:00';

const DefaultTimesField: React.FC<BrandFieldProps> = ({
  control,
  isDisabled = false,
}) => {
  const {t} = useTranslation('brands');
  const {pickTime} = useDateTimePicker();
  const {field} = useController({control, name: 'defaultTimes'});
  const times = field.value;

  const listOtherTimes = (excludedTime?: string) =>
    times.filter(time => time !== excludedTime);

  const handlePickTime = async (replacedTime?: string) => {
    const pickedTime = await pickTime({value: replacedTime ?? SUGGESTED_TIME});
    if (pickedTime) {
      field.onChange(
        [...new Set([...listOtherTimes(replacedTime), pickedTime])].sort(),
      );
    }
  };

  return (
    <Field label={t('fields.defaultTimes')} hint={t('fields.defaultTimesHint')}>
      <View className="flex-row flex-wrap gap-2">
        {times.map(time => (
          <View
            key={time}
            className="flex-row items-center rounded-control border border-border bg-surface">
            <Button
              variant="link"
              label={time}
              accessibilityLabel={t('fields.changeTime', {time})}
              isDisabled={isDisabled}
              onPress={() => handlePickTime(time)}
              className="px-4"
            />
            {times.length > 1 && !isDisabled && (
              <IconButton
                icon={faXmark}
                iconSize={13}
                variant="muted"
                label={t('fields.removeTime', {time})}
                onPress={() => field.onChange(listOtherTimes(time))}
                className="-ml-3"
              />
            )}
          </View>
        ))}
        {times.length < BRAND_LIMITS.defaultTimes.maxItems && !isDisabled && (
          <Button
            variant="link"
            isCompact
            icon={faPlus}
            label={t('fields.addTime')}
            onPress={handlePickTime}
            className="px-2"
          />
        )}
      </View>
    </Field>
  );
};

export default DefaultTimesField;
