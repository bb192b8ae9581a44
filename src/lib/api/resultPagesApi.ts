import {
  api,
  type InboxPage,
  type ListInboxCommentsApiArg,
  type ListPostResultsApiArg,
  type PostResultPage,
} from './generatedApi';

type InboxCursor = Pick<ListInboxCommentsApiArg, 'beforeId' | 'beforeTime'>;

/** `listInboxComments` and `listPostResults` as infinite queries, which the generator cannot produce. */
const resultPagesApi = api.injectEndpoints({
  endpoints: build => ({
    listInboxPages: build.infiniteQuery<
      InboxPage,
      Omit<ListInboxCommentsApiArg, keyof InboxCursor>,
      InboxCursor
    >({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({results, hasMore}) => {
          const lastComment = results.at(-1);
          return hasMore && lastComment
            ? {beforeId: lastComment.id, beforeTime: lastComment.receivedAt}
            : null;
        },
      },
      query: ({queryArg, pageParam}) => ({
        url: '/inbox',
        params: {...queryArg, ...pageParam},
      }),
      providesTags: ['inbox', 'channels'],
    }),
    listPostResultPages: build.infiniteQuery<
      PostResultPage,
      Omit<ListPostResultsApiArg, 'offset'>,
      number
    >({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: lastPage => lastPage.nextOffset,
      },
      query: ({queryArg, pageParam}) => ({
        url: '/stats/posts',
        params: {...queryArg, offset: pageParam},
      }),
      providesTags: ['stats', 'channels', 'analytics'],
    }),
  }),
});

export const {
  useListInboxPagesInfiniteQuery,
  useListPostResultPagesInfiniteQuery,
} = resultPagesApi;
