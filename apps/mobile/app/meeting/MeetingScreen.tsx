import { selectSelf } from '@xinglin/protocol';
import { useDeferredValue, type ReactElement } from 'react';
import { ActiveMeetingContext } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useStoreValue } from '@/hooks/useStore';
import { CallScreen } from './CallScreen';
import { PrejoinScreen } from './PrejoinScreen';
import { WaitingScreen } from './WaitingScreen';

function CurrentScreen(): ReactElement {
  // A deferred render of the call screen yields to the media negotiation that admission starts.
  switch (useDeferredValue(useMeetingState((state) => selectSelf(state).state))) {
    case 'prejoin':
      return <PrejoinScreen />;
    case 'waiting':
      return <WaitingScreen />;
    default:
      return <CallScreen />;
  }
}

/** One route for the whole participation. The server's state, not navigation, decides which screen shows. */
export function MeetingScreen(): ReactElement | null {
  const meeting = useStoreValue(useServices().activeMeeting, (value) => value);
  return (
    meeting && (
      <ActiveMeetingContext value={meeting}>
        <CurrentScreen key={meeting.grant.participantId} />
      </ActiveMeetingContext>
    )
  );
}
