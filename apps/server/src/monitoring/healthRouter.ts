import { Router } from 'express';
import type { Database } from '../database/pool';

/** Readiness ignores Janus: every process shares it, and chat and files work without it. */
export function createHealthRouter(database: Database): Router {
  const router = Router();

  router.get('/health/live', (_request, response) => {
    response.json({ status: 'live' });
  });

  router.get('/health/ready', async (_request, response) => {
    try {
      await database.query('SELECT 1');
      response.json({ status: 'ready' });
    } catch {
      response.status(503).json({ status: 'database_unreachable' });
    }
  });

  return router;
}
