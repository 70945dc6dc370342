import type { SignalName, SignalPayloads } from '@xinglin/protocol';
import type { Database } from '../database/pool';

export const SIGNAL_CHANNEL = 'meeting_signal';

export interface RoomSignal<Name extends SignalName = SignalName> {
  meetingId: string;
  roomId: string | null;
  name: Name;
  payload: SignalPayloads[Name];
}

/** Sends a signal to everyone admitted to a room, on every process. PostgreSQL limits it to 8,000 bytes. */
export async function publishSignal<Name extends SignalName>(
  database: Database,
  signal: RoomSignal<Name>,
): Promise<void> {
  await database.query('SELECT pg_notify($1, $2)', [SIGNAL_CHANNEL, JSON.stringify(signal)]);
}
