import { access } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { AppError, type FileErrorCode, type PageVariant } from '@xinglin/protocol';
import type { Database } from '../database/pool';
import { enqueuePageRender, findFilePage, updatePageError, type FilePageReference } from './queries';

const POLL_INTERVAL_MS = 40;
const WAIT_TIMEOUT_MS = 25_000;
/** These failures are not caused by the page's content, so the next request tries again. */
const TRANSIENT_ERROR_CODES: FileErrorCode[] = ['file_processing_failed', 'storage_full'];

export function hasImage(imagePath: string): Promise<boolean> {
  return access(imagePath).then(
    () => true,
    () => false,
  );
}

/** Has a missing image rendered ahead of the others, by whichever process runs jobs, and waits for it. */
export class PageImageWaiter {
  // A whole room asks for the same image at the same moment.
  private readonly waitsByImagePath = new Map<string, Promise<void>>();

  constructor(private readonly database: Database) {}

  waitForImage(page: FilePageReference, variant: PageVariant, imagePath: string): Promise<void> {
    const wait =
      this.waitsByImagePath.get(imagePath) ??
      this.requestRender(page, variant)
        .then(() => this.pollForImage(page, imagePath))
        .finally(() => this.waitsByImagePath.delete(imagePath));
    this.waitsByImagePath.set(imagePath, wait);
    return wait;
  }

  private async requestRender(page: FilePageReference, variant: PageVariant): Promise<void> {
    const errorCode = (await findFilePage(this.database, page))?.errorCode;
    if (!errorCode || TRANSIENT_ERROR_CODES.includes(errorCode)) {
      await updatePageError(this.database, page, null);
      await enqueuePageRender(this.database, page, variant);
    }
  }

  private async pollForImage(page: FilePageReference, imagePath: string): Promise<void> {
    const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
    while (!(await hasImage(imagePath))) {
      const errorCode = (await findFilePage(this.database, page))?.errorCode;
      if (errorCode || Date.now() > deadlineMs) {
        throw new AppError(
          errorCode ?? 'timeout',
          `Page ${page.pageIndex} of file ${page.fileId} has not been rendered`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
