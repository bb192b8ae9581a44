import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import React from 'react';
import {Pressable, View} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import AppText from './AppText';
import Icon from './Icon';

interface CheckboxProps {
  label: string;
  description?: string;
  leading?: React.ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

const Checkbox: React.FC<CheckboxProps> = ({
  label,
  description,
  leading,
  isChecked,
  isDisabled = false,
  onChange,
}) => (
  <Pressable
    role="checkbox"
    aria-checked={isChecked}
    disabled={isDisabled}
    onPress={() => onChange(!isChecked)}
    className={joinClasses(
      'min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-70',
      isDisabled && 'opacity-50',
    )}>
    <View
      className={joinClasses(
        'h-[22px] w-[22px] items-center justify-center rounded-md border-2',
        isChecked
          ? 'border-primary bg-primary'
          : 'border-text-muted bg-surface',
      )}>
      {isChecked && <Icon icon={faCheck} size={12} color="onPrimary" />}
    </View>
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

export default Checkbox;
