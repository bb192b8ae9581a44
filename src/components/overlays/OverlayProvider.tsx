import React, {createContext, useMemo, useState} from 'react';
import {
  OverlayActionsContext,
  type OverlayActions,
  type ToastOptions,
} from '../../lib/hooks/useOverlayActions';
import type {DateTimePickerProps} from '../../types/device/core';

interface OverlayState {
  toast?: ToastOptions;
  picker?: DateTimePickerProps;
  topHostId?: string;
}

export const OverlayStateContext = createContext<OverlayState>({});

const OverlayProvider: React.FC<React.PropsWithChildren> = ({children}) => {
  const [toast, setToast] = useState<ToastOptions>();
  const [picker, setPicker] = useState<DateTimePickerProps>();
  const [hostIds, setHostIds] = useState<string[]>([]);

  const actions = useMemo<OverlayActions>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(undefined),
      openPicker: request =>
        new Promise(resolve => {
          const closePicker = (value: string | null) => {
            setPicker(undefined);
            resolve(value);
          };
          setPicker({
            ...request,
            onConfirm: closePicker,
            onCancel: () => closePicker(null),
          });
        }),
      registerHost: hostId => {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({toast, picker, topHostId: hostIds.at(-1)}),
    [toast, picker, hostIds],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>{children}</OverlayStateContext>
    </OverlayActionsContext>
  );
};

export default OverlayProvider;
