import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../apps/mobile', import.meta.url));
export const PREVIEW_DIRECTORY = fileURLToPath(new URL('preview', import.meta.url));

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export function spawnExpo(
  directory: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: directory,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}

export async function runExpo(
  directory: string,
  args: string[],
  environment?: NodeJS.ProcessEnv,
): Promise<void> {
  const child = spawnExpo(directory, args, environment);
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with code ${child.exitCode}`);
  }
}
