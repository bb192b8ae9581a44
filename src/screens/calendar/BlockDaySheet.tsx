import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSavedToast} from '../../components/location/useSavedToast';
import AppText from '../../components/ui/AppText';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import TextField from '../../components/ui/TextField';
import {useBlockDayMutation} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useToast} from '../../lib/hooks/useToast';

interface BlockDaySheetProps {
  isVisible: boolean;
  date: string;
  onClose: () => void;
}

/** Blocks `date` for the brand in the filter, or for all. A typed reason survives closing. */
const BlockDaySheet: React.FC<BlockDaySheetProps> = ({
  isVisible,
  date,
  onClose,
}) => {
  const {t} = useTranslation('calendar');
  const {formatDate} = useFormatters();
  const {showError} = useToast();
  const showSavedToast = useSavedToast();
  const canWrite = useCanWrite();
  const {brandId, filteredBrands} = useBrandFilter();
  const [blockDay, {isLoading}] = useBlockDayMutation();
  const [reason, setReason] = useState('');

  const handleSubmit = async () => {
    try {
      const newBlockedDayRequest = {date, reason, brandId};
      showSavedToast(await blockDay({newBlockedDayRequest}).unwrap());
      setReason('');
      onClose();
    } catch (error) {
      showError(error);
    }
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={formatDate(date, 'weekdayLong')}
      onClose={onClose}
      footer={
        <Button
          label={t('blocking.block')}
          isDisabled={!canWrite}
          isLoading={isLoading}
          onPress={handleSubmit}
        />
      }>
      <AppText color="textMuted">
        {brandId
          ? t('blocking.brandExplanation', {brand: filteredBrands[0].name})
          : t('blocking.explanation')}
      </AppText>
      <TextField
        label={t('blocking.reason')}
        placeholder={t('blocking.reasonExample')}
        maxLength={LIMITS.NewBlockedDayRequest.reason.maxLength}
        returnKeyType="done"
        value={reason}
        onChangeText={setReason}
        onSubmitEditing={handleSubmit}
      />
    </BottomSheet>
  );
};

export default BlockDaySheet;
