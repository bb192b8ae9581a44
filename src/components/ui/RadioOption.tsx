import React from 'react';
import {Pressable, View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import AppText from './AppText';

interface RadioOptionProps {
  label: string;
  description?: string;
  leading?: React.ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

const RadioOption: React.FC<RadioOptionProps> = ({
  label,
  description,
  leading,
  isSelected,
  isDisabled = false,
  onPress,
}) => (
  <Pressable
    role="radio"
    aria-checked={isSelected}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={joinClasses(
      'min-h-11 flex-row items-center gap-2.5 rounded-control border px-3 py-2.5 active:opacity-70',
      isSelected
        ? 'border-primary bg-primary-subtle'
        : 'border-border bg-surface',
      isDisabled && 'opacity-50',
    )}>
    <View
      className={joinClasses(
        'h-[18px] w-[18px] rounded-full',
        isSelected
          ? 'border-[6px] border-primary'
          : 'border-2 border-text-muted',
      )}
    />
    {leading}
    <View className="flex-1">
      <AppText>{label}</AppText>
      {description ? (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      ) : null}
    </View>
  </Pressable>
);

export default RadioOption;
