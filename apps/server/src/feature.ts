import type { Router } from 'express';
import type { TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/pool';
import type { MediaServer } from './media/MediaServer';
import type { RequestHandlers } from './realtime/Connection';
import type { CommandHandlers, MeetingHooks } from './realtime/context';
import type { MeetingRunner } from './realtime/meetingTransaction';
import type { RecordingComposer } from './recordings/RecordingComposer';

/** What an entry point constructs and passes to `createServer`. */
export interface ServerDependencies {
  config: Config;
  logger: Logger;
  mediaServer: MediaServer;
  recordingComposer: RecordingComposer;
  /** The addresses to which the sign-in page may send an authorization code. */
  signInRedirectUris: string[];
}

export interface Services extends ServerDependencies {
  database: Database;
  /** Runs an operation in a transaction that holds the meeting's lock. Calls must not be nested. */
  runInMeeting: MeetingRunner;
}

export interface JobPool {
  jobs: TaskList;
  concurrency: number;
}

/** Everything that a feature adds to the server. */
export interface Feature extends MeetingHooks {
  router?: Router;
  commands?: Partial<CommandHandlers>;
  requests?: Partial<RequestHandlers>;
  /** Short jobs, which share one pool of workers. */
  jobs?: TaskList;
  /** Long jobs, with workers of their own so that they delay no deadline. */
  jobPool?: JobPool;
  /** Runs once a minute, on one of the processes that run jobs. */
  runMaintenance?: () => Promise<void>;
}
