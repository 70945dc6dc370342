import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { MeetingSocket } from './MeetingSocket';
import { startSocketAttempt } from './socketAttempt';

jest.mock('socket.io-client');

let isLinkUp;
let sockets: FakeSocket[];

/** A Socket.IO client whose traffic is held back while the link is down. */
class FakeSocket extends EventEmitter {
  connected = false;
  heldCallbacks = [];
  openTimer;
  io = {
    engine: { transport: { close: jest.fn() } },
    open: (callback) => {
      this.openTimer = isLinkUp ? setTimeout(callback, 10) : setTimeout(callback, 5000, new Error('timeout'));
    },
  };

  onAny = (listener) => this.on('message', listener);
  off = () => this.removeAllListeners();
  offAny = () => this;
  timeout = () => this;

  disconnect() {
    clearTimeout(this.openTimer);
    this.connected = false;
  }

  connect() {
    this.transmit(() => {
      this.connected = true;
      this.emit('message', 'meeting.snapshot', {});
    });
  }

  emitWithAck() {
    return new Promise((resolve) => this.transmit(() => resolve({ ok: true, result: { serverTimeMs: 0 } })));
  }

  private transmit(callback) {
    if (isLinkUp && this.heldCallbacks.length === 0) {
      setTimeout(callback, 10);
    } else {
      this.heldCallbacks.push(callback);
    }
  }
}

async function connectSocket(firstAttempt?) {
  const onEvent = jest.fn();
  const socket = new MeetingSocket('http://server.invalid', { participantToken: 'token' }, onEvent);
  socket.connect(firstAttempt);
  await jest.advanceTimersByTimeAsync(1020);
  return { socket, onEvent };
}

async function interruptLink(durationMs) {
  isLinkUp = false;
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  isLinkUp = true;
  sockets = [];
  jest.mocked(io).mockImplementation(() => sockets[sockets.push(new FakeSocket()) - 1]);
});

afterEach(() => jest.clearAllTimers());

it('reports a silent outage within 5 s', async () => {
  const { socket } = await connectSocket();

  await interruptLink(4000);

  expect(socket.status.getValue()).toBe('reconnecting');
});

it('keeps a silent socket open for 20 s', async () => {
  await connectSocket();

  await interruptLink(20_000);

  expect(sockets[0].connected).toBe(true);
});

it('continues on a stalled socket that responds again', async () => {
  const { socket } = await connectSocket();
  await interruptLink(6000);

  sockets[0].heldCallbacks.forEach((callback) => callback());
  await jest.advanceTimersByTimeAsync(0);

  expect([socket.status.getValue(), sockets[0].connected]).toEqual(['connected', true]);
});

it('replaces a stalled socket once another has opened', async () => {
  const { socket } = await connectSocket();
  await interruptLink(6000);

  isLinkUp = true;
  await jest.advanceTimersByTimeAsync(4000);

  expect([socket.status.getValue(), sockets[0].connected]).toEqual(['connected', false]);
});

it('shows Reconnecting for 60 s and then Disconnected', async () => {
  const { socket } = await connectSocket();
  const timesByStatus = {};
  socket.status.subscribe(() => (timesByStatus[socket.status.getValue()] = Date.now()));

  await interruptLink(65_000);

  expect(timesByStatus.disconnected - timesByStatus.reconnecting).toBe(60_000);
});

it('counts time spent suspended towards the reconnect window', async () => {
  const { socket } = await connectSocket();
  await interruptLink(5000);

  jest.setSystemTime(Date.now() + 60_000);
  await jest.advanceTimersByTimeAsync(1000);

  expect(socket.status.getValue()).toBe('disconnected');
});

it('does not take a suspension for an outage', async () => {
  await connectSocket();

  jest.setSystemTime(Date.now() + 300_000);
  await jest.advanceTimersByTimeAsync(5000);

  expect(sockets).toHaveLength(1);
});

it('reconnects when the late authentication of an abandoned socket replaces the current one', async () => {
  const { socket, onEvent } = await connectSocket();
  socket.connect();
  await interruptLink(100);
  isLinkUp = true;
  socket.connect();
  await jest.advanceTimersByTimeAsync(100);

  sockets.at(-1).emit('message', 'connection.close', { reason: 'replaced' });
  await jest.advanceTimersByTimeAsync(100);

  expect(onEvent).not.toHaveBeenCalledWith(expect.objectContaining({ name: 'connection.close' }));
  expect(socket.status.getValue()).toBe('connected');
});

it('authenticates on a socket that opened before the grant arrived', async () => {
  const attempt = startSocketAttempt('http://server.invalid');
  await jest.advanceTimersByTimeAsync(100);

  await connectSocket(attempt);

  expect(sockets).toMatchObject([{ connected: true, auth: { participantToken: 'token' } }]);
});

it('opens another socket if the first failed before the grant arrived', async () => {
  isLinkUp = false;
  const attempt = startSocketAttempt('http://server.invalid');
  await jest.advanceTimersByTimeAsync(5000);
  isLinkUp = true;

  const { socket } = await connectSocket(attempt);

  expect(socket.status.getValue()).toBe('connected');
});
