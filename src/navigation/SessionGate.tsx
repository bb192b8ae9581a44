import React from 'react';
import {useAppSelector} from '../lib/hooks/useStore';
import LaunchScreen from '../screens/launch/LaunchScreen';
import SignInScreen from '../screens/signIn/SignInScreen';
import {useMembershipEndToast} from './useMembershipEndToast';
import WorkspaceGate from './WorkspaceGate';

const SessionGate: React.FC = () => {
  const status = useAppSelector(state => state.session.status);
  const workspaceId = useAppSelector(state => state.preferences.workspaceId);
  useMembershipEndToast();

  switch (status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      // The key discards every screen of the previous workspace.
      return <WorkspaceGate key={workspaceId} />;
  }
};

export default SessionGate;
