import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedIn, signedOut} from './sessionSlice';

export interface PendingApproval {
  postId: string;
  /** The revision that the notification quoted. */
  revision: number;
}

interface PhoneState {
  /** Set only by a notification's button. It is not a deep link, which any app could send. */
  pendingApproval: PendingApproval | null;
  /** Ideas from other apps that will be saved after sign-in. */
  waitingIdeaCount: number;
}

const initialState: PhoneState = {pendingApproval: null, waitingIdeaCount: 0};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    approvalRequested: (state, {payload}: PayloadAction<PendingApproval>) => {
      state.pendingApproval = payload;
    },
    approvalStarted: state => {
      state.pendingApproval = null;
    },
    waitingIdeasCounted: (state, {payload}: PayloadAction<number>) => {
      state.waitingIdeaCount = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, state => {
        state.waitingIdeaCount = 0;
      })
      .addCase(signedOut, state => {
        state.pendingApproval = null;
      }),
});

export const {approvalRequested, approvalStarted, waitingIdeasCounted} =
  phoneSlice.actions;
