import type {UnknownAction} from '@reduxjs/toolkit';
import type {Unsubscribe} from '../../../types/device/core';
import {isApiError} from '../../api/apiError';
import {api, type Me} from '../../api/generatedApi';
import {ideaPagesApi} from '../../api/ideaPagesApi';
import {coalesceCalls} from '../../helpers/coalesceCalls';
import {selectIsOnline} from '../../store/connectivitySlice';
import {observeStore} from '../../store/observeStore';
import {signedOut, userLoaded} from '../../store/sessionSlice';
import {
  addAppListener,
  type AppStore,
  type ThunkDependencies,
} from '../../store/store';
import {getEntryKey, getKeyPrefix, selectCacheScope} from './cacheScope';
import {ResponseCache} from './ResponseCache';
import {isTransientError} from './transientErrors';
import {WeekPrefetcher} from './WeekPrefetcher';

/** How long a first request may take before the stored response is shown in the meantime. */
export const FALLBACK_DELAY_MS = 1500;

const STORED_ENDPOINT_NAMES = [
  'getMe',
  'listBrands',
  'listChannels',
  'getOpeningWeek',
  'getWeekOverview',
  'listPosts',
  'getPost',
  'getPostHistory',
  'getPublication',
  'getCalendar',
  'getLocationSettings',
  'getTravelNotices',
  'listIdeaPages',
  'getIdea',
] as const;

type StoredEndpointName = (typeof STORED_ENDPOINT_NAMES)[number];

const isStoredEndpoint = (name?: string): name is StoredEndpointName =>
  STORED_ENDPOINT_NAMES.some(storedName => storedName === name);

type QueryAction = UnknownAction & {
  meta: {
    arg: {
      endpointName: StoredEndpointName;
      originalArgs: unknown;
      queryCacheKey: string;
    };
  };
};

const isStoredQueryStart = (action: UnknownAction): action is QueryAction =>
  STORED_ENDPOINT_NAMES.some(name =>
    ideaPagesApi.endpoints[name].matchPending(action),
  );

const isRefusal = (error: unknown): boolean =>
  isApiError(error) && !isTransientError(error);

/** Stores the responses that offline use needs, and shows them when a request fails or is slow. */
export const startQueryPersistence = (
  store: AppStore,
  {apiClient, device}: ThunkDependencies,
): Unsubscribe => {
  const {dispatch, getState} = store;
  const appVersion = device.info.getAppVersion();
  const getScope = () => selectCacheScope(getState(), appVersion);
  const cache = new ResponseCache(device.storage);
  const prefetcher = new WeekPrefetcher(store, apiClient, cache, getScope);
  // RTK Query keeps the identity of a response that a refetch has not changed.
  const storedResponses = new WeakSet<object>();

  const storeResponses = coalesceCalls(async () => {
    const scope = getScope();
    for (const query of Object.values(getState().api.queries)) {
      if (scope && query?.data && isStoredEndpoint(query.endpointName)) {
        const key = getEntryKey(scope, query.endpointName, query.originalArgs);
        cache.markUsed(key);
        if (!storedResponses.has(query.data)) {
          storedResponses.add(query.data);
          cache.writeEntry(key, query.data);
        }
      }
    }
  });

  /** Returns the entry key of a query that has neither data nor a refusal, otherwise null. */
  const findFallbackKey = (queryCacheKey: string): string | null => {
    const scope = getScope();
    const query = getState().api.queries[queryCacheKey];
    return scope &&
      query?.endpointName &&
      !query.data &&
      !isRefusal(query.error)
      ? getEntryKey(scope, query.endpointName, query.originalArgs)
      : null;
  };

  const showResponse = (
    endpointName: StoredEndpointName,
    arg: unknown,
    value: object,
  ) => {
    const {upsertQueryEntries} = ideaPagesApi.util;
    const entries = [{endpointName, arg, value}] as Parameters<
      typeof upsertQueryEntries
    >[0];
    storedResponses.add(value);
    dispatch(upsertQueryEntries(entries, {keepRequestState: true}));
    if (endpointName === 'getMe' && getState().session.user === null) {
      dispatch(userLoaded(value as Me));
    }
  };

  const fallbackListener = addAppListener({
    predicate: isStoredQueryStart,
    effect: async (action, {condition}) => {
      const {endpointName, originalArgs, queryCacheKey} = action.meta.arg;
      const isSettled = () =>
        getState().api.queries[queryCacheKey]?.status !== 'pending';
      const key = findFallbackKey(queryCacheKey);
      const value = key && (await cache.readEntry<object>(key));
      if (!value) {
        return;
      }
      if (!isSettled() && selectIsOnline(getState())) {
        await condition(isSettled, FALLBACK_DELAY_MS);
      }
      if (findFallbackKey(queryCacheKey) === key) {
        showResponse(endpointName, originalArgs, value);
      }
    },
  });

  /** Drops the entries of other accounts and app versions, and of workspaces that `user` has left. */
  const removeForeignEntries = (user: Me) => {
    const prefixes = user.workspaces.map(({id: workspaceId}) =>
      getKeyPrefix({appVersion, accountId: user.id, workspaceId}),
    );
    return cache.retainEntries(key =>
      prefixes.some(prefix => key.startsWith(prefix)),
    );
  };

  const listeners = [
    fallbackListener,
    addAppListener({
      matcher: api.endpoints.listPosts.matchFulfilled,
      effect: prefetcher.prefetchPosts,
    }),
    addAppListener({
      actionCreator: userLoaded,
      effect: ({payload: user}) => removeForeignEntries(user),
    }),
    addAppListener({
      actionCreator: signedOut,
      effect: () => cache.retainEntries(() => false),
    }),
  ];
  const subscriptions: Unsubscribe[] = [
    ...listeners.map(listener => dispatch(listener)),
    observeStore(store, state => state.api.queries, storeResponses),
    observeStore(store, state => state.preferences.accountId, storeResponses),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
