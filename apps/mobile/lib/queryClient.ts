import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Every query that needs the account's session starts with this key, so that sign-out can remove them. */
export const ACCOUNT_QUERY_KEY = 'account';

export function createQueryClient(): QueryClient {
  // NetInfo's reachability test calls a Google address, which a hospital network may not reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  return new QueryClient({
    defaultOptions: {
      // A failure is shown after one timeout, with a retry button.
      queries: { retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
