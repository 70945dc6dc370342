import { connectionStatusChanged } from '@/store/connectionSlice';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import type { Unsubscribe } from '../ValueStore';

export function startConnectionController({ socket }: ActiveMeeting, { store }: AppServices): Unsubscribe[] {
  return [socket.status.subscribe(() => store.dispatch(connectionStatusChanged(socket.status.getValue())))];
}
