import type {MyWorkspace} from '../api/generatedApi';
import type {RootState} from './store';

export const selectWorkspace = ({
  session,
  preferences,
}: RootState): MyWorkspace | undefined =>
  session.user?.workspaces.find(
    workspace => workspace.id === preferences.workspaceId,
  );
