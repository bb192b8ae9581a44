import React, {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import BrandIdentityFields from '../../components/brands/BrandIdentityFields';
import NetworkChecklist, {
  DEFAULT_NETWORKS,
} from '../../components/brands/NetworkChecklist';
import PostingDaysField from '../../components/brands/PostingDaysField';
import TimeZoneField from '../../components/brands/TimeZoneField';
import {useNewBrand} from '../../components/brands/useNewBrand';
import {useSaveNetworks} from '../../components/brands/useSaveNetworks';
import DiscardGuard from '../../components/layout/DiscardGuard';
import StackScreen from '../../components/layout/StackScreen';
import Button from '../../components/ui/Button';
import Field from '../../components/ui/Field';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';

const NewBrandForm: React.FC = () => {
  const {t} = useTranslation('brands');
  const canWrite = useCanWrite();
  const {showToast, showError, showFormError} = useToast();
  const {defaultValues, saveBrand} = useNewBrand();
  const saveNetworks = useSaveNetworks();
  const [networks, setNetworks] = useState(DEFAULT_NETWORKS);
  const [isFinished, setIsFinished] = useState(false);
  const {control, handleSubmit, formState} = useForm({defaultValues});

  const submitForm = handleSubmit(async values => {
    try {
      const brand = await saveBrand(values);
      await saveNetworks(brand.id, networks);
      showToast(t('form.created', {name: brand.name}));
      setIsFinished(true);
    } catch (error) {
      showError(error);
    }
  }, showFormError);

  return (
    <StackScreen
      title={t('form.newTitle')}
      footer={
        <Button
          label={t('form.create')}
          isDisabled={!canWrite}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <BrandIdentityFields control={control} />
      <PostingDaysField control={control} />
      <TimeZoneField control={control} />
      <Field label={t('form.channels')} hint={t('onboarding.channelsMessage')}>
        <NetworkChecklist value={networks} onChange={setNetworks} />
      </Field>
      <DiscardGuard hasChanges={formState.isDirty} isFinished={isFinished} />
    </StackScreen>
  );
};

export default NewBrandForm;
