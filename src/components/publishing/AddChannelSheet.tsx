import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useCreateChannelMutation,
  type NewChannelRequest,
} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useBrands} from '../../lib/hooks/useBrands';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useToast} from '../../lib/hooks/useToast';
import {NETWORKS, type Network} from '../../types/domain';
import BrandPicker from '../channels/BrandPicker';
import NetworkIcon from '../channels/NetworkIcon';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import RadioOption from '../ui/RadioOption';

interface AddChannelSheetProps {
  isVisible: boolean;
  /** Without it, the user chooses the brand. */
  brandId?: string;
  connectableNetworks: readonly Network[];
  onConnect: (request: NewChannelRequest) => void;
  onClose: () => void;
}

const AddChannelSheet: React.FC<AddChannelSheetProps> = ({
  isVisible,
  brandId: fixedBrandId,
  connectableNetworks,
  onConnect,
  onClose,
}) => {
  const {t} = useTranslation(['publishing', 'common']);
  const {showError} = useToast();
  const {brands} = useBrands();
  const {filteredBrands} = useBrandFilter();
  const {getNetworkLabel, getServiceName} = useChannelLabels();
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);
  const [createChannel, {isLoading}] = useCreateChannelMutation();
  const [selectedBrandId, setSelectedBrandId] = useState<string>();
  const [network, setNetwork] = useState(NETWORKS[0]);
  const brandId = fixedBrandId ?? selectedBrandId ?? filteredBrands[0].id;
  const canConnect = connectableNetworks.includes(network);

  const handleAdd = () =>
    createChannel({newChannelRequest: {brandId, network}})
      .unwrap()
      .then(onClose, showError);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('add.title')}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        <>
          {canConnect && (
            <Button
              label={t('add.connect', {service: getServiceName(network)})}
              onPress={() => closeAndRun(() => onConnect({brandId, network}))}
            />
          )}
          <Button
            label={t('add.withoutConnecting')}
            variant={canConnect ? 'secondary' : 'primary'}
            isLoading={isLoading}
            onPress={handleAdd}
          />
        </>
      }>
      {!fixedBrandId && brands.length > 1 && (
        <BrandPicker
          options={brands.map(brand => ({value: brand.id, label: brand.name}))}
          value={brandId}
          onChange={setSelectedBrandId}
        />
      )}
      <View role="radiogroup" aria-label={t('add.network')} className="gap-2">
        {NETWORKS.map(option => (
          <RadioOption
            key={option}
            label={getNetworkLabel(option)}
            description={
              connectableNetworks.includes(option)
                ? t(`add.hints.${option}`)
                : t('add.reminderOnly')
            }
            leading={<NetworkIcon network={option} />}
            isSelected={option === network}
            onPress={() => setNetwork(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

export default AddChannelSheet;
