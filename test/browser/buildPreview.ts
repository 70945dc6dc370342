import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { PREVIEW_DIRECTORY, runExpo } from '../../dev/expo';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../.output', import.meta.url));
export const PREVIEW_BUILD_DIRECTORY = `${OUTPUT_DIRECTORY}/preview`;

/** `REUSE_PREVIEW_BUILD=1` skips the build, for a run in which only tests or the server changed. */
export default async function buildPreview() {
  if (!process.env.REUSE_PREVIEW_BUILD) {
    await runExpo(PREVIEW_DIRECTORY, [
      'export',
      '--platform',
      'web',
      '--no-minify',
      `--max-workers=${availableParallelism()}`,
      '--output-dir',
      PREVIEW_BUILD_DIRECTORY,
    ]);
  }
}
