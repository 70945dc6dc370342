import { createAccountsFeature } from './accounts/feature';
import { createBreakoutsFeature } from './breakouts/feature';
import { createChatFeature } from './chat/feature';
import type { Database } from './database/pool';
import type { Feature, ServerDependencies, Services } from './feature';
import { createFilesFeature } from './files/feature';
import { createInvitationsFeature } from './invitations/feature';
import { createLayoutFeature } from './layout/feature';
import { createMediaFeature } from './media/feature';
import { createMeetingsFeature } from './meetings/feature';
import { createParticipantsFeature } from './participants/feature';
import { createReactionsFeature } from './reactions/feature';
import { createMeetingRunner } from './realtime/meetingTransaction';
import { createRecordingsFeature } from './recordings/feature';
import { createSharesFeature } from './shares/feature';

const FEATURE_FACTORIES: ((services: Services) => Feature)[] = [
  createAccountsFeature,
  createMeetingsFeature,
  createInvitationsFeature,
  createParticipantsFeature,
  createMediaFeature,
  createBreakoutsFeature,
  createChatFeature,
  createLayoutFeature,
  createReactionsFeature,
  createFilesFeature,
  createSharesFeature,
  createRecordingsFeature,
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
