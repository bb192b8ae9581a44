import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {joinClasses} from '../../lib/helpers/classNames';
import {useKeyboardHeight} from '../../lib/hooks/useKeyboardHeight';
import type {ToastOptions} from '../../lib/hooks/useOverlayActions';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

interface ToastProps {
  toast: ToastOptions;
  onHide: () => void;
}

const Toast: React.FC<ToastProps> = ({toast, onHide}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const action = toast.onUndo
    ? {label: t('actions.undo'), onPress: toast.onUndo}
    : toast.action;
  const durationMs =
    action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, onHide]);

  return (
    <View
      role={toast.isError ? 'alert' : 'status'}
      pointerEvents={action ? 'auto' : 'none'}
      className={joinClasses(
        'absolute left-4 right-4 min-h-12 flex-row items-center gap-2.5 rounded-control px-3.5',
        toast.isError ? 'bg-danger' : 'bg-text',
      )}
      style={{bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET}}>
      <Icon
        icon={toast.isError ? faCircleExclamation : faCircleCheck}
        color="background"
      />
      <AppText variant="note" color="background" className="flex-1 py-3">
        {toast.message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            onHide();
            action.onPress();
          }}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-70">
          <AppText variant="label" color="background" className="underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
};

export default Toast;
