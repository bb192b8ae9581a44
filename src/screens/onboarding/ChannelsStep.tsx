import React from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import NetworkChecklist, {
  DEFAULT_NETWORKS,
} from '../../components/brands/NetworkChecklist';
import {useSaveNetworks} from '../../components/brands/useSaveNetworks';
import {useChannels} from '../../lib/hooks/useChannels';
import {useToast} from '../../lib/hooks/useToast';
import StepLayout, {type OptionalStepProps} from './StepLayout';

const ChannelsStep: React.FC<OptionalStepProps> = ({step, brandId}) => {
  const {t} = useTranslation('brands');
  const {channels} = useChannels(brandId);
  const {showError} = useToast();
  const saveNetworks = useSaveNetworks();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      networks:
        channels.length > 0
          ? channels.map(channel => channel.network)
          : DEFAULT_NETWORKS,
    },
  });
  const {field} = useController({control, name: 'networks'});

  const submitForm = handleSubmit(({networks}) =>
    saveNetworks(brandId, networks).then(step.goForward, showError),
  );

  return (
    <StepLayout
      step={step}
      title={t('onboarding.channelsTitle')}
      message={t('onboarding.channelsMessage')}
      action={{isLoading: formState.isSubmitting, onPress: submitForm}}>
      <NetworkChecklist value={field.value} onChange={field.onChange} />
    </StepLayout>
  );
};

export default ChannelsStep;
