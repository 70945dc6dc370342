import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import { onAppActive } from '../onAppActive';
import type { Unsubscribe } from '../ValueStore';

function getNetworkId({ type, details }: NetInfoState): string {
  return JSON.stringify([type, details && 'ipAddress' in details ? details.ipAddress : null]);
}

/** Reconnects as soon as the system reports a usable network, without waiting for a timeout. */
export function watchNetwork({ socket, media }: ActiveMeeting): Unsubscribe[] {
  let networkId: string | undefined;
  let isOffline = false;

  function handleNetworkChange(): void {
    // After "Disconnected" only Rejoin connects, but the transport still discards the old link's limits.
    if (socket.status.getValue() !== 'disconnected') {
      socket.connect();
    }
    media.transport.restartIce();
  }

  // Android also reports each change of signal strength.
  function handleNetworkState(state: NetInfoState): void {
    const wasOffline = isOffline;
    isOffline = state.isConnected === false;
    if (!state.isConnected) {
      return;
    }
    const hasChanged = networkId !== undefined && networkId !== getNetworkId(state);
    networkId = getNetworkId(state);
    if (hasChanged) {
      handleNetworkChange();
    } else if (wasOffline) {
      socket.retryImmediately();
    }
  }

  const appStateSubscription = onAppActive(() => socket.retryImmediately());
  return [NetInfo.addEventListener(handleNetworkState), () => appStateSubscription.remove()];
}
