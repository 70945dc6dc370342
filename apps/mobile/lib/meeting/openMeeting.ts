import type { CloseReason, JoinGrant } from '@xinglin/protocol';
import { meetingClosed, meetingOpened } from '@/store/meetingActions';
import { dismissOverlay } from '../dialogs';
import { navigationRef, returnToTab } from '../navigation';
import { ACCOUNT_QUERY_KEY } from '../queryClient';
import type { AppServices } from '../services';
import { ActiveMeeting } from './ActiveMeeting';
import { MEETING_CONTROLLERS } from './controllers';
import type { GrantResult } from './requestGrant';

function exitMeetingScreen({ meeting }: JoinGrant, reason: CloseReason): void {
  dismissOverlay();
  // The error boundary unmounts the navigator.
  if (!navigationRef.isReady()) {
    return;
  }
  if (navigationRef.getCurrentRoute()?.name === 'Meeting') {
    returnToTab('Home');
  }
  if (reason === 'expired') {
    navigationRef.navigate('Join', { invitation: { number: meeting.number }, isExpired: true });
  }
}

/** Makes the grant's meeting the active one, with its controllers running and its socket not yet connected. */
export function startParticipation(
  services: AppServices,
  grant: JoinGrant,
  displayName: string,
): ActiveMeeting {
  const { store, queryClient, activeMeeting } = services;
  const participation = { meetingId: grant.meeting.id, participantId: grant.participantId };
  activeMeeting.getValue()?.leave();
  store.dispatch(meetingOpened(participation));

  const meeting = new ActiveMeeting(services, grant, displayName);
  const subscriptions = MEETING_CONTROLLERS.flatMap((startController) => startController(meeting, services));
  meeting.onClose((reason) => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    activeMeeting.setValue(null);
    store.dispatch(meetingClosed({ ...participation, reason }));
    queryClient.removeQueries({ queryKey: meeting.queryKey });
    void queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
    exitMeetingScreen(grant, reason);
  });

  activeMeeting.setValue(meeting);
  return meeting;
}

/** Connects with the grant and shows the meeting's screen until the participation closes. */
export function openMeeting(
  services: AppServices,
  { grant, socketAttempt }: GrantResult,
  displayName: string,
): void {
  startParticipation(services, grant, displayName).socket.connect(socketAttempt);
  navigationRef.navigate('Meeting');
}
