import {skipToken} from '@reduxjs/toolkit/query';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import ListSection from '../../components/ui/ListSection';
import Notice from '../../components/ui/Notice';
import RadioOption from '../../components/ui/RadioOption';
import type {
  Channel,
  QuickPostContentRequest,
} from '../../lib/api/generatedApi';
import {useGetQuickPostCheckQuery} from '../../lib/api/mediaApi';
import {moment} from '../../lib/helpers/moment';
import {useBrands} from '../../lib/hooks/useBrands';
import {useDateTimePicker} from '../../lib/hooks/useDateTimePicker';
import {useDevice} from '../../lib/hooks/useDevice';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import NextSlotRow from './NextSlotRow';
import type {Schedule} from './useQuickPostSender';

interface ScheduleSheetProps {
  isVisible: boolean;
  channels: Channel[];
  content: QuickPostContentRequest;
  isSending: boolean;
  onConfirm: (schedule: Schedule) => void;
  /** Not called while `isSending`. */
  onClose: () => void;
  onHidden: () => void;
}

const ScheduleSheet: React.FC<ScheduleSheetProps> = ({
  isVisible,
  channels,
  content,
  isSending,
  onConfirm,
  onClose,
  onHidden,
}) => {
  const {t} = useTranslation('media');
  const {localization} = useDevice();
  const {canApprove} = useWorkspace();
  const {findBrand} = useBrands();
  const {formatDateTime} = useFormatters();
  const {pickDateTime} = useDateTimePicker();
  const [scheduledAt, setScheduledAt] = useState<string | null>(null);
  const {currentData: check, isFetching: isChecking} =
    useGetQuickPostCheckQuery(
      isVisible && scheduledAt ? {...content, scheduledAt} : skipToken,
    );
  const warnings = check?.timeWarnings ?? [];
  const timeZones = new Set(
    channels.flatMap(channel => findBrand(channel.brandId)?.timezone ?? []),
  );
  const [timeZone] =
    timeZones.size === 1 ? timeZones : [localization.getTimeZone()];
  const scheduleLabel = t(
    warnings.length > 0 ? 'schedule.confirmAnyway' : 'schedule.confirm',
  );

  const handlePickTime = async () => {
    const value =
      scheduledAt ?? moment().add(1, 'hour').startOf('hour').toISOString();
    const pickedValue = await pickDateTime({
      value,
      timeZone,
      minimumValue: moment().toISOString(),
    });
    setScheduledAt(pickedValue ?? scheduledAt);
  };
  const handleConfirm = () =>
    onConfirm(
      scheduledAt ? {timing: 'manual', scheduledAt} : {timing: 'next_slot'},
    );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('schedule.title')}
      onClose={() => !isSending && onClose()}
      onHidden={onHidden}
      footer={
        <Button
          label={canApprove ? scheduleLabel : t('schedule.submit')}
          isLoading={isSending || isChecking}
          onPress={handleConfirm}
        />
      }>
      <View
        role="radiogroup"
        aria-label={t('schedule.title')}
        className="gap-2">
        <RadioOption
          label={t('schedule.bestTime')}
          description={t('schedule.bestTimeHint')}
          isSelected={scheduledAt === null}
          onPress={() => setScheduledAt(null)}
        />
        <RadioOption
          label={t('schedule.pickTime')}
          description={
            scheduledAt
              ? formatDateTime(scheduledAt, timeZone)
              : t('schedule.pickTimeHint')
          }
          isSelected={scheduledAt !== null}
          onPress={handlePickTime}
        />
      </View>
      {scheduledAt === null && (
        <ListSection>
          {channels.map(channel => (
            <NextSlotRow key={channel.id} channel={channel} />
          ))}
        </ListSection>
      )}
      {warnings.map(({brandId, kind, name}) => (
        <Notice
          key={brandId}
          tone="warning"
          title={name}
          message={t(`schedule.warnings.${kind}`, {
            brand: findBrand(brandId)?.name,
          })}
        />
      ))}
    </BottomSheet>
  );
};

export default ScheduleSheet;
