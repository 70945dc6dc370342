import type { Feature, Services } from '../feature';
import { defineJob } from '../jobs/job';
import { endUserParticipations } from '../lifecycle/departure';
import { deleteExpiredAttempts } from '../security/attemptLimits';
import { createPasswordRouter } from './passwordRoutes';
import { deleteExpiredCredentials } from './queries';
import { createAccountRouter } from './routes';

export function createAccountsFeature(services: Services): Feature {
  return {
    router: createAccountRouter(services).use(createPasswordRouter(services.database)),
    jobs: defineJob('end_user_participations', ({ userId }) => endUserParticipations(services, userId)),
    async runMaintenance() {
      await deleteExpiredCredentials(services.database);
      await deleteExpiredAttempts(services.database);
    },
  };
}
