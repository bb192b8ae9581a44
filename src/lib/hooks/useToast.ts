import {useMemo} from 'react';
import type {FieldErrors} from 'react-hook-form';
import {useErrorMessage} from './useErrorMessage';
import {useOverlayActions, type ToastOptions} from './useOverlayActions';

interface ToastActions {
  showToast: (message: string, options?: Omit<ToastOptions, 'message'>) => void;
  /** Shows the translated message of any caught value. */
  showError: (error: unknown) => void;
  /** The `onInvalid` of a long form, whose first invalid field may be scrolled out of view. */
  showFormError: (errors: FieldErrors) => void;
}

export const useToast = (): ToastActions => {
  const {showToast} = useOverlayActions();
  const getErrorMessage = useErrorMessage();
  return useMemo(
    () => ({
      showToast: (message, options) => showToast({message, ...options}),
      showError: error =>
        showToast({message: getErrorMessage(error), isError: true}),
      showFormError: errors =>
        showToast({
          message: String(Object.values(errors)[0]?.message),
          isError: true,
        }),
    }),
    [getErrorMessage, showToast],
  );
};
