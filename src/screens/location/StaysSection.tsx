import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import StaySheet, {type StayDraft} from '../../components/location/StaySheet';
import IconTile from '../../components/ui/IconTile';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import type {Location} from '../../lib/api/generatedApi';
import {getToday} from '../../lib/helpers/dates';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface StaysSectionProps {
  stays: Location[];
}

const StaysSection: React.FC<StaysSectionProps> = ({stays}) => {
  const {t} = useTranslation('calendar');
  const {formatDateRange} = useFormatters();
  const canWrite = useCanWrite();
  const today = getToday(useBrandFilter().timeZone);
  const [draft, setDraft] = useState<StayDraft | null>(null);

  return (
    <ListSection title={t('stay.listTitle')} footnote={t('stay.priority')}>
      {stays.map(stay => (
        <ListRow
          key={stay.id}
          leading={<IconTile icon={faPlane} tone="travel" />}
          title={stay.place?.name ?? ''}
          subtitle={formatDateRange(stay.startDate, stay.endDate)}
          onPress={() => setDraft(stay)}
        />
      ))}
      <ListRow
        icon={faPlus}
        title={t('stay.add')}
        subtitle={stays.length === 0 ? t('stay.emptyHint') : undefined}
        isDisabled={!canWrite}
        onPress={() => setDraft({startDate: today, endDate: today})}
      />
      {draft && <StaySheet draft={draft} onHidden={() => setDraft(null)} />}
    </ListSection>
  );
};

export default StaysSection;
