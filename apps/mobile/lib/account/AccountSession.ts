import { hasErrorCode, type SessionGrant } from '@xinglin/protocol';
import type { AxiosInstance } from 'axios';
import { EventEmitter } from 'eventemitter3';
import type { Adapters } from '../adapters';
import { createApiClient } from '../api';
import { ValueStore } from '../ValueStore';
import { requestAuthorization } from './requestAuthorization';

const SESSION_KEY = 'session';
const PENDING_REVOCATION_KEY = 'pendingRevocation';

/** The signed-in host's session, and the API client that sends its token. */
export class AccountSession extends EventEmitter<{ expired: []; cleared: [] }> {
  readonly grant = new ValueStore<SessionGrant | null>(null);
  readonly api: AxiosInstance;

  constructor(private readonly adapters: Adapters) {
    super();
    this.api = createApiClient(adapters.serverUrl, () => this.grant.getValue()?.sessionToken);
    this.api.interceptors.response.use(undefined, async (error: unknown) => {
      if (hasErrorCode(error, 'unauthorized') && this.grant.getValue()) {
        await this.clearSession();
        this.emit('expired');
      }
      throw error;
    });
  }

  async restoreSession(): Promise<void> {
    const json = await this.adapters.secureStorage.getItem(SESSION_KEY);
    this.grant.setValue(json ? (JSON.parse(json) as SessionGrant) : null);
    void this.revokePendingToken();
  }

  /** Leaves `grant` empty if the user closes the sign-in page. */
  async signIn(): Promise<void> {
    const authorization = await requestAuthorization(this.adapters.serverUrl);
    if (authorization) {
      const { data: grant } = await this.api.post<SessionGrant>('/sessions', authorization);
      await this.revokePendingToken();
      await this.adapters.secureStorage.setItem(SESSION_KEY, JSON.stringify(grant));
      this.grant.setValue(grant);
    }
  }

  /** Works offline too: the token is stored separately until the server has revoked it. */
  async signOut(): Promise<void> {
    const grant = this.grant.getValue();
    if (grant) {
      await this.adapters.secureStorage.setItem(PENDING_REVOCATION_KEY, grant.sessionToken);
      await this.clearSession();
      void this.revokePendingToken();
    }
  }

  async revokePendingToken(): Promise<void> {
    const { secureStorage, serverUrl } = this.adapters;
    const token = await secureStorage.getItem(PENDING_REVOCATION_KEY);
    if (!token) {
      return;
    }
    const isRevoked = await createApiClient(serverUrl, () => token)
      .delete('/sessions/current')
      .then(
        () => true,
        (error: unknown) => hasErrorCode(error, 'unauthorized'),
      );
    if (isRevoked) {
      await secureStorage.deleteItem(PENDING_REVOCATION_KEY);
    }
  }

  private async clearSession(): Promise<void> {
    this.grant.setValue(null);
    this.emit('cleared');
    await this.adapters.secureStorage.deleteItem(SESSION_KEY);
  }
}
