import {useRef} from 'react';

interface ActionAfterClose {
  closeAndRun: (action: () => void) => void;
  /** The modal's `onHidden`. */
  handleHidden: () => void;
}

/** Defers an action until its modal has closed, so that the action can open another on iOS. */
export const useActionAfterClose = (onClose: () => void): ActionAfterClose => {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeAndRun: action => {
      pendingAction.current = action;
      onClose();
    },
    handleHidden: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
};
