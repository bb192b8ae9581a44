import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import NetworkIcon from '../../components/channels/NetworkIcon';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Footnote from '../../components/ui/Footnote';
import type {PostFigure, PostResult} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface PostResultCardProps {
  result: PostResult;
}

const PostResultCard: React.FC<PostResultCardProps> = ({
  result: {postId, network, brandName, localDate, openingLine, views, figures},
}) => {
  const {t} = useTranslation('stats');
  const navigation = useAppNavigation();
  const {formatDate, formatNumber} = useFormatters();
  const {getNetworkLabel} = useChannelLabels();
  // The overview reports missing web analytics once for all posts.
  const gapReasons = [
    ...new Set(figures.flatMap(figure => figure.gapReason ?? [])),
  ].filter(reason => reason !== 'no_analytics');

  const listMetrics = (reason: PostFigure['gapReason']) =>
    figures
      .filter(figure => figure.gapReason === reason)
      .map(({metric}) => t(`metrics.${metric}`))
      .join(', ');

  return (
    <Card
      className="gap-2.5"
      onPress={() => navigation.navigate('PostEditor', {postId})}>
      <View className="flex-row items-center gap-2.5">
        <NetworkIcon network={network} />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {openingLine || t('untitledPost')}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted">{`${formatDate(localDate, 'short')} · ${brandName} · ${getNetworkLabel(network)}`}</AppText>
        </View>
      </View>
      {figures.some(({value}) => value !== null) && (
        <View className="flex-row flex-wrap gap-x-3 gap-y-2 rounded-control bg-surface-muted px-3 py-2">
          {[{metric: 'views', value: views} as const, ...figures].map(
            ({metric, value}) =>
              value !== null && (
                <View key={metric} className="grow">
                  <AppText variant="heading">{formatNumber(value)}</AppText>
                  <AppText variant="caption" color="textMuted">
                    {t(`metrics.${metric}`)}
                  </AppText>
                </View>
              ),
          )}
        </View>
      )}
      {gapReasons.map(reason => (
        <Footnote
          key={reason}
          icon={
            faCircleInfo
          }>{`${listMetrics(reason)}: ${t(`gaps.${reason}`)}`}</Footnote>
      ))}
    </Card>
  );
};

export default React.memo(PostResultCard);
