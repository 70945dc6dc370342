import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { callReducer } from './callSlice';
import { chatReducer } from './chatSlice';
import { connectionReducer } from './connectionSlice';
import { devicesReducer } from './devicesSlice';
import { galleryReducer } from './gallerySlice';
import { identityReducer } from './identitySlice';
import { layoutReducer } from './layoutSlice';
import { preferencesReducer } from './preferencesSlice';
import { shareReducer } from './shareSlice';

const rootReducer = combineReducers({
  call: callReducer,
  chat: chatReducer,
  connection: connectionReducer,
  devices: devicesReducer,
  gallery: galleryReducer,
  identity: identityReducer,
  layout: layoutReducer,
  preferences: preferencesReducer,
  share: shareReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // redux-persist's actions hold functions.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ serializableCheck: false }),
  });
}

/** Resolves when the persisted slices have been read from storage. */
export function restoreStore(store: AppStore): Promise<void> {
  return new Promise((resolve) => persistStore(store, null, resolve));
}
