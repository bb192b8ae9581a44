import React from 'react';
import {Pressable, View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import AppText from './AppText';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>): React.ReactElement => (
  <View
    role="radiogroup"
    aria-label={label}
    className={joinClasses(
      'flex-row rounded-control bg-surface-muted',
      isDisabled && 'opacity-60',
    )}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Pressable
          key={String(option.value)}
          role="radio"
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onChange(option.value)}
          className="min-h-11 shrink grow p-[3px] active:opacity-70">
          <View
            className={joinClasses(
              'grow items-center justify-center rounded-[9px] border p-1',
              isSelected
                ? 'border-border bg-surface'
                : 'border-surface-muted bg-surface-muted',
            )}>
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textMuted'}
              className="text-center">
              {option.label}
            </AppText>
          </View>
        </Pressable>
      );
    })}
  </View>
);

export default SegmentedControl;
