import type {LocalMediaFile} from '../../../types/device/media';
import type {
  IdeaItem,
  NewDraftsItem,
  PostEditItem,
  QueueItem,
} from '../../store/offlineRecords';
import type {ApiRequest} from '../../api/ApiClient';
import {createApiError, isApiError, type ApiError} from '../../api/apiError';
import type {
  Media,
  NewIdeaRequest,
  NewPostRequest,
  Post,
} from '../../api/generatedApi';
import {cachePost} from '../../api/postCache';
import {recordSaved} from '../../store/offlineSlice';
import type {AppThunk} from '../../store/store';
import {uploadMediaFile} from '../mediaUpload';
import {PostAutosave} from '../PostAutosave';
import {isTransientError} from './transientErrors';

/** Acts in the item's workspace, which need not be the open one. */
interface SendContext {
  sendRequest: <Data>(request: ApiRequest) => Promise<Data>;
  uploadFile: (file: LocalMediaFile) => Promise<Media>;
  /** Replaces the item with what remains of it, so that a finished step is not repeated. */
  saveProgress: (item: QueueItem) => void;
  showPost: (post: Post) => void;
}

const sendIdea = (
  {id, text, origin, brandId}: IdeaItem,
  context: SendContext,
) =>
  context.sendRequest<void>({
    url: '/ideas',
    method: 'POST',
    body: {id, text, origin, brandId} satisfies NewIdeaRequest,
  });

const sendPostEdit = async (queuedItem: PostEditItem, context: SendContext) => {
  const url = `/posts/${queuedItem.id}`;
  const post = await context.sendRequest<Post>({url});
  let item = queuedItem;
  for (const file of queuedItem.files) {
    const upload = await context.uploadFile(file);
    const media = [...(item.edits?.media ?? post.media), upload];
    item = {...item, edits: {...item.edits, media}, files: item.files.slice(1)};
    context.saveProgress(item);
  }

  const autosave = new PostAutosave(
    post,
    async body => {
      const savedPost = await context.sendRequest<Post>({
        url: `${url}/revisions`,
        method: 'POST',
        body,
      });
      context.showPost(savedPost);
      return savedPost;
    },
    item,
  );
  await autosave.saveEdits();
  const {conflict, error} = autosave.getState();
  if (conflict) {
    throw createApiError('revision_conflict', {status: 409, details: conflict});
  }
  if (error) {
    throw error;
  }
};

const sendNewDrafts = async (
  queuedItem: NewDraftsItem,
  context: SendContext,
) => {
  let item = queuedItem;
  for (const file of queuedItem.files) {
    const media = [...item.media, await context.uploadFile(file)];
    item = {...item, media, files: item.files.slice(1)};
    context.saveProgress(item);
  }

  const mediaIds = item.media.map(media => media.id);
  let rejection: ApiError | null = null;
  for (const target of queuedItem.targets) {
    try {
      await context.sendRequest({
        url: '/posts',
        method: 'POST',
        body: {...target, text: item.text, mediaIds} satisfies NewPostRequest,
      });
      item = {...item, targets: item.targets.filter(other => other !== target)};
      context.saveProgress(item);
    } catch (error) {
      if (!isApiError(error) || isTransientError(error)) {
        throw error;
      }
      // The other channels still get their drafts.
      rejection = error;
    }
  }
  if (rejection) {
    throw rejection;
  }
};

/** Sends `item`, and rejects unless the server has all of it. Repeating the call is harmless. */
export const sendQueueItem =
  (item: QueueItem, signal: AbortSignal): AppThunk<Promise<void>> =>
  (dispatch, _getState, {apiClient}) => {
    const options = {signal, headers: {'X-Workspace-Id': item.workspaceId}};
    const context: SendContext = {
      sendRequest: async <Data>(request: ApiRequest) => {
        const result = await apiClient.sendRequest<Data>({
          ...request,
          ...options,
        });
        if (result.error) {
          throw result.error;
        }
        return result.data;
      },
      uploadFile: file => dispatch(uploadMediaFile(file, options)),
      saveProgress: remainder => {
        if (!signal.aborted) {
          dispatch(recordSaved(remainder));
        }
      },
      showPost: post => dispatch(cachePost(post)),
    };
    switch (item.kind) {
      case 'idea':
        return sendIdea(item, context);
      case 'postEdit':
        return sendPostEdit(item, context);
      case 'newDrafts':
        return sendNewDrafts(item, context);
    }
  };
