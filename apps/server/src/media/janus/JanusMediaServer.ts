import { AppError } from '@xinglin/protocol';
import type { Logger } from 'pino';
import type { Config } from '../../config';
import type {
  AttachedMediaSession,
  MediaServer,
  MediaSessionListener,
  MediaSessionRecord,
  ResumeOptions,
} from '../MediaServer';
import { JanusClient } from './JanusClient';
import { JanusSession } from './JanusSession';
import { ignoreJanusError, JANUS_ERROR_CODES, JanusError } from './messages';
import { isRoomOfMeeting } from './room';

/** Janus accepts this from any connection, and it ends both of the session's peer connections. */
async function destroySession(client: JanusClient, sessionId: number): Promise<void> {
  await client
    .sendRequest({ janus: 'destroy', session_id: sessionId })
    .catch(ignoreJanusError(JANUS_ERROR_CODES.noSuchSession));
}

async function destroyMeetingRooms(client: JanusClient, meetingId: string): Promise<void> {
  const sessionId = await client.createSession();
  try {
    const handleId = await client.attachHandle(sessionId);
    const { data } = await client.sendPluginRequest(sessionId, handleId, { request: 'list' });
    for (const { room } of data.list ?? []) {
      if (isRoomOfMeeting(room, meetingId)) {
        await client.sendPluginRequest(sessionId, handleId, { request: 'destroy', room });
      }
    }
  } finally {
    await destroySession(client, sessionId);
  }
}

/** An instance's ID is its URL. */
export class JanusMediaServer implements MediaServer {
  private readonly clientsByUrl: Map<string, JanusClient>;

  constructor(
    { janusUrls, janusApiSecret }: Pick<Config, 'janusUrls' | 'janusApiSecret'>,
    private readonly logger: Logger,
  ) {
    this.clientsByUrl = new Map(janusUrls.map((url) => [url, new JanusClient(url, janusApiSecret, logger)]));
  }

  async listAvailableInstanceIds(): Promise<string[]> {
    const urls = [...this.clientsByUrl.keys()];
    const results = await Promise.allSettled(urls.map((url) => this.getClient(url).connect()));
    return urls.filter((_url, index) => results[index]?.status === 'fulfilled');
  }

  async openSession(
    record: MediaSessionRecord,
    offerSdp: string,
    listener: MediaSessionListener,
  ): Promise<AttachedMediaSession> {
    const client = this.getClient(record.instanceId);
    const sessionId = await client.createSession();
    const [publisherId, subscriberId] = await Promise.all([
      client.attachHandle(sessionId),
      client.attachHandle(sessionId),
    ]);
    const session = new JanusSession(
      client,
      record,
      { sessionId, publisherId, subscriberId },
      listener,
      this.logger,
    );
    try {
      return await session.open(offerSdp);
    } catch (error) {
      session.detach();
      await destroySession(client, sessionId);
      throw error instanceof JanusError ? new AppError('media_unavailable', error.message) : error;
    }
  }

  async resumeSession(
    record: MediaSessionRecord,
    options: ResumeOptions,
    listener: MediaSessionListener,
  ): Promise<AttachedMediaSession> {
    if (!record.handles) {
      throw new AppError('media_session_closed', `Media session ${record.id} was never opened`);
    }
    const client = this.getClient(record.instanceId);
    const session = new JanusSession(client, record, record.handles, listener, this.logger);
    try {
      await client.sendRequest({ janus: 'claim', session_id: record.handles.sessionId });
      return await session.resume(options);
    } catch (error) {
      session.detach();
      throw error instanceof JanusError ? new AppError('media_session_closed', error.message) : error;
    }
  }

  async stopRecording({ instanceId, handles }: MediaSessionRecord): Promise<void> {
    const client = this.clientsByUrl.get(instanceId);
    if (!client || !handles) {
      return;
    }
    const target = { session_id: handles.sessionId, handle_id: handles.publisherId };
    const body = { request: 'configure', record: false };
    // The plugin's response goes to the connection that last claimed the session.
    await client
      .sendRequest({ janus: 'message', ...target, body }, { resolvesOnAck: true })
      .catch(ignoreJanusError(JANUS_ERROR_CODES.noSuchSession))
      .catch(ignoreJanusError(JANUS_ERROR_CODES.noSuchHandle));
  }

  async closeSession({ instanceId, handles }: MediaSessionRecord): Promise<void> {
    const client = this.clientsByUrl.get(instanceId);
    if (client && handles) {
      await destroySession(client, handles.sessionId);
    }
  }

  async closeMeeting(meetingId: string): Promise<void> {
    for (const url of await this.listAvailableInstanceIds()) {
      await destroyMeetingRooms(this.getClient(url), meetingId);
    }
  }

  disconnect(): void {
    this.clientsByUrl.forEach((client) => client.disconnect());
  }

  private getClient(url: string): JanusClient {
    const client = this.clientsByUrl.get(url);
    if (!client) {
      throw new AppError('media_session_closed', "The session's instance is not in JANUS_URLS");
    }
    return client;
  }
}
