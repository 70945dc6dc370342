import { LINK_STATUS_LIFETIME_MS } from '@xinglin/protocol';
import { connectionStatusChanged, linkStatusChanged, mediaHealthChanged } from '@/store/connectionSlice';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import type { Unsubscribe } from '../ValueStore';
import { persistParticipation } from './persistParticipation';
import { watchNetwork } from './watchNetwork';

/** The server repeats a degraded status, so one whose end was missed expires. */
function trackLinkStatuses({ socket }: ActiveMeeting, { store }: AppServices): Unsubscribe[] {
  const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  return [
    socket.onSignal('connection.linkStatus', ({ participantId, linkStatus }) => {
      const expiry = linkStatusChanged({ participantId, linkStatus: 'good' });
      store.dispatch(linkStatusChanged({ participantId, linkStatus }));
      clearTimeout(expiryTimers.get(participantId));
      expiryTimers.set(
        participantId,
        setTimeout(() => store.dispatch(expiry), LINK_STATUS_LIFETIME_MS),
      );
    }),
    () => expiryTimers.forEach((timer) => clearTimeout(timer)),
  ];
}

export function startConnectionController(meeting: ActiveMeeting, services: AppServices): Unsubscribe[] {
  const { socket, media } = meeting;
  const { store } = services;

  function publishMediaHealth(): void {
    const health = media.transport.health.getValue();
    const degradedStatus = health.isOwnCameraPaused ? 'cameraPaused' : 'weak';
    socket.linkStatus = health.quality === 'good' ? 'good' : degradedStatus;
    store.dispatch(mediaHealthChanged(health));
  }

  return [
    socket.status.subscribe(() => store.dispatch(connectionStatusChanged(socket.status.getValue()))),
    media.transport.health.subscribe(publishMediaHealth),
    ...trackLinkStatuses(meeting, services),
    ...watchNetwork(meeting),
    ...persistParticipation(meeting, services),
  ];
}
