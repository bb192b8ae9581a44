import React, {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';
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
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [discardState, setDiscardState] = useState<
    'idle' | 'asking' | 'confirmed'
  >('idle');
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

  const handleDialogHidden = () => {
    if (discardState === 'confirmed') {
      setDiscardState('idle');
      onClose();
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={isDirty ? () => setDiscardState('asking') : onClose}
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
      <ConfirmDialog
        isVisible={discardState === 'asking'}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('actions.discard')}
        cancelLabel={t('discard.keepEditing')}
        isDestructive
        onConfirm={() => setDiscardState('confirmed')}
        onCancel={() => setDiscardState('idle')}
        onHidden={handleDialogHidden}
      />
    </BottomSheet>
  );
};

export default LongTextSheet;
