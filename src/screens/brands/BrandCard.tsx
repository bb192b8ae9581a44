import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import NetworkIcon from '../../components/channels/NetworkIcon';
import AppText from '../../components/ui/AppText';
import Avatar from '../../components/ui/Avatar';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import type {Brand} from '../../lib/api/generatedApi';
import {LANGUAGE_NAMES} from '../../lib/helpers/languages';
import {useChannels} from '../../lib/hooks/useChannels';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface BrandCardProps {
  brand: Brand;
  onPress: () => void;
}

const BrandCard: React.FC<BrandCardProps> = ({brand, onPress}) => {
  const {t} = useTranslation('brands');
  const {channels} = useChannels(brand.id);
  const {formatWeekday} = useFormatters();
  const postingDays = brand.postingDays
    .map(day => formatWeekday(day, 'short'))
    .join(', ');

  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={brand.name} color={brand.color} />
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={2}>
            {brand.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {LANGUAGE_NAMES[brand.language]} · {postingDays}
          </AppText>
        </View>
        <Icon icon={faChevronRight} size={12} color="textMuted" />
      </View>
      {brand.topics.length > 0 && (
        <AppText numberOfLines={2}>{brand.topics.join(' · ')}</AppText>
      )}
      <View className="flex-row flex-wrap items-center gap-1.5">
        {channels.map(channel => (
          <NetworkIcon key={channel.id} network={channel.network} size={24} />
        ))}
        <AppText
          variant="caption"
          color={channels.length > 0 ? 'textMuted' : 'warning'}
          className="grow px-0.5">
          {channels.length > 0
            ? t('list.channelCount', {count: channels.length})
            : t('list.noChannels')}
        </AppText>
        {brand.isPaused && (
          <Badge tone="warning" icon={faPause} label={t('list.paused')} />
        )}
      </View>
    </Card>
  );
};

export default BrandCard;
