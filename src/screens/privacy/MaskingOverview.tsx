import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import type {HiddenCount} from '../../lib/api/generatedApi';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import MaskingPreviewSheet from './MaskingPreviewSheet';

const KINDS: readonly HiddenCount['kind'][] = [
  'client',
  'amount',
  'email',
  'phone',
  'iban',
  'address',
  'birth_date',
];

interface MaskingOverviewProps {
  sourceTermCount: number;
}

const MaskingOverview: React.FC<MaskingOverviewProps> = ({sourceTermCount}) => {
  const {t} = useTranslation('masking');
  const isOnline = useIsOnline();
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={faShieldHalved} tone="primary" />
        <AppText role="heading" variant="bodyStrong" className="flex-1">
          {t('privacy.heading')}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {KINDS.map(kind => (
          <Badge key={kind} label={t(`kinds.${kind}`)} />
        ))}
      </View>
      <AppText variant="note" color="textMuted">
        {sourceTermCount > 0 &&
          `${t('privacy.sourceTerms', {count: sourceTermCount})} `}
        {t('privacy.limits')}
      </AppText>
      <Button
        label={t('preview.title')}
        variant="secondary"
        isCompact
        isDisabled={!isOnline}
        onPress={() => setIsPreviewVisible(true)}
      />
      <MaskingPreviewSheet
        isVisible={isPreviewVisible}
        onClose={() => setIsPreviewVisible(false)}
      />
    </Card>
  );
};

export default MaskingOverview;
