import React, {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import BrandIdentityFields from '../../components/brands/BrandIdentityFields';
import PostingDaysField from '../../components/brands/PostingDaysField';
import TimeZoneField from '../../components/brands/TimeZoneField';
import {
  BRAND_LIMITS,
  buildBrandChanges,
  convertToFormValues,
  isValidWebsiteUrl,
} from '../../components/brands/brandForm';
import DiscardGuard from '../../components/layout/DiscardGuard';
import StackScreen from '../../components/layout/StackScreen';
import ChannelsSection from '../../components/publishing/ChannelsSection';
import Button from '../../components/ui/Button';
import ColorPicker from '../../components/ui/ColorPicker';
import FormTextField from '../../components/ui/FormTextField';
import Notice from '../../components/ui/Notice';
import {useUpdateBrandMutation, type Brand} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import BrandStatusSection from './BrandStatusSection';
import DefaultTimesField from './DefaultTimesField';
import FormHeading from './FormHeading';
import HolidayFields from './HolidayFields';
import LocationFields from './LocationFields';
import WorkflowFields from './WorkflowFields';

interface EditBrandFormProps {
  brand: Brand;
}

const EditBrandForm: React.FC<EditBrandFormProps> = ({brand}) => {
  const {t} = useTranslation(['brands', 'common']);
  const {canManage, isReadOnly} = useWorkspace();
  const canWrite = useCanWrite();
  const {showToast, showError, showFormError} = useToast();
  const [updateBrand] = useUpdateBrandMutation();
  const [initialValues] = useState(() => convertToFormValues(brand));
  const [isFinished, setIsFinished] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: initialValues,
  });
  const {field: color} = useController({control, name: 'color'});
  const isDisabled = !canManage || isReadOnly;
  const fieldProps = {control, isDisabled};

  const submitForm = handleSubmit(async values => {
    try {
      await updateBrand({
        brandId: brand.id,
        patchedBrandSettingsRequest: buildBrandChanges(values, initialValues),
      }).unwrap();
      showToast(t('form.saved'));
      setIsFinished(true);
    } catch (error) {
      showError(error);
    }
  }, showFormError);

  return (
    <StackScreen
      title={brand.name}
      footer={
        canManage && (
          <Button
            label={t('common:actions.save')}
            isDisabled={!formState.isDirty || !canWrite}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        )
      }>
      {!canManage && <Notice message={t('form.managersOnly')} />}
      <ChannelsSection brandId={brand.id} />
      <BrandIdentityFields {...fieldProps} />
      <FormTextField
        control={control}
        name="audience"
        label={t('fields.audience')}
        placeholder={t('fields.audiencePlaceholder')}
        multiline
        maxLength={BRAND_LIMITS.audience.maxLength}
        editable={!isDisabled}
      />
      <FormTextField
        control={control}
        name="websiteUrl"
        rules={{
          validate: url =>
            isValidWebsiteUrl(url) || t('validation.invalidWebsiteUrl'),
        }}
        label={t('fields.websiteUrl')}
        placeholder="example.com"
        hint={t('fields.websiteUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        editable={!isDisabled}
      />
      <ColorPicker
        label={t('fields.color')}
        value={color.value}
        onChange={color.onChange}
        isDisabled={isDisabled}
      />

      <FormHeading title={t('form.schedule')} />
      <PostingDaysField {...fieldProps} />
      <DefaultTimesField {...fieldProps} />
      <TimeZoneField {...fieldProps} />
      <HolidayFields {...fieldProps} />

      <FormHeading title={t('form.workflow')} />
      <WorkflowFields {...fieldProps} />

      <FormHeading title={t('form.travel')} />
      <LocationFields {...fieldProps} />

      {canManage && (
        <>
          <FormHeading title={t('form.status')} />
          <BrandStatusSection
            brand={brand}
            onArchive={() => setIsFinished(true)}
          />
        </>
      )}
      <DiscardGuard hasChanges={formState.isDirty} isFinished={isFinished} />
    </StackScreen>
  );
};

export default EditBrandForm;
