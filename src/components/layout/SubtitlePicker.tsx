import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import React, {useState} from 'react';
import {Pressable} from 'react-native';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import OptionSheet, {type SheetOption} from '../ui/OptionSheet';

interface SubtitlePickerProps<Value> {
  title: string;
  /** Replaces the label of the selected option. */
  label?: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** "Last 30 days ⌄", as the subtitle of a TabScreen. */
const SubtitlePicker = <Value,>({
  title,
  options,
  value,
  label = options.find(option => option.value === value)?.label,
  onChange,
}: SubtitlePickerProps<Value>): React.ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        className="-my-3 min-h-11 max-w-full flex-row items-center gap-1.5 self-start active:opacity-60">
        <AppText
          variant="note"
          color="textMuted"
          numberOfLines={1}
          className="shrink">
          {label}
        </AppText>
        <Icon icon={faChevronDown} size={11} color="textMuted" />
      </Pressable>
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default SubtitlePicker;
