import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import React from 'react';
import {Pressable, View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import AppText from './AppText';
import Icon from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  leading?: React.ReactNode;
  trailingIcon?: IconDefinition;
  accessibilityLabel?: string;
}

const Chip: React.FC<ChipProps> = ({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  leading,
  trailingIcon,
  accessibilityLabel = label,
}) => (
  <Pressable
    role={role}
    aria-label={accessibilityLabel}
    aria-checked={role === 'button' ? undefined : isSelected}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={joinClasses(
      'min-h-11 max-w-64 justify-center active:opacity-70',
      isDisabled && 'opacity-40',
    )}>
    <View
      className={joinClasses(
        'min-h-9 min-w-11 flex-row items-center justify-center gap-2 rounded-full border px-3.5',
        isSelected ? 'border-text bg-text' : 'border-border bg-surface',
      )}>
      {leading}
      <AppText
        variant="label"
        color={isSelected ? 'background' : 'text'}
        numberOfLines={1}
        className="shrink">
        {label}
      </AppText>
      {trailingIcon && (
        <Icon
          icon={trailingIcon}
          size={11}
          color={isSelected ? 'background' : 'textMuted'}
        />
      )}
    </View>
  </Pressable>
);

export default Chip;
