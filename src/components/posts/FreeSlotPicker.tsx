import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListFreeSlotsQuery, type FreeSlot} from '../../lib/api/generatedApi';
import {useFormatters} from '../../lib/hooks/useFormatters';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import RadioOption from '../ui/RadioOption';
import SectionHeader from '../ui/SectionHeader';
import Skeleton from '../ui/Skeleton';

const SLOT_COUNT = 6;

interface FreeSlotPickerProps {
  channelId: string;
  timeZone: string;
  /** The `scheduledAt` of the selected slot. */
  value?: string | null;
  onSelect: (slot: FreeSlot) => void;
}

const FreeSlotPicker: React.FC<FreeSlotPickerProps> = ({
  channelId,
  timeZone,
  value,
  onSelect,
}) => {
  const {t} = useTranslation('editor');
  const {formatDateTime} = useFormatters();
  const query = useListFreeSlotsQuery(
    {channelId, count: SLOT_COUNT},
    {refetchOnMountOrArgChange: true},
  );

  return (
    <View className="gap-2">
      <SectionHeader title={t('time.freeSlots')} />
      <QueryView
        isSection
        query={query}
        skeleton={<Skeleton variant="row" count={4} />}
        isEmpty={({results}) => results.length === 0}
        emptyState={<Notice message={t('time.noFreeSlots')} />}>
        {({results}) => (
          <View
            role="radiogroup"
            aria-label={t('time.freeSlots')}
            className="gap-1.5">
            {results.map(slot => (
              <RadioOption
                key={slot.scheduledAt}
                label={formatDateTime(slot.scheduledAt, timeZone)}
                isSelected={slot.scheduledAt === value}
                onPress={() => onSelect(slot)}
              />
            ))}
          </View>
        )}
      </QueryView>
    </View>
  );
};

export default FreeSlotPicker;
