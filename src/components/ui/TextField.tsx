import React, {useState} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import {useThemeColors} from '../../styles/theme';
import Field from './Field';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** `plain` has no frame and no visible label, for text inside a card. */
  variant?: 'outlined' | 'plain';
  hint?: string;
  error?: string;
  inputClassName?: string;
  ref?: React.Ref<TextInput>;
}

const TextField: React.FC<TextFieldProps> = ({
  label,
  variant = 'outlined',
  isLabelHidden = variant === 'plain',
  hint,
  error,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-primary' : 'border-border';
  const frameClasses = joinClasses(
    'rounded-control border-[1.5px] px-3.5 py-3',
    inputProps.multiline ? 'min-h-24' : 'min-h-12',
    inputProps.editable === false ? 'bg-surface-muted' : 'bg-surface',
    error ? 'border-danger' : borderClass,
  );

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      className={className}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={joinClasses(
          'font-sans-regular text-text',
          // A line height moves the text of a single-line input off centre on iOS.
          inputProps.multiline ? 'text-body' : 'text-[15px]',
          variant === 'outlined' ? frameClasses : 'min-h-11 p-0',
          inputClassName,
        )}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
