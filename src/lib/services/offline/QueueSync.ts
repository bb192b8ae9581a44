import type {Unsubscribe} from '../../../types/device/core';
import type {QueueItem} from '../../store/offlineRecords';
import {createApiError, isApiError, type ApiError} from '../../api/apiError';
import {api} from '../../api/generatedApi';
import {coalesceCalls} from '../../helpers/coalesceCalls';
import {selectIsOnline} from '../../store/connectivitySlice';
import {observeStore} from '../../store/observeStore';
import {
  recordRemoved,
  recordSaved,
  selectQueueItems,
} from '../../store/offlineSlice';
import type {AppStore, RootState} from '../../store/store';
import {refetchUser} from '../session';
import {sendQueueItem} from './sendQueueItem';
import {isTransientError} from './transientErrors';

export const RETRY_DELAY_MS = 15_000;
export const MAX_ATTEMPT_COUNT = 5;

const selectSendableItems = (state: RootState): QueueItem[] => {
  const {session, preferences, offline, connectivity} = state;
  const canSend =
    session.status === 'signedIn' &&
    offline.accountId === preferences.accountId &&
    connectivity.isDeviceOnline;
  return selectQueueItems(state).filter(item => canSend && !item.error);
};

// These two return strings, which observeStore compares by value.
const selectSendableIds = (state: RootState): string =>
  selectSendableItems(state)
    .map(item => item.id)
    .join();

const selectPlans = ({session}: RootState): string | undefined =>
  session.user?.workspaces.map(workspace => workspace.plan).join();

/** Sends the queued items one at a time, oldest first. */
export class QueueSync {
  private readonly attemptCounts = new Map<string, number>();
  private activeSend: {itemId: string; controller: AbortController} | null =
    null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly store: AppStore) {}

  /** Resolves once every item is sent, rejected, or waiting for a later attempt. */
  readonly flushQueue = coalesceCalls(() => this.sendItems());

  /** Flushes the queue whenever an item may have become sendable. */
  start(): Unsubscribe {
    const subscriptions = [
      observeStore(this.store, selectSendableIds, () => {
        // The item was discarded, an editor has taken it over, or the session has ended.
        if (this.activeSend && !this.findItem(this.activeSend.itemId)) {
          this.activeSend.controller.abort();
        }
        this.flushQueue();
      }),
      observeStore(this.store, selectIsOnline, isOnline => {
        if (isOnline) {
          this.flushQueue();
        }
      }),
      observeStore(this.store, selectPlans, this.flushQueue),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.activeSend?.controller.abort();
      clearTimeout(this.retryTimer);
    };
  }

  private findItem(itemId: string): QueueItem | undefined {
    return selectSendableItems(this.store.getState()).find(
      item => item.id === itemId,
    );
  }

  private async sendItems(): Promise<void> {
    const {dispatch, getState} = this.store;
    const readOnlyWorkspaceIds = new Set<string>();
    clearTimeout(this.retryTimer);

    for (const {id, workspaceId} of selectSendableItems(getState())) {
      if (readOnlyWorkspaceIds.has(workspaceId)) {
        continue;
      }
      const error = await this.attemptItem(id);
      if (error === null) {
        continue;
      }
      if (error.code === 'plan_expired') {
        readOnlyWorkspaceIds.add(workspaceId);
        this.attemptCounts.delete(id);
        dispatch(refetchUser());
      } else if (this.shouldRetry(id, error)) {
        // Later items wait too, which keeps the order.
        this.retryTimer = setTimeout(this.flushQueue, RETRY_DELAY_MS);
        return;
      } else {
        this.rejectItem(id, error);
      }
    }
  }

  /** Resolves to null if the item was sent, or has ceased to be sendable. */
  private async attemptItem(itemId: string): Promise<ApiError | null> {
    const {dispatch, getState} = this.store;
    const item = this.findItem(itemId);
    if (item === undefined) {
      return null;
    }
    // A failure during a known outage says nothing about the item.
    if (selectIsOnline(getState())) {
      this.attemptCounts.set(itemId, this.getAttemptCount(itemId) + 1);
    }
    const controller = new AbortController();
    this.activeSend = {itemId, controller};
    try {
      await dispatch(sendQueueItem(item, controller.signal));
      await this.refetchLists(item);
      if (!controller.signal.aborted) {
        this.attemptCounts.delete(itemId);
        dispatch(recordRemoved(itemId));
      }
      return null;
    } catch (error) {
      if (controller.signal.aborted) {
        return null;
      }
      return isApiError(error) ? error : createApiError('unexpected');
    } finally {
      this.activeSend = null;
    }
  }

  /** Awaited before the item is removed, so that no list is without both it and its result. */
  private async refetchLists({kind}: QueueItem): Promise<void> {
    const {dispatch} = this.store;
    dispatch(api.util.invalidateTags([kind === 'idea' ? 'ideas' : 'posts']));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  private getAttemptCount(itemId: string): number {
    return this.attemptCounts.get(itemId) ?? 0;
  }

  private shouldRetry(itemId: string, error: ApiError): boolean {
    const concernsAccount = error.status === 401 || error.status === 429;
    const hasAttemptsLeft = this.getAttemptCount(itemId) < MAX_ATTEMPT_COUNT;
    return concernsAccount || (isTransientError(error) && hasAttemptsLeft);
  }

  private rejectItem(itemId: string, error: ApiError): void {
    const item = this.findItem(itemId);
    this.attemptCounts.delete(itemId);
    if (item) {
      this.store.dispatch(recordSaved({...item, error}));
    }
  }
}
