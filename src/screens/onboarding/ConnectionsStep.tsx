import React from 'react';
import {useTranslation} from 'react-i18next';
import ChannelsSection from '../../components/publishing/ChannelsSection';
import SourcesSection from '../../components/sources/SourcesSection';
import StepLayout, {type OptionalStepProps} from './StepLayout';

const ConnectionsStep: React.FC<OptionalStepProps> = ({step, brandId}) => {
  const {t} = useTranslation('brands');
  return (
    <StepLayout
      step={step}
      title={t('onboarding.connectionsTitle')}
      message={t('onboarding.connectionsMessage')}
      action={{label: t('onboarding.finish')}}>
      <ChannelsSection brandId={brandId} />
      <SourcesSection brandId={brandId} />
    </StepLayout>
  );
};

export default ConnectionsStep;
