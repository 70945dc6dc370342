import { io } from 'socket.io-client';
import { requestGrant } from './requestGrant';

jest.mock('socket.io-client');

function setUpRequest(post) {
  const socket = {
    disconnect: jest.fn(),
    io: { open: jest.fn(), engine: { transport: { close: jest.fn() } } },
  };
  jest.mocked(io).mockReturnValue(socket);
  const services = {
    account: { api: { post } },
    adapters: { serverUrl: 'http://server.invalid' },
    store: { getState: () => ({ identity: { installationId: 'installation' } }) },
  };
  return { socket, services };
}

it('opens the socket before the server has answered', () => {
  const { socket, services } = setUpRequest(() => new Promise(() => undefined));

  void requestGrant(services, '/meetings/resolve');

  expect(socket.io.open).toHaveBeenCalledTimes(1);
});

it('closes the socket when the request is refused', async () => {
  const { socket, services } = setUpRequest(() => Promise.reject(new Error('wrong_passcode')));

  await expect(requestGrant(services, '/meetings/resolve')).rejects.toThrow('wrong_passcode');

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
});
