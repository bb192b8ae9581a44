import {useEffect, useState, useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../../types/device/core';
import {api, type Post, type PostChangesRequest} from '../api/generatedApi';
import {cachePost} from '../api/postCache';
import {PostAutosave, type AutosaveState} from '../services/PostAutosave';
import {
  editorClosed,
  editorOpened,
  recordRemoved,
  recordSaved,
  selectPostEdit,
} from '../store/offlineSlice';
import type {AppThunk} from '../store/store';
import {useIsOnline} from './useConnectivity';
import {useDevice} from './useDevice';
import {useAppDispatch} from './useStore';
import {useWorkspace} from './useWorkspace';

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

const createAutosave =
  (post: Post): AppThunk<PostAutosave> =>
  (dispatch, getState) =>
    new PostAutosave(
      post,
      changes => dispatch(savePostChanges(post.id, changes)),
      selectPostEdit(getState(), post.id),
    );

/** Copies every unsaved change to the offline queue, which sends what is left after closing. */
const mirrorToQueue =
  (
    autosave: PostAutosave,
    id: string,
    workspaceId: string,
  ): AppThunk<Unsubscribe> =>
  dispatch => {
    dispatch(editorOpened(id));
    const unsubscribe = autosave.subscribe(() => {
      const changes = autosave.getUnsavedChanges();
      dispatch(
        changes
          ? recordSaved({
              kind: 'postEdit',
              id,
              workspaceId,
              error: null,
              ...changes,
            })
          : recordRemoved(id),
      );
    });
    return () => {
      unsubscribe();
      autosave.setPaused(true);
      dispatch(editorClosed(id));
    };
  };

/** The editor's only way to save. `post.id` must not change while the caller is mounted. */
export const usePostAutosave = (post: Post): PostAutosave => {
  const dispatch = useAppDispatch();
  const {lifecycle} = useDevice();
  const isOnline = useIsOnline();
  const {workspace} = useWorkspace();
  const [autosave] = useState(() => dispatch(createAutosave(post)));

  useEffect(
    () => dispatch(mirrorToQueue(autosave, post.id, workspace.id)),
    [autosave, dispatch, post.id, workspace.id],
  );

  useEffect(() => autosave.receivePost(post), [autosave, post]);

  useEffect(
    () => lifecycle.subscribe(autosave.saveEdits),
    [autosave, lifecycle],
  );

  useEffect(() => autosave.setPaused(!isOnline), [autosave, isOnline]);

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
