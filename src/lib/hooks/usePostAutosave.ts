import {useEffect, useState, useSyncExternalStore} from 'react';
import {api, type Post, type PostChangesRequest} from '../api/generatedApi';
import {PostAutosave, type AutosaveState} from '../services/PostAutosave';
import type {AppThunk} from '../store/store';
import {useIsOnline} from './useConnectivity';
import {useDevice} from './useDevice';
import {useAppDispatch} from './useStore';

/** Shows the result of a write at once, ahead of the refetch that the write causes. */
export const cachePost = (post: Post) =>
  api.util.updateQueryData('getPost', {postId: post.id}, () => post);

const savePostChanges =
  (postId: string, changes: PostChangesRequest): AppThunk<Promise<Post>> =>
  async dispatch => {
    const post = await dispatch(
      api.endpoints.savePostRevision.initiate(
        {postId, postChangesRequest: changes},
        {track: false},
      ),
    ).unwrap();
    dispatch(cachePost(post));
    return post;
  };

/** The editor's only way to save. `post.id` must not change while the caller is mounted. */
export const usePostAutosave = (post: Post): PostAutosave => {
  const dispatch = useAppDispatch();
  const {lifecycle} = useDevice();
  const isOnline = useIsOnline();
  const [autosave] = useState(
    () =>
      new PostAutosave(post, changes =>
        dispatch(savePostChanges(post.id, changes)),
      ),
  );

  useEffect(() => autosave.receivePost(post), [autosave, post]);

  useEffect(
    () => lifecycle.subscribe(autosave.saveEdits),
    [autosave, lifecycle],
  );

  useEffect(() => {
    if (isOnline) {
      autosave.saveEdits();
    }
  }, [autosave, isOnline]);

  return autosave;
};

/** Renders the caller only when the selected value changes. */
export const useAutosaveState = <Value>(
  autosave: PostAutosave,
  selectValue: (state: AutosaveState) => Value,
): Value =>
  useSyncExternalStore(autosave.subscribe, () =>
    selectValue(autosave.getState()),
  );
