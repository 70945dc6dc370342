import type { Feature } from '../feature';
import { createInvitationRouter } from './routes';

export function createInvitationsFeature(): Feature {
  return {
    router: createInvitationRouter(),
    readState: ({ meeting }) => Promise.resolve({ invitationToken: meeting.invitationToken }),
  };
}
