import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../types/domain';
import {signedOut, userLoaded} from './sessionSlice';

/** Choices that are stored on the device. */
interface Preferences {
  /** Null follows the device's language. */
  language: Language | null;
  /** Names the stored data to use before the user has loaded. */
  accountId: string | null;
  workspaceId: string | null;
  /** Null shows all brands. */
  filteredBrandId: string | null;
}

const initialState: Preferences = {
  language: null,
  accountId: null,
  workspaceId: null,
  filteredBrandId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
    languageSelected: (state, {payload}: PayloadAction<Language>) => {
      state.language = payload;
    },
    workspaceSelected: (state, {payload}: PayloadAction<string>) => {
      state.workspaceId = payload;
      state.filteredBrandId = null;
    },
    brandFilterSelected: (state, {payload}: PayloadAction<string | null>) => {
      state.filteredBrandId = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, state => ({
        ...initialState,
        language: state.language,
      }))
      .addCase(userLoaded, (state, {payload}) => {
        state.language = payload.locale;
        state.accountId = payload.id;
        state.workspaceId ??= payload.workspaces[0]?.id ?? null;
      }),
});

export const {
  preferencesRestored,
  languageSelected,
  workspaceSelected,
  brandFilterSelected,
} = preferencesSlice.actions;
