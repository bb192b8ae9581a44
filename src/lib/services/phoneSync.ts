import {isAnyOf} from '@reduxjs/toolkit';
import type {Unsubscribe} from '../../types/device/core';
import type {NotificationPress} from '../../types/device/phone';
import {api, type Notification} from '../api/generatedApi';
import {coalesceCalls} from '../helpers/coalesceCalls';
import type {Emitter} from '../helpers/emitter';
import {getNotificationUrl} from '../helpers/notificationTargets';
import {selectIsOnline} from '../store/connectivitySlice';
import {observeStore} from '../store/observeStore';
import {approvalRequested} from '../store/phoneSlice';
import {linkHandled, linkReceived, signedOut} from '../store/sessionSlice';
import {addAppListener, type AppThunk} from '../store/store';
import {NotificationPresenter} from './NotificationPresenter';
import {registerDevice} from './deviceRegistration';
import {importIncomingIdeas} from './incomingIdeas';
import {selectSignedInWorkspaceId, type PhoneContext} from './phoneContext';
import {clearReminderListIds, importReminders} from './reminderImport';
import {refreshWidget} from './widget';

const IDEAS_URL = 'weekvoice://ideas';

/** After these requests the user waits for a decision or a publication. */
const leadsToNotifications = isAnyOf(
  api.endpoints.approvePost.matchFulfilled,
  api.endpoints.approvePosts.matchFulfilled,
  api.endpoints.submitPost.matchFulfilled,
  api.endpoints.submitPosts.matchFulfilled,
  api.endpoints.sendQuickPost.matchFulfilled,
  api.endpoints.createReviewLink.matchFulfilled,
);

const openNotification =
  ({notification, action}: NotificationPress): AppThunk =>
  dispatch => {
    const {postId, revision} = notification;
    dispatch(linkReceived(getNotificationUrl(notification)));
    if (action === 'approve' && postId !== null && revision !== null) {
      dispatch(approvalRequested({postId, revision}));
    }
  };

/** Keeps notifications, the widget and incoming ideas current, with or without a mounted app. */
export const startPhoneSync = (
  context: PhoneContext,
  subscribeToNotifications: Emitter<Notification>['subscribe'],
  flushQueue: () => Promise<void>,
): Unsubscribe => {
  const {store, device, i18n} = context;
  const {dispatch, getState} = store;
  const presenter = new NotificationPresenter(context);
  let isRegistered = false;

  const createSessionTask = (task: (workspaceId: string) => Promise<void>) =>
    coalesceCalls(async () => {
      const workspaceId = selectSignedInWorkspaceId(getState());
      if (workspaceId !== null) {
        await task(workspaceId);
      }
    });

  const syncWidget = createSessionTask(workspaceId =>
    refreshWidget(context, workspaceId),
  );

  const syncNotifications = createSessionTask(async () => {
    isRegistered ||= await registerDevice(context);
    await presenter.showMissedNotifications();
  });

  const collectIdeas = coalesceCalls(async () => {
    await dispatch(importIncomingIdeas());
    await dispatch(importReminders());
  });

  const syncEverything = async () => {
    await Promise.allSettled([
      collectIdeas().finally(flushQueue),
      syncNotifications(),
      syncWidget(),
    ]);
  };

  const handleShare = () => {
    if (getState().session.status !== 'signedOut') {
      dispatch(linkReceived(IDEAS_URL));
    }
    collectIdeas();
  };

  const clearAccountData = async () => {
    isRegistered = false;
    // A share can launch a signed-out app. Its link would make a new account skip onboarding.
    if (getState().session.pendingUrl === IDEAS_URL) {
      dispatch(linkHandled());
    }
    device.widget.setContent(null);
    await clearReminderListIds(device.storage);
    await device.notifications.clearNotifications();
    await collectIdeas();
  };

  const sessionRestoration = new Promise<unknown>(resolve => {
    observeStore(store, state => state.session.status, resolve);
  });
  device.backgroundFetch.registerTask(() =>
    sessionRestoration.then(syncEverything),
  );
  i18n.on('languageChanged', syncWidget);

  const subscriptions: Unsubscribe[] = [
    () => i18n.off('languageChanged', syncWidget),
    subscribeToNotifications(notification =>
      presenter.showNotifications([notification]),
    ),
    device.notifications.subscribe(press => dispatch(openNotification(press))),
    device.incomingIdeas.subscribeToShares(handleShare),
    device.lifecycle.subscribe(isForeground =>
      isForeground ? collectIdeas() : syncWidget(),
    ),
    observeStore(store, selectSignedInWorkspaceId, syncEverything),
    observeStore(store, selectIsOnline, isOnline => isOnline && collectIdeas()),
    dispatch(
      addAppListener({
        // Follows a live event, a reconnect and a return to the foreground.
        actionCreator: api.util.invalidateTags,
        effect: ({payload: tags}) => {
          if (tags.includes('notifications')) {
            syncNotifications();
          }
          if (tags.includes('posts') || tags.includes('brands')) {
            syncWidget();
          }
        },
      }),
    ),
    dispatch(
      addAppListener({
        matcher: leadsToNotifications,
        effect: async () => {
          await presenter.ensurePermission();
        },
      }),
    ),
    dispatch(
      addAppListener({actionCreator: signedOut, effect: clearAccountData}),
    ),
  ];

  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
