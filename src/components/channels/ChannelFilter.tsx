import React from 'react';
import {useTranslation} from 'react-i18next';
import type {Channel} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import FilterChips from '../ui/FilterChips';

interface ChannelFilterProps {
  channels: readonly Channel[];
  /** Adds a chip for each brand, if there are several. */
  hasBrandOptions?: boolean;
  /** The id of a channel or brand, or null for all channels. */
  value: string | null;
  onChange: (id: string | null) => void;
}

const ChannelFilter: React.FC<ChannelFilterProps> = ({
  channels,
  hasBrandOptions = false,
  value,
  onChange,
}) => {
  const {t} = useTranslation('stats');
  const {brands} = useBrands();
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
  const listedBrands = hasBrandOptions && brands.length > 1 ? brands : [];
  const options = [
    {value: null, label: t('filter.all')},
    ...listedBrands.map(brand => ({value: brand.id, label: brand.name})),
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
