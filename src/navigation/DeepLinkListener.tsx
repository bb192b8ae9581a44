import {useNavigation} from '@react-navigation/native';
import React, {useEffect} from 'react';
import {useCurrentUser} from '../lib/hooks/useCurrentUser';
import {useAppDispatch, useAppSelector} from '../lib/hooks/useStore';
import {useWorkspace} from '../lib/hooks/useWorkspace';
import {switchWorkspace} from '../lib/services/session';
import {linkHandled} from '../lib/store/sessionSlice';
import {parseDeepLink} from './deepLinks';

/** Opens the pending link. It waits in the store through a sign-in and a workspace switch. */
const DeepLinkListener: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {workspaces} = useCurrentUser();
  const {workspace} = useWorkspace();
  const pendingUrl = useAppSelector(state => state.session.pendingUrl);

  useEffect(() => {
    if (pendingUrl === null) {
      return;
    }
    const link = parseDeepLink(pendingUrl);
    const linkedWorkspace = workspaces.find(({id}) => id === link?.workspaceId);
    if (linkedWorkspace && linkedWorkspace.id !== workspace.id) {
      dispatch(switchWorkspace(linkedWorkspace.id));
      return;
    }
    dispatch(linkHandled());
    if (link) {
      navigation.dispatch(link.action);
    }
  }, [dispatch, navigation, pendingUrl, workspace.id, workspaces]);

  return null;
};

export default DeepLinkListener;
