import {useState} from 'react';

interface Identified {
  id: string;
}

interface ReviewProgress<Post> {
  remainingPosts: Post[];
  /** The number of the current post, counted from 1. */
  position: number;
  totalCount: number;
  skippedCount: number;
  completePosts: (posts: readonly Identified[]) => void;
  skipPost: (post: Identified) => void;
  restoreSkippedPosts: () => void;
}

/** Advances without waiting for `queue` to be refetched, and keeps the count when it shrinks. */
export const useReviewProgress = <Post extends Identified>(
  queue: readonly Post[],
): ReviewProgress<Post> => {
  const [completedIds, setCompletedIds] = useState<string[]>([]);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const openPosts = queue.filter(({id}) => !completedIds.includes(id));
  const remainingPosts = openPosts.filter(({id}) => !skippedIds.includes(id));
  const totalCount = completedIds.length + openPosts.length;

  return {
    remainingPosts,
    position: totalCount - remainingPosts.length + 1,
    totalCount,
    skippedCount: openPosts.length - remainingPosts.length,
    completePosts: posts =>
      setCompletedIds(ids => [...ids, ...posts.map(({id}) => id)]),
    skipPost: ({id}) => setSkippedIds(ids => [...ids, id]),
    restoreSkippedPosts: () => setSkippedIds([]),
  };
};
