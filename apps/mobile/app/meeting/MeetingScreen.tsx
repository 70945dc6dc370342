import { selectSelf } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { ActiveMeetingContext } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useStoreValue } from '@/hooks/useStore';
import { CallScreen } from './CallScreen';
import { PrejoinScreen } from './PrejoinScreen';
import { WaitingScreen } from './WaitingScreen';

function CurrentScreen(): ReactElement {
  switch (useMeetingState((state) => selectSelf(state).state)) {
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
