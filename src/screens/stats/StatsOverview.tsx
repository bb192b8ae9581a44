import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Card from '../../components/ui/Card';
import QueryView from '../../components/ui/QueryView';
import {
  useGetStatsQuery,
  type GetStatsApiArg,
  type Stats,
} from '../../lib/api/generatedApi';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import MetricChart from './MetricChart';
import MetricGaps from './MetricGaps';
import MetricTile from './MetricTile';
import NoResults from './NoResults';
import RankingSections from './RankingSections';

interface StatsOverviewProps {
  filter: GetStatsApiArg;
}

const hasNoResults = ({postCount, metrics}: Stats): boolean =>
  postCount === 0 && metrics.every(({value}) => value === null);

const StatsOverview: React.FC<StatsOverviewProps> = ({filter}) => {
  const {t} = useTranslation('stats');
  const query = useGetStatsQuery(filter);
  const refreshControl = useRefreshControl(query.refetch);
  const [selectedIndex, setSelectedIndex] = useState(0);

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerClassName="grow gap-4 px-4 pb-6">
      <QueryView
        query={query}
        isEmpty={hasNoResults}
        emptyState={<NoResults />}>
        {({metrics, rankings, startDate}) => (
          <>
            <View className="gap-2">
              <View
                role="radiogroup"
                aria-label={t('chart.choose')}
                className="flex-row flex-wrap gap-2">
                {metrics.map((summary, index) => (
                  <MetricTile
                    key={summary.metric}
                    summary={summary}
                    isSelected={index === selectedIndex}
                    onPress={() => setSelectedIndex(index)}
                  />
                ))}
              </View>
              <Card className="gap-2.5">
                {metrics[selectedIndex].value !== null && (
                  <MetricChart
                    key={JSON.stringify([selectedIndex, filter])}
                    summary={metrics[selectedIndex]}
                    startDate={startDate}
                  />
                )}
                <MetricGaps summary={metrics[selectedIndex]} />
              </Card>
            </View>
            <RankingSections rankings={rankings} />
          </>
        )}
      </QueryView>
    </ScrollView>
  );
};

export default StatsOverview;
