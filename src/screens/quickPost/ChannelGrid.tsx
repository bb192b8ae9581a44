import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SelectField from '../../components/ui/SelectField';
import type {Channel} from '../../lib/api/generatedApi';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useBrands} from '../../lib/hooks/useBrands';
import ChannelTile from './ChannelTile';

// Two rows. More would push the text field off a small screen.
const MAX_TILE_COUNT = 8;

interface ChannelGridProps {
  channels: Channel[];
  selectedChannels: Channel[];
  onToggle: (channelId: string) => void;
}

/** With many `channels`, shows one brand's at a time. A selected channel is always shown. */
const ChannelGrid: React.FC<ChannelGridProps> = ({
  channels,
  selectedChannels,
  onToggle,
}) => {
  const {t} = useTranslation(['media', 'common']);
  const brands = useBrands().brands.filter(brand =>
    channels.some(channel => channel.brandId === brand.id),
  );
  const {brandId: filteredBrandId} = useBrandFilter();
  const [chosenBrandId, setChosenBrandId] = useState(
    selectedChannels.at(0)?.brandId ?? filteredBrandId,
  );
  const brandId = (
    brands.find(brand => brand.id === chosenBrandId) ?? brands.at(0)
  )?.id;
  const hasBrandField = brands.length > 1 && channels.length > MAX_TILE_COUNT;
  const visibleChannels = hasBrandField
    ? channels.filter(
        channel =>
          channel.brandId === brandId || selectedChannels.includes(channel),
      )
    : channels;

  return (
    <View className="gap-3">
      {hasBrandField && (
        <SelectField
          label={t('common:brandFilter.label')}
          options={brands.map(brand => ({value: brand.id, label: brand.name}))}
          value={brandId}
          onChange={setChosenBrandId}
        />
      )}
      <View
        role="group"
        aria-label={t('quickPost.channels')}
        className="-m-1 flex-row flex-wrap">
        {visibleChannels.map(channel => (
          <View key={channel.id} className="w-1/4 p-1">
            <ChannelTile
              channel={channel}
              isSelected={selectedChannels.includes(channel)}
              onPress={() => onToggle(channel.id)}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

export default React.memo(ChannelGrid);
