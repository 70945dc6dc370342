import { createAccountsFeature } from './accounts/feature';
import type { Database } from './database/pool';
import type { Feature, ServerDependencies, Services } from './feature';
import { createMediaFeature } from './media/feature';
import { createMeetingsFeature } from './meetings/feature';
import { createParticipantsFeature } from './participants/feature';
import { createMeetingRunner } from './realtime/meetingTransaction';

const FEATURE_FACTORIES: ((services: Services) => Feature)[] = [
  createAccountsFeature,
  createMeetingsFeature,
  createParticipantsFeature,
  createMediaFeature,
];

export function createFeatures(
  dependencies: ServerDependencies,
  database: Database,
): { services: Services; features: Feature[] } {
  const services: Services = {
    ...dependencies,
    database,
    runInMeeting: createMeetingRunner(database, () => features),
  };
  const features: Feature[] = FEATURE_FACTORIES.map((createFeature) => createFeature(services));
  return { services, features };
}
