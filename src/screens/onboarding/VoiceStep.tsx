import React from 'react';
import {useTranslation} from 'react-i18next';
import VoiceImport from '../../components/voice/VoiceImport';
import StepLayout, {type OptionalStepProps} from './StepLayout';

const VoiceStep: React.FC<OptionalStepProps> = ({step, brandId}) => {
  const {t} = useTranslation('brands');
  return (
    <StepLayout
      step={step}
      title={t('onboarding.voiceTitle')}
      message={t('onboarding.voiceMessage')}>
      <VoiceImport brandId={brandId} />
    </StepLayout>
  );
};

export default VoiceStep;
