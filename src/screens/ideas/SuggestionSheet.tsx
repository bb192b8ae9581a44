import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BrandPicker from '../../components/channels/BrandPicker';
import NetworkIcon from '../../components/channels/NetworkIcon';
import FreeSlotPicker from '../../components/posts/FreeSlotPicker';
import BottomSheet from '../../components/ui/BottomSheet';
import Button from '../../components/ui/Button';
import FilterChips from '../../components/ui/FilterChips';
import SectionHeader from '../../components/ui/SectionHeader';
import {
  useAssignIdeaMutation,
  type Channel,
  type IdeaSummary,
} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useChannels} from '../../lib/hooks/useChannels';
import {useToast} from '../../lib/hooks/useToast';

interface SuggestionSheetProps {
  idea: IdeaSummary;
  onHidden: () => void;
}

/** Opens when it is mounted. */
const SuggestionSheet: React.FC<SuggestionSheetProps> = ({idea, onHidden}) => {
  const {t} = useTranslation(['ideas', 'common']);
  const {showError} = useToast();
  const {brands, findBrand} = useBrands();
  const {channels, findChannel} = useChannels();
  const {getNetworkLabel} = useChannelLabels();
  const [assignIdea, {isLoading}] = useAssignIdeaMutation();
  const [isVisible, setIsVisible] = useState(true);
  const [channel, setChannel] = useState(findChannel(idea.suggestedChannelId));
  const [slot, setSlot] = useState(idea.suggestedSlot ?? undefined);
  const brand = findBrand(channel?.brandId);

  if (!channel || !brand) {
    return null;
  }

  const listBrandChannels = (brandId: string) =>
    channels.filter(item => item.brandId === brandId);
  const brandOptions = brands
    .filter(({id}) => listBrandChannels(id).length > 0)
    .map(({id, name}) => ({value: id, label: name}));
  const brandChannels = listBrandChannels(brand.id);
  const channelOptions = brandChannels.map(({id, network, accountName}) => {
    const isAmbiguous = brandChannels.some(
      other => other.network === network && other.id !== id,
    );
    return {
      value: id,
      label:
        isAmbiguous && accountName ? accountName : getNetworkLabel(network),
      leading: <NetworkIcon network={network} size={20} />,
    };
  });

  const selectChannel = (newChannel: Channel | undefined) => {
    setChannel(newChannel);
    setSlot(undefined);
  };

  const handleSave = () =>
    assignIdea({
      ideaId: idea.id,
      ideaAssignmentRequest: {channelId: channel.id, slot},
    })
      .unwrap()
      .then(() => setIsVisible(false), showError);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('suggestion.title')}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={isLoading}
          onPress={handleSave}
        />
      }>
      {brandOptions.length > 1 && (
        <View className="gap-1">
          <SectionHeader title={t('suggestion.brand')} />
          <BrandPicker
            options={brandOptions}
            value={brand.id}
            onChange={brandId => selectChannel(listBrandChannels(brandId)[0])}
          />
        </View>
      )}
      <View className="gap-1">
        <SectionHeader title={t('suggestion.channel')} />
        <FilterChips
          label={t('suggestion.channel')}
          options={channelOptions}
          value={channel.id}
          onChange={channelId => selectChannel(findChannel(channelId))}
        />
      </View>
      <FreeSlotPicker
        channelId={channel.id}
        timeZone={brand.timezone}
        value={slot}
        onSelect={({scheduledAt}) => setSlot(scheduledAt)}
      />
    </BottomSheet>
  );
};

export default SuggestionSheet;
