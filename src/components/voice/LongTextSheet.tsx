import React, {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import DiscardDialog from '../ui/DiscardDialog';
import FormTextField from '../ui/FormTextField';

interface LongTextSheetProps {
  isVisible: boolean;
  title: string;
  label: string;
  hint: string;
  placeholder: string;
  submitLabel: string;
  savedText: string;
  /** Returns the message for an invalid text. */
  validateText: (text: string) => string | undefined;
  /** The sheet closes if the promise resolves, and keeps the text if it rejects. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

const LongTextSheet: React.FC<LongTextSheetProps> = ({
  isVisible,
  title,
  submitLabel,
  savedText,
  validateText,
  onSubmit,
  onClose,
  ...fieldProps
}) => {
  const getErrorMessage = useErrorMessage();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {
    control,
    handleSubmit,
    setError,
    reset,
    formState: {isDirty, isSubmitting},
  } = useForm({
    values: {text: savedText},
    resetOptions: {keepDirtyValues: true},
  });

  const handleSave = handleSubmit(async ({text}) => {
    try {
      await onSubmit(text);
      onClose();
    } catch (error) {
      setError('text', {message: getErrorMessage(error)});
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      onHidden={() => reset({text: savedText}, {keepDirtyValues: false})}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={handleSave}
        />
      }>
      <FormTextField
        control={control}
        name="text"
        rules={{validate: validateText}}
        multiline
        autoFocus
        inputClassName="h-44"
        {...fieldProps}
      />
      <DiscardDialog
        isVisible={isDiscarding}
        onDiscard={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </BottomSheet>
  );
};

export default LongTextSheet;
