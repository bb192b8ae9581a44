import React from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import FormTextField from '../../components/ui/FormTextField';
import {useUpdateWorkspaceMutation} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';

interface RenameSheetProps {
  isVisible: boolean;
  currentName: string;
  onClose: () => void;
}

const RenameSheet: React.FC<RenameSheetProps> = ({
  isVisible,
  currentName,
  onClose,
}) => {
  const {t} = useTranslation(['team', 'common']);
  const getErrorMessage = useErrorMessage();
  const [updateWorkspace] = useUpdateWorkspaceMutation();
  const {control, handleSubmit, setError, formState} = useForm({
    values: {name: currentName},
  });

  const handleSave = handleSubmit(async patchedWorkspaceSettingsRequest => {
    try {
      await updateWorkspace({patchedWorkspaceSettingsRequest}).unwrap();
      onClose();
    } catch (error) {
      setError('name', {message: getErrorMessage(error)});
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('workspaces.rename')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSave}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        rules={{
          validate: name => name.trim() !== '' || t('workspaces.nameRequired'),
        }}
        label={t('workspaces.name')}
        hint={t('workspaces.nameHint')}
        maxLength={LIMITS.PatchedWorkspaceSettingsRequest.name.maxLength}
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={handleSave}
      />
    </BottomSheet>
  );
};

export default RenameSheet;
