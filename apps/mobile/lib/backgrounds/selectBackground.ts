import { createSelector } from '@reduxjs/toolkit';
import type { BackgroundChoice } from '@/store/preferencesSlice';
import type { RootState } from '@/store/store';

/** The user's choice, or none once it has failed in this meeting. */
export const selectBackground = createSelector(
  (state: RootState) => state.preferences,
  (state: RootState) => state.devices.hasBackgroundFailed,
  ({ backgroundKind, backgroundImageUri }, hasFailed): BackgroundChoice =>
    hasFailed ? { kind: 'none', imageUri: null } : { kind: backgroundKind, imageUri: backgroundImageUri },
);
