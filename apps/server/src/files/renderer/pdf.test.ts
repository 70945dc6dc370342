import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, it, onTestFinished } from 'vitest';
import { generatePdf, readColorGrid } from '../../../../../test/support/files';
import { drawPdfPage } from './pdf';

async function collectGarbage() {
  setFlagsFromString('--expose-gc');
  // Native finalizers run on a later turn of the event loop, and can release further objects.
  for (let passIndex = 0; passIndex < 3; passIndex += 1) {
    runInNewContext('gc()');
    await yieldToEventLoop();
  }
}

it('keeps the pixels of a page after its canvas has been collected', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'xinglin-pdf-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const sourcePath = path.join(directory, 'source');
  await writeFile(sourcePath, (await generatePdf({ pageColors: ['red', 'blue'], size: [720, 720] })).buffer);
  const size = { width: 3000, height: 3000 };

  const firstPage = await drawPdfPage(sourcePath, 0, size);
  await drawPdfPage(sourcePath, 1, size);
  await collectGarbage();

  expect(await readColorGrid(await firstPage.jpeg().toBuffer(), 1)).toEqual(['red']);
});
