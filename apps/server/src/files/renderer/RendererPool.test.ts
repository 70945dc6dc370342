import { fork } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { generatePhoto } from '../../../../../test/support/files';
import { RendererPool } from './RendererPool';

vi.mock('node:child_process', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, fork: vi.fn(original.fork) };
});

const directory = await mkdtemp(path.join(tmpdir(), 'xinglin-renderer-'));
const input = { sourcePath: path.join(directory, 'source'), previewPath: path.join(directory, 'preview') };
await writeFile(input.sourcePath, (await generatePhoto()).buffer);
afterAll(() => rm(directory, { recursive: true }));

function killLatestRenderer() {
  vi.mocked(fork).mock.results.at(-1).value.kill('SIGKILL');
}

it('fails the task of a renderer that is killed', async () => {
  const task = new RendererPool().runTask('prepareFile', input);

  killLatestRenderer();

  await expect(task).rejects.toMatchObject({ code: 'file_processing_failed' });
});

it('runs the next task after a renderer was killed', async () => {
  const pool = new RendererPool();
  const killedTask = pool.runTask('prepareFile', input);
  killLatestRenderer();
  await Promise.allSettled([killedTask]);

  const description = await pool.runTask('prepareFile', input);

  expect(description).toEqual({ kind: 'image', pageSizes: [{ width: 800, height: 600 }] });
});

it('fails a task that exceeds the timeout', async () => {
  const task = new RendererPool(1).runTask('prepareFile', input);

  await expect(task).rejects.toMatchObject({ code: 'file_processing_failed' });
});
