import { Router } from 'express';
import type { Feature, Services } from '../feature';
import { createPageRouter } from './pageRoutes';
import { listUploadedFiles } from './queries';
import { createRenderJobPool } from './renderJobs';
import { failStalledFiles, removeAbandonedFiles } from './service';
import { createUploadRouter } from './uploadRoutes';

export function createFilesFeature(services: Services): Feature {
  return {
    router: Router().use(createUploadRouter(services), createPageRouter(services)),
    jobPool: createRenderJobPool(services),
    readState: async ({ transaction }, viewer) => ({
      uploadedFiles: await listUploadedFiles(transaction, viewer.id),
    }),
    async runMaintenance() {
      await failStalledFiles(services);
      await removeAbandonedFiles(services);
    },
  };
}
