import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState = {
  isDeviceOnline: true,
  isServerReachable: true,
  isForeground: true,
  /** Whether the live WebSocket is open and authenticated. */
  isLive: false,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectivityChanged: (
      state,
      {payload}: PayloadAction<Partial<typeof initialState>>,
    ) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectIsOnline: state => state.isDeviceOnline && state.isServerReachable,
  },
});

export const {connectivityChanged} = connectivitySlice.actions;
export const {selectIsOnline} = connectivitySlice.selectors;
