import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {api, type Me} from '../api/generatedApi';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Outlives the API cache, which a workspace switch clears. */
  user: Me | null;
  /** A deep link that waits for sign-in or for the navigator. */
  pendingUrl: string | null;
}

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  pendingUrl: null,
};

export const isUserResponse = isAnyOf(
  api.endpoints.getMe.matchFulfilled,
  api.endpoints.updateMe.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: state => {
      state.status = 'signedIn';
    },
    signedOut: state => {
      state.status = 'signedOut';
      state.user = null;
    },
    userLoaded: (state, {payload}: PayloadAction<Me>) => {
      state.user = payload;
    },
    linkReceived: (state, {payload}: PayloadAction<string>) => {
      state.pendingUrl = payload;
    },
    linkHandled: state => {
      state.pendingUrl = null;
    },
  },
});

export const {signedIn, signedOut, userLoaded, linkReceived, linkHandled} =
  sessionSlice.actions;
