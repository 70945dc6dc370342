import pg from 'pg';
import type { Logger } from 'pino';
import { KEEP_ALIVE_OPTIONS } from '../database/pool';

const RECONNECT_DELAY_MS = 500;

export interface NotificationOptions {
  databaseUrl: string;
  logger: Logger;
  handlersByChannel: Record<string, (payload: string) => void>;
  /** Notifications sent while the connection was down are lost, so the caller catches up here. */
  onListening: () => void;
}

/** A PostgreSQL connection that stays in LISTEN, and reconnects when it is lost. */
export class NotificationListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(private readonly options: NotificationOptions) {}

  async connect(): Promise<void> {
    const { databaseUrl, logger, handlersByChannel, onListening } = this.options;
    const client = new pg.Client({ connectionString: databaseUrl, ...KEEP_ALIVE_OPTIONS });
    const handleError = (error: unknown): void => {
      if (this.client === client) {
        logger.warn({ error }, 'LISTEN connection failed');
        void this.disconnect();
        this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
      }
    };
    this.client = client;
    client.on('error', handleError);
    client.on('notification', ({ channel, payload }) => handlersByChannel[channel]?.(payload ?? ''));
    try {
      await client.connect();
      for (const channel of Object.keys(handlersByChannel)) {
        await client.query(`LISTEN ${client.escapeIdentifier(channel)}`);
      }
      onListening();
    } catch (error) {
      handleError(error);
    }
  }

  async disconnect(): Promise<void> {
    const { client } = this;
    clearTimeout(this.reconnectTimer);
    this.client = undefined;
    await client?.end();
  }
}
