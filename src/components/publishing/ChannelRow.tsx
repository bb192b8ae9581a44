import React from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {ChannelConnection} from '../../lib/api/generatedApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import NetworkIcon from '../channels/NetworkIcon';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import {needsReconnect} from './channelState';
import {useChannelSummary} from './useChannelSummary';

interface ChannelRowProps {
  channel: ChannelConnection;
  hasBrandName: boolean;
  canConnect: boolean;
  isConnecting: boolean;
  onConnect: () => void;
  onPress: () => void;
}

const ChannelRow: React.FC<ChannelRowProps> = ({
  channel,
  hasBrandName,
  canConnect,
  isConnecting,
  onConnect,
  onPress,
}) => {
  const {t} = useTranslation(['publishing', 'common']);
  const {getChannelName, getChannelLabel} = useChannelLabels();
  const canWrite = useCanWrite();
  const summary = useChannelSummary(channel);
  const {network, brandName, status} = channel;
  const name = getChannelName(channel);
  const isHealthy = status === 'connected' && !needsReconnect(channel);
  const action = needsReconnect(channel) ? 'reconnect' : 'connect';
  // The logo names the network, and the title often names the brand.
  const context = [
    network === 'linkedin_profile' && t('channels.profile'),
    network === 'linkedin_page' && t('channels.page'),
    hasBrandName && brandName !== name && brandName,
  ].filter(Boolean);
  const subtitle =
    context.length > 0
      ? [...context, summary.shortText ?? summary.text].join(' · ')
      : summary.text;

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 px-3.5">
      <Pressable
        role="button"
        aria-label={`${getChannelLabel(channel)}, ${summary.text}`}
        onPress={onPress}
        className="min-h-[52px] shrink grow basis-40 flex-row items-center gap-3 py-2 active:opacity-70">
        <NetworkIcon network={network} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color={summary.color}>
            {subtitle}
          </AppText>
        </View>
        {isHealthy && (
          <Badge label={t('common:channelStatus.connected')} tone="success" />
        )}
      </Pressable>
      {!isHealthy && canConnect && (
        <Button
          label={t(`actions.${action}`)}
          accessibilityLabel={`${t(`actions.${action}`)}: ${getChannelLabel(channel)}`}
          variant={action === 'reconnect' ? 'primary' : 'link'}
          isCompact
          isDisabled={!canWrite}
          isLoading={isConnecting}
          onPress={onConnect}
          className="my-1"
        />
      )}
    </View>
  );
};

export default ChannelRow;
