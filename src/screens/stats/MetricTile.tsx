import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import type {MetricSummary} from '../../lib/api/generatedApi';
import {joinClasses} from '../../lib/helpers/classNames';
import type {Formatters} from '../../lib/helpers/formatters';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {TextColor} from '../../styles/theme';

interface MetricTileProps {
  summary: MetricSummary;
  isSelected: boolean;
  onPress: () => void;
}

/** Followers change by a number, as does a figure that was 0. The others change by a percentage. */
const describeChange = (
  {metric, value, previousValue}: MetricSummary,
  {formatNumber, formatPercent}: Formatters,
): {text: string; color: TextColor} | null => {
  if (value === null || previousValue === null) {
    return null;
  }
  if (value === previousValue) {
    return {text: '±0', color: 'textMuted'};
  }
  const difference = Math.abs(value - previousValue);
  const ratio = difference / previousValue;
  const amount =
    metric === 'followers' || previousValue === 0
      ? formatNumber(difference)
      : formatPercent(ratio, ratio < 0.01 ? 1 : 0);
  return value > previousValue
    ? {text: `+${amount}`, color: 'success'}
    : {text: `−${amount}`, color: 'danger'};
};

const MetricTile: React.FC<MetricTileProps> = ({
  summary,
  isSelected,
  onPress,
}) => {
  const {t} = useTranslation('stats');
  const formatters = useFormatters();
  const {metric, value, gaps} = summary;
  const name = t(`metrics.${metric}`);
  const missingText = t(gaps.length > 0 ? 'unavailable' : 'noPosts');
  const valueText =
    value === null ? missingText : formatters.formatNumber(value);
  const change = describeChange(summary, formatters);
  const labelParts = [
    name,
    valueText,
    change && t('change', {change: change.text}),
  ];

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      isSelected={isSelected}
      hasPadding={false}
      onPress={onPress}
      className={joinClasses(
        'grow px-3.5 py-2.5',
        metric === 'web_visits'
          ? 'basis-full flex-row flex-wrap items-center justify-between'
          : 'basis-2/5',
      )}>
      <AppText variant="caption" color="textMuted">
        {name}
      </AppText>
      <View className="min-h-[26px] flex-row flex-wrap items-center gap-x-2">
        {value === null ? (
          <AppText variant="label" color="textMuted">
            {valueText}
          </AppText>
        ) : (
          <AppText variant="title">{valueText}</AppText>
        )}
        {change && (
          <AppText variant="captionStrong" color={change.color}>
            {change.text}
          </AppText>
        )}
      </View>
    </Card>
  );
};

export default MetricTile;
