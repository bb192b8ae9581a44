import type {NewIdea} from '../store/offlineRecords';
import type {AppThunk} from '../store/store';
import {enqueueItem} from './offline/enqueueItem';

/** Resolves once the idea can no longer be lost. Saving the same `id` again is harmless. */
export const saveIdea = ({
  id,
  text,
  origin,
  brandId,
}: NewIdea): AppThunk<Promise<void>> =>
  enqueueItem({kind: 'idea', id, text, origin, brandId});
