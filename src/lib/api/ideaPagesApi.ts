import {api, type IdeaPage} from './generatedApi';

/** `listIdeas` as an infinite query, which the generator cannot produce. */
export const ideaPagesApi = api.injectEndpoints({
  endpoints: build => ({
    listIdeaPages: build.infiniteQuery<IdeaPage, void, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: lastPage => lastPage.nextOffset,
      },
      query: ({pageParam}) => ({url: '/ideas', params: {offset: pageParam}}),
      providesTags: ['ideas', 'posts', 'channels', 'brands'],
    }),
  }),
});

export const {useListIdeaPagesInfiniteQuery} = ideaPagesApi;
