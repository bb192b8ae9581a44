import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '../ui/Chip';
import FilterChips from '../ui/FilterChips';
import OptionSheet from '../ui/OptionSheet';

// More chips would need several swipes, and the selected one could be off screen.
const MAX_CHIP_COUNT = 4;

interface BrandPickerProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of chips, or for many `options` a single chip that opens a sheet. */
const BrandPicker = <Value,>({
  options,
  value,
  onChange,
}: BrandPickerProps<Value>): React.ReactElement => {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('brandFilter.label');

  if (options.length <= MAX_CHIP_COUNT) {
    return (
      <FilterChips
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  const valueLabel =
    options.find(option => option.value === value)?.label ??
    t('actions.choose');
  return (
    <View className="items-start">
      <Chip
        label={valueLabel}
        accessibilityLabel={`${label}: ${valueLabel}`}
        isSelected={value !== undefined}
        trailingIcon={faChevronDown}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
};

export default BrandPicker;
