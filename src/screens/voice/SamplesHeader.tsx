import React from 'react';
import {useTranslation} from 'react-i18next';
import {
  useDeleteAllVoiceSamplesMutation,
  type VoiceProfile,
} from '../../lib/api/generatedApi';
import {useToast} from '../../lib/hooks/useToast';
import ConfirmableHeader from './ConfirmableHeader';

interface SamplesHeaderProps {
  profile: VoiceProfile;
}

const SamplesHeader: React.FC<SamplesHeaderProps> = ({
  profile: {brandId, sampleCount},
}) => {
  const {t} = useTranslation('voice');
  const {showError} = useToast();
  const [deleteAllSamples] = useDeleteAllVoiceSamplesMutation();

  return (
    <ConfirmableHeader
      title={t('samples.title', {count: sampleCount})}
      actionLabel={t('samples.removeAll')}
      question={t('samples.removeAllQuestion')}
      consequence={t('samples.removeAllConsequence')}
      onConfirm={() => deleteAllSamples({brandId}).unwrap().catch(showError)}
    />
  );
};

export default SamplesHeader;
