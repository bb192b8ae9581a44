import React from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {WEEKDAYS} from '../../lib/helpers/dates';
import {useFormatters} from '../../lib/hooks/useFormatters';
import AppText from '../ui/AppText';
import Field from '../ui/Field';
import type {BrandFieldProps} from './brandForm';

const PostingDaysField: React.FC<BrandFieldProps> = ({
  control,
  isDisabled = false,
}) => {
  const {t} = useTranslation('brands');
  const {formatWeekday} = useFormatters();
  const {field, fieldState} = useController({
    control,
    name: 'postingDays',
    rules: {validate: days => days.length > 0 || t('errors.no_posting_day')},
  });

  const toggleDay = (toggledDay: number) =>
    field.onChange(
      WEEKDAYS.filter(day =>
        day === toggledDay
          ? !field.value.includes(day)
          : field.value.includes(day),
      ),
    );

  return (
    <Field label={t('fields.postingDays')} error={fieldState.error?.message}>
      <View
        role="group"
        aria-label={t('fields.postingDays')}
        // Seven 44-point targets need part of the screen's padding on the narrowest phones.
        className={joinClasses(
          '-mx-2.5 flex-row min-[340px]:-mx-0.5',
          isDisabled && 'opacity-60',
        )}>
        {WEEKDAYS.map(day => {
          const isSelected = field.value.includes(day);
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day)}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => toggleDay(day)}
              className="flex-1 px-0.5 active:opacity-70">
              <View
                className={joinClasses(
                  'min-h-12 items-center justify-center rounded-control border',
                  isSelected
                    ? 'border-primary bg-primary'
                    : 'border-border bg-surface',
                )}>
                <AppText
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'text'}
                  numberOfLines={1}
                  adjustsFontSizeToFit>
                  {formatWeekday(day, 'short')}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
};

export default PostingDaysField;
