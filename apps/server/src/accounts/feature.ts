import type { Feature, Services } from '../feature';
import { deleteExpiredAttempts } from '../security/attemptLimits';
import { deleteExpiredCredentials } from './queries';
import { createAccountRouter } from './routes';

export function createAccountsFeature(services: Services): Feature {
  return {
    router: createAccountRouter(services),
    async runMaintenance() {
      await deleteExpiredCredentials(services.database);
      await deleteExpiredAttempts(services.database);
    },
  };
}
