import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import IconButton from '../../components/ui/IconButton';
import {
  useDeleteVoiceSampleMutation,
  type VoiceSample,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';

const COLLAPSED_LINE_COUNT = 3;

interface SampleCardProps {
  brandId: string;
  sample: VoiceSample;
}

const SampleCard: React.FC<SampleCardProps> = ({brandId, sample}) => {
  const {t} = useTranslation(['voice', 'common']);
  const canWrite = useCanWrite();
  const {formatDate} = useFormatters();
  const {showError} = useToast();
  const [deleteSample, {isLoading, isSuccess}] = useDeleteVoiceSampleMutation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  const handleRemove = () => {
    setIsAsking(false);
    deleteSample({brandId, sampleId: sample.id}).unwrap().catch(showError);
  };

  return (
    <Card hasPadding={false}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 px-3.5 pt-3.5 active:opacity-70">
        <AppText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
          {isExpanded ? sample.text : sample.text.replace(/\s+/g, ' ')}
        </AppText>
      </Pressable>
      <View className="flex-row items-center pl-3.5 pr-1">
        <AppText variant="caption" color="textMuted" className="flex-1">
          {t(`samples.origins.${sample.sampleOrigin}`)}
          {sample.publishedOn && ` · ${formatDate(sample.publishedOn, 'full')}`}
        </AppText>
        <IconButton
          icon={faTrashCan}
          iconSize={14}
          variant="muted"
          label={t('samples.remove')}
          isDisabled={!canWrite || isLoading || isSuccess}
          onPress={() => setIsAsking(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isAsking}
        title={t('samples.removeQuestion')}
        message={t('samples.removeConsequence')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        onConfirm={handleRemove}
        onCancel={() => setIsAsking(false)}
      />
    </Card>
  );
};

export default React.memo(SampleCard);
