import {
  api,
  type DesignList,
  type QuickPostCheck,
  type QuickPostContentRequest,
} from './generatedApi';

/** Two operations in forms that the generator does not produce. */
export const {useGetQuickPostCheckQuery, useListDesignPagesInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      // A query, although the length of the text requires POST.
      getQuickPostCheck: build.query<QuickPostCheck, QuickPostContentRequest>({
        query: body => ({url: '/quick-posts/check', method: 'POST', body}),
        keepUnusedDataFor: 0,
      }),
      listDesignPages: build.infiniteQuery<DesignList, string, string>({
        query: ({queryArg, pageParam}) => ({
          url: '/designs',
          params: {query: queryArg, cursor: pageParam},
        }),
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: page => page.nextCursor,
        },
        providesTags: ['designs'],
        // Thumbnail URLs expire, and the user may have just edited a design in Canva.
        keepUnusedDataFor: 0,
      }),
    }),
  });
