import { rm } from 'node:fs/promises';
import type { FileErrorCode, PageVariant } from '@xinglin/protocol';
import { getFileSourcePath, getPageImagePath } from '../dataPaths';
import type { JobPool, Services } from '../feature';
import { defineJob, enqueueJob } from '../jobs/job';
import { hasImage } from './PageImageWaiter';
import {
  findFilePage,
  RENDER_PRIORITIES,
  updatePageError,
  type FilePageReference,
  type FileReference,
} from './queries';
import { RenderError } from './renderer/messages';
import { RendererPool } from './renderer/RendererPool';
import { markFileFailed, markFileReady } from './service';

const RENDER_CONCURRENCY = 2;
/** After this long, rendering previews in advance yields its worker to more urgent jobs. */
const BACKGROUND_TIME_SLICE_MS = 250;

// One pool for each process: its children hold no state of a server, and take seconds to start.
const renderers = new RendererPool();

export function createRenderJobPool(services: Services): JobPool {
  const { database, logger } = services;
  const { dataDirectory } = services.config;
  const imagePathsInProgress = new Set<string>();

  function reportFailure(error: unknown, { fileId }: FileReference): FileErrorCode {
    if (!(error instanceof RenderError)) {
      throw error;
    }
    logger.warn({ error, fileId }, 'Rendering failed');
    return error.code;
  }

  async function processFile(file: FileReference): Promise<void> {
    try {
      const description = await renderers.runTask('prepareFile', {
        sourcePath: getFileSourcePath(dataDirectory, file.meetingId, file.fileId),
        previewPath: getPageImagePath(dataDirectory, { ...file, pageIndex: 0 }, 'preview'),
      });
      await markFileReady(services, file, description);
    } catch (error) {
      await markFileFailed(services, file, reportFailure(error, file));
    }
  }

  async function renderPage(page: FilePageReference, variant: PageVariant): Promise<void> {
    const sourcePath = getFileSourcePath(dataDirectory, page.meetingId, page.fileId);
    const imagePath = getPageImagePath(dataDirectory, page, variant);
    const record = await findFilePage(database, page);
    if (!record || (await hasImage(imagePath)) || imagePathsInProgress.has(imagePath)) {
      return;
    }
    imagePathsInProgress.add(imagePath);
    try {
      const { kind, width, height } = record;
      const task = { kind, sourcePath, imagePath, variant, pageIndex: page.pageIndex };
      await renderers.runTask('renderPage', { ...task, detailSize: { width, height } });
      if (kind === 'image') {
        // Both images of the photo exist now, and only the original holds its location data.
        await rm(sourcePath, { force: true });
      }
    } catch (error) {
      await updatePageError(database, page, reportFailure(error, page));
    } finally {
      imagePathsInProgress.delete(imagePath);
    }
  }

  async function renderPreviews(firstPage: FilePageReference): Promise<void> {
    const deadlineMs = Date.now() + BACKGROUND_TIME_SLICE_MS;
    let page = firstPage;
    do {
      if (!(await findFilePage(database, page))) {
        return;
      }
      await renderPage(page, 'preview');
      page = { ...page, pageIndex: page.pageIndex + 1 };
    } while (Date.now() < deadlineMs);
    await enqueueJob(database, 'render_previews', page, { priority: RENDER_PRIORITIES.background });
  }

  return {
    concurrency: RENDER_CONCURRENCY,
    jobs: {
      ...defineJob('start_renderer', () => Promise.resolve(renderers.startProcesses(RENDER_CONCURRENCY))),
      ...defineJob('process_file', processFile),
      ...defineJob('render_page', ({ page, variant }) => renderPage(page, variant)),
      ...defineJob('render_previews', renderPreviews),
    },
  };
}
