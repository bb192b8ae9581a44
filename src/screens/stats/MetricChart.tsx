import {faTableList} from '@fortawesome/free-solid-svg-icons/faTableList';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import LineChart from '../../components/charts/LineChart';
import {accumulateSeries} from '../../components/charts/chartGeometry';
import AppText from '../../components/ui/AppText';
import BottomSheet from '../../components/ui/BottomSheet';
import IconButton from '../../components/ui/IconButton';
import type {MetricSummary} from '../../lib/api/generatedApi';
import {addDays} from '../../lib/helpers/dates';
import type {DateStyle} from '../../lib/helpers/formatters';
import {useFormatters} from '../../lib/hooks/useFormatters';

interface MetricChartProps {
  summary: MetricSummary;
  startDate: string;
}

/** Followers are charted as counted. A figure of posts is charted as the period's running total. */
const MetricChart: React.FC<MetricChartProps> = ({
  summary: {metric, dailyValues, previousDailyValues},
  startDate,
}) => {
  const {t} = useTranslation('stats');
  const {formatDate, formatNumber} = useFormatters();
  const lastIndex = dailyValues.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const [isTableOpen, setIsTableOpen] = useState(false);

  const name = t(`metrics.${metric}`);
  const isCumulative = metric !== 'followers';
  const series = isCumulative ? accumulateSeries(dailyValues) : dailyValues;
  const comparisonSeries = accumulateSeries(previousDailyValues);
  const formatDay = (index: number, style: DateStyle = 'short') =>
    formatDate(addDays(startDate, index), style);
  const describeDay = (index: number) =>
    t(isCumulative ? 'chart.totalByDate' : 'chart.countOnDate', {
      value: formatNumber(series[index] ?? 0),
      date: formatDay(index),
    });
  const dayGain = isCumulative && dailyValues[selectedIndex];
  const tableRows = dailyValues.flatMap((value, index) =>
    value === null ? [] : {index, value},
  );

  return (
    <>
      <View className="flex-row items-start">
        <View className="flex-1">
          <AppText role="heading" variant="bodyStrong">
            {name}
          </AppText>
          <AppText
            variant="note"
            color="textMuted"
            aria-live="polite"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {describeDay(selectedIndex)}
            {dayGain ? ` (+${formatNumber(dayGain)})` : ''}
          </AppText>
        </View>
        <IconButton
          icon={faTableList}
          variant="muted"
          iconSize={15}
          label={t('chart.showTable')}
          onPress={() => setIsTableOpen(true)}
          className="-mr-2.5 -mt-2.5"
        />
      </View>
      <LineChart
        label={t('chart.description', {
          name,
          startDate: formatDay(0),
          result: describeDay(lastIndex),
        })}
        series={series}
        comparisonSeries={comparisonSeries}
        axisLabels={[
          formatDay(0),
          formatDay(Math.round(lastIndex / 2)),
          formatDay(lastIndex),
        ]}
        isZeroBased={isCumulative}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {isCumulative && (
        <AppText variant="caption" color="textMuted">
          {t('chart.method')}
          {comparisonSeries.length > 0 ? ` ${t('chart.comparison')}` : ''}
        </AppText>
      )}
      <BottomSheet
        isVisible={isTableOpen}
        title={t('chart.tableTitle', {name})}
        isScrollable={false}
        onClose={() => setIsTableOpen(false)}>
        <FlatList
          data={tableRows.reverse()}
          keyExtractor={row => String(row.index)}
          initialNumToRender={20}
          contentContainerClassName="px-4 pb-4"
          renderItem={({item}) => (
            <View
              accessible
              className="flex-row justify-between gap-3 border-t border-border py-2.5">
              <AppText>{formatDay(item.index, 'weekdayShort')}</AppText>
              <AppText variant="bodyStrong">{formatNumber(item.value)}</AppText>
            </View>
          )}
        />
      </BottomSheet>
    </>
  );
};

export default MetricChart;
