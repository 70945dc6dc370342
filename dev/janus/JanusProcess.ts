import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generateToken } from '../../apps/server/src/security/secrets';
import { assertInNamespace } from '../network/Namespace';
import { findFreePort, waitForPort } from '../ports';

// The server has one secret for all of its instances.
const API_SECRET = generateToken();
const UNUSED_PLUGINS =
  'audiobridge duktape echotest lua nosip recordplay sip streaming textroom videocall voicemail';
const UNUSED_TRANSPORTS = 'http mqtt nanomsg pfunix rabbitmq';

/** The settings in which the benchmarks' baseline differs from this product, as Janus configuration text. */
export interface JanusProfile {
  general: string;
  media: string;
  nat: string;
  videoRoom: string;
}

const PRODUCT_PROFILE: JanusProfile = {
  general: `api_secret = "${API_SECRET}"; event_loops = 2; session_timeout = 90; reclaim_session_timeout = 90`,
  media: 'rtp_port_range = "20000-29999"; min_nack_queue = 1000',
  nat: 'ice_lite = true; ice_tcp = true; ignore_mdns = true',
  videoRoom: 'general: { string_ids = true }',
};

function listLibraries(names: string): string {
  return names
    .split(' ')
    .map((name) => `libjanus_${name}.so`)
    .join();
}

function buildConfigFiles(profile: JanusProfile, port: number, logFile: string): Record<string, string> {
  const mediaInterface = process.env.XINGLIN_MEDIA_INTERFACE;
  return {
    'janus.jcfg': `
      general: {
        ${profile.general}
        log_to_file = "${logFile}"; debug_colors = false
      }
      media: { ${profile.media} }
      nat: {
        ${profile.nat}
        ${mediaInterface ? `ice_enforce_list = "${mediaInterface}"` : ''}
      }
      plugins: { disable = "${listLibraries(UNUSED_PLUGINS)}" }
      transports: { disable = "${listLibraries(UNUSED_TRANSPORTS)}" }
      loggers: { disable = "libjanus_jsonlog.so" }`,
    'janus.transport.websockets.jcfg': `general: { json = "compact"; ws = true; ws_ip = "127.0.0.1"; ws_port = ${port} }`,
    'janus.plugin.videoroom.jcfg': profile.videoRoom,
  };
}

/** The watchdog's stdin closes however this process ends, a fatal signal included. */
function killOnParentExit(child: ChildProcess): void {
  const watchdog = spawn('sh', ['-c', `read line; kill -KILL ${child.pid}`], {
    stdio: ['pipe', 'ignore', 'ignore'],
    detached: true,
  });
  child.once('exit', () => watchdog.kill('SIGKILL'));
}

/** A Janus instance with a temporary configuration, for development and tests. */
export class JanusProcess {
  readonly apiSecret = API_SECRET;
  private child: ChildProcess | undefined;

  private constructor(
    private readonly directory: string,
    private readonly port: number,
  ) {}

  static async launch(profile: JanusProfile = PRODUCT_PROFILE): Promise<JanusProcess> {
    const janus = new JanusProcess(
      await mkdtemp(path.join(tmpdir(), 'xinglin-janus-')),
      await findFreePort(),
    );
    for (const [name, content] of Object.entries(buildConfigFiles(profile, janus.port, janus.logFile))) {
      await writeFile(path.join(janus.directory, name), `${content}\n`);
    }
    await janus.start();
    return janus;
  }

  /** For tests and benchmarks, which must not bind the machine's real interface. */
  static launchInNamespace(profile?: JanusProfile): Promise<JanusProcess> {
    assertInNamespace();
    return JanusProcess.launch(profile);
  }

  get url(): string {
    return `ws://127.0.0.1:${this.port}`;
  }

  get processId(): number | undefined {
    return this.child?.pid;
  }

  get logFile(): string {
    return path.join(this.directory, 'janus.log');
  }

  async start(): Promise<void> {
    // Its own process group keeps Ctrl-C from ending Janus before the server has closed its sessions.
    const child = spawn('janus', ['-F', this.directory, '-C', path.join(this.directory, 'janus.jcfg')], {
      stdio: 'ignore',
      detached: true,
    });
    killOnParentExit(child);
    this.child = child;
    await waitForPort(this.port).catch(async (error: unknown) => {
      throw new Error(`Janus did not start:\n${await readFile(this.logFile, 'utf8')}`, { cause: error });
    });
  }

  /** Ends the process as a crash would. `start` runs it again on the same port. */
  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) {
      await once(this.child, 'exit');
    }
  }

  async stop(): Promise<void> {
    await this.kill();
    await rm(this.directory, { recursive: true, force: true });
  }
}
