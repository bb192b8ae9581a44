import React, {useCallback, useRef, useState} from 'react';
import {FlatList} from 'react-native';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import type {InboxComment} from '../../lib/api/generatedApi';
import {selectQueryState} from '../../lib/api/querySelectors';
import {useListInboxPagesInfiniteQuery} from '../../lib/api/resultPagesApi';
import {useFallbackPollingInterval} from '../../lib/hooks/useConnectivity';
import {useRefreshControl} from '../../lib/hooks/useRefreshControl';
import CommentCard from './CommentCard';
import {INBOX_POLLING_INTERVAL_MS} from './useNewCommentCount';
import type {TypedReplies} from './useReplyDraft';

interface CommentListProps {
  status: InboxComment['status'];
  brandId: string | undefined;
  channelId: string | undefined;
  emptyState: React.ReactNode;
  footer: React.ReactElement;
}

const CommentList: React.FC<CommentListProps> = ({
  status,
  brandId,
  channelId,
  emptyState,
  footer,
}) => {
  const pollingInterval = useFallbackPollingInterval(INBOX_POLLING_INTERVAL_MS);
  const query = useListInboxPagesInfiniteQuery(
    {status, brandId, channelId},
    {
      pollingInterval,
      selectFromResult: result => ({
        ...selectQueryState(result),
        hasNextPage: result.hasNextPage,
      }),
    },
  );
  const refreshControl = useRefreshControl(query.refetch);
  const [typedReplies] = useState<TypedReplies>(() => new Map());
  const listRef = useRef<FlatList<InboxComment>>(null);
  const focusedId = useRef<string>(null);
  const comments = query.currentData?.pages.flatMap(page => page.results) ?? [];

  const handleFocusReply = useCallback((commentId: string) => {
    focusedId.current = commentId;
  }, []);

  /** The keyboard shrinks the list, which would hide the buttons below the focused field. */
  const revealFocusedCard = () => {
    const index = comments.findIndex(({id}) => id === focusedId.current);
    if (index >= 0) {
      listRef.current?.scrollToIndex({index, viewPosition: 1});
    }
    focusedId.current = null;
  };

  return (
    <FlatList
      ref={listRef}
      data={comments}
      keyExtractor={comment => comment.id}
      renderItem={({item}) => (
        <CommentCard
          comment={item}
          typedReplies={typedReplies}
          onFocusReply={handleFocusReply}
        />
      )}
      ListEmptyComponent={
        <QueryView query={query}>{() => emptyState}</QueryView>
      }
      ListFooterComponent={query.hasNextPage ? <Skeleton count={1} /> : footer}
      initialNumToRender={5}
      windowSize={7}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onLayout={revealFocusedCard}
      // The card is far off screen, so the user has scrolled away from it.
      onScrollToIndexFailed={() => undefined}
      refreshControl={refreshControl}
      // Android would detach a card that scrolls away, and its field would lose focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-2.5 px-4 pb-6"
    />
  );
};

export default CommentList;
