import React, {useState} from 'react';
import {View} from 'react-native';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import TextField, {type TextFieldProps} from '../../components/ui/TextField';

interface TextPromptSheetProps {
  isVisible: boolean;
  title: string;
  field: TextFieldProps;
  suggestions: readonly string[];
  submitLabel: string;
  isSubmitting: boolean;
  /** Resolves to whether it succeeded. Until then the sheet keeps its text. */
  onSubmit: (text: string) => Promise<boolean>;
  onClose: () => void;
}

const TextPromptSheet: React.FC<TextPromptSheetProps> = ({
  isVisible,
  title,
  field,
  suggestions,
  submitLabel,
  isSubmitting,
  onSubmit,
  onClose,
}) => {
  const [text, setText] = useState('');

  const handleSubmit = async () => {
    if (await onSubmit(text)) {
      setText('');
      onClose();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isDisabled={text.trim() === ''}
          isLoading={isSubmitting}
          onPress={handleSubmit}
        />
      }>
      <TextField {...field} value={text} onChangeText={setText} />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={text === suggestion}
            onPress={() => setText(suggestion)}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

export default TextPromptSheet;
