import {api, type Post} from './generatedApi';

/** Shows the result of a write at once, ahead of the refetch that the write causes. */
export const cachePost = (post: Post) =>
  api.util.updateQueryData('getPost', {postId: post.id}, () => post);
