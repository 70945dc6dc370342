import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { promisify } from 'node:util';

/** The address that `dev/janus/run-in-namespace.sh` gives the server's namespace. */
export const SERVER_ADDRESS = '10.200.0.1';

/** Throws unless this process is in a namespace made by `dev/janus/run-in-namespace.sh`. */
export function assertInNamespace(): void {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  if (!process.env.XINGLIN_MEDIA_INTERFACE || addresses.join() !== SERVER_ADDRESS) {
    throw new Error('The process is not in a test namespace: run it through dev/janus/run-in-namespace.sh');
  }
}

/** A network namespace, and the processes started in it. Each of those exits when its stdin closes. */
export class Namespace {
  private constructor(
    readonly path: string,
    private readonly children: ChildProcess[],
  ) {}

  static getCurrent(): Namespace {
    assertInNamespace();
    return new Namespace(`/proc/${process.pid}/ns/net`, []);
  }

  static async create(): Promise<Namespace> {
    assertInNamespace();
    const holder = spawn('unshare', ['--net', 'sh', '-ec', 'ip link set lo up; echo ready; exec cat']);
    await once(holder.stdout, 'readable');
    if (holder.stdout.read() === null) {
      throw new Error('unshare --net failed');
    }
    return new Namespace(`/proc/${holder.pid}/ns/net`, [holder]);
  }

  async runScript(script: string): Promise<void> {
    await promisify(execFile)('nsenter', [`--net=${this.path}`, 'sh', '-ec', script]);
  }

  startProcess(command: string, commandArguments: string[]): void {
    this.children.push(
      spawn('nsenter', [`--net=${this.path}`, command, ...commandArguments], {
        stdio: ['pipe', 'ignore', 'ignore'],
      }),
    );
  }

  stopProcesses(): void {
    this.children.forEach((child) => child.kill('SIGKILL'));
  }
}
