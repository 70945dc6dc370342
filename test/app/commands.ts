import { waitFor } from '@testing-library/react-native';
import type { FakeSocketServer } from './FakeSocketServer';

export function listPayloads(server: FakeSocketServer, commandName) {
  return server.commands.filter(({ name }) => name === commandName).map(({ payload }) => payload);
}

/** Waits until the payloads that the server has received for `commandName` match `expectedPayloads`. */
export function expectPayloads(server: FakeSocketServer, commandName, expectedPayloads) {
  return waitFor(() => expect(listPayloads(server, commandName)).toMatchObject(expectedPayloads));
}
