import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';

/** Keeps a slice, or only its listed fields, in AsyncStorage. */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  fields?: (keyof State & string)[],
): Reducer<State & { _persist: PersistState }> {
  // A timeout would replace slow-loading stored state with the initial state.
  return persistReducer(
    { key: slice.name, version: 1, storage: AsyncStorage, whitelist: fields, timeout: 0 },
    slice.reducer,
  );
}
