import { spawn } from 'node:child_process';
import { isStorageFull } from '../storage';

const MAX_OUTPUT_LENGTH = 2000;
const COMMON_FFMPEG_ARGUMENTS = [
  ['-nostdin', '-loglevel', 'error'],
  // One participant's undecodable frames must not fail the recording.
  ['-max_error_rate', '1'],
];

/** Where a composition's programs run, and the signal that kills them. File names are relative to it. */
export interface Workspace {
  workDirectory: string;
  signal: AbortSignal;
}

/** Runs at a low priority, so that calls on the same machine come first. Settles once the process has exited. */
function spawnProgram({ workDirectory, signal }: Workspace, program: string, args: string[]): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const child = spawn('nice', [program, ...args], {
      cwd: workDirectory,
      signal,
      killSignal: 'SIGKILL',
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    const appendOutput = (chunk: unknown): void => {
      output = (output + String(chunk)).slice(-MAX_OUTPUT_LENGTH);
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('error', appendOutput);
    child.on('close', (exitCode, exitSignal) => {
      if (exitCode === 0) {
        resolve();
      } else {
        reject(new Error(`${program} exited with ${exitCode ?? exitSignal}: ${output}`));
      }
    });
  });
}

/** janus-pp-rec exits with 0 after a failed write, so its output is trusted only while the disk has space. */
export async function runProgram(workspace: Workspace, program: string, args: string[]): Promise<void> {
  await spawnProgram(workspace, program, args);
  if (await isStorageFull(workspace.workDirectory)) {
    throw new Error(`workDirectory has too little free space after ${program}`);
  }
}

export function runFfmpeg(workspace: Workspace, argumentGroups: string[][]): Promise<void> {
  return runProgram(workspace, 'ffmpeg', [...COMMON_FFMPEG_ARGUMENTS, ...argumentGroups].flat());
}

export function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(3);
}
