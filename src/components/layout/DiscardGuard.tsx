import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import React, {useEffect, useState} from 'react';
import DiscardDialog from '../ui/DiscardDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Once true, the screen closes without a question. Set it after a successful save. */
  isFinished?: boolean;
  onDiscard?: () => void;
}

/** Asks before the back button, Android back or an iOS swipe discards unsaved input. */
const DiscardGuard: React.FC<DiscardGuardProps> = ({
  hasChanges,
  isFinished = false,
  onDiscard,
}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges && !isFinished, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const discardChanges = () => {
    if (blockedAction) {
      onDiscard?.();
      navigation.dispatch(blockedAction);
    }
  };

  return (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onDiscard={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
