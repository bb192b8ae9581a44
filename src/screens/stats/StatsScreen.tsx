import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BrandFilter from '../../components/channels/BrandFilter';
import ChannelFilter from '../../components/channels/ChannelFilter';
import SubtitlePicker from '../../components/layout/SubtitlePicker';
import TabScreen from '../../components/layout/TabScreen';
import SegmentedControl from '../../components/ui/SegmentedControl';
import {useChannelFilter} from '../../lib/hooks/useChannelFilter';
import type {TabRouteProps} from '../../types/navigation';
import CompetitorBenchmark from './CompetitorBenchmark';
import PostResultList from './PostResultList';
import StatsOverview from './StatsOverview';

const DAY_COUNTS = [7, 30, 90, 365];
const DEFAULT_DAY_COUNT = 30;
const SECTIONS = ['overview', 'posts', 'competitors'] as const;

const StatsScreen: React.FC<TabRouteProps<'Stats'>> = () => {
  const {t} = useTranslation(['stats', 'common']);
  const {brandId, channels, canSelectChannel, channelId, selectChannel} =
    useChannelFilter();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('overview');
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const filter = {dayCount, brandId, channelId};
  const isBenchmark = section === 'competitors';

  const periodPicker = (
    <SubtitlePicker
      title={t('period.title')}
      options={DAY_COUNTS.map(value => ({
        value,
        label: t('period.lastDays', {dayCount: value}),
      }))}
      value={dayCount}
      onChange={setDayCount}
    />
  );

  return (
    <TabScreen
      title={t('common:tabs.Stats')}
      subtitle={isBenchmark ? t('competitors.subtitle') : periodPicker}
      isScrollable={false}>
      <View className="gap-1.5 px-4 pb-2">
        <SegmentedControl
          label={t('sections.label')}
          options={SECTIONS.map(value => ({
            value,
            label: t(`sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
        <BrandFilter />
        {canSelectChannel && !isBenchmark && (
          <ChannelFilter
            channels={channels}
            value={channelId}
            onChange={selectChannel}
          />
        )}
      </View>
      {section === 'overview' && <StatsOverview filter={filter} />}
      {section === 'posts' && <PostResultList filter={filter} />}
      {isBenchmark && <CompetitorBenchmark />}
    </TabScreen>
  );
};

export default StatsScreen;
