import type {Unsubscribe} from '../../types/device/core';
import {API_PATH} from '../api/ApiClient';
import type {Notification} from '../api/generatedApi';
import {connectivityChanged, selectIsOnline} from '../store/connectivitySlice';
import {observeStore} from '../store/observeStore';
import type {AppStore, RootState, ThunkDependencies} from '../store/store';
import {LiveConnection, type LiveEvent} from './LiveConnection';
import {TagInvalidator} from './TagInvalidator';
import {refetchUser} from './session';

const selectLiveWorkspaceId = ({
  session,
  connectivity,
  preferences,
}: RootState): string | null =>
  session.status === 'signedIn' && connectivity.isDeviceOnline
    ? preferences.workspaceId
    : null;

const selectIsActive = (state: RootState): boolean =>
  selectIsOnline(state) && state.connectivity.isForeground;

/** Refetches cached queries when the server reports a change, or when one may have been missed. */
export const startLiveUpdates = (
  store: AppStore,
  {device, tokenStore}: ThunkDependencies,
  onNotification: (notification: Notification) => void,
): Unsubscribe => {
  const invalidator = new TagInvalidator(store.dispatch);

  const handleEvent = (event: LiveEvent) => {
    switch (event.type) {
      case 'ready':
        store.dispatch(
          connectivityChanged({isLive: true, isServerReachable: true}),
        );
        invalidator.invalidateAll();
        break;
      case 'changed':
        invalidator.invalidateResource(event.resource);
        break;
      case 'notification':
        invalidator.invalidateResource('notifications');
        onNotification(event.notification);
        break;
    }
  };

  const connection = new LiveConnection({
    url: `${device.config.apiUrl.replace(/^http/, 'ws')}${API_PATH}/live`,
    openSocket: device.transport.openSocket,
    getAccessToken: () => tokenStore.getTokens()?.access,
    onEvent: handleEvent,
    onDisconnect: () => store.dispatch(connectivityChanged({isLive: false})),
    // The request renews an expired token, and reveals a revoked session or membership.
    onRefusal: () => store.dispatch(refetchUser()),
  });

  const resetConnection = () => {
    const workspaceId = selectLiveWorkspaceId(store.getState());
    if (workspaceId === null) {
      invalidator.cancelPending();
      connection.disconnect();
    } else {
      connection.connect(workspaceId);
    }
  };

  const subscriptions = [
    observeStore(store, selectLiveWorkspaceId, resetConnection),
    observeStore(store, selectIsActive, isActive => {
      if (isActive) {
        // A socket that the OS suspended can look open while it is dead.
        resetConnection();
        invalidator.invalidateAll();
      }
    }),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    invalidator.cancelPending();
    connection.disconnect();
  };
};
