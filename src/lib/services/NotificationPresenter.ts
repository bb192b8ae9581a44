import type {NotificationLabels} from '../../types/device/phone';
import type {Notification, NotificationList} from '../api/generatedApi';
import {readJson, writeJson} from '../helpers/jsonStorage';
import {moment} from '../helpers/moment';
import {getNotificationAction} from '../helpers/notificationTargets';
import type {PhoneContext} from './phoneContext';

export const MAX_BURST_COUNT = 10;
const MAX_AGE_DAYS = 7;
// The server lists at most 200 notifications, so a forgotten id is never listed again.
const MAX_STORED_ID_COUNT = 1000;
const HANDLED_IDS_KEY = 'notifications.handledIds.v1';
const PERMISSION_REQUESTED_KEY = 'notifications.permissionRequested.v1';

/** Shows each of the server's notifications once, whether it arrives live or is fetched. */
export class NotificationPresenter {
  private lastPresentation = Promise.resolve();

  constructor(private readonly context: PhoneContext) {}

  async showMissedNotifications(): Promise<void> {
    // A fixed period, unlike a cursor, also finds a notification that was committed late.
    const createdAfter = moment().subtract(MAX_AGE_DAYS, 'days').toISOString();
    const {data} = await this.context.apiClient.sendRequest<NotificationList>({
      url: '/notifications',
      params: {createdAfter},
    });
    await this.showNotifications(data?.results ?? []);
  }

  /** `notifications` is ordered newest first. Concurrent calls run one after another. */
  showNotifications(notifications: Notification[]): Promise<void> {
    const showUnhandled = () => this.showUnhandled(notifications);
    this.lastPresentation = this.lastPresentation.then(
      showUnhandled,
      showUnhandled,
    );
    return this.lastPresentation;
  }

  /** Opens the system's prompt once per installation, and only in the foreground. */
  async ensurePermission(): Promise<boolean> {
    const {notifications, lifecycle, storage} = this.context.device;
    if (await notifications.hasPermission()) {
      return true;
    }
    const wasRequested = await readJson(
      storage,
      PERMISSION_REQUESTED_KEY,
      false,
    );
    if (wasRequested || !lifecycle.isForeground()) {
      return false;
    }
    await writeJson(storage, PERMISSION_REQUESTED_KEY, true);
    return notifications.requestPermission();
  }

  private async showUnhandled(notifications: Notification[]): Promise<void> {
    const {device, store} = this.context;
    const handledIds = await readJson<string[]>(
      device.storage,
      HANDLED_IDS_KEY,
      [],
    );
    const unhandled = notifications.filter(({id}) => !handledIds.includes(id));
    if (unhandled.length === 0 || !(await this.ensurePermission())) {
      return;
    }
    handledIds.push(...unhandled.slice(MAX_BURST_COUNT).map(({id}) => id));
    for (const notification of unhandled.slice(0, MAX_BURST_COUNT).reverse()) {
      if (store.getState().session.status !== 'signedIn') {
        return;
      }
      await device.notifications.showNotification(
        notification,
        getNotificationAction(notification),
        this.getLabels(),
      );
      handledIds.push(notification.id);
      await writeJson(
        device.storage,
        HANDLED_IDS_KEY,
        handledIds.slice(-MAX_STORED_ID_COUNT),
      );
    }
  }

  private getLabels(): NotificationLabels {
    const t = this.context.i18n.getFixedT(null, 'phone');
    return {
      channelName: t('notifications.channelName'),
      actions: {
        approve: t('notifications.approve'),
        reconnect: t('notifications.reconnect'),
        post_anyway: t('notifications.postAnyway'),
      },
    };
  }
}
