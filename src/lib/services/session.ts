import {api, type TokenPair} from '../api/generatedApi';
import {workspaceSelected} from '../store/preferencesSlice';
import {signedIn, signedOut} from '../store/sessionSlice';
import type {AppThunk} from '../store/store';

const SIGN_OUT_TIMEOUT_MS = 5000;

export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {tokenStore}) => {
    // An unreadable keychain entry, as after restoring a backup, leads to the sign-in screen.
    await tokenStore.loadTokens().catch(() => undefined);
    dispatch(tokenStore.getTokens() ? signedIn() : signedOut());
  };

export const startSession =
  (tokens: TokenPair): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {tokenStore}) => {
    await tokenStore.saveTokens(tokens);
    dispatch(signedIn());
  };

/** Removes the session and its cached data from this device. */
export const clearSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {tokenStore}) => {
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    await tokenStore.clearTokens();
  };

/** Revokes the session if the server is reachable, and clears it in any case. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {apiClient}) => {
    await apiClient.sendRequest({
      url: '/auth/sign-out',
      method: 'POST',
      timeout: SIGN_OUT_TIMEOUT_MS,
    });
    await dispatch(clearSession());
  };

export const switchWorkspace =
  (workspaceId: string): AppThunk =>
  (dispatch, getState) => {
    if (workspaceId !== getState().preferences.workspaceId) {
      dispatch(workspaceSelected(workspaceId));
      // Cache keys do not include the workspace, which travels in a header.
      dispatch(api.util.resetApiState());
    }
  };

export const refetchUser = (): AppThunk => dispatch => {
  dispatch(
    api.endpoints.getMe.initiate(undefined, {
      subscribe: false,
      forceRefetch: true,
    }),
  );
};
