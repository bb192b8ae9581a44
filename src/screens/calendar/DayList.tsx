import React, {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import StaySheet, {type StayDraft} from '../../components/location/StaySheet';
import PostCard from '../../components/posts/PostCard';
import AppText from '../../components/ui/AppText';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import {
  useGetLocationSettingsQuery,
  type CalendarPeriod,
} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import BlockDaySheet from './BlockDaySheet';
import {getMarkerKind, selectDay} from './calendarDays';
import DayActions from './DayActions';
import DayNotices from './DayNotices';

interface DayListProps {
  date: string;
  isPast: boolean;
  query: React.ComponentProps<typeof QueryView<CalendarPeriod>>['query'];
  /** Scrolls with the list, so that small screens have room for the posts. */
  header: React.ReactNode;
}

const DayList: React.FC<DayListProps> = ({date, isPast, query, header}) => {
  const {t} = useTranslation('calendar');
  const navigation = useAppNavigation();
  const refreshControl = useRefreshControl(query.refetch);
  const {data: locationSettings} = useGetLocationSettingsQuery();
  const [stayDraft, setStayDraft] = useState<StayDraft | null>(null);
  const [isBlocking, setIsBlocking] = useState(false);
  const day = query.currentData && selectDay(query.currentData, date);
  const isBlocked = day?.blockedDays.some(({brandId}) => brandId === null);

  const handlePostPress = useCallback(
    (postId: string) => navigation.navigate('PostEditor', {postId}),
    [navigation],
  );

  return (
    <>
      <FlatList
        data={day?.posts}
        keyExtractor={post => post.id}
        renderItem={({item}) => (
          <PostCard post={item} onPress={handlePostPress} />
        )}
        refreshControl={refreshControl}
        contentContainerClassName="gap-2.5 px-4 pb-6"
        ListHeaderComponent={
          <View className="gap-2.5">
            {header}
            {day && <DayNotices day={day} onChangePlace={setStayDraft} />}
          </View>
        }
        ListEmptyComponent={
          <QueryView isSection query={query} skeleton={<Skeleton count={1} />}>
            {period =>
              !getMarkerKind(selectDay(period, date)) && (
                <AppText color="textMuted" className="py-3 text-center">
                  {t('noPosts')}
                </AppText>
              )
            }
          </QueryView>
        }
        ListFooterComponent={
          day && (
            <DayActions
              needsHomeCity={locationSettings?.homeCity === null}
              onAddPlace={() => setStayDraft({startDate: date, endDate: date})}
              onBlockDay={
                isPast || isBlocked ? undefined : () => setIsBlocking(true)
              }
            />
          )
        }
      />
      <BlockDaySheet
        isVisible={isBlocking}
        date={date}
        onClose={() => setIsBlocking(false)}
      />
      {stayDraft && (
        <StaySheet draft={stayDraft} onHidden={() => setStayDraft(null)} />
      )}
    </>
  );
};

export default DayList;
