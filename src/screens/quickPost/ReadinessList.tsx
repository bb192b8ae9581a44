import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Footnote from '../../components/ui/Footnote';
import BlockerList from '../../components/posts/BlockerList';
import type {Channel, ChannelCheck} from '../../lib/api/generatedApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {MediaEditor} from '../../lib/hooks/useMediaEditor';
import {useDeliveryWarning} from './useDeliveryWarning';

interface ReadinessListProps {
  channels: Channel[];
  checks: ChannelCheck[];
  getRemedy: MediaEditor['getRemedy'];
}

/** Says for each selected channel that the post is ready, or what it still needs. */
const ReadinessList: React.FC<ReadinessListProps> = ({
  channels,
  checks,
  getRemedy,
}) => {
  const {t} = useTranslation('media');
  const {formatList} = useFormatters();
  const {getServiceName, getChannelLabel} = useChannelLabels();
  const getDeliveryWarning = useDeliveryWarning();
  const findBlockers = (channel: Channel) =>
    checks.find(check => check.channelId === channel.id)?.blockers;
  const readyChannels = channels.filter(
    channel => findBlockers(channel)?.length === 0,
  );
  const readyNames = [
    ...new Set(readyChannels.map(channel => getServiceName(channel.network))),
  ];

  return (
    <View aria-live="polite" className="gap-2">
      {channels.length === 0 && (
        <Footnote icon={faCircleInfo}>{t('quickPost.chooseChannel')}</Footnote>
      )}
      {readyNames.length > 0 && (
        <Footnote icon={faCircleCheck} color="success">
          {t('quickPost.ready', {networks: formatList(readyNames)})}
        </Footnote>
      )}
      {channels.filter(getDeliveryWarning).map(channel => (
        <Footnote key={channel.id} icon={faCircleInfo} color="warning">
          {getChannelLabel(channel)}: {getDeliveryWarning(channel)}
        </Footnote>
      ))}
      {channels.map(channel => (
        <BlockerList
          key={channel.id}
          blockers={findBlockers(channel) ?? []}
          network={channel.network}
          getAction={getRemedy}
        />
      ))}
    </View>
  );
};

export default ReadinessList;
