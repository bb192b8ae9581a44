import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useScrollToTop} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import WeekReviewLinkButton from '../../components/approval/WeekReviewLinkButton';
import BrandFilter from '../../components/channels/BrandFilter';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import {getWeekStart} from '../../lib/helpers/dates';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import ActiveFilter from './ActiveFilter';
import DayStrip from './DayStrip';
import EmptyWeek from './EmptyWeek';
import ListActions from './ListActions';
import {POST_FILTERS, type PostFilterName} from './postFilters';
import PostFilterSheet from './PostFilterSheet';
import RestOfWeekOffer from './RestOfWeekOffer';
import SelectionBar from './SelectionBar';
import {useDayScroll} from './useDayScroll';
import {usePostSelection} from './usePostSelection';
import {useWeekData} from './useWeekData';
import WeekListRow from './WeekListRow';
import {buildWeekRows} from './weekRows';
import WeekStatus from './WeekStatus';

// In screen heights. The default of 21 would mount nearly every card of an agency's week.
const WINDOW_SIZE = 7;

interface WeekPlanProps {
  weekStart: string;
  today: string;
  isOpeningWeek: boolean;
  /** Undefined stands for the week that the server chooses. */
  onShowWeek: (weekStart: string | undefined) => void;
}

const WeekPlan: React.FC<WeekPlanProps> = ({
  weekStart,
  today,
  isOpeningWeek,
  onShowWeek,
}) => {
  const {t} = useTranslation('week');
  const weekQuery = useWeekData(weekStart);
  const refreshControl = useRefreshControl(weekQuery.refetch);
  const selection = usePostSelection();
  const [filterName, setFilterName] = useState<PostFilterName>('all');
  const [isChoosingFilter, setIsChoosingFilter] = useState(false);

  const week = weekQuery.currentData;
  const posts = week?.posts ?? [];
  const rows = week ? buildWeekRows(week, filterName) : [];
  const {listRef, listProps, selectedDate, scrollToDate} = useDayScroll(rows);
  useScrollToTop(listRef);

  const currentWeekStart = getWeekStart(today);
  const isFiltered = filterName !== 'all';
  const isSelecting = selection.selectedIds !== null;
  const canSendWeek =
    !isFiltered && !isSelecting && week?.overview.job?.status !== 'running';
  const removeFilter = () => setFilterName('all');

  const header = (
    <View className="gap-2">
      <BrandFilter />
      {isFiltered && (
        <ActiveFilter filterName={filterName} onRemove={removeFilter} />
      )}
      {!isFiltered && week && (
        <WeekStatus
          week={week}
          onShowFailedPosts={() => setFilterName('needsAttention')}
        />
      )}
    </View>
  );
  const footer = (
    <View className="gap-2.5">
      {!isFiltered && isOpeningWeek && weekStart > currentWeekStart && (
        <RestOfWeekOffer
          currentWeekStart={currentWeekStart}
          onShowWeek={onShowWeek}
        />
      )}
      {canSendWeek && <WeekReviewLinkButton posts={posts} />}
    </View>
  );
  // A short job can report its drafts before the list of posts has them.
  const isAwaitingDrafts =
    weekQuery.isFetching && (week?.overview.job?.createdCount ?? 0) > 0;
  const emptyState =
    isAwaitingDrafts && !isFiltered ? (
      <Skeleton />
    ) : (
      <QueryView query={weekQuery}>
        {({overview}) =>
          isFiltered ? (
            <EmptyState
              icon={faCheck}
              title={t('filters.emptyTitle')}
              action={{label: t('filters.showAll'), onPress: removeFilter}}
            />
          ) : (
            <EmptyWeek
              overview={overview}
              currentWeekStart={currentWeekStart}
              onShowWeek={onShowWeek}
            />
          )
        }
      </QueryView>
    );
  const listActions = (
    <ListActions
      onFilter={() => setIsChoosingFilter(true)}
      onSelect={() => selection.selectPosts(selection.selectedIds ?? [])}
    />
  );

  return (
    <>
      <DayStrip
        weekStart={weekStart}
        week={week}
        today={today}
        selectedDate={selectedDate ?? weekStart}
        onSelect={scrollToDate}
      />
      <FlatList
        {...listProps}
        ref={listRef}
        data={rows}
        windowSize={WINDOW_SIZE}
        refreshControl={refreshControl}
        contentContainerClassName="grow px-4 pb-6"
        renderItem={({item, index}) => (
          <WeekListRow
            row={item}
            selection={selection}
            actions={index === 0 && listActions}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<View className="grow pt-2">{emptyState}</View>}
        ListFooterComponent={footer}
      />
      {isSelecting && (
        <SelectionBar
          visiblePosts={posts.filter(POST_FILTERS[filterName])}
          selection={selection}
        />
      )}
      <PostFilterSheet
        isVisible={isChoosingFilter}
        posts={posts}
        value={filterName}
        onSelect={setFilterName}
        onClose={() => setIsChoosingFilter(false)}
      />
    </>
  );
};

export default WeekPlan;
