import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isOptionBlocker} from '../../components/channels/options/useOptionError';
import Footnote from '../../components/ui/Footnote';
import Notice from '../../components/ui/Notice';
import type {Blocker, Channel} from '../../lib/api/generatedApi';
import {useBlockerText} from '../../lib/hooks/useBlockerText';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {MediaEditor} from '../../lib/hooks/useMediaEditor';
import {useDeliveryWarning} from './useDeliveryWarning';

interface ReadinessListProps {
  channels: Channel[];
  /** Returns undefined for a channel without a verdict. */
  findBlockers: (channel: Channel) => Blocker[] | undefined;
  getRemedy: MediaEditor['getRemedy'];
}

/** Says for each selected channel that the post is ready, or what it still needs. */
const ReadinessList: React.FC<ReadinessListProps> = ({
  channels,
  findBlockers,
  getRemedy,
}) => {
  const {t} = useTranslation('media');
  const {formatList} = useFormatters();
  const {getServiceName, getChannelLabel} = useChannelLabels();
  const getDeliveryWarning = useDeliveryWarning();
  const getBlockerText = useBlockerText();
  const readyChannels = channels.filter(
    channel => findBlockers(channel)?.length === 0,
  );
  const readyNames = [
    ...new Set(readyChannels.map(channel => getServiceName(channel.network))),
  ];

  // Keyed by message, so that what several channels or options need is said once.
  const blockersByMessage = new Map<string, Blocker>();
  for (const channel of channels) {
    for (const blocker of findBlockers(channel) ?? []) {
      const message = isOptionBlocker(blocker)
        ? t('quickPost.completeOptions', {
            network: getServiceName(channel.network),
          })
        : getBlockerText(blocker, channel.network);
      blockersByMessage.set(message, blocker);
    }
  }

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
      {[...blockersByMessage].map(([message, blocker]) => (
        <Notice
          key={message}
          tone="warning"
          message={message}
          action={getRemedy(blocker)}
        />
      ))}
    </View>
  );
};

export default ReadinessList;
