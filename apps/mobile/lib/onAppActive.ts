import { AppState, type NativeEventSubscription } from 'react-native';

export function onAppActive(listener: () => void): NativeEventSubscription {
  return AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
}
