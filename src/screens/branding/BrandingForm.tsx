import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import React from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import DiscardGuard from '../../components/layout/DiscardGuard';
import StackScreen from '../../components/layout/StackScreen';
import Button from '../../components/ui/Button';
import ColorPicker from '../../components/ui/ColorPicker';
import Footnote from '../../components/ui/Footnote';
import FormTextField from '../../components/ui/FormTextField';
import Notice from '../../components/ui/Notice';
import {
  useUpdateWorkspaceMutation,
  type Workspace,
} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import {SWATCHES} from '../../styles/theme';
import BrandingPreview from './BrandingPreview';
import LogoField from './LogoField';

interface BrandingFormProps {
  workspace: Workspace;
}

const BrandingForm: React.FC<BrandingFormProps> = ({workspace}) => {
  const {t} = useTranslation(['team', 'common']);
  const {showToast, showError} = useToast();
  const {canManage} = useWorkspace();
  const isDisabled = !useCanWrite() || !canManage;
  const [updateWorkspace] = useUpdateWorkspaceMutation();
  const {control, handleSubmit, reset, setValue, watch, formState} = useForm({
    defaultValues: {
      name: workspace.name,
      whiteLabelColor: workspace.whiteLabelColor,
    },
  });
  const {isDirty, isSubmitting} = formState;
  const {name, whiteLabelColor} = watch();
  const color = whiteLabelColor || SWATCHES.teal;
  const logoUrl = workspace.whiteLabelLogoUrl;

  const setColor = (newColor: string) =>
    setValue('whiteLabelColor', newColor, {shouldDirty: true});

  const handleSave = handleSubmit(async values => {
    try {
      await updateWorkspace({patchedWorkspaceSettingsRequest: values}).unwrap();
      reset(values);
      showToast(t('branding.saved'));
    } catch (error) {
      showError(error);
    }
  });

  return (
    <StackScreen
      title={t('branding.title')}
      footer={
        canManage && (
          <Button
            label={t('common:actions.save')}
            isDisabled={isDisabled || !isDirty}
            isLoading={isSubmitting}
            onPress={handleSave}
          />
        )
      }>
      {!canManage && <Notice message={t('branding.managersOnly')} />}
      <BrandingPreview name={name} color={color} logoUrl={logoUrl} />
      <Footnote icon={faEyeSlash}>
        {t(
          whiteLabelColor || logoUrl
            ? 'branding.whiteLabelled'
            : 'branding.notWhiteLabelled',
        )}
      </Footnote>
      <ColorPicker
        label={t('branding.color')}
        value={color}
        isDisabled={isDisabled}
        onChange={setColor}
      />
      <LogoField hasLogo={logoUrl !== null} isDisabled={isDisabled} />
      <FormTextField
        control={control}
        name="name"
        rules={{
          validate: value =>
            value.trim() !== '' || t('workspaces.nameRequired'),
        }}
        label={t('workspaces.name')}
        maxLength={LIMITS.PatchedWorkspaceSettingsRequest.name.maxLength}
        autoCapitalize="words"
        editable={!isDisabled}
      />
      {whiteLabelColor !== '' && (
        <Button
          variant="link"
          isCompact
          label={t('branding.resetColor')}
          isDisabled={isDisabled}
          onPress={() => setColor('')}
        />
      )}
      <DiscardGuard hasChanges={isDirty} />
    </StackScreen>
  );
};

export default BrandingForm;
