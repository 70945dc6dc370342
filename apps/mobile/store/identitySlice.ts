import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { persistSlice } from './persistSlice';

interface IdentityState {
  installationId: string;
  /** The name last used to join a meeting. */
  displayName: string;
}

const identitySlice = createSlice({
  name: 'identity',
  initialState: (): IdentityState => ({ installationId: randomUUID(), displayName: '' }),
  reducers: {
    displayNameUsed(state, action: PayloadAction<string>) {
      state.displayName = action.payload;
    },
  },
});

export const { displayNameUsed } = identitySlice.actions;
export const identityReducer = persistSlice(identitySlice);
