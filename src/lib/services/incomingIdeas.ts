import {isApiError} from '../api/apiError';
import type {Idea} from '../api/generatedApi';
import {waitingIdeasCounted} from '../store/phoneSlice';
import type {AppThunk} from '../store/store';
import {selectSignedInWorkspaceId} from './phoneContext';
import {saveIdea} from './saveIdea';

/** Resolves to false when the server refuses `idea`, or `workspaceId` is no longer the open one. */
export const trySaveIdea =
  (
    idea: Pick<Idea, 'id' | 'text' | 'origin'>,
    workspaceId: string,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    if (selectSignedInWorkspaceId(getState()) !== workspaceId) {
      return false;
    }
    try {
      await dispatch(saveIdea(idea));
      return true;
    } catch (error) {
      if (isApiError(error)) {
        return false;
      }
      throw error;
    }
  };

/** Moves ideas from other apps into the open workspace. An unsaved one waits for the next call. */
export const importIncomingIdeas =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device: {incomingIdeas}}) => {
    const ideas = await incomingIdeas.listIdeas();
    const workspaceId = selectSignedInWorkspaceId(getState());
    if (workspaceId === null) {
      dispatch(waitingIdeasCounted(ideas.length));
      return;
    }
    for (const idea of ideas) {
      if (await dispatch(trySaveIdea(idea, workspaceId))) {
        await incomingIdeas.removeIdea(idea.id);
      }
    }
  };
