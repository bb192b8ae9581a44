import React from 'react';
import {ScrollView, View} from 'react-native';
import Chip from './Chip';

interface FilterChipsProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly {value: Value; label: string; leading?: React.ReactNode}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice row. It scrolls to the screen's edges, through its parent's 16-point padding. */
const FilterChips = <Value,>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): React.ReactElement => (
  <View role="radiogroup" aria-label={label} className="-mx-4">
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4">
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  </View>
);

export default FilterChips;
