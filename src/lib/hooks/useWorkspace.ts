import {useCallback} from 'react';
import type {Role} from '../../types/domain';
import type {MyWorkspace} from '../api/generatedApi';
import {switchWorkspace} from '../services/session';
import {selectWorkspace} from '../store/selectors';
import {useAppDispatch, useAppSelector} from './useStore';

interface CurrentWorkspace {
  workspace: MyWorkspace;
  role: Role;
  /** Owner or admin. */
  canManage: boolean;
  /** Any role but editor. */
  canApprove: boolean;
  /** The owner's plan has expired. */
  isReadOnly: boolean;
}

export const useWorkspace = (): CurrentWorkspace => {
  const workspace = useAppSelector(selectWorkspace);
  if (workspace === undefined) {
    throw new Error('useWorkspace requires a loaded session');
  }
  const {role, plan} = workspace;
  return {
    workspace,
    role,
    canManage: role === 'owner' || role === 'admin',
    canApprove: role !== 'editor',
    isReadOnly: plan === 'expired',
  };
};

/** Switching clears the API cache and restarts navigation at the first tab. */
export const useSwitchWorkspace = (): ((workspaceId: string) => void) => {
  const dispatch = useAppDispatch();
  return useCallback(
    workspaceId => dispatch(switchWorkspace(workspaceId)),
    [dispatch],
  );
};
