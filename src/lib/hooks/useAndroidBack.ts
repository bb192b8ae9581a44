import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `isActive`, Android's back button calls `onBack` instead of leaving the screen or the app. */
export const useAndroidBack = (isActive: boolean, onBack: () => void): void => {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
};
