import {api, type IdeaPage, type ListIdeasApiArg} from './generatedApi';

/** `listIdeas` as an infinite query, which the generator cannot produce. */
export const ideaPagesApi = api.injectEndpoints({
  endpoints: build => ({
    listIdeaPages: build.infiniteQuery<
      IdeaPage,
      Omit<ListIdeasApiArg, 'offset'>,
      number
    >({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: lastPage => lastPage.nextOffset,
      },
      query: ({queryArg, pageParam}) => ({
        url: '/ideas',
        params: {...queryArg, offset: pageParam},
      }),
      providesTags: ['ideas', 'posts', 'channels', 'brands'],
    }),
  }),
});

export const {useListIdeaPagesInfiniteQuery} = ideaPagesApi;
