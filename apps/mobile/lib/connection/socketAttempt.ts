import { io, type Socket } from 'socket.io-client';
import { CONNECT_TIMEOUT_MS } from './retryPolicy';

/** One attempt to open a WebSocket. It does not authenticate, so the participant's current socket is untouched. */
export interface SocketAttempt {
  socket: Socket;
  hasOpened: Promise<boolean>;
}

export function startSocketAttempt(serverUrl: string): SocketAttempt {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    forceNew: true,
    autoConnect: false,
    reconnection: false,
  });
  return { socket, hasOpened: new Promise((resolve) => socket.io.open((error) => resolve(!error))) };
}

/** Engine.IO leaves a WebSocket that is still opening to finish, and later attempts can queue behind it. */
export function abortSocketAttempt({ socket }: SocketAttempt): void {
  socket.disconnect();
  socket.io.engine.transport.close();
}
