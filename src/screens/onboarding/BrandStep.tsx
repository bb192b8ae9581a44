import React from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ReceivedInvitations from '../../components/approval/ReceivedInvitations';
import BrandIdentityFields from '../../components/brands/BrandIdentityFields';
import PostingDaysField from '../../components/brands/PostingDaysField';
import TimeZoneField from '../../components/brands/TimeZoneField';
import type {NewBrand} from '../../components/brands/useNewBrand';
import Notice from '../../components/ui/Notice';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useToast} from '../../lib/hooks/useToast';
import StepLayout, {type StepNavigation} from './StepLayout';

interface BrandStepProps {
  step: StepNavigation;
  newBrand: NewBrand;
}

const BrandStep: React.FC<BrandStepProps> = ({
  step,
  newBrand: {defaultValues, saveBrand},
}) => {
  const {t} = useTranslation('brands');
  const navigation = useAppNavigation();
  const {workspaces} = useCurrentUser();
  const {showError, showFormError} = useToast();
  const {control, handleSubmit, formState} = useForm({defaultValues});

  const submitForm = handleSubmit(
    values => saveBrand(values).then(step.goForward, showError),
    showFormError,
  );

  return (
    <StepLayout
      step={step}
      title={t('onboarding.brandTitle')}
      message={t('onboarding.brandMessage')}
      action={{isLoading: formState.isSubmitting, onPress: submitForm}}>
      <ReceivedInvitations />
      {workspaces.length > 1 && (
        <Notice
          message={t('onboarding.otherWorkspace')}
          action={{
            label: t('onboarding.switchWorkspace'),
            onPress: () => navigation.navigate('Workspaces'),
          }}
        />
      )}
      <BrandIdentityFields control={control} />
      <PostingDaysField control={control} />
      <TimeZoneField control={control} />
    </StepLayout>
  );
};

export default BrandStep;
