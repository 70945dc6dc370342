import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';
import { RenderError, type TaskInputs, type TaskName, type TaskReply, type TaskResults } from './messages';

const TASK_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const ENTRY_POINT = new URL('main.ts', import.meta.url);
// pdf.js precedes the TypeScript loader, which would spend over a second rewriting it. Its worker would
// otherwise load only with the first document.
const PRELOADED_MODULES = [
  'pdfjs-dist/legacy/build/pdf.mjs',
  'pdfjs-dist/legacy/build/pdf.worker.mjs',
  'tsx',
];
const IMPORT_FLAGS = PRELOADED_MODULES.map(
  (specifier) => `--import=${pathToFileURL(createRequire(import.meta.url).resolve(specifier)).href}`,
);

/**
 * Child processes that open uploaded files, so that a crash, a hang or a large allocation never reaches the
 * server. They are reused, because loading pdf.js takes several times as long as rendering a page.
 */
export class RendererPool {
  private readonly processes = new Set<ChildProcess>();
  private readonly idleTimers = new Map<ChildProcess, NodeJS.Timeout>();

  constructor(private readonly taskTimeoutMs: number = TASK_TIMEOUT_MS) {}

  startProcesses(processCount: number): void {
    while (this.processes.size < processCount) {
      this.releaseProcess(this.forkProcess());
    }
  }

  /** Rejects with a `RenderError`. The caller limits how many tasks run at once. */
  async runTask<Name extends TaskName>(name: Name, input: TaskInputs[Name]): Promise<TaskResults[Name]> {
    const child = this.acquireProcess();
    const timer = setTimeout(() => child.kill('SIGKILL'), this.taskTimeoutMs);
    const reply = await new Promise<TaskReply<Name>>((resolve, reject) => {
      const rejectTask = (): void =>
        reject(new RenderError('file_processing_failed', `The renderer exited or timed out during ${name}`));
      child.once('close', rejectTask).once('message', (message) => {
        child.off('close', rejectTask);
        resolve(message as TaskReply<Name>);
      });
      child.send({ name, input });
    }).finally(() => clearTimeout(timer));
    this.releaseProcess(child);
    if (!reply.ok) {
      throw new RenderError(reply.code, reply.message);
    }
    return reply.result;
  }

  private forkProcess(): ChildProcess {
    const child = fork(ENTRY_POINT, {
      execArgv: [...IMPORT_FLAGS, '--max-old-space-size=1024'],
      // The process gets none of the server's secrets, and renders alike whatever fonts the host has.
      env: { DISABLE_SYSTEM_FONTS_LOAD: '1', TMPDIR: tmpdir() },
      // The libraries' diagnostics can quote a file's content.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    child.on('error', () => this.discardProcess(child)).once('exit', () => this.discardProcess(child));
    child.unref();
    child.channel?.unref();
    this.processes.add(child);
    return child;
  }

  private acquireProcess(): ChildProcess {
    // The process that was released last is the most likely to have the same PDF open.
    const child = [...this.idleTimers.keys()].at(-1) ?? this.forkProcess();
    this.clearIdleTimer(child);
    return child;
  }

  private releaseProcess(child: ChildProcess): void {
    this.idleTimers.set(child, setTimeout(() => this.discardProcess(child), IDLE_TIMEOUT_MS).unref());
  }

  private discardProcess(child: ChildProcess): void {
    this.clearIdleTimer(child);
    this.processes.delete(child);
    child.kill('SIGKILL');
  }

  private clearIdleTimer(child: ChildProcess): void {
    clearTimeout(this.idleTimers.get(child));
    this.idleTimers.delete(child);
  }
}
