import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import IconButton from '../../components/ui/IconButton';
import type {Competitor} from '../../lib/api/generatedApi';
import {joinClasses} from '../../lib/helpers/classNames';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface CompetitorRowProps {
  account: Competitor;
  /** The engagement that fills the bar. */
  topEngagement: number | null;
  isDisabled: boolean;
  onRemove: () => void;
}

const CompetitorRow: React.FC<CompetitorRowProps> = ({
  account: {handle, isOwn, followers, avgEngagement, sampleCount},
  topEngagement,
  isDisabled,
  onRemove,
}) => {
  const {t} = useTranslation('stats');
  const {formatNumber} = useFormatters();
  const color = isOwn ? 'primary' : 'text';
  const sample =
    avgEngagement === null
      ? t('competitors.noLikes')
      : t('postCount', {count: sampleCount});

  return (
    <View className="flex-row items-center py-2 pl-3.5 pr-1">
      <View accessible className="flex-1 gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <AppText
            variant="bodyStrong"
            color={color}
            numberOfLines={1}
            className="shrink">{`@${handle}`}</AppText>
          {avgEngagement !== null && (
            <AppText variant="bodyStrong" color={color}>
              {formatNumber(avgEngagement, {
                style: 'percent',
                minimumFractionDigits: 2,
              })}
            </AppText>
          )}
        </View>
        {avgEngagement && topEngagement ? (
          <View className="h-1.5 overflow-hidden rounded-full bg-surface-muted">
            <View
              className={joinClasses(
                'h-full rounded-full',
                isOwn ? 'bg-primary' : 'bg-text-muted opacity-50',
              )}
              style={{width: `${(100 * avgEngagement) / topEngagement}%`}}
            />
          </View>
        ) : null}
        <AppText variant="caption" color="textMuted">
          {followers === null
            ? t('competitors.gone')
            : `${t('competitors.followers', {count: followers})} · ${sample}`}
        </AppText>
      </View>
      {isOwn ? (
        <AppText
          variant="captionStrong"
          color="primary"
          className="min-w-11 text-center">
          {t('competitors.own')}
        </AppText>
      ) : (
        <IconButton
          icon={faXmark}
          variant="muted"
          iconSize={14}
          label={t('competitors.remove', {handle})}
          isDisabled={isDisabled}
          onPress={onRemove}
        />
      )}
    </View>
  );
};

export default CompetitorRow;
