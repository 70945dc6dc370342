import { useEffect, useState } from 'react';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';

/** The time in milliseconds, read again every `intervalMs`. `readTimeMs` must keep its identity. */
export function useClock(intervalMs: number, readTimeMs: () => number = Date.now): number {
  const [timeMs, setTimeMs] = useState(readTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(readTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, readTimeMs]);
  return timeMs;
}

/** For comparison with the server's timestamps, since the phone's clock may be wrong. */
export function useServerClock(intervalMs: number): number {
  return useClock(intervalMs, useActiveMeeting().socket.getServerTimeMs);
}
