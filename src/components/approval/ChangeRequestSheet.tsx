import React from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../lib/api/generatedLimits';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import FormTextField from '../ui/FormTextField';

interface ChangeRequestSheetProps {
  isVisible: boolean;
  /** Resolves to whether the request was saved. */
  onSend: (comment: string) => Promise<boolean>;
  onClose: () => void;
}

/** Keeps the typed comment until it is sent, also while the sheet is closed. */
const ChangeRequestSheet: React.FC<ChangeRequestSheetProps> = ({
  isVisible,
  onSend,
  onClose,
}) => {
  const {t} = useTranslation('approval');
  const {control, handleSubmit, reset, formState} = useForm({
    defaultValues: {comment: ''},
  });

  const handleSend = handleSubmit(async ({comment}) => {
    if (await onSend(comment)) {
      reset();
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('actions.request_changes')}
      onClose={onClose}
      footer={
        <Button
          label={t('changeRequest.send')}
          isLoading={formState.isSubmitting}
          onPress={handleSend}
        />
      }>
      <FormTextField
        control={control}
        name="comment"
        rules={{
          validate: comment =>
            comment.trim() !== '' || t('errors.comment_required'),
        }}
        label={t('changeRequest.label')}
        hint={t('changeRequest.hint')}
        maxLength={LIMITS.ChangeRequestRequest.comment.maxLength}
        autoFocus
        multiline
      />
    </BottomSheet>
  );
};

export default ChangeRequestSheet;
