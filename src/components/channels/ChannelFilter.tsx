import React from 'react';
import {useTranslation} from 'react-i18next';
import type {Channel} from '../../lib/api/generatedApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import FilterChips from '../ui/FilterChips';

interface ChannelFilterProps {
  channels: readonly Channel[];
  /** A channel's id, or undefined for all channels. */
  value: string | undefined;
  onChange: (channelId: string | undefined) => void;
}

const ChannelFilter: React.FC<ChannelFilterProps> = ({
  channels,
  value,
  onChange,
}) => {
  const {t} = useTranslation('stats');
  const {getChannelLabel, getNetworkLabel, getServiceName} = useChannelLabels();
  if (channels.length < 2) {
    return null;
  }

  const listLabels = (channel: Channel) => [
    getServiceName(channel.network),
    getNetworkLabel(channel.network),
  ];
  const getShortestUniqueLabel = (channel: Channel) => {
    const otherLabels = channels
      .filter(other => other !== channel)
      .flatMap(listLabels);
    return (
      listLabels(channel).find(label => !otherLabels.includes(label)) ??
      getChannelLabel(channel)
    );
  };
  const options = [
    {value: undefined, label: t('filter.all')},
    ...channels.map(channel => ({
      value: channel.id,
      label: getShortestUniqueLabel(channel),
    })),
  ];

  return (
    <FilterChips
      label={t('filter.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};

export default ChannelFilter;
