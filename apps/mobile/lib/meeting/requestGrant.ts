import type { JoinGrant, ResolveRequest } from '@xinglin/protocol';
import { abortSocketAttempt, startSocketAttempt, type SocketAttempt } from '../connection/socketAttempt';
import type { AppServices } from '../services';

export interface GrantResult {
  grant: JoinGrant;
  /** The server closes this socket if it never authenticates. */
  socketAttempt: SocketAttempt;
}

/** Opens the meeting's socket during the request, which saves the round trips of its handshake. */
export async function requestGrant(
  { account, adapters, store }: AppServices,
  path: string,
  body?: ResolveRequest,
): Promise<GrantResult> {
  const { installationId } = store.getState().identity;
  const socketAttempt = startSocketAttempt(adapters.serverUrl);
  try {
    const { data: grant } = await account.api.post<JoinGrant>(path, { ...body, installationId });
    return { grant, socketAttempt };
  } catch (error) {
    abortSocketAttempt(socketAttempt);
    throw error;
  }
}
