import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import SubtitlePicker from '../../components/layout/SubtitlePicker';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import type {GetStatsApiArg} from '../../lib/api/generatedApi';
import {useListPostResultPagesInfiniteQuery} from '../../lib/api/resultPagesApi';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import NoResults from './NoResults';
import PostResultCard from './PostResultCard';

const ORDERINGS = [
  'newest',
  'reach',
  'reactions',
  'comments',
  'web_visits',
] as const;

interface PostResultListProps {
  filter: GetStatsApiArg;
}

const PostResultList: React.FC<PostResultListProps> = ({filter}) => {
  const {t} = useTranslation('stats');
  const [ordering, setOrdering] =
    useState<(typeof ORDERINGS)[number]>('newest');
  const query = useListPostResultPagesInfiniteQuery({...filter, ordering});
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <FlatList
      data={query.currentData?.pages.flatMap(page => page.results)}
      keyExtractor={result => result.postId}
      renderItem={({item}) => <PostResultCard result={item} />}
      ListHeaderComponent={
        <View className="pb-1 pt-3">
          <SubtitlePicker
            title={t('orderings.title')}
            options={ORDERINGS.map(value => ({
              value,
              label: t(`orderings.${value}`),
            }))}
            value={ordering}
            onChange={setOrdering}
          />
        </View>
      }
      ListEmptyComponent={
        <QueryView query={query}>{() => <NoResults />}</QueryView>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <Skeleton count={1} /> : null
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      refreshControl={refreshControl}
      contentContainerClassName="grow gap-2.5 px-4 pb-6"
    />
  );
};

export default PostResultList;
