import React from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import FormTextField from '../../components/ui/FormTextField';
import {useAddCompetitorMutation} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';

interface AddCompetitorSheetProps {
  brandId: string;
  isVisible: boolean;
  onClose: () => void;
}

const AddCompetitorSheet: React.FC<AddCompetitorSheetProps> = ({
  brandId,
  isVisible,
  onClose,
}) => {
  const {t} = useTranslation(['stats', 'common']);
  const getErrorMessage = useErrorMessage();
  const [addCompetitor] = useAddCompetitorMutation();
  const {control, formState, handleSubmit, reset, setError} = useForm({
    defaultValues: {handle: ''},
  });

  const handleAdd = handleSubmit(async ({handle}) => {
    try {
      await addCompetitor({newCompetitorRequest: {brandId, handle}}).unwrap();
      reset();
      onClose();
    } catch (error) {
      setError('handle', {message: getErrorMessage(error)});
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('competitors.add')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.add')}
          isLoading={formState.isSubmitting}
          onPress={handleAdd}
        />
      }>
      <FormTextField
        control={control}
        name="handle"
        rules={{
          validate: handle =>
            handle.trim() !== '' || t('errors.competitor_handle_invalid'),
        }}
        label={t('competitors.field')}
        hint={t('competitors.hint')}
        placeholder={t('competitors.placeholder')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.NewCompetitorRequest.handle.maxLength}
        returnKeyType="done"
        onSubmitEditing={() => handleAdd()}
      />
    </BottomSheet>
  );
};

export default AddCompetitorSheet;
