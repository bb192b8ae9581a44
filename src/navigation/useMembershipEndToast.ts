import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../lib/hooks/useStore';
import {useToast} from '../lib/hooks/useToast';

/** Tells the user when a workspace disappears from their account, as after their removal. */
export const useMembershipEndToast = (): void => {
  const {t} = useTranslation('team');
  const {showToast} = useToast();
  const user = useAppSelector(state => state.session.user);
  const previousUser = useRef(user);

  useEffect(() => {
    if (user === null) {
      return;
    }
    const previousWorkspaces =
      previousUser.current?.id === user.id
        ? previousUser.current.workspaces
        : [];
    const formerWorkspace = previousWorkspaces.find(
      ({id}) => !user.workspaces.some(workspace => workspace.id === id),
    );
    previousUser.current = user;
    if (formerWorkspace) {
      showToast(
        t('workspaces.membershipEnded', {workspace: formerWorkspace.name}),
      );
    }
  }, [showToast, t, user]);
};
