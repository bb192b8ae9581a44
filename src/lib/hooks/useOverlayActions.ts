import {createContext, useContext} from 'react';
import type {DateTimePickerProps, Unsubscribe} from '../../types/device/core';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => void;
  /** Adds a button with another label. */
  action?: {label: string; onPress: () => void};
}

export type PickerRequest = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumValue'
>;

export interface OverlayActions {
  showToast: (toast: ToastOptions) => void;
  hideToast: () => void;
  openPicker: (request: PickerRequest) => Promise<string | null>;
  registerHost: (hostId: string) => Unsubscribe;
}

export const OverlayActionsContext = createContext<OverlayActions | null>(null);

export const useOverlayActions = (): OverlayActions => {
  const actions = useContext(OverlayActionsContext);
  if (actions === null) {
    throw new Error('useOverlayActions requires an OverlayProvider ancestor');
  }
  return actions;
};
