import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useListChannelConnectionsQuery,
  type Brand,
  type ChannelConnection,
} from '../../lib/api/generatedApi';
import {useBrands} from '../../lib/hooks/useBrands';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import QueryView from '../ui/QueryView';
import SectionHeader from '../ui/SectionHeader';
import Skeleton from '../ui/Skeleton';
import AccountChoiceSheet from './AccountChoiceSheet';
import AddChannelSheet from './AddChannelSheet';
import BrandChannelGroup from './BrandChannelGroup';
import ChannelDetailsSheet from './ChannelDetailsSheet';
import ChannelRow from './ChannelRow';
import {useChannelConnection} from './useChannelConnection';

const MAX_UNGROUPED_CHANNEL_COUNT = 8;

interface ChannelsSectionProps {
  /** Limits the list, and new channels, to one brand. */
  brandId?: string;
  /** Opens this channel's details, as after a tap on a notification. */
  focusedChannelId?: string;
}

const ChannelsSection: React.FC<ChannelsSectionProps> = ({
  brandId,
  focusedChannelId,
}) => {
  const {t} = useTranslation(['publishing', 'common']);
  const {canManage} = useWorkspace();
  const {brands} = useBrands();
  const canWrite = useCanWrite();
  const query = useListChannelConnectionsQuery();
  const {connectChannel, pendingRequest, choiceSheetProps} =
    useChannelConnection();
  const [openSheet, setOpenSheet] = useState<'add' | 'details' | null>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const {results = [], connectableNetworks = []} = query.currentData ?? {};
  const channels = results.filter(
    channel => !brandId || channel.brandId === brandId,
  );
  const selectedChannel = channels.find(channel => channel.id === selectedId);
  const canAdd = canManage && brands.length > 0;
  const isGrouped =
    !brandId &&
    brands.length > 1 &&
    channels.length > MAX_UNGROUPED_CHANNEL_COUNT;

  useEffect(() => {
    if (focusedChannelId) {
      setSelectedId(focusedChannelId);
      setOpenSheet('details');
    }
  }, [focusedChannelId]);

  const openAddSheet = () => setOpenSheet('add');
  const closeSheet = () => setOpenSheet(null);

  const openDetails = (channelId: string) => {
    setSelectedId(channelId);
    setOpenSheet('details');
  };

  const getConnectionProps = (channel: ChannelConnection) => ({
    channel,
    canConnect: canManage && connectableNetworks.includes(channel.network),
    onConnect: () =>
      connectChannel({
        channelId: channel.id,
        brandId: channel.brandId,
        network: channel.network,
      }),
  });

  const renderChannel = (channel: ChannelConnection) => (
    <ChannelRow
      key={channel.id}
      hasBrandName={brands.length > 1 && !isGrouped}
      isConnecting={pendingRequest?.channelId === channel.id}
      onPress={() => openDetails(channel.id)}
      {...getConnectionProps(channel)}
    />
  );

  const renderBrandGroup = (brand: Brand) => (
    <BrandChannelGroup
      key={brand.id}
      brand={brand}
      channels={channels.filter(channel => channel.brandId === brand.id)}
      renderChannel={renderChannel}
    />
  );

  const addAction = {
    label: t('common:actions.add'),
    accessibilityLabel: t('add.title'),
    isDisabled: !canWrite || !query.currentData,
    isLoading: pendingRequest !== null && !pendingRequest.channelId,
    onPress: openAddSheet,
  };

  return (
    <View>
      <View className="gap-2">
        <SectionHeader
          title={t('channels.title')}
          action={canAdd ? addAction : undefined}
        />
        <QueryView
          isSection
          query={query}
          skeleton={<Skeleton variant="row" count={2} />}>
          {() =>
            isGrouped ? (
              brands.map(renderBrandGroup)
            ) : (
              <ListSection>
                {channels.map(renderChannel)}
                {channels.length === 0 && (
                  <ListRow
                    icon={faPlus}
                    title={t(canAdd ? 'channels.addFirst' : 'channels.empty')}
                    subtitle={t(
                      canManage ? 'channels.networks' : 'channels.managersOnly',
                    )}
                    isDisabled={!canWrite}
                    onPress={canAdd ? openAddSheet : undefined}
                  />
                )}
              </ListSection>
            )
          }
        </QueryView>
      </View>
      {canAdd && (
        <AddChannelSheet
          isVisible={openSheet === 'add'}
          brandId={brandId}
          connectableNetworks={connectableNetworks}
          onConnect={connectChannel}
          onClose={closeSheet}
        />
      )}
      {selectedChannel && (
        <ChannelDetailsSheet
          isVisible={openSheet === 'details'}
          onClose={closeSheet}
          {...getConnectionProps(selectedChannel)}
        />
      )}
      <AccountChoiceSheet {...choiceSheetProps} />
    </View>
  );
};

export default ChannelsSection;
