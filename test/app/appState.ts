import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener.mockImplementation((_eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function changeAppState(appState) {
  listeners.forEach((listener) => listener(appState));
}
