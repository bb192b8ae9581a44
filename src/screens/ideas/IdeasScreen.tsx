import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import React, {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import BrandFilter from '../../components/channels/BrandFilter';
import TabScreen from '../../components/layout/TabScreen';
import QueueItemCard from '../../components/offline/QueueItemCard';
import EmptyState from '../../components/ui/EmptyState';
import QueryView from '../../components/ui/QueryView';
import {
  useDismissIdeaMutation,
  useRestoreIdeaMutation,
  type IdeaSummary,
} from '../../lib/api/generatedApi';
import {useListIdeaPagesInfiniteQuery} from '../../lib/api/ideaPagesApi';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useFallbackPollingInterval} from '../../lib/hooks/useConnectivity';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import {useToast} from '../../lib/hooks/useToast';
import type {TabRouteProps} from '../../types/navigation';
import IdeaCard from './IdeaCard';
import IdeaComposer from './IdeaComposer';
import IdeaTextSheet from './IdeaTextSheet';
import SuggestionSheet from './SuggestionSheet';
import {useQueuedIdeas} from './useQueuedIdeas';

const POLLING_INTERVAL_MS = 15_000;

const IdeasScreen: React.FC<TabRouteProps<'Ideas'>> = ({route, navigation}) => {
  const {t} = useTranslation('ideas');
  const {showError, showToast} = useToast();
  const pollingInterval = useFallbackPollingInterval(POLLING_INTERVAL_MS);
  const {brandId} = useBrandFilter();
  const query = useListIdeaPagesInfiniteQuery({brandId}, {pollingInterval});
  const refreshControl = useRefreshControl(query.refetch);
  const [dismissIdea] = useDismissIdeaMutation();
  const [restoreIdea] = useRestoreIdeaMutation();
  const [editedIdea, setEditedIdea] = useState<IdeaSummary | null>(null);
  const [reassignedIdea, setReassignedIdea] = useState<IdeaSummary | null>(
    null,
  );
  const pages = query.currentData?.pages;
  const ideas = pages?.flatMap(page => page.results) ?? [];
  const queuedIdeas = useQueuedIdeas(ideas);
  const waitingCount = (pages?.[0].totalCount ?? 0) + queuedIdeas.length;

  const handleDismiss = useCallback(
    ({id: ideaId}: IdeaSummary) => {
      const handleUndo = () => restoreIdea({ideaId}).unwrap().catch(showError);
      dismissIdea({ideaId})
        .unwrap()
        .then(
          () => showToast(t('card.dismissed'), {onUndo: handleUndo}),
          showError,
        );
    },
    [dismissIdea, restoreIdea, showError, showToast, t],
  );

  return (
    <TabScreen
      title={t('title')}
      subtitle={
        waitingCount ? t('waiting', {count: waitingCount}) : t('subtitle')
      }
      isScrollable={false}>
      <FlatList
        data={[...queuedIdeas, ...ideas]}
        keyExtractor={idea => idea.id}
        renderItem={({item}) =>
          'kind' in item ? (
            <QueueItemCard item={item} />
          ) : (
            <IdeaCard
              idea={item}
              onEditText={setEditedIdea}
              onChangeSuggestion={setReassignedIdea}
              onDismiss={handleDismiss}
            />
          )
        }
        ListHeaderComponent={
          <View className="gap-2">
            <BrandFilter />
            <IdeaComposer
              isDictationRequested={route.params?.startDictation ?? false}
              onDictationRequestHandled={() =>
                navigation.setParams({startDictation: false})
              }
            />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={faLightbulb}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
          </QueryView>
        }
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        refreshControl={refreshControl}
        // Android would detach the composer when it scrolls away, and the field would lose focus.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2.5 px-4 pb-6"
      />
      {editedIdea && (
        <IdeaTextSheet
          ideaId={editedIdea.id}
          onHidden={() => setEditedIdea(null)}
        />
      )}
      {reassignedIdea && (
        <SuggestionSheet
          idea={reassignedIdea}
          onHidden={() => setReassignedIdea(null)}
        />
      )}
    </TabScreen>
  );
};

export default IdeasScreen;
