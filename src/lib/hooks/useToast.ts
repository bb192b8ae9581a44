import {useMemo} from 'react';
import {useErrorMessage} from './useErrorMessage';
import {useOverlayActions, type ToastOptions} from './useOverlayActions';

interface ToastActions {
  showToast: (message: string, options?: Omit<ToastOptions, 'message'>) => void;
  /** Shows the translated message of any caught value. */
  showError: (error: unknown) => void;
}

export const useToast = (): ToastActions => {
  const {showToast} = useOverlayActions();
  const getErrorMessage = useErrorMessage();
  return useMemo(
    () => ({
      showToast: (message, options) => showToast({message, ...options}),
      showError: error =>
        showToast({message: getErrorMessage(error), isError: true}),
    }),
    [getErrorMessage, showToast],
  );
};
