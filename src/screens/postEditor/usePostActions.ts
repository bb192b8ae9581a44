import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Post} from '../../lib/api/generatedApi';
import {cachePost} from '../../lib/api/postCache';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import type {PostAutosave} from '../../lib/services/PostAutosave';

export interface PostActions {
  /** A request is in flight. The text is locked, because the result may replace it. */
  isBusy: boolean;
  /** Busy, offline, read-only, or the post can no longer be changed. */
  isDisabled: boolean;
  /** Resolves to the saved post, or to null after telling the user why the action cannot start. */
  prepareAction: () => Promise<Post | null>;
  /** Saves, sends a request that changes the post, and shows its result. Resolves to success. */
  changePost: (
    sendRequest: (savedPost: Post) => {unwrap: () => Promise<Post>},
    onError?: (error: unknown) => void,
  ) => Promise<boolean>;
}

export const usePostActions = (
  post: Post,
  autosave: PostAutosave,
): PostActions => {
  const {t} = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const {showError, showToast} = useToast();
  const canWrite = useCanWrite();
  const [isBusy, setIsBusy] = useState(false);

  const prepareAction = async () => {
    Keyboard.dismiss();
    const savedPost = await autosave.flushEdits();
    const {error, conflict, isPaused} = autosave.getState();
    if (error) {
      showError(error);
    } else if (savedPost === null && isPaused) {
      showToast(t('common:errors.network_error'), {isError: true});
    } else if (savedPost === null) {
      showToast(t(conflict ? 'conflict.title' : 'errors.revision_conflict'));
    }
    return savedPost;
  };

  const changePost: PostActions['changePost'] = async (
    sendRequest,
    onError = showError,
  ) => {
    setIsBusy(true);
    try {
      const savedPost = await prepareAction();
      if (savedPost === null) {
        return false;
      }
      const changedPost = await sendRequest(savedPost).unwrap();
      autosave.receivePost(changedPost);
      dispatch(cachePost(changedPost));
      return true;
    } catch (error) {
      onError(error);
      return false;
    } finally {
      setIsBusy(false);
    }
  };

  return {
    isBusy,
    isDisabled: isBusy || !canWrite || !post.isEditable,
    prepareAction,
    changePost,
  };
};
