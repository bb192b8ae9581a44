import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {SWATCHES, WHITE} from '../../styles/theme';
import Field from './Field';
import TextField from './TextField';

const SWATCH_NAMES = Object.keys(SWATCHES) as (keyof typeof SWATCHES)[];

const parseHexColor = (text: string): string | null => {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
};

interface ColorPickerProps {
  label: string;
  /** `#RRGGBB`. `onChange` receives only valid colours. */
  value: string;
  onChange: (color: string) => void;
  isDisabled?: boolean;
}

const ColorPicker: React.FC<ColorPickerProps> = ({
  label,
  value,
  onChange,
  isDisabled = false,
}) => {
  const {t} = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);

  const handleChangeText = (text: string) => {
    setTypedText(text);
    const color = parseHexColor(text);
    if (color) {
      onChange(color);
    }
  };

  const handleSelectSwatch = (color: string) => {
    setTypedText(null);
    onChange(color);
  };

  return (
    <Field
      label={label}
      hint={
        typedText !== null && !parseHexColor(typedText)
          ? t('colorPicker.hexHint')
          : undefined
      }>
      <View
        role="radiogroup"
        aria-label={label}
        className="-m-1 flex-row flex-wrap">
        {SWATCH_NAMES.map(name => {
          const isSelected = SWATCHES[name] === value.toUpperCase();
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`colorPicker.swatches.${name}`)}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => handleSelectSwatch(SWATCHES[name])}
              className="h-12 w-1/4 p-1 active:opacity-70">
              <View
                className="flex-1 items-center justify-center rounded-control"
                style={{backgroundColor: SWATCHES[name]}}>
                {isSelected && <FontAwesomeIcon icon={faCheck} color={WHITE} />}
              </View>
            </Pressable>
          );
        })}
      </View>
      <View className="mt-0.5 flex-row gap-2">
        <View
          className="w-12 rounded-control border border-border"
          style={{backgroundColor: value}}
        />
        <TextField
          label={t('colorPicker.hexLabel')}
          isLabelHidden
          autoCapitalize="characters"
          autoCorrect={false}
          editable={!isDisabled}
          value={typedText ?? value}
          onChangeText={handleChangeText}
          onBlur={() => setTypedText(null)}
          className="flex-1"
        />
      </View>
    </Field>
  );
};

export default ColorPicker;
