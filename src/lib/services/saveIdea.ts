import {api, type Idea} from '../api/generatedApi';
import type {AppThunk} from '../store/store';

/** Resolves once the idea can no longer be lost. Saving the same `id` again is harmless. */
export const saveIdea =
  (idea: Pick<Idea, 'id' | 'text' | 'origin'>): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(
      api.endpoints.createIdea.initiate({newIdeaRequest: idea}, {track: false}),
    ).unwrap();
  };
