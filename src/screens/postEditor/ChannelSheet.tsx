import React from 'react';
import NetworkIcon from '../../components/channels/NetworkIcon';
import OptionSheet from '../../components/ui/OptionSheet';
import type {Channel} from '../../lib/api/generatedApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';

interface ChannelSheetProps {
  isVisible: boolean;
  title: string;
  channels: readonly Channel[];
  value?: string;
  onSelect: (channelId: string) => void;
  onClose: () => void;
}

const ChannelSheet: React.FC<ChannelSheetProps> = ({
  channels,
  ...sheetProps
}) => {
  const {getChannelName, getNetworkLabel} = useChannelLabels();
  const options = channels.map(channel => ({
    value: channel.id,
    label: getNetworkLabel(channel.network),
    description: getChannelName(channel),
    leading: <NetworkIcon network={channel.network} />,
  }));

  return <OptionSheet options={options} {...sheetProps} />;
};

export default ChannelSheet;
