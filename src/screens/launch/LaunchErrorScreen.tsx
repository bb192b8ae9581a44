import React from 'react';
import {useTranslation} from 'react-i18next';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ErrorState from '../../components/ui/ErrorState';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {signOut} from '../../lib/services/session';

interface LaunchErrorScreenProps {
  error: unknown;
  isRetrying: boolean;
  onRetry: () => void;
}

const LaunchErrorScreen: React.FC<LaunchErrorScreenProps> = props => {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  return (
    <ScreenFrame>
      <ErrorState
        {...props}
        secondaryAction={{
          label: t('signOut.action'),
          onPress: () => dispatch(signOut()),
        }}
      />
    </ScreenFrame>
  );
};

export default LaunchErrorScreen;
