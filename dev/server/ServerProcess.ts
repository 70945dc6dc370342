import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Environment } from '../../apps/server/src/config';
import { findFreePort } from '../ports';

const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const STARTED_MESSAGE = 'Server has started';

const ENTRY_POINTS = {
  production: fileURLToPath(new URL('../../apps/server/src/main.ts', import.meta.url)),
  development: fileURLToPath(new URL('unseededMain.ts', import.meta.url)),
};
type EntryPointName = keyof typeof ENTRY_POINTS;

/** The server in a process of its own, which a test can kill and a benchmark can measure. */
export class ServerProcess {
  /** Everything written to standard output and standard error. */
  output = '';
  private child: ChildProcess | undefined;

  private constructor(
    private readonly entryPointName: EntryPointName,
    readonly settings: Environment,
  ) {}

  /** Listens on a free port. Rejects with the process's output if it exits instead. */
  static async launch(entryPointName: EntryPointName, settings: Environment): Promise<ServerProcess> {
    const port = String(await findFreePort());
    const server = new ServerProcess(entryPointName, {
      ...settings,
      PORT: port,
      LOG_LEVEL: settings.LOG_LEVEL === 'debug' ? 'debug' : 'info',
    });
    await server.start();
    return server;
  }

  get url(): string {
    return `http://127.0.0.1:${this.settings.PORT}`;
  }

  get processId(): number | undefined {
    return this.child?.pid;
  }

  /** After `stop`, this runs the server again on the same port. */
  start(): Promise<void> {
    const child = spawn(process.execPath, ['--import', TSX_URL, ENTRY_POINTS[this.entryPointName]], {
      // Any directory but the project's, so that a developer's .env is not read.
      cwd: this.settings.DATA_DIRECTORY,
      env: { ...process.env, ...this.settings },
    });
    const killChild = (): void => void child.kill('SIGKILL');
    process.once('exit', killChild);
    this.child = child;
    return new Promise((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text: string) => {
          this.output += text;
          if (text.includes(STARTED_MESSAGE)) {
            resolve();
          }
        });
      }
      child.once('close', (exitCode) => {
        process.off('exit', killChild);
        reject(new Error(`The server exited with code ${exitCode}: ${this.output}`));
      });
    });
  }

  /** Returns the exit code, which is `null` when the signal ended the process. */
  async stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null> {
    if (this.child?.kill(signal)) {
      await once(this.child, 'close');
    }
    return this.child?.exitCode ?? null;
  }
}
