import React from 'react';
import {useTranslation} from 'react-i18next';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {NETWORKS, type Network} from '../../types/domain';
import NetworkIcon from '../channels/NetworkIcon';
import Card from '../ui/Card';
import Checkbox from '../ui/Checkbox';

export const DEFAULT_NETWORKS: Network[] = ['linkedin_profile'];

interface NetworkChecklistProps {
  value: Network[];
  onChange: (networks: Network[]) => void;
}

const NetworkChecklist: React.FC<NetworkChecklistProps> = ({
  value,
  onChange,
}) => {
  const {t} = useTranslation('brands');
  const {getNetworkLabel} = useChannelLabels();

  return (
    <Card className="gap-1">
      {NETWORKS.map(network => (
        <Checkbox
          key={network}
          label={getNetworkLabel(network)}
          description={t(`networkHints.${network}`)}
          leading={<NetworkIcon network={network} />}
          isChecked={value.includes(network)}
          onChange={isChecked =>
            onChange(
              NETWORKS.filter(item =>
                item === network ? isChecked : value.includes(item),
              ),
            )
          }
        />
      ))}
    </Card>
  );
};

export default NetworkChecklist;
