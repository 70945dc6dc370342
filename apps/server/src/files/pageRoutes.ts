import { AppError, idField, MAX_PAGE_COUNT, PAGE_VARIANTS } from '@xinglin/protocol';
import { Router, type Request } from 'express';
import { number, object, string } from 'yup';
import { insertAuditEntry } from '../audit/queries';
import { runInTransaction } from '../database/pool';
import { getPageImagePath } from '../dataPaths';
import type { Services } from '../feature';
import { authenticateParticipant } from '../http/authentication';
import { getIdParameter } from '../http/request';
import { getMeeting } from '../meetings/queries';
import type { ParticipantRecord } from '../participants/queries';
import { findSharedPage, listSharedPages } from '../shares/queries';
import { parseInput } from '../validation';
import { hasImage, PageImageWaiter } from './PageImageWaiter';
import { insertFileView, type FilePageReference } from './queries';

const pageParametersSchema = object({
  itemId: idField,
  pageIndex: number().required().integer().min(0).lessThan(MAX_PAGE_COUNT),
  variant: string().required().oneOf(PAGE_VARIANTS),
});

/** A page is served only while it is shared, and only to those who are admitted to that room. */
export function createPageRouter(services: Services): Router {
  const { database, config } = services;
  const imageWaiter = new PageImageWaiter(database);

  async function authorizePage(
    request: Request,
  ): Promise<{ viewer: ParticipantRecord; page: FilePageReference }> {
    const viewer = await authenticateParticipant(database, request);
    const { itemId, pageIndex } = parseInput(pageParametersSchema, request.params);
    const page = await findSharedPage(database, viewer, { itemId, pageIndex });
    if (!page) {
      throw new AppError(
        'not_found',
        `Page ${pageIndex} of item ${itemId} is not shared in the viewer's room`,
      );
    }
    return { viewer, page };
  }

  function recordView(viewer: ParticipantRecord, fileId: string): Promise<void> {
    return runInTransaction(database, async (transaction) => {
      if (await insertFileView(transaction, fileId, viewer.id)) {
        const meeting = await getMeeting(transaction, viewer.meetingId);
        const target = { id: fileId };
        await insertAuditEntry(transaction, { action: 'file.viewed', meeting, actor: viewer, target });
      }
    });
  }

  return Router()
    .get('/share-items/:itemId/pages', async (request, response) => {
      const viewer = await authenticateParticipant(database, request);
      const itemId = getIdParameter(request, 'itemId');
      const pages = await listSharedPages(database, viewer, itemId);
      if (pages.length === 0) {
        throw new AppError('not_found', `Item ${itemId} is not shared in the viewer's room`);
      }
      response.json({ pages });
    })
    .get('/share-items/:itemId/pages/:pageIndex/:variant', async (request, response) => {
      const { viewer, page } = await authorizePage(request);
      const { variant } = parseInput(pageParametersSchema, request.params);
      const imagePath = getPageImagePath(config.dataDirectory, page, variant);
      if (!(await hasImage(imagePath))) {
        await imageWaiter.waitForImage(page, variant, imagePath);
        // The viewer may have been removed during the wait.
        await authorizePage(request);
      }
      await recordView(viewer, page.fileId);
      // DATA_DIRECTORY itself may be under a directory whose name starts with a dot.
      response.sendFile(imagePath, { dotfiles: 'allow', cacheControl: false });
    });
}
