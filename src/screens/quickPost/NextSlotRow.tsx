import React from 'react';
import {useTranslation} from 'react-i18next';
import NetworkIcon from '../../components/channels/NetworkIcon';
import ListRow from '../../components/ui/ListRow';
import {useListFreeSlotsQuery, type Channel} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface NextSlotRowProps {
  channel: Channel;
}

const NextSlotRow: React.FC<NextSlotRowProps> = ({channel}) => {
  const {t} = useTranslation(['media', 'common']);
  const {formatDateTime} = useFormatters();
  const {getChannelLabel} = useChannelLabels();
  const getErrorMessage = useErrorMessage();
  const brand = useBrands().findBrand(channel.brandId);
  const {data, error} = useListFreeSlotsQuery(
    {channelId: channel.id, count: 1},
    {refetchOnMountOrArgChange: true},
  );

  const describeSlot = () => {
    if (!data || !brand) {
      return error ? getErrorMessage(error) : t('common:states.loading');
    }
    const [slot] = data.results;
    return slot
      ? formatDateTime(slot.scheduledAt, brand.timezone)
      : t('schedule.noSlot');
  };

  return (
    <ListRow
      leading={<NetworkIcon network={channel.network} />}
      title={describeSlot()}
      subtitle={getChannelLabel(channel)}
    />
  );
};

export default NextSlotRow;
