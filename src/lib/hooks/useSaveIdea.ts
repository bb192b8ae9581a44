import {useCallback} from 'react';
import {useCreateIdeaMutation, type Idea} from '../api/generatedApi';

export type NewIdea = Pick<Idea, 'id' | 'text' | 'origin'>;

/** The app's only way to save an idea. Saving the same `id` again is harmless. */
export const useSaveIdea = (): ((idea: NewIdea) => Promise<void>) => {
  const [createIdea] = useCreateIdeaMutation();
  return useCallback(
    async idea => {
      await createIdea({newIdeaRequest: idea}).unwrap();
    },
    [createIdea],
  );
};
