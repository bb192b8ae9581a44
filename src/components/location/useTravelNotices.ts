import {
  useGetTravelNoticesQuery,
  type PostMove,
} from '../../lib/api/generatedApi';

interface PostTravelNotices {
  move?: PostMove;
  /** A city in the post's text for which the user has said "I'm not here". */
  rejectedCityName?: string;
}

/** All posts on screen share one request. */
export const useTravelNotices = (postId: string): PostTravelNotices =>
  useGetTravelNoticesQuery(undefined, {
    selectFromResult: ({data}) => ({
      move: data?.moves.find(move => move.postId === postId),
      rejectedCityName: data?.flaggedPosts.find(flag => flag.postId === postId)
        ?.cityName,
    }),
  });
