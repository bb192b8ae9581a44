import type {IdeaSummary} from '../../lib/api/generatedApi';
import {useAppSelector} from '../../lib/hooks/useStore';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {QueueItem} from '../../lib/store/offlineRecords';
import {selectQueueItems} from '../../lib/store/offlineSlice';

/** Returns the workspace's queued ideas that are not among `loadedIdeas`, newest first. */
export const useQueuedIdeas = (loadedIdeas: IdeaSummary[]): QueueItem[] => {
  const {workspace} = useWorkspace();
  return useAppSelector(selectQueueItems)
    .filter(item => item.kind === 'idea' && item.workspaceId === workspace.id)
    .filter(item => !loadedIdeas.some(idea => idea.id === item.id))
    .reverse();
};
