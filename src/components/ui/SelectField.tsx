import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {joinClasses} from '../../lib/helpers/classNames';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import OptionSheet, {type SheetOption} from './OptionSheet';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Shown while no option has `value`. */
  placeholder?: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

const SelectField = <Value,>({
  label,
  options,
  value,
  onChange,
  placeholder,
  hint,
  error,
  isDisabled = false,
}: SelectFieldProps<Value>): React.ReactElement => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const valueLabel =
    selectedOption?.label ?? placeholder ?? t('actions.choose');

  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueLabel}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        className={joinClasses(
          'min-h-12 flex-row items-center gap-2.5 rounded-control border-[1.5px] px-3.5 py-1.5 active:opacity-70',
          isDisabled ? 'bg-surface-muted' : 'bg-surface',
          error ? 'border-danger' : 'border-border',
        )}>
        {selectedOption?.leading}
        <AppText
          color={selectedOption ? 'text' : 'textMuted'}
          className="flex-1">
          {valueLabel}
        </AppText>
        <Icon icon={faChevronDown} size={12} color="textMuted" />
      </Pressable>
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
};

export default SelectField;
